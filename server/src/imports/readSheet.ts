import type { ColumnChoices, ImportColumn, ImportReport } from '@b2b/domain';
import iconv from 'iconv-lite';
import { invalidField } from '../http/refusal';
import type { ColumnRule } from './columns';
import { distinctHeaders, findHeader, headerNamesOf, mapColumns } from './headers';
import { MappedColumn } from './MappedColumn';
import type { ProblemList } from './ProblemList';
import { readRows, type Row, UNDECODED } from './readRows';

export interface CsvUpload {
  file: Buffer;
  encoding: string;
  columns: ColumnChoices;
}

export interface SheetFormat {
  rules: Partial<Record<ImportColumn, ColumnRule>>;
  neededColumns: readonly ImportColumn[];
}

interface Sheet<Values> {
  rows: Row<Values>[];
  preview: Pick<ImportReport, 'headers' | 'columns' | 'rows'>;
}

function decode({ file, encoding }: CsvUpload): string {
  if (!iconv.encodingExists(encoding)) throw invalidField('encoding', { kind: 'unknown' });
  return iconv.decode(file, encoding);
}

/** Reads and checks a file as far as that needs no database. */
export async function readSheet<Values>(
  upload: CsvUpload,
  format: SheetFormat,
  problems: ProblemList,
): Promise<Sheet<Values>> {
  const text = decode(upload);
  const rules = Object.entries(format.rules) as [ImportColumn, ColumnRule][];
  const names = headerNamesOf(rules);
  const found = findHeader(text, names, upload.columns);
  if (!found) {
    problems.add({ kind: 'no_rows' });
    return { rows: [], preview: { headers: [], columns: {}, rows: [] } };
  }

  const { delimiter, record: header } = found;
  const { row } = header;
  if (header.cells.some(cell => UNDECODED.test(cell))) problems.add({ kind: 'encoding', row });
  else if (header.fault) problems.add({ kind: header.fault, row });
  const positions = mapColumns(header, names, upload.columns, problems);
  if (problems.count === 0) {
    const missing = format.neededColumns.filter(column => !positions.has(column));
    for (const column of missing) problems.add({ kind: 'column_missing', row, column });
    if (missing.length === 0 && positions.size === 1)
      problems.add({ kind: 'nothing_to_import', row });
  }

  const headers = distinctHeaders(header.cells);
  const mapped = rules.flatMap(([column, rule]) => {
    const position = positions.get(column);
    return position === undefined ? [] : new MappedColumn(column, position, rule);
  });
  const table = { text, delimiter, header, width: headers.length, columns: mapped };
  const { rows, preview } = await readRows<Values>(table, problems);
  const columns = Object.fromEntries(
    rules.map(([column]) => [column, headers[positions.get(column) ?? -1] ?? null]),
  );
  return { rows, preview: { headers, columns, rows: preview } };
}
