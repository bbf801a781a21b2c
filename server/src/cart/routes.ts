import { type Cart, endpoints } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import type { Database, Transaction } from '../database/types';
import { transactOnce } from '../http/idempotency';
import { route } from '../http/route';
import { changedCart, removeLine, writeLine } from './editCart';
import { readCart } from './readCart';

function editCart(
  { db, caller }: { db: Database; caller: Caller },
  edit: (tx: Transaction, memberId: string) => Promise<unknown>,
): Promise<Cart> {
  return db.transact(async tx => {
    await tx.lock('members', [caller.id]);
    await edit(tx, caller.id);
    return changedCart(tx, caller);
  });
}

export const cartRoutes = [
  route(endpoints.getCart, ({ db, caller }) => readCart(db, caller)),

  route(endpoints.setCartLine, call =>
    editCart(call, (tx, memberId) => {
      const key = { memberId, productId: call.params.productId };
      return call.body.qty === 0 ? removeLine(tx, key) : writeLine(tx, key, () => call.body.qty);
    }),
  ),

  route(endpoints.addCartLines, call =>
    transactOnce(call, async tx => {
      for (const [index, { productId, qty }] of call.body.lines.entries()) {
        const key = { memberId: call.caller.id, productId };
        await writeLine(tx, key, offer => (offer.qtyInCart ?? 0) + qty, `lines.${index}.qty`);
      }
      return changedCart(tx, call.caller);
    }),
  ),

  route(endpoints.removeCartQuote, call =>
    editCart(call, (tx, memberId) =>
      tx.query
        .deleteFrom('cartLines')
        .where('memberId', '=', memberId)
        .where('quoteId', '=', call.params.quoteId)
        .execute(),
    ),
  ),

  route(endpoints.dismissCartNotices, call =>
    editCart(call, (tx, memberId) =>
      tx.query.deleteFrom('cartNotices').where('memberId', '=', memberId).execute(),
    ),
  ),
];
