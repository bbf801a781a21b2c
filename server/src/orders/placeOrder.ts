import { type BodyOf, type Cart, type Endpoints, type Order, quantityProblem } from '@b2b/domain';
import type { Insertable } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { findAddress } from '../accounts/addresses';
import type { Caller } from '../accounts/caller';
import { readCart } from '../cart/readCart';
import { now } from '../clock';
import { prepared } from '../database/prepared';
import { idsOf, insertRows } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import { recordStep } from './history';
import { readOrder } from './readOrders';
import { moveStock } from './stock';

const selectCartSources = prepared(({ query }, args: { memberId: string }) =>
  query
    .selectFrom('cartLines')
    .leftJoin('quotes', 'quotes.id', 'quoteId')
    .select(['productId', 'rfqId'])
    .where('memberId', '=', args.memberId),
);

const insertOrder = prepared(({ query }, args: Insertable<Tables['orders']>) =>
  query
    .insertInto('orders')
    .values({ ...args })
    .returning('seq'),
);

const emptyCart = prepared(({ query }, args: { memberId: string }) =>
  query.deleteFrom('cartLines').where('memberId', '=', args.memberId),
);

/** The cart, with its quotes and its stock held still until the order is written. */
async function lockCart(tx: Transaction, caller: Caller): Promise<Cart> {
  const sources = await selectCartSources(tx, { memberId: caller.id });
  await tx.lock('rfqs', idsOf(sources, 'rfqId'));
  await tx.lock('products', idsOf(sources, 'productId'));
  return readCart(tx, caller);
}

function checkOrderable(cart: Cart, fingerprint: string): void {
  if (cart.fingerprint !== fingerprint) throw new Refusal('cart_changed', { cart });
  if (cart.lines.length === 0) throw new Refusal('cart_empty');
  for (const [index, { sku, qty, packSize, archived }] of cart.lines.entries()) {
    if (archived) throw new Refusal('product_archived', { sku });
    const problem = quantityProblem(qty, packSize);
    if (problem) throw invalidField(`lines.${index}.qty`, problem);
  }
}

/** The caller's member row is already held. */
export async function placeOrder(
  tx: Transaction,
  caller: Caller,
  { addressId, fingerprint, poRef = null, note = null }: BodyOf<Endpoints['placeOrder']>,
): Promise<Order> {
  const address = await findAddress(tx, caller, addressId);
  if (!address) throw invalidField('addressId', { kind: 'unknown' });
  const cart = await lockCart(tx, caller);
  checkOrderable(cart, fingerprint);

  const { lines, quotes, subtotal, vat, total } = cart;
  const { companyId } = caller;
  const state = cart.needsApproval ? 'pending_approval' : 'submitted';
  const at = now();
  const identity = { id: timeOrderedId(), companyId, placedBy: caller.id };
  const [{ seq }] = await insertOrder(tx, {
    ...identity,
    state,
    poRef,
    note,
    address: JSON.stringify(address),
    quotes: JSON.stringify(quotes),
    lineCount: lines.length,
    backorderLineCount: lines.filter(line => line.backorder).length,
    subtotal,
    vat,
    total,
    createdAt: at,
  });
  const rows = lines.map((line, position) => {
    const { productId, quoteId, sku, name, unit, qty, backorderQty, unitPrice, vatRate } = line;
    const copy = { productId, quoteId, sku, name, unit, qty, backorderQty, unitPrice, vatRate };
    return { orderSeq: seq, position, companyId, ...copy };
  });
  await insertRows(tx, 'orderLines', rows);
  await moveStock(tx, { seq, lines }, null, state);
  const step = { state, at, byMember: caller.id, trackingNo: null, reason: null } as const;
  await recordStep(tx, { ...identity, seq, quotes }, step);
  await emptyCart(tx, { memberId: caller.id });
  return readOrder(tx, caller, identity.id);
}
