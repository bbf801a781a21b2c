import { quoteStateOn, type QuoteState, takesQuotes } from '@b2b/domain';
import type { Selectable, Updateable } from 'kysely';
import type { Caller } from '../accounts/caller';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/types';
import { found, Refusal } from '../http/refusal';
import { quoteNumber } from '../numbering';
import { readHead, type RfqHead } from './heads';

export type HeldQuote = Pick<Selectable<Tables['quotes']>, 'id' | 'rfqId' | 'lines'> & {
  number: string;
  state: QuoteState;
};

/** Every change to an RFQ or its quotes holds the RFQ's row, so they happen one after another. */
export async function holdRfq(tx: Transaction, caller: Caller, id: string): Promise<RfqHead> {
  tx.lock('rfqs', [id]);
  return readHead(tx, caller, id);
}

/** A quote of an RFQ that is already held. */
export async function findQuote(
  tx: Transaction,
  { today }: Caller,
  { id, rfqId }: { id: string; rfqId: string },
): Promise<HeldQuote | undefined> {
  const row = await tx.query
    .selectFrom('quotes')
    .select(['position', 'state', 'validUntil', 'lines'])
    .where('id', '=', id)
    .where('rfqId', '=', rfqId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { position, lines } = row;
  return { id, rfqId, lines, number: quoteNumber(position), state: quoteStateOn(row, today) };
}

export async function holdQuote(
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<{ head: RfqHead; quote: HeldQuote }> {
  const { rfqId } = found(
    await tx.query.selectFrom('quotes').select('rfqId').where('id', '=', id).executeTakeFirst(),
  );
  const head = await holdRfq(tx, caller, rfqId);
  return { head, quote: found(await findQuote(tx, caller, { id, rfqId })) };
}

/** Says what became of an RFQ, or of its quote, that is no longer free to change. */
export function tooLate({ shown: { state, order } }: RfqHead, quote?: HeldQuote): Refusal {
  if (quote?.state === 'expired' || quote?.state === 'withdrawn') {
    return new Refusal(`quote_${quote.state}`, { number: quote.number, state: quote.state });
  }
  if (order) return new Refusal('rfq_ordered', { orderNumber: order.number, state });
  if (takesQuotes(state)) throw new Error(`A ${state} RFQ is still free to change`);
  return new Refusal(`rfq_${state}`, { state });
}

/** A quote that has already lapsed is left to read as expired. */
export async function declineOffered(
  tx: Transaction,
  caller: Caller,
  rfqId: string,
): Promise<void> {
  await tx.query
    .updateTable('quotes')
    .set({ state: 'declined' })
    .where('rfqId', '=', rfqId)
    .where('state', '=', 'offered')
    .where('validUntil', '>=', caller.today)
    .execute();
}

export function announce(
  tx: Transaction,
  { id, companyId, createdBy }: { id: string; companyId: string; createdBy: string },
): void {
  tx.publish({ type: 'rfq_changed', rfqId: id, owner: { companyId, memberId: createdBy } });
}

/** Ends every change: brings the RFQ's row into line with its quotes, and tells whoever is watching. */
export async function saveRfq(
  tx: Transaction,
  { shown }: RfqHead,
  changes: Updateable<Tables['rfqs']> = {},
): Promise<void> {
  const offeredUntil = tx.query
    .selectFrom('quotes')
    .select(({ fn }) => fn.max('validUntil').as('day'))
    .where('rfqId', '=', shown.id)
    .where('quotes.state', '=', 'offered');
  await tx.query
    .updateTable('rfqs')
    .set({ ...changes, offeredUntil })
    .where('id', '=', shown.id)
    .execute();
  announce(tx, shown);
}
