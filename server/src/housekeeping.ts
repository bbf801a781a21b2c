import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { FAILURES_REMEMBERED_MS } from './accounts/throttle';
import { DAY_MS, MINUTE_MS, now } from './clock';
import type { Tables } from './database/tables';
import type { Database } from './database/types';

const INTERVAL_MS = 60 * MINUTE_MS;
const ROWS_PER_STEP = 500;

/** A row goes once its `datedBy` column is `keptMs` in the past. `key` is the primary key. */
type Expiry = {
  [Table in keyof Tables]: {
    table: Table;
    key: (keyof Tables[Table])[];
    datedBy: keyof Tables[Table];
    keptMs: number;
  };
}[keyof Tables];

const expiries: Expiry[] = [
  { table: 'tokens', key: ['hash'], datedBy: 'expiresAt', keptMs: 0 },
  { table: 'failedTries', key: ['key'], datedBy: 'lastAt', keptMs: FAILURES_REMEMBERED_MS },
  { table: 'idempotencyKeys', key: ['memberId', 'key'], datedBy: 'createdAt', keptMs: 30 * DAY_MS },
];

/** Walks the primary key in short steps, so that neither writers nor requests wait for long. */
async function purge(db: Database, expiry: Expiry, signal?: AbortSignal): Promise<void> {
  const table = sql.table(expiry.table);
  const key = sql.join(expiry.key.map(sql.ref));
  const datedBy = sql.ref(expiry.datedBy);
  const cutOff = now(-expiry.keptMs);
  for (let remaining = sql`1 = 1`; !signal?.aborted; await letOthersRun()) {
    const { rows } = await sql<Record<string, string>>`
      select ${key}, ${datedBy} from ${table} where ${remaining}
      order by ${key} limit ${ROWS_PER_STEP}`.execute(db.query);
    if (rows.length === 0) return;
    const last = sql.join(expiry.key.map(column => rows[rows.length - 1][column]));
    if (rows.some(row => row[expiry.datedBy] < cutOff)) {
      const deletion = sql`delete from ${table}
        where ${remaining} and (${key}) <= (${last}) and ${datedBy} < ${cutOff}`;
      await db.transact(tx => deletion.execute(tx.query));
    }
    remaining = sql`(${key}) > (${last})`;
  }
}

export async function purgeExpired(db: Database, signal?: AbortSignal): Promise<void> {
  for (const expiry of expiries) await purge(db, expiry, signal);
}

/** Purges now and every hour. Gives the way to stop, which waits for the step under way. */
export function startHousekeeping(
  db: Database,
  report: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  let running = Promise.resolve();
  const run = (): void => {
    running = running.then(() => purgeExpired(db, stopping.signal)).catch(report);
  };
  run();
  const timer = setInterval(run, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
