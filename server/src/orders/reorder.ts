import { type Endpoints, type OrderLine, type ReplyOf, roundUpToPack } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { changedCart, readOffer, writeLine } from '../cart/editCart';
import type { Transaction } from '../database/types';
import { readOrderHead, readOrderLines } from './readOrders';

type Outcome = ReplyOf<Endpoints['reorder']>;

/** A product may be on an order twice, from a quote and beside it, and is rounded up only once. */
function oncePerProduct(lines: readonly OrderLine[]): OrderLine[] {
  const merged = new Map<string | number, OrderLine>();
  for (const [position, line] of lines.entries()) {
    const key = line.productId ?? position;
    merged.set(key, { ...line, qty: line.qty + (merged.get(key)?.qty ?? 0) });
  }
  return [...merged.values()];
}

export async function reorder(tx: Transaction, caller: Caller, id: string): Promise<Outcome> {
  const { seq } = await readOrderHead(tx, caller, id);
  const skipped: Outcome['skipped'] = [];
  const adjusted: Outcome['adjusted'] = [];
  for (const { productId, sku, name, qty } of oncePerProduct(await readOrderLines(tx, seq))) {
    const key = productId && { memberId: caller.id, productId };
    const offer = key && (await readOffer(tx, key));
    if (!key || !offer || offer.archived) {
      skipped.push({ sku, name });
      continue;
    }
    const wanted = (offer.qtyInCart ?? 0) + qty;
    const orderable = roundUpToPack(wanted, offer.packSize);
    if (orderable !== wanted) adjusted.push({ sku, name, qty: orderable });
    await writeLine(tx, key, () => orderable);
  }
  return { cart: await changedCart(tx, caller), skipped, adjusted };
}
