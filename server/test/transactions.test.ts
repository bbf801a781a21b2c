import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { sql } from 'kysely';
import { StorageUnavailable, UniqueViolation } from '../src/database/errors';
import { insertRows } from '../src/database/queries';
import type { Database, Transaction } from '../src/database/types';
import { startEmptySite } from './support/site';
import { postgresUrl } from './support/storage';

let db: Database;
beforeAll(async () => {
  ({ db } = (await startEmptySite()).server);
});

const add = (tx: Transaction, id: string) => insertRows(tx, 'priceLists', [{ id, name: 'List' }]);
const stored = async (from: Pick<Database, 'query'>, ...ids: string[]) =>
  (await from.query.selectFrom('priceLists').select('id').where('id', 'in', ids).execute()).length;

it('shows a deferred write to the next read, and keeps it', async () => {
  const id = randomUUID();
  const seen = await db.transact(tx => {
    tx.defer(add(tx, id));
    return stored(tx, id);
  });
  expect([seen, await stored(db, id)]).toEqual([1, 1]);
});

it.each<[string, (tx: Transaction) => Promise<unknown>]>([
  ['ends', async () => {}],
  ['reads on', tx => stored(tx, randomUUID())],
  ['fails too', () => Promise.reject(new Error('a consequence'))],
])('undoes everything for a deferred write that fails, if the work then %s', async (_, goOn) => {
  const [before, after] = [randomUUID(), randomUUID()];
  let isHeard = false;
  db.subscribe(() => void (isHeard = true));
  const attempt = db.transact(tx => {
    for (const id of [before, before, after]) tx.defer(add(tx, id));
    tx.publish({ type: 'categories_changed' });
    return goOn(tx);
  });
  await expect(attempt).rejects.toThrow(UniqueViolation);
  expect([await stored(db, before, after), isHeard]).toEqual([0, false]);
});

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  it('fails the statements after an interrupted one for the same reason', async () => {
    const reasons: unknown[] = [];
    const attempt = db.transact(async tx => {
      const statements = ['select pg_cancel_backend(pg_backend_pid()), pg_sleep(5)', 'select 1'];
      await Promise.all(
        statements.map(text => tx.run(text, []).catch(error => reasons.push(error))),
      );
      throw reasons[1];
    });
    await expect(attempt).rejects.toThrow(StorageUnavailable);
  });

  it('writes nothing outside a transaction', async () => {
    const id = randomUUID();
    const attempt = db.transact(async tx => {
      await sql`rollback`.execute(tx.query);
      await add(tx, id);
    });
    await expect(attempt).rejects.toThrow('read-only');
    expect(await stored(db, id)).toBe(0);
  });
});
