import Sqlite from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { Deferred } from './Deferred';
import { StorageUnavailable } from './errors';
import type { ChangeEvent, ChangeFeed } from './events';
import { groupCommitWriter } from './groupCommit';
import { queryable } from './queryable';
import { sqliteLoading, sqliteSnapshot } from './sqliteBulk';
import { JSON_TYPE, runOn } from './sqliteConnection';
import type { Database, Flavour, Queryable, Run, Transaction } from './types';

export const sqliteFlavour: Flavour = {
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: db => new SqliteIntrospector(db),
  columnTypes: {
    uuid: 'text',
    decimal: 'text',
    day: 'text',
    instant: 'text',
    json: JSON_TYPE,
    bytes: 'blob',
    serial: 'integer primary key',
  },
  isAnyOf: (column, values) => sql`${sql.ref(column)} in (select value from json_each(${values}))`,
  findTable: name => sql`select 1 from sqlite_schema where type = 'table' and name = ${name}`,
  // The one writer holds it already.
  lockSchema: sql`select 1`,
};

function lend<Result>(
  connection: Sqlite.Database,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return work(queryable(sqliteFlavour, runOn(connection))).finally(() => connection.close());
}

export function withScratchDatabase<Result>(
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return lend(new Sqlite(':memory:'), work);
}

/** A full disk rolls the transaction back, after which a statement would commit by itself. */
function whileInTransaction(connection: Sqlite.Database, run: Run): Run {
  return (text, parameters, reusable) =>
    connection.inTransaction
      ? run(text, parameters, reusable)
      : Promise.reject(new StorageUnavailable(new Error('the transaction has ended')));
}

export function openSqlite(file: string, feed: ChangeFeed): Database {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  // Not stored in the file: a reopened database falls back to NORMAL, which can lose commits.
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  const writer = groupCommitWriter(writing);
  const reading = new Sqlite(file, { readonly: true });
  const [onWriting, onReading] = [runOn(writing), runOn(reading)];
  const { query, flavour, run } = queryable(sqliteFlavour, whileInTransaction(writing, onWriting));
  // A commit empties every other connection's cache, so reads prefer the writer's. During a write
  // they use their own, and neither wait for it nor see half of it.
  const read: Run = (text, parameters, reusable) =>
    (writing.inTransaction ? onReading : onWriting)(text, parameters, reusable);

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const events: ChangeEvent[] = [];
    const deferred = new Deferred();
    const result = await writer.write(async () => {
      try {
        const outcome = await work({
          query,
          flavour,
          run,
          // The one writer holds every row already.
          lock: () => {},
          defer: deferred.add,
          publish: event => void events.push(event),
        });
        await deferred.done();
        return outcome;
      } catch (error) {
        throw await deferred.causeOf(error);
      }
    });
    await feed.deliver(events);
    return result;
  }

  return {
    ...queryable(sqliteFlavour, read),
    transact,
    snapshot: work =>
      lend(new Sqlite(file, { readonly: true }).exec('begin'), db => work(sqliteSnapshot(db))),
    load(work) {
      writing.pragma('foreign_keys = OFF');
      return transact(tx => work(sqliteLoading(tx))).finally(() =>
        writing.pragma('foreign_keys = ON'),
      );
    },
    revision: writer.commitCount,
    subscribe: listener => feed.subscribe(listener),
    async close() {
      await writer.idle();
      reading.close();
      writing.close();
    },
  };
}

/** Claims a data folder until released or until this process ends, however it ends. */
export function claimExclusively(lockFile: string): (() => void) | null {
  const lock = new Sqlite(lockFile, { timeout: 1000 });
  try {
    lock.exec('begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
