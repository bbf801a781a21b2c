/** One way to read a pasted line. `qty` is absent if the line has none, and null if unreadable. */
export interface LineReading {
  sku: string;
  qty?: number | null;
}

/** "AB 100" may be one SKU, or 100 of AB. Only the catalogue can tell, so both are kept. */
export interface PastedLine {
  text: string;
  /** The likeliest first. */
  readings: LineReading[];
}

interface Columns {
  sku: number;
  qty: number;
  count: number;
}

const SKU_HEADER =
  /^(sku|code|(item|part|product|article|art(ikel)?)\W*(no|nr|number|nummer|code|id)?)\W*$/i;
const QTY_HEADER = /^((order )?(qty|quantity)|amount|count|pcs|menge|anzahl|stück|stk)\W*$/i;
const BULLET = /^(?:>\s*)*(?:[•·◦▪‣]\s*|[-*–—]\s+|\d{1,3}[.)]\s+(?=\S+[\s,;]+\S|.*\p{L}))?/u;
const SENTENCE_END = /^([^,;\t]+ \d+)[,;.] ?$/;
const QUOTED = /^["“„'‘](.*)["”“'’]$/;
const UNIT = '(?:x|×|pcs?|pieces?|ea|each|units?|stk|stück|st)\\.?';
const QTY = `(?:(?:x|×|\\*|qty:?|menge:?)\\s*)?(-?\\d[\\d.,'’\\u00a0\\u202f]*)(?:\\s*${UNIT})?`;
const QTY_CELL = new RegExp(`^${QTY}$`, 'i');
const QTY_LAST = new RegExp(`^(.*?\\S)(?:\\s+[-–:=]|:)?\\s+(${QTY})$`, 'i');
const QTY_FIRST = new RegExp(`^(\\d[\\d.,]*\\s*${UNIT})\\s+(.+)$`, 'i');
const THOUSANDS = /^[1-9]\d{0,2}(?:[.,'’\u00a0\u202f]\d{3})+$/;
// Longer text is no header, no SKU with a quantity, and no row: patterns are not tried on it.
const LONGEST_HEADER = 40;
const LONGEST_SPACED = 200;
const LONGEST_ROW = 2000;

function readQuantity(cell: string): number | null {
  const digits = QTY_CELL.exec(cell.replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0'))?.[1] ?? '';
  if (THOUSANDS.test(digits)) return Number(digits.replace(/\D/g, ''));
  const whole = /^(\d{1,9})(?:[.,]0{0,2})?$/.exec(digits);
  return whole ? Number(whole[1]) : null;
}

const unquote = (cell: string): string => cell.trim().replace(QUOTED, '$1').trim();

/** A tab outranks a semicolon, and that a comma, since the lesser ones also occur in cells. */
function cellsOf(line: string): string[] {
  const separator = ['\t', ';'].find(mark => line.includes(mark)) ?? ',';
  const cell = new RegExp(
    `(?:^|${separator})( *"[^"]*" *(?=${separator}|$)|[^${separator}]*)`,
    'g',
  );
  return Array.from(` ${line}`.matchAll(cell), match => unquote(match[1]));
}

function columnsOf(line: string): Columns | null {
  for (const cells of [cellsOf(line), line.trim().split(/\s+/)]) {
    const sku = cells.findIndex(cell => cell.length <= LONGEST_HEADER && SKU_HEADER.test(cell));
    const qty = cells.findIndex(cell => QTY_HEADER.test(cell));
    if (sku >= 0 && (qty >= 0 || cells.length === 1)) return { sku, qty, count: cells.length };
  }
  return null;
}

function readCells(cells: string[], columns: Columns | null): LineReading {
  if (columns && columns.qty >= 0 && cells.length >= columns.count && cells[columns.sku]) {
    const qty = cells[columns.qty];
    return qty ? { sku: cells[columns.sku], qty: readQuantity(qty) } : { sku: cells[columns.sku] };
  }
  const [sku = '', ...rest] = cells.filter(Boolean);
  if (rest.length === 0) return { sku };
  const numbers = rest.filter(cell => /^\W*\d/.test(cell) && !/\p{L}{4}/u.test(cell));
  const isNext = QTY_CELL.test(rest[0]) || rest.length === 1;
  return { sku, qty: readQuantity(isNext ? rest[0] : numbers.length === 1 ? numbers[0] : '') };
}

function readSpaced(line: string): LineReading[] {
  if (line.length > LONGEST_SPACED) return [];
  const readings: LineReading[] = [];
  const grouped = /^(.*\S)\s+(\d{1,2} \d{3})$/.exec(line);
  const last = QTY_LAST.exec(line);
  const first = QTY_FIRST.exec(line);
  if (last) readings.push({ sku: unquote(last[1]), qty: readQuantity(last[2]) });
  if (grouped) readings.push({ sku: unquote(grouped[1]), qty: readQuantity(grouped[2]) });
  if (first) readings.push({ sku: unquote(first[2]), qty: readQuantity(first[1]) });
  return readings;
}

function readingsOf(line: string, columns: Columns | null): LineReading[] {
  const whole = { sku: unquote(line) };
  const cells = cellsOf(line);
  if (/[\t;]/.test(line)) return [readCells(cells, columns), whole];
  const spaced = readSpaced(line.trim()).filter(({ sku }) => !sku.endsWith(','));
  if (cells.length === 1) return [...spaced, whole];
  // Unquoted, the comma of "1,000" looks like one more cell.
  const grouped = columns ? null : /^([^,]+),\s*(\d{1,2},\d{3})$/.exec(line.trim());
  if (grouped) return [{ sku: unquote(grouped[1]), qty: null }, whole];
  return /\s\d+,\d+$/.test(line.trim())
    ? [...spaced, readCells(cells, columns), whole]
    : [readCells(cells, columns), ...spaced, whole];
}

/** Reads lines of SKU and quantity, as pasted from a mail or a spreadsheet. */
export function parsePastedList(text: string, mostLines = Infinity): PastedLine[] {
  const lines: PastedLine[] = [];
  let columns: Columns | null = null;
  for (const pasted of text.split(/[\r\n]+/)) {
    if (lines.length === mostLines) break;
    if (!/[\p{L}\p{N}]/u.test(pasted)) continue;
    if (pasted.length > LONGEST_ROW) {
      const start = pasted.trim().slice(0, LONGEST_ROW);
      lines.push({ text: start, readings: [{ sku: start, qty: null }] });
      continue;
    }
    const line = pasted.replace(/ +/g, ' ').replace(/^ /, '');
    const header = columnsOf(line);
    if (header) columns = header;
    else
      lines.push({
        text: pasted.trim(),
        readings: readingsOf(line.replace(BULLET, '').replace(SENTENCE_END, '$1'), columns),
      });
  }
  return lines;
}
