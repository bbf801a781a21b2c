import Big from 'big.js';
import type { QuoteFigures, TradeOff } from '../api/comparison';
import { addDays, type Day, daysBetween } from '../dates';
import { compareMoney, type Money, subtractMoney } from '../money';
import type { Compared, Offer, Tender } from './offer';
import { offerPricer, type PricedOffer, sumOfLines } from './price';
import { revisionOf } from './revision';
import { quoteStateOn, type RfqState, rfqStateOn } from './states';
import { tradeOffOf } from './tradeOff';

export interface Comparison<Quote extends Offer> {
  state: RfqState;
  quotes: Compared<Quote>[];
  likeForLikeLines: number | null;
  tradeOff: TradeOff;
}

function lesser(a: Money | undefined, b: Money): Money {
  return a === undefined || compareMoney(b, a) < 0 ? b : a;
}

function lowestOf(amounts: readonly Money[]): Money | undefined {
  return amounts.reduce<Money | undefined>(lesser, undefined);
}

function markBestLines(contenders: readonly PricedOffer[]): void {
  const bestPrices: Money[] = [];
  for (const { lines } of contenders) {
    for (const { rfqLineIndex, unitPrice } of lines) {
      bestPrices[rfqLineIndex] = lesser(bestPrices[rfqLineIndex], unitPrice);
    }
  }
  for (const { lines } of contenders) {
    for (const line of lines) line.best = line.unitPrice === bestPrices[line.rfqLineIndex];
  }
}

function gapBetween(lowest: Money, total: Money): QuoteFigures['gap'] {
  if (total === lowest) return null;
  const amount = subtractMoney(total, lowest);
  const isFree = compareMoney(lowest, '0') === 0;
  return { amount, percent: isFree ? null : new Big(amount).times(100).div(lowest).toFixed(1) };
}

function markLowestAndFastest(contenders: readonly Compared[]): void {
  const complete = contenders.filter(quote => quote.complete);
  const lowestTotal = lowestOf(complete.map(quote => quote.total));
  if (lowestTotal === undefined) return;
  const shortestLead = Math.min(...complete.map(quote => quote.leadDays));
  for (const quote of complete) {
    quote.lowest = quote.total === lowestTotal;
    quote.fastest = quote.leadDays === shortestLead;
    quote.gap = gapBetween(lowestTotal, quote.total);
  }
}

/** Totals the lines that every contender prices, and tells how many those are. */
function markLikeForLike(contenders: readonly Compared[], lineCount: number): number | null {
  if (contenders.length < 2 || contenders.every(quote => quote.complete)) return null;
  const timesPriced = new Array<number>(lineCount).fill(0);
  for (const { lines } of contenders) for (const line of lines) timesPriced[line.rfqLineIndex]++;
  const sharedCount = timesPriced.filter(times => times === contenders.length).length;
  if (sharedCount === 0) return 0;
  // The lines to leave out are usually the few.
  const totals = contenders.map(({ total, lines }) => {
    const unshared = lines.filter(line => timesPriced[line.rfqLineIndex] < contenders.length);
    return subtractMoney(total, sumOfLines(unshared));
  });
  const lowestTotal = lowestOf(totals);
  contenders.forEach((quote, index) => {
    quote.likeForLike = { total: totals[index], lowest: totals[index] === lowestTotal };
  });
  return sharedCount;
}

function markRevisions(quotes: readonly Compared[]): void {
  for (const quote of quotes) {
    const earlier = quotes.find(({ id }) => id === quote.replaces);
    if (!earlier) continue;
    quote.revision = revisionOf(quote, earlier);
    earlier.replacedByNumber = quote.number;
  }
}

/**
 * Every state, figure and mark of an RFQ's quotes as of `today`, or of the day of its acceptance.
 * It takes its own result back: `{ ...rfq, ...compareQuotes(rfq, today) }` brings a reply up to date.
 */
export function compareQuotes<Quote extends Offer>(
  rfq: Tender<Quote>,
  today: Day,
): Comparison<Quote> {
  const day = rfq.accepted?.on ?? today;
  const price = offerPricer(rfq.lines);
  const quotes = rfq.quotes.map(quote => {
    const state = quoteStateOn(quote, day);
    const arrivesOn = addDays(day, quote.leadDays);
    const daysLate = Math.max(0, daysBetween(rfq.neededBy, arrivesOn));
    const figures: QuoteFigures = {
      ...price(quote.lines),
      // Accepting declines exactly the quotes that were on offer.
      contending: rfq.accepted ? state === 'accepted' || state === 'declined' : state === 'offered',
      arrivesOn,
      late: daysLate > 0,
      daysLate,
      daysLeft: daysBetween(day, quote.validUntil),
      lowest: false,
      fastest: false,
      gap: null,
      likeForLike: null,
      revision: null,
      replacedByNumber: null,
    };
    return { ...quote, state, ...figures };
  });

  const contenders = quotes.filter(quote => quote.contending);
  markBestLines(contenders);
  markLowestAndFastest(contenders);
  markRevisions(quotes);
  const likeForLikeLines = markLikeForLike(contenders, rfq.lines.length);
  const state = rfqStateOn(rfq, contenders.length > 0, today);
  return { state, quotes, likeForLikeLines, tradeOff: tradeOffOf(state, quotes) };
}
