import { type Cart, type CartLine, limits, quantityProblem, unlockedLinesOf } from '@b2b/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../accounts/caller';
import { prepared } from '../database/prepared';
import type { Queryable, Transaction } from '../database/types';
import { found, invalidField, Refusal } from '../http/refusal';
import { readCart } from './readCart';

export interface WantedLine {
  productId: string;
  qty: number;
}

type LineWrite = (db: Queryable, args: WantedLine & { memberId: string }) => Promise<unknown>;

/** Writes nothing for a product that does not exist. */
function lineUpsert(qtyIfThere: RawBuilder<number>): LineWrite {
  return prepared(({ query }, args) =>
    query
      .insertInto('cartLines')
      .columns(['memberId', 'productId', 'qty'])
      .expression(
        query
          .selectFrom('products')
          .select(({ val }) => [val(args.memberId).as('memberId'), 'id', val(args.qty).as('qty')])
          .where('id', '=', args.productId),
      )
      .onConflict(clash =>
        clash
          .columns(['memberId', 'productId'])
          .where('quoteId', 'is', null)
          .doUpdateSet({ qty: qtyIfThere }),
      ),
  );
}

const lineWrites = {
  set: lineUpsert(sql`excluded.qty`),
  add: lineUpsert(sql`"cartLines".qty + excluded.qty`),
};

const deleteLine = prepared(({ query }, args: { memberId: string; productId: string }) =>
  query
    .deleteFrom('cartLines')
    .where('memberId', '=', args.memberId)
    .where('productId', '=', args.productId)
    .where('quoteId', 'is', null),
);

/** Refuses a line that cannot be ordered as it is. `field` names its quantity. */
export function checkLine({ sku, qty, packSize, archived }: CartLine, field: string): void {
  if (archived) throw new Refusal('product_archived', { sku });
  const problem = quantityProblem(qty, packSize);
  if (problem) throw invalidField(field, problem);
}

/** Refuses, and so undoes, a change that has overfilled the cart. */
export function withinLimit(cart: Cart): Cart {
  if (cart.lines.length > limits.cartLines)
    throw new Refusal('cart_full', { limit: limits.cartLines });
  return cart;
}

/**
 * Sets or adds to unlocked lines. They are written first and checked in the cart that results, which
 * has to be read anyway: a refusal undoes them.
 */
export async function writeLines(
  tx: Transaction,
  caller: Caller,
  how: keyof typeof lineWrites,
  wanted: readonly WantedLine[],
  fieldAt: (index: number) => string = () => 'qty',
): Promise<Cart> {
  for (const { productId, qty } of wanted) {
    tx.defer(lineWrites[how](tx, { memberId: caller.id, productId, qty }));
  }
  const cart = await readCart(tx, caller);
  const unlocked = unlockedLinesOf(cart);
  // A product that is given twice is judged by its sum, at its last place.
  for (const [productId, index] of new Map(wanted.map((line, at) => [line.productId, at]))) {
    checkLine(found(unlocked.get(productId)), fieldAt(index));
  }
  return withinLimit(cart);
}

export function removeLine(tx: Transaction, caller: Caller, productId: string): Promise<Cart> {
  tx.defer(deleteLine(tx, { memberId: caller.id, productId }));
  return readCart(tx, caller);
}

export async function removeQuote(tx: Transaction, caller: Caller, quoteId: string): Promise<Cart> {
  await tx.query
    .deleteFrom('cartLines')
    .where('memberId', '=', caller.id)
    .where('quoteId', '=', quoteId)
    .execute();
  return readCart(tx, caller);
}

export async function dismissNotices(tx: Transaction, caller: Caller): Promise<Cart> {
  await tx.query.deleteFrom('cartNotices').where('memberId', '=', caller.id).execute();
  return readCart(tx, caller);
}
