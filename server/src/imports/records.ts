import Papa from 'papaparse';

/** Parsed at a time, between which other requests run. No row may be longer. */
const WINDOW_LENGTH = 256 * 1024;

export interface CsvRecord {
  /** From 1, counting blank rows, and a row with line breaks in its cells once. */
  row: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** Non-breaking spaces and accents that are stored apart from their letter, as a Mac does. */
const LOOKALIKES = /[\u00a0\u0300-\u036f]/;

function tidy(cell: string): string {
  const text = (LOOKALIKES.test(cell) ? cell.normalize().replaceAll('\u00a0', ' ') : cell).trim();
  // Exports write ="0042" to keep a spreadsheet from dropping the zeros.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/** The rows of the text that are not blank, some thousands at a time. Lines end in "\n". */
export function* recordBatches(text: string, delimiter: string): Generator<CsvRecord[], void> {
  let row = 0;
  for (let start = 0; start < text.length;) {
    const window = text.slice(start, start + WINDOW_LENGTH);
    const isLast = start + window.length === text.length;
    const records: CsvRecord[] = [];
    let consumed = 0;
    Papa.parse<string[]>(window, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        // The window's last row may be cut short, so the next window starts with it.
        if (meta.cursor >= window.length && !isLast) return;
        consumed = meta.cursor;
        row++;
        const cells = data.map(tidy);
        if (cells.some(Boolean)) records.push({ row, cells, hasBrokenQuotes: errors.length > 0 });
      },
    });
    if (consumed === 0) {
      yield [{ row: row + 1, cells: [], hasBrokenQuotes: true }];
      return;
    }
    yield records;
    start += consumed;
  }
}
