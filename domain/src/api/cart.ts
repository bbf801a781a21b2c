import { z } from 'zod';
import { limits } from '../limits';
import { customers, type Endpoint } from './endpoint';
import { idField, listField, quantityField } from './fields';
import { id, money, rate } from './replies';

/** What cart and order lines share. A free-text line has no product, and an empty SKU. */
export const pricedLineSchema = z.object({
  productId: id.nullable(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  qty: z.int(),
  unitPrice: money,
  vatRate: rate,
  lineTotal: money,
  backorder: z.boolean(),
  backorderQty: z.int(),
  quoteId: id.nullable(),
});

/** The quote behind a group of locked lines. */
export const quoteReferenceSchema = z.object({
  id,
  number: z.string(),
  label: z.string().nullable(),
  note: z.string().nullable(),
  leadDays: z.int(),
  rfqId: id,
  rfqNumber: z.string(),
});
export type QuoteReference = z.infer<typeof quoteReferenceSchema>;

export const totalsShape = { subtotal: money, vat: money, total: money };

const cartLineSchema = pricedLineSchema.extend({
  priceSource: z.enum(['contract', 'list', 'quote']),
  /** A locked line ignores packs and archiving, so it has 1 and false here. */
  packSize: z.int(),
  archived: z.boolean(),
  thumbnailUrl: z.string().nullable(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** Tells a member why a locked group has left their cart. */
const cartNoticeSchema = z.object({
  kind: z.enum(['rfq_closed', 'quote_moved']),
  rfqNumber: z.string(),
});
export type CartNotice = z.infer<typeof cartNoticeSchema>;

export const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  quotes: z.array(quoteReferenceSchema),
  notices: z.array(cartNoticeSchema),
  ...totalsShape,
  needsApproval: z.boolean(),
  /** Stands for everything that the buyer must have seen before ordering. */
  fingerprint: z.string(),
});
export type Cart = z.infer<typeof cartSchema>;

export const cartEndpoints = {
  getCart: {
    summary: "The member's cart, at today's prices and stock",
    method: 'GET',
    path: '/cart',
    access: customers,
    reply: cartSchema,
  },
  setCartLine: {
    summary: "Sets the quantity of a product's unlocked line; 0 removes it",
    method: 'PUT',
    path: '/cart/lines/:productId',
    access: customers,
    body: z.object({ qty: z.int().min(0).max(limits.quantity) }),
    reply: cartSchema,
  },
  addCartLines: {
    summary: 'Adds several quantities to the unlocked lines, all or nothing',
    method: 'POST',
    path: '/cart/lines',
    access: customers,
    idempotent: true,
    body: z.object({
      lines: listField(z.object({ productId: idField, qty: quantityField }), 1, limits.cartLines),
    }),
    reply: cartSchema,
  },
  removeCartQuote: {
    summary: "Removes a quote's locked group",
    method: 'DELETE',
    path: '/cart/quotes/:quoteId',
    access: customers,
    reply: cartSchema,
  },
  dismissCartNotices: {
    summary: "Dismisses the cart's notices",
    method: 'DELETE',
    path: '/cart/notices',
    access: customers,
    reply: cartSchema,
  },
} as const satisfies Record<string, Endpoint>;
