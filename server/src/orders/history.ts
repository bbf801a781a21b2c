import { isLiveOrder, type OrderEvent } from '@b2b/domain';
import { prepared } from '../database/prepared';
import type { Transaction } from '../database/types';
import { announce } from '../rfqs/changeRfq';
import type { OrderHead } from './readOrders';

type Step = Omit<OrderEvent, 'byName'>;
type Subject = Pick<OrderHead, 'seq' | 'id' | 'companyId' | 'placedBy' | 'quotes'>;

const insertEvent = prepared(({ query }, args: Step & { orderSeq: number }) =>
  query.insertInto('orderEvents').values({ ...args }),
);

/** A quote backs one live order; rejecting or cancelling that order frees it. */
async function linkQuotes(tx: Transaction, order: Subject, orderId: string | null): Promise<void> {
  if (order.quotes.length === 0) return;
  const quoteIds = order.quotes.map(quote => quote.id);
  await tx.query.updateTable('quotes').set({ orderId }).where('id', 'in', quoteIds).execute();
  const rfqs = await tx.query
    .selectFrom('rfqs')
    .select(['id', 'companyId', 'createdBy'])
    .where(
      'id',
      'in',
      order.quotes.map(quote => quote.rfqId),
    )
    .execute();
  for (const rfq of rfqs) announce(tx, rfq);
}

/** Writes an order's new state into its timeline and its quotes, and tells whoever is watching. */
export async function recordStep(tx: Transaction, order: Subject, step: Step): Promise<void> {
  const { state, at, trackingNo } = step;
  tx.defer(insertEvent(tx, { orderSeq: order.seq, ...step }));
  await linkQuotes(tx, order, isLiveOrder(state) ? order.id : null);
  const owner = { companyId: order.companyId, memberId: order.placedBy };
  tx.publish({ type: 'order_state', owner, orderId: order.id, state, at, trackingNo });
}
