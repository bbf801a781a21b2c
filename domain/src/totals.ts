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
  let subtotal = new Big(0);
  let exactVat = new Big(0);
  for (const line of lines) {
    const amount = new Big(line.lineTotal);
    subtotal = subtotal.plus(amount);
    exactVat = exactVat.plus(amount.times(line.vatRate));
  }
  const vat = roundToCents(exactVat);
  return { subtotal: roundToCents(subtotal), vat, total: roundToCents(subtotal.plus(vat)) };
}
