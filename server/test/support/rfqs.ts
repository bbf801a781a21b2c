import type { ClientRequest } from '../../src/client/apiClient';
import { inDays, type Person } from './people';

type Item = [what: { id: string } | string, qty: number];
type Terms = Partial<ClientRequest<'createQuote'>['body']>;

export const about = ({ id }: { id: string }) => ({ params: { id } });

export const because = (thing: { id: string }, reason?: string) => ({
  ...about(thing),
  body: { reason },
});

/** A product stands for itself, and a string for a free-text item. */
export function rfqForm(items: Item[] = [['Bracket', 1]], neededBy = inDays(10)) {
  const lines = items.map(([what, qty]) =>
    typeof what === 'string' ? { freeText: what, qty } : { productId: what.id, qty },
  );
  return { body: { neededBy, lines } };
}

export const ask = (buyer: Person, items?: Item[], neededBy?: string) =>
  buyer.call('createRfq', rfqForm(items, neededBy));

/** A price for each of the RFQ's lines; null leaves one unquoted. */
export function quoteForm(rfq: { id: string }, prices: (string | null)[], terms: Terms = {}) {
  const lines = prices.flatMap((unitPrice, rfqLineIndex) =>
    unitPrice === null ? [] : { rfqLineIndex, unitPrice },
  );
  return { ...about(rfq), body: { lines, leadDays: 5, validUntil: inDays(7), ...terms } };
}

export const offer = (staff: Person, ...form: Parameters<typeof quoteForm>) =>
  staff.call('createQuote', quoteForm(...form));
