import type { QuoteFigures } from '../api/comparison';
import type { Day } from '../dates';
import type { Money, Rate } from '../money';
import type { QuoteState, RfqState } from './states';

export interface AskedLine {
  qty: number;
  vatRate: Rate;
  ownPrice: Money | null;
}

export interface OfferedLine {
  rfqLineIndex: number;
  unitPrice: Money;
  vatRate?: Rate | null;
}

/** What the comparison needs of a quote. A reply's Quote fits, and so does a draft. */
export interface Offer {
  id: string;
  position: number;
  number: string;
  state: QuoteState;
  leadDays: number;
  validUntil: Day;
  replaces: string | null;
  lines: readonly OfferedLine[];
}

/** What the comparison needs of an RFQ. A reply's Rfq fits. */
export interface Tender<Quote extends Offer = Offer> {
  state: RfqState;
  neededBy: Day;
  accepted: { on: Day } | null;
  lines: readonly AskedLine[];
  quotes: readonly Quote[];
}

export type Compared<Quote extends Offer = Offer> = Omit<Quote, keyof QuoteFigures> & QuoteFigures;

/** A quote's lines at their places in the RFQ, with a hole where it prices none. */
export function byLineIndex<Line extends OfferedLine>(
  lines: readonly Line[],
): (Line | undefined)[] {
  const placed: (Line | undefined)[] = [];
  for (const line of lines) placed[line.rfqLineIndex] = line;
  return placed;
}
