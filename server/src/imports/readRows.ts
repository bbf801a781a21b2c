import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type ImportReport, limits } from '@b2b/domain';
import type { MappedColumn } from './MappedColumn';
import { type Finding, type ProblemList, shortened } from './ProblemList';
import { type CsvRecord, recordBatches } from './records';

const ROWS_PREVIEWED = 10;

/** What decoding leaves of bytes that are not in the encoding, and of UTF-16 read as anything else. */
export const UNDECODED = /[\ufffd\0]/;

interface Table {
  text: string;
  delimiter: string;
  header: CsvRecord;
  /** Without the empty cells at the header's end. */
  width: number;
  columns: MappedColumn[];
}

interface SurveyedTable extends Table {
  /** The header's count, or more where every row ends on a separator. */
  usualCells: number;
}

export type Row<Values> = Values & { row: number };

/** Skips the header wherever it comes again, as it does where exports were joined. */
async function* dataBatches({
  text,
  delimiter,
  header,
  width,
}: Table): AsyncGenerator<CsvRecord[]> {
  const names = header.cells.slice(0, width);
  // The length first, so that a short row costs little under a very wide header.
  const isData = ({ row, cells }: CsvRecord): boolean =>
    row > header.row && (cells.length < width || names.some((name, at) => name !== cells[at]));
  for (const batch of recordBatches(text, delimiter)) {
    yield batch.filter(isData);
    await letOthersRun();
  }
}

/**
 * Shows each reader its whole column, and reports a table that is empty or too long. Gives the
 * fewest cells that a row has, less one if every price may have been split at its comma.
 */
async function survey(table: Table, problems: ProblemList): Promise<number> {
  let last: CsvRecord | undefined;
  let fewestCells = Infinity;
  let isAlwaysSplit = true;
  for await (const batch of dataBatches(table)) {
    for (const { position, reader } of table.columns) {
      if (reader) for (const { cells } of batch) reader.observe(cells[position] ?? '');
    }
    for (const { cells } of batch) {
      fewestCells = Math.min(fewestCells, cells.length);
      isAlwaysSplit &&= splitPriceIn(cells, table) !== undefined;
    }
    last = batch.at(-1) ?? last;
  }
  if (!last) problems.add({ kind: 'no_rows' });
  else if (last.fault === 'too_many_rows')
    problems.add({ kind: last.fault, limit: limits.csvRows });
  return fewestCells - Number(isAlwaysSplit);
}

/** The column's cell and the next as one text, if the comma between them stands between digits. */
function rejoined(cells: string[], { position }: MappedColumn): string | undefined {
  const pair = cells.slice(position, position + 2).join();
  return /^[^,]*\d,\d[^,]*$/.test(pair) ? pair : undefined;
}

/** An unquoted "8,50" shifts the rest of its row, which shows only as an extra empty cell. */
function splitNumberIn(cells: string[], { delimiter, columns }: Table): string | undefined {
  if (delimiter !== ',') return undefined;
  return columns.map(column => column.reader && rejoined(cells, column)).find(Boolean);
}

function fits({ reader }: MappedColumn, cell = ''): boolean {
  const reading = reader?.read(cell);
  return !reading || reading.ok || reading.kind !== 'unreadable';
}

/** Two cells that make one price, where the rest of the row would then fit its columns too. */
function splitPriceIn(cells: string[], { delimiter, columns }: Table): string | undefined {
  const price = delimiter === ',' && columns.find(column => column.isMoney);
  if (!price) return undefined;
  const pair = rejoined(cells, price);
  const isSplit =
    pair !== undefined &&
    cells.length > price.position + 1 &&
    fits(price, pair) &&
    columns.every(
      column => column.position <= price.position || fits(column, cells[column.position + 1]),
    );
  return isSplit ? pair : undefined;
}

function shapeProblem({ cells, fault }: CsvRecord, table: SurveyedTable): Finding | undefined {
  const undecoded = cells.findIndex(cell => UNDECODED.test(cell));
  if (undecoded >= 0) {
    const column = table.columns.find(({ position }) => position === undecoded)?.column;
    return { kind: 'encoding', column, value: cells[undecoded] };
  }
  if (fault) return { kind: fault };
  const extra =
    cells.slice(table.header.cells.length).find(Boolean) ??
    (cells.length > table.usualCells ? splitNumberIn(cells, table) : undefined) ??
    // It may also have run on under a header that is blank.
    (cells[table.width] ? splitPriceIn(cells, table) : undefined);
  return extra === undefined ? undefined : { kind: 'extra_cells', value: extra };
}

/** Adds the row's problems to the list, and gives nothing if it has any. */
function readRow(
  record: CsvRecord,
  table: SurveyedTable,
  problems: ProblemList,
): object | undefined {
  const { row, cells } = record;
  const misshapen = shapeProblem(record, table);
  if (misshapen) return void problems.add({ ...misshapen, row });
  const earlierProblems = problems.count;
  const values: Record<string, unknown> = { row };
  for (const mapped of table.columns) {
    const { column, position } = mapped;
    const value = cells[position];
    if (value) {
      const outcome = mapped.read(value);
      if ('parsed' in outcome) values[column] = outcome.parsed;
      else problems.add({ ...outcome, row, column, value });
    } else if (column === 'sku') problems.add({ kind: 'required', row, column });
  }
  return problems.count === earlierProblems ? values : undefined;
}

function previewOf({ row, cells }: CsvRecord, table: Table): ImportReport['rows'][number] {
  const values = table.columns.map(({ column, position, reader }) => {
    const cell = cells[position] ?? '';
    const reading = reader?.read(cell);
    return [column, shortened(reading?.ok ? reading.value : cell)];
  });
  const shown = Array.from({ length: table.width }, (_, at) => shortened(cells[at] ?? ''));
  return { row, cells: shown, values: Object.fromEntries(values) };
}

/** The table's good rows, and a preview. After a problem with the whole, only the preview. */
export async function readRows<Values>(
  table: Table,
  problems: ProblemList,
): Promise<{ rows: Row<Values>[]; preview: ImportReport['rows'] }> {
  const usualCells = Math.max(table.header.cells.length, await survey(table, problems));
  const surveyed = { ...table, usualCells };
  const isReadable = problems.count === 0;
  const rows: Row<Values>[] = [];
  const preview: ImportReport['rows'] = [];
  for await (const batch of dataBatches(table)) {
    const previewed = batch.slice(0, ROWS_PREVIEWED - preview.length);
    preview.push(...previewed.map(record => previewOf(record, table)));
    if (!isReadable) break;
    for (const record of batch) {
      const row = readRow(record, surveyed, problems);
      if (row) rows.push(row as Row<Values>);
    }
  }
  return { rows, preview };
}
