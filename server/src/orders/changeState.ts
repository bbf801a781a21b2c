import { type Order, type OrderAction, orderActionsFor, orderTransitions } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { now } from '../clock';
import { idsOf } from '../database/queries';
import type { Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { recordStep } from './history';
import { readOrderHead, readOrderLines, readWholeOrder } from './readOrders';
import { moveStock, recountBackorders } from './stock';

/** The one way in which a placed order changes state. */
export async function changeOrderState(
  tx: Transaction,
  caller: Caller,
  id: string,
  action: OrderAction,
  { trackingNo = null, reason = null }: { trackingNo?: string | null; reason?: string | null },
): Promise<Order> {
  const { quotes } = await readOrderHead(tx, caller, id);
  tx.lock('rfqs', idsOf(quotes, 'rfqId'));
  tx.lock('orders', [id]);
  const order = await readOrderHead(tx, caller, id);
  if (!orderActionsFor(order.state, caller.role).includes(action)) {
    throw new Refusal('order_state_conflict', { state: order.state });
  }

  const state = orderTransitions[action].to;
  const approvedBy = action === 'approve' ? caller.id : order.approvedBy;
  await tx.query.updateTable('orders').set({ state, approvedBy }).where('id', '=', id).execute();
  const lines = await readOrderLines(tx, order.seq);
  tx.lock('products', idsOf(lines, 'productId'));
  if (action === 'approve') await recountBackorders(tx, order.seq, lines);
  await moveStock(tx, { seq: order.seq, lines }, order.state, state);
  await recordStep(tx, order, { state, at: now(), byMember: caller.id, trackingNo, reason });
  return readWholeOrder(tx, { ...order, approvedBy });
}
