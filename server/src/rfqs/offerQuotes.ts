import {
  type BodyOf,
  type Day,
  type Endpoints,
  type FieldProblem,
  fieldProblem,
  limits,
  offerPricer,
  pastDateProblems,
  type Quote,
  takesQuotes,
} from '@b2b/domain';
import { v7 as timeOrderedId } from 'uuid';
import type { Caller } from '../accounts/caller';
import { now } from '../clock';
import type { Transaction } from '../database/types';
import { invalidField, invalidFields, Refusal } from '../http/refusal';
import { findQuote, type HeldQuote, holdQuote, holdRfq, saveRfq, tooLate } from './changeRfq';
import type { RfqHead } from './heads';
import { readLines } from './readLines';
import { readQuote } from './readRfq';

type QuoteForm = BodyOf<Endpoints['createQuote']>;

function problemsOf({ lines, validUntil }: QuoteForm, head: RfqHead, today: Day): FieldProblem[] {
  const problems = pastDateProblems('validUntil', validUntil, today);
  const seen = new Set<number>();
  for (const [index, { rfqLineIndex }] of lines.entries()) {
    const path = `lines.${index}.rfqLineIndex`;
    if (rfqLineIndex >= head.lineCount) problems.push(fieldProblem(path, { kind: 'unknown' }));
    else if (seen.has(rfqLineIndex)) problems.push(fieldProblem(path, { kind: 'repeated' }));
    seen.add(rfqLineIndex);
  }
  return problems;
}

async function takeBack(
  tx: Transaction,
  head: RfqHead,
  quote: HeldQuote,
  withdrawnReason: string | null = null,
): Promise<void> {
  if (quote.state !== 'offered') throw tooLate(head, quote);
  await tx.query
    .updateTable('quotes')
    .set({ state: 'withdrawn', withdrawnReason })
    .where('id', '=', quote.id)
    .execute();
}

export async function createQuote(
  tx: Transaction,
  caller: Caller,
  rfqId: string,
  form: QuoteForm,
): Promise<Quote> {
  const { leadDays, validUntil, label = null, note = null, replaces = null } = form;
  const head = await holdRfq(tx, caller, rfqId);
  if (!takesQuotes(head.shown.state)) throw tooLate(head);
  const position = head.quoteCount + 1;
  if (position > limits.quotesPerRfq) {
    throw new Refusal('too_many_quotes', { limit: limits.quotesPerRfq });
  }
  const problems = problemsOf(form, head, caller.today);
  if (problems.length > 0) throw invalidFields(problems);
  if (replaces) {
    const earlier = await findQuote(tx, caller, { id: replaces, rfqId });
    if (!earlier) throw invalidField('replaces', { kind: 'unknown' });
    await takeBack(tx, head, earlier);
  }

  const asked = await readLines(tx, head, caller.today);
  const lines = form.lines
    .map(({ rfqLineIndex, unitPrice, vatRate }) => {
      // Free text has no product whose rate it could follow, so it keeps today's standard rate.
      const line = asked[rfqLineIndex];
      return {
        rfqLineIndex,
        unitPrice,
        vatRate: vatRate ?? (line.productId ? null : line.vatRate),
      };
    })
    .sort((a, b) => a.rfqLineIndex - b.rfqLineIndex);
  const quote = { id: timeOrderedId(), rfqId, position, createdBy: caller.id, createdAt: now() };
  const terms = { leadDays, validUntil, label, note, replaces };
  const { total } = offerPricer(asked)(lines);
  await tx.query
    .insertInto('quotes')
    .values({ ...quote, ...terms, total, lines: JSON.stringify(lines), state: 'offered' })
    .execute();
  await saveRfq(tx, head, { state: 'quoted', quoteCount: position });
  return readQuote(tx, caller, quote);
}

export async function withdrawQuote(
  tx: Transaction,
  caller: Caller,
  id: string,
  reason?: string | null,
): Promise<Quote> {
  const { head, quote } = await holdQuote(tx, caller, id);
  await takeBack(tx, head, quote, reason);
  await saveRfq(tx, head);
  return readQuote(tx, caller, quote);
}
