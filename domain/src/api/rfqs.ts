import { z } from 'zod';
import { limits } from '../limits';
import { orderStates } from '../orderStates';
import { reportAs } from '../problems';
import { quoteStates, rfqStates } from '../quotes/states';
import { cartSchema } from './cart';
import { quoteFiguresShape, tradeOffSchema } from './comparison';
import { anyMember, customers, type Endpoint, staff } from './endpoint';
import {
  dayField,
  flagParam,
  idField,
  listField,
  optionalText,
  pageParams,
  priceField,
  quantityField,
  reasonBody,
  repeatableParam,
  vatRateField,
} from './fields';
import { day, id, instant, money, pageOf, rate } from './replies';

const rfqHeadShape = {
  id,
  number: z.string(),
  state: z.enum(rfqStates),
  companyId: id,
  companyName: z.string(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  neededBy: day,
  /** `on` is the day in the supplier's time zone, on which the comparison stands still. */
  accepted: z.object({ quoteId: id, by: id, byName: z.string(), at: instant, on: day }).nullable(),
  closed: z
    .object({ by: id, byName: z.string(), at: instant, reason: z.string().nullable() })
    .nullable(),
  /** The live order that the accepted quote backs. Only its placer, admins and staff can open it. */
  order: z.object({ id, number: z.string(), state: z.enum(orderStates), placedBy: id }).nullable(),
};

const rfqSummarySchema = z.object({
  ...rfqHeadShape,
  firstItem: z.string(),
  lineCount: z.int(),
  /** All its quotes, whatever their state. */
  quoteCount: z.int(),
  /** It takes quotes and has none on offer. */
  unanswered: z.boolean(),
  /** Accepted, and not yet ordered. */
  awaitingOrder: z.boolean(),
});
export type RfqSummary = z.infer<typeof rfqSummarySchema>;

/** A free-text line has no product, an empty SKU and unit, and its text as `name`. */
const rfqLineSchema = z.object({
  productId: id.nullable(),
  freeText: z.string().nullable(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  packSize: z.int(),
  archived: z.boolean(),
  thumbnailUrl: z.string().nullable(),
  qty: z.int(),
  /** The product's rate, or the standard rate. A quote line may set its own. */
  vatRate: rate,
  ownPrice: money.nullable(),
  ownPriceSource: z.enum(['contract', 'list']).nullable(),
  lastPaid: z.object({ unitPrice: money, at: instant }).nullable(),
});
export type RfqLine = z.infer<typeof rfqLineSchema>;

const quoteSchema = z.object({
  id,
  rfqId: id,
  /** Counts from 1: position 2 is "Q2". */
  position: z.int(),
  number: z.string(),
  state: z.enum(quoteStates),
  label: z.string().nullable(),
  note: z.string().nullable(),
  leadDays: z.int(),
  validUntil: day,
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  /** The id of the quote that this one revises. */
  replaces: id.nullable(),
  withdrawnReason: z.string().nullable(),
  ...quoteFiguresShape,
});
export type Quote = z.infer<typeof quoteSchema>;

const rfqSchema = z.object({
  ...rfqHeadShape,
  note: z.string().nullable(),
  lines: z.array(rfqLineSchema),
  /** In the order in which they were made. */
  quotes: z.array(quoteSchema),
  /** How many lines every contending quote prices; null unless one of several is partial. */
  likeForLikeLines: z.int().nullable(),
  tradeOff: tradeOffSchema,
});
export type Rfq = z.infer<typeof rfqSchema>;

const newRfqLine = z
  .object({
    productId: idField.nullish(),
    freeText: optionalText(limits.nameLength),
    qty: quantityField,
  })
  .refine(line => line.productId || line.freeText, reportAs('required', 'freeText'))
  .refine(line => !(line.productId && line.freeText), reportAs('invalid', 'freeText'));

const newQuoteLine = z.object({
  rfqLineIndex: z.int().min(0),
  unitPrice: priceField,
  vatRate: vatRateField.nullish(),
});

export const rfqEndpoints = {
  createRfq: {
    summary: 'Asks for quotes on products or free-text items',
    method: 'POST',
    path: '/rfqs',
    access: customers,
    idempotent: true,
    body: z.object({
      neededBy: dayField,
      note: optionalText(limits.longTextLength),
      lines: listField(newRfqLine, 1, limits.rfqLines),
    }),
    reply: rfqSchema,
  },
  listRfqs: {
    summary: 'The RFQs that the member may read, newest first; staff get the unanswered ones first',
    method: 'GET',
    path: '/rfqs',
    access: anyMember,
    query: z.object({
      state: repeatableParam(z.enum(rfqStates)),
      scope: z.enum(['mine', 'all']).default('all'),
      unanswered: flagParam,
      awaitingOrder: flagParam,
      ...pageParams,
    }),
    reply: pageOf(rfqSummarySchema),
  },
  countAwaitingRfqs: {
    summary: 'How many RFQs wait for the member: for a quote from staff, or for a decision',
    method: 'GET',
    path: '/rfqs/awaiting',
    access: anyMember,
    reply: z.object({ count: z.int() }),
  },
  getRfq: {
    summary: 'An RFQ with its quotes compared',
    method: 'GET',
    path: '/rfqs/:id',
    access: anyMember,
    reply: rfqSchema,
  },
  closeRfq: {
    summary: 'Closes an RFQ that has no live order, and declines its offered quotes',
    method: 'POST',
    path: '/rfqs/:id/close',
    access: anyMember,
    body: reasonBody,
    reply: rfqSchema,
  },
  createQuote: {
    summary: 'Offers a quote; `replaces` withdraws the quote that it revises',
    method: 'POST',
    path: '/rfqs/:id/quotes',
    access: staff,
    idempotent: true,
    body: z.object({
      lines: listField(newQuoteLine, 1, limits.rfqLines),
      leadDays: z.int().min(0).max(limits.leadDays),
      validUntil: dayField,
      label: optionalText(limits.shortTextLength),
      note: optionalText(limits.longTextLength),
      replaces: idField.nullish(),
    }),
    reply: quoteSchema,
  },
  withdrawQuote: {
    summary: 'Withdraws an offered quote, which stays visible',
    method: 'POST',
    path: '/quotes/:id/withdraw',
    access: staff,
    body: reasonBody,
    reply: quoteSchema,
  },
  acceptQuote: {
    summary: "Declines the other quotes and puts this one's lines in the cart at locked prices",
    method: 'POST',
    path: '/quotes/:id/accept',
    access: customers,
    reply: cartSchema,
  },
} as const satisfies Record<string, Endpoint>;
