import Big from 'big.js';
import { type Candidates, ColumnReader } from './column';

const LONGEST_NUMBER = 48;
/** What a spreadsheet keeps. Further digits are floating-point noise, as in 8.500000000000002. */
const SIGNIFICANT_DIGITS = 15;

const CURRENCY_CODES =
  'EUR USD GBP CHF CAD AUD NZD SEK NOK DKK ISK PLN CZK HUF RON BGN TRY UAH JPY CNY HKD SGD INR KRW ' +
  'BRL MXN ZAR KES NGN AED SAR ILS';
const CURRENCY = new RegExp(
  `[A-Z]{0,2}\\$|[€£¥₹₩₺₪₴₦₽฿]|${CURRENCY_CODES.replace(/ /g, '|')}|[Ee]uro?|kr\\.?|Fr\\.|zł|Kč`,
);

/** Dropping the sign from "12€50" would leave 1250. */
const CURRENCY_AMID_DIGITS = new RegExp(`\\d\\s*(?:${CURRENCY.source})\\s*\\d`);

/** Groups of three, or the Indian 12,34,567. A grouped number never starts with 0. */
function spelling(decimalMark: string, groupMark: string): RegExp {
  const grouped = `[1-9]\\d{0,2}(?:[${groupMark} '’]\\d{3})+|[1-9]\\d?(?:${groupMark}\\d{2})+${groupMark}\\d{3}`;
  return new RegExp(`^(\\d*|${grouped})(?:${decimalMark}(\\d*|[-–]{1,2}))?([eE][-+]?\\d{1,2})?$`);
}
const WITH_POINT = spelling('\\.', ',');
const WITH_COMMA = spelling(',', '\\.');

function valueOf(pattern: RegExp, sign: string, digits: string): string | null {
  const match = pattern.exec(digits);
  if (!match) return null;
  const [whole, fraction] = [match[1], match[2] ?? ''].map(part => part.replace(/\D/g, ''));
  if (whole === '' && fraction === '') return null;
  const value = new Big(`${whole || 0}.${fraction || 0}${match[3] ?? ''}`);
  return value.eq(0) ? '0' : sign + value.prec(SIGNIFICANT_DIGITS).toFixed();
}

function candidatesOf(cell: string, unit?: RegExp): Candidates {
  if (cell.length > LONGEST_NUMBER) return [null, null];
  if (/^(0|[1-9]\d*)$/.test(cell)) return [cell, cell];
  if (CURRENCY_AMID_DIGITS.test(cell)) return [null, null];
  const bare = (unit ? cell.replace(unit, '') : cell).replace(/\s+/g, ' ').trim();
  const negative = /^[-−–] ?(.*)$|^\((.*)\)$|^(.*\d)-$/.exec(bare);
  const digits = negative ? (negative[1] ?? negative[2] ?? negative[3]) : bare.replace(/^\+/, '');
  const sign = negative ? '-' : '';
  return [valueOf(WITH_POINT, sign, digits.trim()), valueOf(WITH_COMMA, sign, digits.trim())];
}

/** Amounts such as "1,234.50", "1.234,50 €" or "CHF 1'234.–", read as plain decimals: "1234.5". */
export function amountColumn(): ColumnReader {
  return new ColumnReader(cell => candidatesOf(cell, CURRENCY));
}

/** Percentages, with or without their sign: "7,5 %" reads as "7.5". */
export function percentColumn(): ColumnReader {
  return new ColumnReader(cell => candidatesOf(cell, /%$/));
}

/** Whole numbers. On its own "1,234" can only be 1234 here, but "1,000" may still be 1. */
export function countColumn(): ColumnReader {
  return new ColumnReader(candidatesOf, value => !value.includes('.'));
}
