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
}

const ITEM = '(?:item|part|product|article|art(?:ikel)?)';
const NUMBERED = `(?:${ITEM}|bestell|material)\\W*(?:no|nr|number|nummer|code|id|#)`;
/** The surest first: beside "SKU", "Item" heads the row's number and "Product" its name. */
const SKU_HEADERS = [`sku|${NUMBERED}`, `code|${ITEM}`].map(
  names => new RegExp(`^(?:${names})\\W*$`, 'i'),
);
const QTY_HEADER =
  /^((order )?(qty|quantity)|amount|count|pcs|(bestell)?menge|anzahl|stück|stk)( \(\w+\.?\)|\W*)$/i;
const SKU_LABEL = new RegExp(`^(?:sku:|${ITEM}:|${ITEM}\\W{1,2}(?:no|nr)[.:]{1,2}) ?(?=\\w)`, 'i');
const BULLET = /^(?:>\s*)*(?:[•·◦▪‣]\s*|[-*–—]\s+|\d{1,3}[.)]\s+(?=\S+[\s,;]+\S|.*\p{L}))?/u;
const SENTENCE_END = /^([^,;\t]+ \d+)[,;.] ?$/;
const COURTESY = /,? (?:please|pls|bitte)[.!]? ?$/i;
const QUOTED = /^["“„'‘](.*)["”“'’]$/;
const UNIT = '(?:x|×|pcs?|pieces?|ea|each|units?|stk|stück|st)\\.?';
const QTY = `(?:(?:x|×|\\*|qty:?|menge:?)\\s*)?(-?\\d[\\d.,'’\\u00a0\\u202f]*)(?:\\s*${UNIT})?`;
const QTY_CELL = new RegExp(`^${QTY}$`, 'i');
const QTY_LAST = new RegExp(`^(.*?\\S)(?:\\s+[-–:=]|:)?\\s+(${QTY})$`, 'i');
const QTY_MARKED = /^(.*[^\s:=]) ?(?:\((\d+)\)|[:=](\d+))$/;
const QTY_FIRST = new RegExp(`^(\\d[\\d.,]*\\s*${UNIT})\\s+(?:of )?(.+)$`, 'i');
/** Ten boxes may be ten units or ten packs, so the buyer is asked. */
const PACKS_LAST = /^(.*\S) \d+ ?(?:box|boxes|(?:pack|carton|karton|case|roll)s?|rollen?|ve)$/i;
const SMALL_NUMBER = /^[1-9]\d{0,2}$/;
const PART_NUMBER = /^(?=.*\d)(?=.*\p{L})\S+$/u;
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

/** A tab outranks a semicolon, a table's bar and a comma, since the lesser also occur in cells. */
function separatorOf(line: string): string {
  return ['\t', ';'].find(mark => line.includes(mark)) ?? (/^\|| \| /.test(line) ? '|' : ',');
}

function cellsOf(line: string): string[] {
  const separator = separatorOf(line);
  const cell = new RegExp(
    `(?:^|[${separator}])( *"[^"]*" *(?=[${separator}]|$)|[^${separator}]*)`,
    'g',
  );
  return Array.from(` ${line}`.matchAll(cell), match => unquote(match[1]));
}

function columnsOf(line: string): Columns | null {
  for (const cells of [cellsOf(line), line.trim().split(/\s+/)]) {
    const find = (header: RegExp): number =>
      cells.findIndex(cell => cell.length <= LONGEST_HEADER && header.test(cell));
    const sku = SKU_HEADERS.map(find).find(at => at >= 0);
    const qty = find(QTY_HEADER);
    // "SKU: AB-100 Qty: 10" is a line to order.
    if (sku === undefined || cells.some(cell => QTY_CELL.test(cell))) continue;
    if (qty >= 0 || cells.length === 1) return { sku, qty };
  }
  return null;
}

const isNumber = (cell: string): boolean => /^\W*\d/.test(cell) && !/\p{L}{4}/u.test(cell);

function readSkuFirst([sku = '', ...rest]: string[]): LineReading {
  if (rest.length === 0) return { sku };
  const numbers = rest.filter(isNumber);
  // Before a whole number, "8.00" is as likely the price.
  const mayBePrice = /[.,]\d\d$/.test(rest[0]) && numbers.some(cell => /^\d+$/.test(cell));
  const isNext = (QTY_CELL.test(rest[0]) && !mayBePrice) || rest.length === 1;
  return { sku, qty: readQuantity(isNext ? rest[0] : numbers.length === 1 ? numbers[0] : '') };
}

/** The number before a part number is its quantity or, if another follows, perhaps its row's. */
function readSkuSecond([first, sku = '', ...rest]: string[]): LineReading[] {
  if (!SMALL_NUMBER.test(first) || !PART_NUMBER.test(sku) || QTY_CELL.test(sku)) return [];
  return [{ sku, qty: rest.some(isNumber) ? null : Number(first) }];
}

function readCells(cells: string[], columns: Columns | null): LineReading[] {
  if (columns && columns.qty >= 0 && cells.length > columns.qty && cells[columns.sku]) {
    const [sku, qty] = [cells[columns.sku], cells[columns.qty]];
    return [qty ? { sku, qty: readQuantity(qty) } : { sku }];
  }
  const filled = cells.filter(Boolean);
  return [...readSkuSecond(filled), readSkuFirst(filled)];
}

function readSpaced(line: string): LineReading[] {
  if (line.length > LONGEST_SPACED) return [];
  const readings: LineReading[] = [];
  const grouped = /^(.*\S)\s+(\d{1,2} \d{3})$/.exec(line);
  const last = QTY_LAST.exec(line);
  const first = QTY_FIRST.exec(line);
  const marked = QTY_MARKED.exec(line);
  const packs = PACKS_LAST.exec(line);
  const words = line.split(' ');
  if (last) readings.push({ sku: unquote(last[1]), qty: readQuantity(last[2]) });
  if (grouped) readings.push({ sku: unquote(grouped[1]), qty: readQuantity(grouped[2]) });
  if (first) readings.push({ sku: unquote(first[2]), qty: readQuantity(first[1]) });
  if (marked) readings.push({ sku: unquote(marked[1]), qty: readQuantity(marked[2] ?? marked[3]) });
  if (packs) readings.push({ sku: unquote(packs[1]), qty: null });
  if (words.length === 2) readings.push(...readSkuSecond(words));
  return readings;
}

function readingsOf(line: string, columns: Columns | null): LineReading[] {
  const whole = { sku: unquote(line) };
  const cells = cellsOf(line);
  if (separatorOf(line) !== ',') return [...readCells(cells, columns), whole];
  const spaced = readSpaced(line.trim()).filter(({ sku }) => !sku.endsWith(','));
  if (cells.length === 1) return [...spaced, whole];
  // Unquoted, the comma of "1,000" looks like one more cell.
  const grouped = columns ? null : /^([^,]+),\s*(\d{1,2},\d{3})$/.exec(line.trim());
  if (grouped) return [{ sku: unquote(grouped[1]), qty: null }, whole];
  return /\s\d+,\d+$/.test(line.trim())
    ? [...spaced, ...readCells(cells, columns), whole]
    : [...readCells(cells, columns), ...spaced, whole];
}

const withoutProse = (line: string): string =>
  line.replace(BULLET, '').replace(SKU_LABEL, '').replace(COURTESY, '').replace(SENTENCE_END, '$1');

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
    else lines.push({ text: pasted.trim(), readings: readingsOf(withoutProse(line), columns) });
  }
  return lines;
}
