/** The matrix works out its sizes before it draws, so that it can leave out what is off screen. */
export interface Geometry {
  itemWidth: number;
  quoteWidth: number;
  /** Of the items and all quotes, in view or not. */
  fullWidth: number;
  /** How many quotes stand side by side. */
  perPage: number;
  /** The device's text size, as far as the matrix follows it. */
  scale: number;
}

export const MAX_SCALE = 1.6;
export const CELL_PADDING = 8;
export const LINE_HEIGHT = 16;
const SMALLEST_TEXT = 11;
const TIGHTEST_ITEM_WIDTH = 88;
const ROOMY_WIDTH = 560;
const WIDE = 'CGHMNOQUWmw';
const NARROW = " \u00a0.,:·'ilI";

/** A text's width in units of its size, in bold Inter. It errs on the wide side. */
function emsOf(text: string): number {
  let ems = 0;
  for (const character of text) {
    if (NARROW.includes(character)) ems += 0.3;
    else if (WIDE.includes(character)) ems += 0.8;
    else ems += character >= 'a' && character <= 'z' ? 0.6 : 0.69;
  }
  return ems;
}

/** The largest size up to `wanted` at which an amount stays on one line of a quote's column. */
export function fittedSize(text: string, wanted: number, geometry: Geometry, taken = 0): number {
  const room = (geometry.quoteWidth - 2 * CELL_PADDING - taken) / geometry.scale;
  return Math.max(SMALLEST_TEXT, Math.min(wanted, Math.floor(room / emsOf(text))));
}

export function geometryFor(width: number, totals: string[], fontScale: number): Geometry {
  const scale = Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const isRoomy = width >= ROOMY_WIDTH;
  const leastItemWidth = isRoomy
    ? Math.max(200, width * 0.27)
    : Math.max(TIGHTEST_ITEM_WIDTH * scale, width * 0.32);
  const widestTotal = Math.max(...totals.map(emsOf)) * SMALLEST_TEXT * scale + 2 * CELL_PADDING;
  const leastQuoteWidth = Math.ceil(Math.max((isRoomy ? 130 : 100) * scale, widestTotal));
  // Two quotes side by side are worth a narrower item column.
  const roomForTwo = 2 * leastQuoteWidth;
  const takesTwo = width - roomForTwo >= TIGHTEST_ITEM_WIDTH * scale;
  const room = Math.max(width - leastItemWidth, takesTwo ? roomForTwo : 0);
  const perPage = Math.max(1, Math.min(totals.length, Math.floor(room / leastQuoteWidth)));
  const mostQuoteWidth = Math.max(leastQuoteWidth, (isRoomy ? 220 : 160) * scale);
  const quoteWidth = Math.floor(Math.min(room / perPage, mostQuoteWidth));
  const itemWidth = width - perPage * quoteWidth;
  const fullWidth = itemWidth + totals.length * quoteWidth;
  return { itemWidth, quoteWidth, fullWidth, perPage, scale };
}

/** The largest size up to `wanted` at which the item column breaks none of a name's words. */
export function unbrokenSize(name: string, wanted: number, geometry: Geometry): number {
  const room = (geometry.itemWidth - 2 * CELL_PADDING) / geometry.scale;
  const size = Math.floor(room / Math.max(...name.split(/[ -]/).map(emsOf)));
  return Math.max(SMALLEST_TEXT, Math.min(wanted, size));
}

/** How many lines of the item column a text takes, wrapped at its spaces. */
export function linesFor(text: string, size: number, most: number, geometry: Geometry): number {
  const room = (geometry.itemWidth - 2 * CELL_PADDING) / (size * geometry.scale);
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const ems = emsOf(word);
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    lines += Math.floor(ems / room);
    if (lines >= most) return most;
    used += (ems % room) + emsOf(' ');
  }
  return lines;
}
