import type { Alternative, Mention, TradeOff } from '../api/comparison';
import { compareMoney, type Money, subtractMoney } from '../money';
import { byLineIndex, type Compared } from './offer';
import { sumOfLines } from './price';
import { cheapestFirst, fastestFirst, fullestFirst } from './ranking';
import type { RfqState } from './states';

function mention({ id, number, daysLate, linesCovered }: Compared): Mention {
  return { id, number, daysLate, linesCovered };
}

function beside(quote: Compared, other: Compared, total: Money = quote.total): Alternative {
  return {
    ...mention(other),
    extra: subtractMoney(other.total, total),
    daysSooner: quote.leadDays - other.leadDays,
  };
}

function cheaperPartialBeside(lowest: Compared, contenders: Compared[]): Alternative | null {
  const [partial] = contenders
    .filter(quote => !quote.complete && compareMoney(quote.total, lowest.total) < 0)
    .sort(fullestFirst);
  if (!partial) return null;
  const priced = byLineIndex(partial.lines);
  const sameLines = lowest.lines.filter(line => priced[line.rfqLineIndex]);
  return beside(lowest, partial, sumOfLines(sameLines));
}

/** `complete` holds at least one quote, cheapest first. */
function verdictOn(complete: Compared[], contenders: Compared[]): TradeOff {
  const [lowest, ...others] = complete;
  const verdict = {
    quote: mention(lowest),
    tiedWith: others.filter(quote => quote.lowest).map(quote => quote.number),
    cheaperPartial: cheaperPartialBeside(lowest, contenders),
  };
  if (others.length === 0) return { kind: 'only_complete', ...verdict };

  const [fastest] = [...complete].sort(fastestFirst);
  const faster = lowest.fastest ? null : beside(lowest, fastest);
  if (!lowest.late) {
    return faster
      ? { kind: 'lowest_in_time', ...verdict, alternative: faster }
      : { kind: 'lowest_and_fastest', ...verdict };
  }
  const inTime = others.find(quote => !quote.late);
  return inTime
    ? { kind: 'lowest_late', ...verdict, alternative: beside(lowest, inTime) }
    : { kind: 'all_late', ...verdict, alternative: faster };
}

export function tradeOffOf(state: RfqState, quotes: readonly Compared[]): TradeOff {
  const contenders = quotes.filter(quote => quote.contending);
  const complete = contenders.filter(quote => quote.complete).sort(cheapestFirst);
  const accepted = quotes.find(quote => quote.state === 'accepted');
  if (accepted) {
    const lowest = accepted.gap && beside(accepted, complete[0]);
    return { kind: 'accepted', quote: mention(accepted), lowest };
  }
  if (state === 'closed') return { kind: 'closed' };
  if (quotes.length === 0) return { kind: 'no_quotes' };
  if (contenders.length === 0) return { kind: 'none_offered' };
  if (complete.length > 0) return verdictOn(complete, contenders);
  return { kind: 'only_partial', quote: mention([...contenders].sort(fullestFirst)[0]) };
}
