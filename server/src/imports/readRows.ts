import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type ImportReport, limits } from '@b2b/domain';
import type { MappedColumn } from './MappedColumn';
import { type Finding, type ProblemList, shortened } from './ProblemList';
import { type CsvRecord, recordBatches } from './records';

const ROWS_PREVIEWED = 10;

/** What decoding leaves of bytes that are not in the encoding, and of UTF-16 read as anything else. */
export const UNDECODED = /[\ufffd\0]/;

export interface Table {
  text: string;
  delimiter: string;
  header: CsvRecord;
  /** Without the empty cells at the header's end. */
  width: number;
  columns: MappedColumn[];
}

export type Row<Values> = Values & { row: number };

/** Skips the header wherever it comes again, as it does where exports were joined. */
async function* dataBatches({ text, delimiter, header }: Table): AsyncGenerator<CsvRecord[]> {
  const isData = ({ row, cells }: CsvRecord): boolean =>
    row > header.row && header.cells.some((name, position) => name !== (cells[position] ?? ''));
  for (const batch of recordBatches(text, delimiter)) {
    yield batch.filter(isData);
    await letOthersRun();
  }
}

/** Shows each reader its whole column, and reports a table that is empty or too long. */
async function survey(table: Table, problems: ProblemList): Promise<void> {
  let last: CsvRecord | undefined;
  for await (const batch of dataBatches(table)) {
    for (const { position, reader } of table.columns) {
      if (reader) for (const { cells } of batch) reader.observe(cells[position] ?? '');
    }
    last = batch.at(-1) ?? last;
  }
  if (!last) problems.add({ kind: 'no_rows' });
  else if (last.fault === 'too_many_rows')
    problems.add({ kind: last.fault, limit: limits.csvRows });
}

function shapeProblem({ cells, fault }: CsvRecord, table: Table): Finding | undefined {
  const undecoded = cells.findIndex(cell => UNDECODED.test(cell));
  if (undecoded >= 0) {
    const column = table.columns.find(({ position }) => position === undecoded)?.column;
    return { kind: 'encoding', column, value: cells[undecoded] };
  }
  if (fault) return { kind: fault };
  const extra = cells.slice(table.header.cells.length).find(Boolean);
  return extra === undefined ? undefined : { kind: 'extra_cells', value: extra };
}

/** Adds the row's problems to the list, and gives nothing if it has any. */
function readRow(record: CsvRecord, table: Table, problems: ProblemList): object | undefined {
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
  await survey(table, problems);
  const isReadable = problems.count === 0;
  const rows: Row<Values>[] = [];
  const preview: ImportReport['rows'] = [];
  for await (const batch of dataBatches(table)) {
    const previewed = batch.slice(0, ROWS_PREVIEWED - preview.length);
    preview.push(...previewed.map(record => previewOf(record, table)));
    if (!isReadable) break;
    for (const record of batch) {
      const row = readRow(record, table, problems);
      if (row) rows.push(row as Row<Values>);
    }
  }
  return { rows, preview };
}
