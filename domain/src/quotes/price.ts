import type { QuoteFigures, QuoteLine } from '../api/comparison';
import { type Money, subtractMoney, sumMoney } from '../money';
import { lineTotalOf, totalsOf } from '../totals';
import type { AskedLine, OfferedLine } from './offer';

export type PricedOffer = Pick<
  QuoteFigures,
  'total' | 'vat' | 'totalWithVat' | 'linesCovered' | 'complete' | 'saving' | 'savingLines'
> & { lines: QuoteLine[] };

export function sumOfLines(lines: readonly { lineTotal: Money }[]): Money {
  return sumMoney(lines.map(line => line.lineTotal));
}

function sumOfKnown(amounts: readonly (Money | null)[]): Money {
  return sumMoney(amounts.filter(amount => amount !== null));
}

/**
 * Gives the function that works out a quote's own figures, before any is marked `best`.
 * It is also the running total of the quote form.
 */
export function offerPricer(
  asked: readonly AskedLine[],
): (offered: readonly OfferedLine[]) => PricedOffer {
  const ownTotals = asked.map(({ qty, ownPrice }) => ownPrice && lineTotalOf(qty, ownPrice));
  const allAtOwnPrices = sumOfKnown(ownTotals);
  return offered => {
    const lines = offered.map(({ rfqLineIndex, unitPrice, vatRate = null }) => {
      const lineTotal = lineTotalOf(asked[rfqLineIndex].qty, unitPrice);
      return { rfqLineIndex, unitPrice, vatRate, lineTotal, best: false };
    });
    const { subtotal, vat, total } = totalsOf(
      lines.map(({ rfqLineIndex, lineTotal, vatRate }) => ({
        lineTotal,
        vatRate: vatRate ?? asked[rfqLineIndex].vatRate,
      })),
    );
    const complete = lines.length === asked.length;
    const withoutOwnPrice = lines.filter(line => ownTotals[line.rfqLineIndex] === null);
    const savingLines = lines.length - withoutOwnPrice.length;
    const atOwnPrices = complete
      ? allAtOwnPrices
      : sumOfKnown(lines.map(line => ownTotals[line.rfqLineIndex]));
    const comparable = subtractMoney(subtotal, sumOfLines(withoutOwnPrice));
    return {
      lines,
      total: subtotal,
      vat,
      totalWithVat: total,
      linesCovered: lines.length,
      complete,
      saving: savingLines > 0 ? subtractMoney(atOwnPrices, comparable) : null,
      savingLines,
    };
  };
}
