import { type LineReading, limits, parsePastedList } from '@b2b/domain';
import type { ListLine } from '../../features/pastedList';

/** A comma between two digits is part of a number. */
const BETWEEN_CELLS = /[\t;|]|,(?!\d)|(?<!\d),/;

function readingOf(text: string): LineReading {
  return parsePastedList(text)[0]?.readings[0] ?? { sku: text };
}

/** What to search the catalogue for. */
export function skuOf({ text }: ListLine): string {
  return readingOf(text).sku.slice(0, limits.queryLength);
}

function withoutQuantity({ text, qty, pastedQty }: ListLine): string {
  if (pastedQty === null) return text;
  const cells = text
    .split(BETWEEN_CELLS)
    .map(cell => cell.trim())
    .filter(Boolean);
  // A number that the buyer corrected may never have been a quantity, as in "Hex nut DIN 934".
  if (cells.length === 1) return qty === pastedQty ? readingOf(text).sku : text;
  const qtyCell = cells.findLastIndex(cell => readingOf(`any;${cell}`).qty === pastedQty);
  return qtyCell < 0 ? text : cells.filter((_, index) => index !== qtyCell).join(', ');
}

/** What an RFQ asks for where the line has no product. Its quantity goes beside it. */
export function freeTextOf(line: ListLine): string {
  return withoutQuantity(line).slice(0, limits.nameLength);
}
