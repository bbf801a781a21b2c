import { dayField, type ImportColumn, toMoney } from '@b2b/domain';
import type { Format } from '../../utils/format';

const numberColumns: readonly ImportColumn[] = ['packSize', 'vatPercent', 'stockQty', 'lowStockAt'];

/** A value as the server understood it, in the reader's own number and date forms. */
export function spellValue(column: ImportColumn | null, value: string, format: Format): string {
  if (column === 'validFrom' || column === 'validTo') {
    return dayField.safeParse(value).success ? format.day(value) : value;
  }
  if (!column || !/^\d+(\.\d+)?$/.test(value)) return value;
  if (column === 'listPrice' || column === 'price') return format.money(toMoney(value));
  return numberColumns.includes(column) ? format.decimal(value) : value;
}
