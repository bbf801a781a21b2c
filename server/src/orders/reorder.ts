import { type Endpoints, type OrderLine, type ReplyOf, roundUpToPack } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { type WantedLine, writeLines } from '../cart/editCart';
import { prepared } from '../database/prepared';
import { idsOf } from '../database/queries';
import type { Transaction } from '../database/types';
import { readOrderHead, readOrderLines } from './readOrders';

type Outcome = ReplyOf<Endpoints['reorder']>;

/** How the products can be ordered today, and how much of each this member's cart holds unlocked. */
const selectOffers = prepared(({ query, flavour }, args: { memberId: string; ids: string[] }) =>
  query
    .selectFrom('products')
    .leftJoin('cartLines', join =>
      join
        .onRef('productId', '=', 'products.id')
        .on('memberId', '=', args.memberId)
        .on('quoteId', 'is', null),
    )
    .select(['id', 'packSize', 'qty as qtyInCart'])
    .where(flavour.isAnyOf('id', args.ids))
    .where('archived', '=', false),
);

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
  const lines = oncePerProduct(await readOrderLines(tx, seq));
  const offers = await selectOffers(tx, { memberId: caller.id, ids: idsOf(lines, 'productId') });
  const offerOf = new Map(offers.map(offer => [offer.id, offer]));
  const skipped: Outcome['skipped'] = [];
  const adjusted: Outcome['adjusted'] = [];
  const wanted: WantedLine[] = [];
  for (const { productId, sku, name, qty } of lines) {
    const offer = productId && offerOf.get(productId);
    if (!offer) {
      skipped.push({ sku, name });
      continue;
    }
    const sum = (offer.qtyInCart ?? 0) + qty;
    const orderable = roundUpToPack(sum, offer.packSize);
    if (orderable !== sum) adjusted.push({ sku, name, qty: orderable });
    wanted.push({ productId: offer.id, qty: orderable });
  }
  return { cart: await writeLines(tx, caller, 'set', wanted), skipped, adjusted };
}
