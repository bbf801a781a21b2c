import { z } from 'zod';
import { limits } from '../limits';
import { orderStates, orderTransitions } from '../orderStates';
import { reportAs } from '../problems';
import { cartSchema, pricedLineSchema, quoteReferenceSchema, totalsShape } from './cart';
import { addressSchema } from './companies';
import { anyMember, customers, type Endpoint, staff } from './endpoint';
import {
  idField,
  optionalText,
  pageParams,
  reasonBody,
  repeatableParam,
  shortTextField,
} from './fields';
import { id, instant, pageOf } from './replies';

const orderSummarySchema = z.object({
  id,
  number: z.string(),
  state: z.enum(orderStates),
  companyId: id,
  companyName: z.string(),
  placedBy: id,
  placedByName: z.string(),
  poRef: z.string().nullable(),
  address: addressSchema,
  quotes: z.array(quoteReferenceSchema),
  lineCount: z.int(),
  backorderLineCount: z.int(),
  ...totalsShape,
  createdAt: instant,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderEventSchema = z.object({
  state: z.enum(orderStates),
  at: instant,
  byMember: id,
  byName: z.string(),
  trackingNo: z.string().nullable(),
  reason: z.string().nullable(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export type OrderLine = z.infer<typeof pricedLineSchema>;

const orderSchema = orderSummarySchema.extend({
  approvedBy: id.nullable(),
  note: z.string().nullable(),
  lines: z.array(pricedLineSchema),
  events: z.array(orderEventSchema),
});
export type Order = z.infer<typeof orderSchema>;

const lineName = z.object({ sku: z.string(), name: z.string() });
const decision = { method: 'POST', body: reasonBody, reply: orderSchema } as const;

export const orderEndpoints = {
  placeOrder: {
    summary: 'Orders the cart; a stale fingerprint gets 409 `cart_changed` with `details.cart`',
    method: 'POST',
    path: '/orders',
    access: customers,
    idempotent: true,
    body: z.object({
      addressId: idField,
      fingerprint: shortTextField,
      poRef: optionalText(limits.shortTextLength),
      note: optionalText(limits.longTextLength),
    }),
    reply: orderSchema,
  },
  listOrders: {
    summary: 'The orders that the member may read, newest first unless `sort` is `oldest`',
    method: 'GET',
    path: '/orders',
    access: anyMember,
    query: z.object({
      state: repeatableParam(z.enum(orderStates)),
      scope: z.enum(['mine', 'all']).default('all'),
      sort: z.enum(['newest', 'oldest']).default('newest'),
      ...pageParams,
    }),
    reply: pageOf(orderSummarySchema),
  },
  getOrder: {
    summary: 'One order, with its lines and timeline',
    method: 'GET',
    path: '/orders/:id',
    access: anyMember,
    reply: orderSchema,
  },
  approveOrder: {
    summary: 'Approves a pending order',
    path: '/orders/:id/approve',
    access: orderTransitions.approve.by,
    ...decision,
  },
  rejectOrder: {
    summary: 'Rejects a pending order',
    path: '/orders/:id/reject',
    access: orderTransitions.reject.by,
    ...decision,
  },
  cancelOrder: {
    summary: 'Cancels an order that has not shipped',
    path: '/orders/:id/cancel',
    access: orderTransitions.cancel.by,
    ...decision,
  },
  advanceOrder: {
    summary: 'Moves an order one step through fulfilment',
    method: 'POST',
    path: '/orders/:id/state',
    access: staff,
    body: z
      .object({
        state: z.enum(['confirmed', 'shipped', 'delivered']),
        trackingNo: optionalText(limits.shortTextLength),
      })
      .refine(
        ({ state, trackingNo }) => state !== 'shipped' || Boolean(trackingNo),
        reportAs('required', 'trackingNo'),
      ),
    reply: orderSchema,
  },
  reorder: {
    summary: "Adds an order's available lines to the cart, at today's prices and packs",
    method: 'POST',
    path: '/orders/:id/reorder',
    access: customers,
    idempotent: true,
    reply: z.object({
      cart: cartSchema,
      skipped: z.array(lineName),
      /** Lines whose quantity had to change to fit today's pack size or the largest quantity. */
      adjusted: z.array(lineName.extend({ qty: z.int() })),
    }),
  },
} as const satisfies Record<string, Endpoint>;
