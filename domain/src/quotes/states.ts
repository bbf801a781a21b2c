import type { Day } from '../dates';
import type { Role } from '../roles';

export const rfqStates = ['open', 'quoted', 'accepted', 'closed', 'expired'] as const;
export type RfqState = (typeof rfqStates)[number];

export const quoteStates = ['offered', 'accepted', 'declined', 'withdrawn', 'expired'] as const;
export type QuoteState = (typeof quoteStates)[number];

/** `validUntil` includes its own day, and only an offered quote can lapse. */
export function quoteStateOn(
  { state, validUntil }: { state: QuoteState; validUntil: Day },
  today: Day,
): QuoteState {
  return state === 'offered' && validUntil < today ? 'expired' : state;
}

export function takesQuotes(state: RfqState): state is 'open' | 'quoted' {
  return state === 'open' || state === 'quoted';
}

/** An undecided RFQ expires past `neededBy`, once no offered quote is left. */
export function rfqStateOn(
  { state, neededBy }: { state: RfqState; neededBy: Day },
  hasOfferedQuote: boolean,
  today: Day,
): RfqState {
  return takesQuotes(state) && neededBy < today && !hasOfferedQuote ? 'expired' : state;
}

interface Progress {
  state: RfqState;
  /** The live order that its accepted quote backs. */
  order: object | null;
}

export function mayClose({ state, order }: Progress): boolean {
  return state !== 'closed' && order === null;
}

/** An accepted quote can be accepted again, which puts it in the caller's cart, until it is ordered. */
export function mayAccept(rfq: Progress, quote: { state: QuoteState }, role: Role): boolean {
  if (role === 'staff') return false;
  if (quote.state === 'accepted') return rfq.state === 'accepted' && rfq.order === null;
  return quote.state === 'offered';
}
