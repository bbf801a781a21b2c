import { type Alternative, type Mention, type Rfq, takesQuotes, type TradeOff } from '@b2b/domain';
import { coverageOf, timeliness, type Wording } from '../wording';

type Ranked = Extract<TradeOff, { tiedWith: string[] }>;

function rankingSentences(tradeOff: Ranked, isAlone: boolean, wording: Wording): string[] {
  const { t, format } = wording;
  const lowest = {
    quote: tradeOff.quote.number,
    when: timeliness(tradeOff.quote.daysLate, wording),
  };
  const other = (kind: 'inTimeFor' | 'soonerFor', quote: Alternative): string =>
    t(`quotes.verdict.${kind}`, {
      quote: quote.number,
      amount: format.money(quote.extra),
      count: quote.daysSooner,
    });
  switch (tradeOff.kind) {
    case 'only_complete':
      return [t(isAlone ? 'quotes.verdict.only' : 'quotes.verdict.onlyComplete', lowest)];
    case 'lowest_and_fastest':
      return [t('quotes.verdict.lowestAndFastest', lowest)];
    case 'lowest_in_time':
      return [t('quotes.verdict.lowestInTime', lowest), other('soonerFor', tradeOff.alternative)];
    case 'lowest_late':
      return [t('quotes.verdict.lowestLate', lowest), other('inTimeFor', tradeOff.alternative)];
    case 'all_late':
      return [
        t('quotes.verdict.allLate'),
        t('quotes.verdict.lowestLate', lowest),
        ...(tradeOff.alternative ? [other('soonerFor', tradeOff.alternative)] : []),
      ];
  }
}

function sentencesOn(rfq: Rfq, wording: Wording): (string | null | false)[] {
  const { t, format, isStaff } = wording;
  const { tradeOff, accepted, closed, order } = rfq;
  const coverage = (quote: Mention): Record<'quote' | 'covered', string> => ({
    quote: quote.number,
    covered: coverageOf(quote, rfq, wording),
  });
  const closing =
    closed &&
    t('quotes.verdict.closed', { name: closed.byName, day: format.day(format.dayOf(closed.at)) });

  switch (tradeOff.kind) {
    case 'closed':
      return [closing];
    case 'no_quotes':
    case 'none_offered':
      if (!takesQuotes(rfq.state)) {
        return [t('quotes.verdict.expired', { day: format.day(rfq.neededBy) })];
      }
      if (tradeOff.kind === 'none_offered') return [t('quotes.verdict.noneOffered')];
      return isStaff
        ? [t('quotes.verdict.awaitsQuote', { company: rfq.companyName })]
        : [t('quotes.verdict.noQuotes')];
    case 'accepted':
      return [
        accepted &&
          t('quotes.verdict.accepted', {
            name: accepted.byName,
            quote: tradeOff.quote.number,
            at: format.instant(accepted.at),
          }),
        tradeOff.lowest &&
          t('quotes.verdict.wasLower', {
            quote: tradeOff.lowest.number,
            amount: format.money(tradeOff.lowest.extra.replace('-', '')),
          }),
        closing ??
          (order
            ? t('quotes.verdict.ordered', { number: order.number })
            : t('quotes.verdict.notOrdered')),
      ];
    case 'only_partial':
      return [t('quotes.verdict.onlyPartial', coverage(tradeOff.quote))];
    default: {
      const { tiedWith, cheaperPartial } = tradeOff;
      const isAlone = rfq.quotes.filter(quote => quote.contending).length === 1;
      return [
        ...rankingSentences(tradeOff, isAlone, wording),
        tiedWith.length > 0 &&
          t('quotes.verdict.tied', { quotes: tiedWith.join(', '), count: tiedWith.length }),
        cheaperPartial && t('quotes.verdict.partial', coverage(cheaperPartial)),
      ];
    }
  }
}

/** Words the trade-off that the comparison found, or how the RFQ ended. */
export function verdictText(rfq: Rfq, wording: Wording): string {
  return sentencesOn(rfq, wording).filter(Boolean).join(' ');
}
