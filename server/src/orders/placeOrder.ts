import type { BodyOf, Cart, Endpoints, Order } from '@b2b/domain';
import type { Insertable } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { findAddress } from '../accounts/addresses';
import type { Caller } from '../accounts/caller';
import { checkLine } from '../cart/editCart';
import { readCart } from '../cart/readCart';
import { now } from '../clock';
import { prepared } from '../database/prepared';
import { idsOf, insertRows } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import { recordStep } from './history';
import { readWholeOrder } from './readOrders';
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

function checkOrderable(cart: Cart, fingerprint: string): void {
  if (cart.fingerprint !== fingerprint) throw new Refusal('cart_changed', { cart });
  if (cart.lines.length === 0) throw new Refusal('cart_empty');
  cart.lines.forEach((line, index) => checkLine(line, `lines.${index}.qty`));
}

/** The caller's member row is already held. */
export async function placeOrder(
  tx: Transaction,
  caller: Caller,
  { addressId, fingerprint, poRef = null, note = null }: BodyOf<Endpoints['placeOrder']>,
): Promise<Order> {
  const [address, sources] = await Promise.all([
    findAddress(tx, caller, addressId),
    selectCartSources(tx, { memberId: caller.id }),
  ]);
  if (!address) throw invalidField('addressId', { kind: 'unknown' });
  tx.lock('rfqs', idsOf(sources, 'rfqId'));
  tx.lock('products', idsOf(sources, 'productId'));
  const cart = await readCart(tx, caller);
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
  tx.defer(insertRows(tx, 'orderLines', rows));
  tx.defer(emptyCart(tx, { memberId: caller.id }));
  const step = { state, at, byMember: caller.id, trackingNo: null, reason: null } as const;
  await recordStep(tx, { ...identity, seq, quotes }, step);
  const [, order] = await Promise.all([
    moveStock(tx, { seq, lines }, null, state),
    readWholeOrder(tx, { seq, approvedBy: null, note }),
  ]);
  return order;
}
