import { compareQuotes, type Quote, type Rfq } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { prepared } from '../database/prepared';
import type { Queryable } from '../database/types';
import { found } from '../http/refusal';
import { quoteNumber } from '../numbering';
import { readHead } from './heads';
import { readLines } from './readLines';

const selectQuotes = prepared(({ query }, args: { rfqId: string }) =>
  query
    .selectFrom('quotes')
    .innerJoin('members', 'members.id', 'createdBy')
    .select(['quotes.id', 'rfqId', 'position', 'state', 'label', 'note', 'leadDays', 'validUntil'])
    .select(['createdBy', 'name as createdByName', 'createdAt', 'replaces', 'withdrawnReason'])
    .select('lines')
    .where('rfqId', '=', args.rfqId)
    .orderBy('position'),
);

export async function readRfq(db: Queryable, caller: Caller, id: string): Promise<Rfq> {
  const head = await readHead(db, caller, id);
  const rows = await selectQuotes(db, { rfqId: id });
  const wasAcceptedMeanwhile = !head.shown.accepted && rows.some(row => row.state === 'accepted');
  if (wasAcceptedMeanwhile) return readRfq(db, caller, id);

  const rfq = {
    ...head.shown,
    note: head.note,
    lines: await readLines(db, head, caller.today),
    quotes: rows.map(row => ({ ...row, number: quoteNumber(row.position) })),
  };
  return { ...rfq, ...compareQuotes(rfq, caller.today) };
}

/** A quote's marks depend on its rivals, so it is read with them. */
export async function readQuote(
  db: Queryable,
  caller: Caller,
  { id, rfqId }: { id: string; rfqId: string },
): Promise<Quote> {
  const { quotes } = await readRfq(db, caller, rfqId);
  return found(quotes.find(quote => quote.id === id));
}
