import { type Cart, limits, quantityProblem } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { prepared } from '../database/prepared';
import type { Queryable, Transaction } from '../database/types';
import { found, invalidField, Refusal } from '../http/refusal';
import { readCart } from './readCart';

interface LineKey {
  memberId: string;
  productId: string;
}

const selectOffer = prepared(({ query }, args: LineKey) =>
  query
    .selectFrom('products')
    .leftJoin('cartLines', join =>
      join
        .onRef('productId', '=', 'products.id')
        .on('memberId', '=', args.memberId)
        .on('quoteId', 'is', null),
    )
    .select(['sku', 'packSize', 'archived', 'qty as qtyInCart'])
    .where('products.id', '=', args.productId),
);

const upsertLine = prepared(({ query }, args: LineKey & { qty: number }) =>
  query
    .insertInto('cartLines')
    .values({ memberId: args.memberId, productId: args.productId, qty: args.qty })
    .onConflict(clash =>
      clash
        .columns(['memberId', 'productId'])
        .where('quoteId', 'is', null)
        .doUpdateSet({ qty: args.qty }),
    ),
);

const deleteLine = prepared(({ query }, args: LineKey) =>
  query
    .deleteFrom('cartLines')
    .where('memberId', '=', args.memberId)
    .where('productId', '=', args.productId)
    .where('quoteId', 'is', null),
);

type Offer = Awaited<ReturnType<typeof selectOffer>>[number];

/** How a product can be ordered today, and how much of it this member's cart holds unlocked. */
export async function readOffer(db: Queryable, key: LineKey): Promise<Offer> {
  return found((await selectOffer(db, key))[0]);
}

/** Sets an unlocked line to the quantity that `qtyFor` picks. `field` names it in a refusal. */
export async function writeLine(
  tx: Transaction,
  key: LineKey,
  qtyFor: (offer: Offer) => number,
  field = 'qty',
): Promise<void> {
  const offer = await readOffer(tx, key);
  if (offer.archived) throw new Refusal('product_archived', { sku: offer.sku });
  const qty = qtyFor(offer);
  const problem = quantityProblem(qty, offer.packSize);
  if (problem) throw invalidField(field, problem);
  await upsertLine(tx, { ...key, qty });
}

export async function removeLine(tx: Transaction, key: LineKey): Promise<void> {
  await deleteLine(tx, key);
}

/** The cart as a change has left it. Refuses, and so undoes, a change that overfills it. */
export async function changedCart(tx: Transaction, caller: Caller): Promise<Cart> {
  const cart = await readCart(tx, caller);
  if (cart.lines.length > limits.cartLines) {
    throw new Refusal('cart_full', { limit: limits.cartLines });
  }
  return cart;
}
