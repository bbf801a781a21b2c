import type { Revision } from '../api/comparison';
import { daysBetween } from '../dates';
import { type Money, subtractMoney } from '../money';
import { byLineIndex, type Offer } from './offer';

type Version = Offer & { total: Money };

export function revisionOf(quote: Version, earlier: Version): Revision {
  const [before, after] = [byLineIndex(earlier.lines), byLineIndex(quote.lines)];
  const lines = Array.from({ length: Math.max(before.length, after.length) }, (_, index) => ({
    rfqLineIndex: index,
    was: before[index]?.unitPrice ?? null,
    is: after[index]?.unitPrice ?? null,
  }));
  return {
    ofNumber: earlier.number,
    totalChange: subtractMoney(quote.total, earlier.total),
    leadDaysChange: quote.leadDays - earlier.leadDays,
    validDaysChange: daysBetween(earlier.validUntil, quote.validUntil),
    // An amount has one spelling, so equal prices are equal text.
    lines: lines.filter(line => line.was !== line.is),
  };
}
