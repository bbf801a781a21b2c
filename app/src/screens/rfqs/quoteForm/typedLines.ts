import {
  type Locale,
  type Money,
  type OfferedLine,
  percentToRate,
  priceField,
  type ProblemKind,
  type Quote,
  rateToPercent,
  type RfqLine,
  vatRateField,
} from '@b2b/domain';
import { readDecimal, readPercent, writeNumber } from '../../../utils/numbers';

/** A line of the quote form: its text as typed, and what that means. Only a changed line is read again. */
export interface TypedLine {
  priceText: string;
  /** In percent. Null on a product line, which keeps its product's rate. */
  vatText: string | null;
  /** Null while the line is unquoted or has a problem. */
  offered: Omit<OfferedLine, 'rfqLineIndex'> | null;
  problem: Extract<ProblemKind, 'price' | 'vat_rate'> | 'unreadable' | null;
}

export type LineText = Pick<TypedLine, 'priceText' | 'vatText'>;

export function textOf(amount: string | null | undefined, language: Locale): string {
  return amount ? writeNumber(amount, language, { grouped: false }) : '';
}

export function readLine({ priceText, vatText }: LineText, language: Locale): TypedLine {
  const unquoted = { priceText, vatText, offered: null, problem: null };
  if (priceText.trim() === '') return unquoted;
  const amount = readDecimal(priceText, language);
  if (amount === null) return { ...unquoted, problem: 'unreadable' };
  const unitPrice = priceField.safeParse(amount).data;
  if (unitPrice === undefined) return { ...unquoted, problem: 'price' };
  if (vatText === null) return { ...unquoted, offered: { unitPrice } };
  const percent = readPercent(vatText, language);
  const vatRate = vatRateField.safeParse(percent && percentToRate(percent)).data;
  return vatRate === undefined
    ? { ...unquoted, problem: 'vat_rate' }
    : { ...unquoted, offered: { unitPrice, vatRate } };
}

export function withPrice(line: TypedLine, price: Money | null, language: Locale): TypedLine {
  return readLine({ ...line, priceText: textOf(price, language) }, language);
}

/** From an earlier quote, or else from the customer's own prices. */
export function startingLines(
  asked: RfqLine[],
  earlier: Quote | undefined,
  language: Locale,
): TypedLine[] {
  const quoted = new Map(earlier?.lines.map(line => [line.rfqLineIndex, line]));
  return asked.map((line, index) => {
    const price = earlier ? quoted.get(index)?.unitPrice : line.ownPrice;
    const percent = rateToPercent(quoted.get(index)?.vatRate ?? line.vatRate);
    const vatText = line.productId ? null : textOf(percent, language);
    return readLine({ priceText: textOf(price, language), vatText }, language);
  });
}

export function offeredLines(lines: TypedLine[]): OfferedLine[] {
  return lines.flatMap(({ offered }, rfqLineIndex) =>
    offered ? { ...offered, rfqLineIndex } : [],
  );
}
