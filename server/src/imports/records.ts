import { limits } from '@b2b/domain';
import Papa from 'papaparse';

/** Parsed at a time, between which other requests run. A longer row is taken for an unclosed quote. */
const WINDOW_LENGTH = 256 * 1024;

export interface CsvRecord {
  /** From 1, counting blank rows, and a row with line breaks in its cells once. */
  row: number;
  cells: string[];
  fault?: 'broken_quotes' | 'too_many_rows';
}

/** Non-breaking spaces and accents that are stored apart from their letter, as a Mac does. */
const LOOKALIKES = /[\u00a0\u0300-\u036f]/;

function tidy(cell: string): string {
  const text = (LOOKALIKES.test(cell) ? cell.normalize().replaceAll('\u00a0', ' ') : cell).trim();
  // Exports write ="0042" to keep a spreadsheet from dropping the zeros.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/** The rows of the text that are not blank, some thousands at a time. */
export function* recordBatches(
  text: string,
  delimiter: string,
): Generator<CsvRecord[], void, void> {
  let row = 0;
  let unfinished = '';
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + WINDOW_LENGTH;
    if (text[end] === '\n') end++;
    const window = unfinished + text.slice(start, end).replace(/\r\n?/g, '\n');
    const records: CsvRecord[] = [];
    let consumed = 0;
    Papa.parse<string[]>(window, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        // The window's last row may be cut short, so the next window starts with it.
        if (meta.cursor >= window.length && end < text.length) return;
        if (meta.cursor > consumed) row++;
        consumed = meta.cursor;
        const cells = data.map(tidy);
        const fault = errors.length > 0 ? 'broken_quotes' : undefined;
        if (cells.some(Boolean)) records.push({ row, cells, fault });
      },
    });
    yield records;
    unfinished = window.slice(consumed);
    if (row > limits.csvRows) return yield [{ row, cells: [], fault: 'too_many_rows' }];
    if (unfinished.length >= WINDOW_LENGTH) {
      return yield [{ row: row + 1, cells: [], fault: 'broken_quotes' }];
    }
  }
}
