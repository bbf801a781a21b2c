import Big from 'big.js';
import { priceField } from '../api/fields';
import type { Day } from '../dates';
import { type Money, toMoney } from '../money';
import { type FieldProblem, fieldProblem } from '../problems';
import { readColumn, type Reading } from '../reading/column';
import { amountColumn } from '../reading/numbers';

/**
 * A price less a percentage from 0 to 100. A price of 1.00 or more in whole cents stays in cents;
 * any other keeps four decimals, since a cent would swallow its discount.
 */
export function percentOff(price: Money, percent: string): Money {
  const amount = new Big(price);
  const decimals = amount.gte(1) && amount.round(2).eq(amount) ? 2 : 4;
  const reduced = amount.times(new Big(100).minus(percent)).div(100);
  return toMoney(reduced.round(decimals, Big.roundHalfUp));
}

/**
 * Reads a column copied from a spreadsheet, one reading a row. An `empty` row leaves its line
 * unquoted. A row of several cells, or an amount that is no unit price, is `unreadable`.
 */
export function readPastedPrices(text: string): Reading[] {
  const rows = text.trimEnd() === '' ? [] : text.trimEnd().split(/\r\n?|\n/);
  return readColumn(amountColumn(), rows).map((reading, index) => {
    if (!reading.ok) return reading;
    const price = priceField.safeParse(reading.value);
    return price.success && !rows[index].trim().includes('\t')
      ? { ok: true, value: price.data }
      : { ok: false, kind: 'unreadable' };
  });
}

/** An RFQ can be needed, and a quote be valid until, today at the earliest. */
export function pastDateProblems(path: string, day: Day | null, today: Day): FieldProblem[] {
  return day && day < today ? [fieldProblem(path, { kind: 'past_date' })] : [];
}
