import Big from 'big.js';
import { type Money, type Rate, roundToCents } from './money';

export interface Totals {
  subtotal: Money;
  vat: Money;
  total: Money;
}

export function lineTotalOf(qty: number, unitPrice: Money): Money {
  return roundToCents(new Big(unitPrice).times(qty));
}

/** VAT is summed over the rounded lines and rounded once, as EN 16931 invoices do. */
export function totalsOf(lines: readonly { lineTotal: Money; vatRate: Rate }[]): Totals {
  const sumsByRate = new Map<Rate, Big>();
  for (const { lineTotal, vatRate } of lines) {
    sumsByRate.set(vatRate, sumsByRate.get(vatRate)?.plus(lineTotal) ?? new Big(lineTotal));
  }
  let subtotal = new Big(0);
  let exactVat = new Big(0);
  for (const [vatRate, sum] of sumsByRate) {
    subtotal = subtotal.plus(sum);
    exactVat = exactVat.plus(sum.times(vatRate));
  }
  const vat = roundToCents(exactVat);
  return { subtotal: roundToCents(subtotal), vat, total: roundToCents(subtotal.plus(vat)) };
}
