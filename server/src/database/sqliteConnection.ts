import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { StorageUnavailable, UniqueViolation } from './errors';
import { type Row, rowMaker } from './rowMaker';
import type { Run } from './types';

export const JSON_TYPE = 'json_text';

type Execute = (values: unknown[]) => QueryResult<Row>;

const readersByDeclaredType: Partial<Record<string, (stored: unknown) => unknown>> = {
  boolean: stored => stored === 1,
  [JSON_TYPE]: stored => JSON.parse(stored as string),
};

function toBindable(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

export function translateSqliteError(error: unknown): unknown {
  if (!(error instanceof Sqlite.SqliteError)) return error;
  if (/^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(error.code)) {
    return new UniqueViolation(error.message);
  }
  const isStorage = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/.test(error.code);
  return isStorage ? new StorageUnavailable(error) : error;
}

/** Prepares a statement whose rows come back as they would from PostgreSQL. */
function prepare(connection: Sqlite.Database, text: string): Execute {
  const statement = connection.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) {
    return values => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
  }
  const columns = statement.columns();
  const makeRow = rowMaker(columns.map(({ name }) => name));
  const readers = columns.flatMap(({ type }, at) => {
    const read = readersByDeclaredType[type?.toLowerCase() ?? ''];
    return read ? { at, read } : [];
  });
  // Arrays cross from the native side much faster than objects do.
  statement.raw();
  return values => ({
    rows: statement.all(values).map(cells => {
      for (const { at, read } of readers) if (cells[at] !== null) cells[at] = read(cells[at]);
      return makeRow(cells);
    }),
  });
}

export function runOn(connection: Sqlite.Database): Run {
  // The built-in one knows only ASCII.
  connection.function('lower', { deterministic: true }, (text: string) => text.toLowerCase());
  const statements = new Map<string, Execute>();
  return async <Result>(text: string, parameters: readonly unknown[], reusable = false) => {
    try {
      let execute = statements.get(text);
      if (!execute) {
        execute = prepare(connection, text);
        if (reusable) statements.set(text, execute);
      }
      return execute(parameters.map(toBindable)) as QueryResult<Result>;
    } catch (error) {
      throw translateSqliteError(error);
    }
  };
}
