import { type Cart, endpoints } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import type { Database, Transaction } from '../database/types';
import { transactOnce } from '../http/idempotency';
import { route } from '../http/route';
import { dismissNotices, removeLine, removeQuote, writeLines } from './editCart';
import { readCart } from './readCart';

function editCart(
  { db, caller }: { db: Database; caller: Caller },
  edit: (tx: Transaction, caller: Caller) => Promise<Cart>,
): Promise<Cart> {
  return db.transact(tx => {
    tx.lock('members', [caller.id]);
    return edit(tx, caller);
  });
}

export const cartRoutes = [
  route(endpoints.getCart, ({ db, caller }) => readCart(db, caller)),

  route(endpoints.setCartLine, call => {
    const [{ productId }, { qty }] = [call.params, call.body];
    return editCart(call, (tx, caller) =>
      qty === 0
        ? removeLine(tx, caller, productId)
        : writeLines(tx, caller, 'set', [{ productId, qty }]),
    );
  }),

  route(endpoints.addCartLines, call =>
    transactOnce(call, tx =>
      writeLines(tx, call.caller, 'add', call.body.lines, index => `lines.${index}.qty`),
    ),
  ),

  route(endpoints.removeCartQuote, call =>
    editCart(call, (tx, caller) => removeQuote(tx, caller, call.params.quoteId)),
  ),

  route(endpoints.dismissCartNotices, call => editCart(call, dismissNotices)),
];
