import type { QueryResult } from 'kysely';
import pg from 'pg';
import { StorageUnavailable, UniqueViolation } from './errors';
import { rowMaker } from './rowMaker';
import type { Run } from './types';

/** SQLSTATE classes: connection, transaction rollback, resources, shutdown and I/O. */
const PASSING_FAULT = /^(08|40|53|57|58)/;
const DEADLOCK = '40P01';
const AFTER_A_FAILURE = '25P02';

export function translateError(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || PASSING_FAULT.test(error.code ?? '')) {
    throw new StorageUnavailable(error);
  }
  throw error.code === '23505' ? new UniqueViolation(error.message) : error;
}

export function isDeadlock(error: unknown): boolean {
  const cause = error instanceof StorageUnavailable && error.cause;
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK;
}

const statementNames = new Map<string, string>();

export function runOn(connection: pg.Pool | pg.PoolClient): Run {
  return async <Row>(text: string, parameters: readonly unknown[], reusable = false) => {
    if (reusable && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    const { rows, fields, rowCount } = await connection
      .query({ text, values: [...parameters], name: statementNames.get(text), rowMode: 'array' })
      .catch(translateError);
    const makeRow = rowMaker(fields.map(({ name }) => name));
    return { rows: rows.map(makeRow), numAffectedRows: BigInt(rowCount ?? 0) } as QueryResult<Row>;
  };
}

/**
 * For a transaction's statements. Those that are sent without a wait between them leave in one
 * packet, and those that follow a failed one fail with its error.
 */
export function runPipelined(client: pg.PoolClient): Run {
  const { stream } = client.connection;
  const run = runOn(client);
  let lastFailure: unknown;
  const fail = (error: unknown): never => {
    if (!(error instanceof pg.DatabaseError && error.code === AFTER_A_FAILURE)) lastFailure = error;
    throw lastFailure;
  };
  return <Row>(text: string, parameters: readonly unknown[], reusable?: boolean) => {
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return run<Row>(text, parameters, reusable).catch(fail);
  };
}
