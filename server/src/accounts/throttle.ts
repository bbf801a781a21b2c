import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS, now } from '../clock';
import type { Database, Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { digest } from './secrets';

/** After `tries` failures in a row for this subject, one more is allowed per `pauseMs`. */
interface Allowance {
  subject: string;
  tries: number;
  pauseMs: number;
}

export const FAILURES_REMEMBERED_MS = DAY_MS;

/**
 * A stranger's failures soon pause only the stranger's address. The wider allowance stops guessing
 * from many addresses, and pauses the member for a minute at a time.
 */
export function passwordAllowances(email: string, address: string): Allowance[] {
  return [
    { subject: `password ${email} ${address}`, tries: 10, pauseMs: 5 * MINUTE_MS },
    { subject: `password ${email}`, tries: 100, pauseMs: MINUTE_MS },
  ];
}

export function linkAllowances(address: string): Allowance[] {
  return [{ subject: `link ${address}`, tries: 20, pauseMs: MINUTE_MS }];
}

async function spend(tx: Transaction, { subject, tries, pauseMs }: Allowance): Promise<void> {
  const key = digest(subject);
  // Writing first holds the row, so that tries made at once are all counted.
  const earlier = await tx.query
    .insertInto('failedTries')
    .values({ key, count: 0, lastAt: now() })
    .onConflict(clash => clash.column('key').doUpdateSet({ key }))
    .returning(['count', 'lastAt'])
    .executeTakeFirstOrThrow();
  const sinceMs = Date.parse(now()) - Date.parse(earlier.lastAt);
  if (earlier.count >= tries && sinceMs < pauseMs) {
    throw new Refusal('too_many_tries', { seconds: Math.ceil((pauseMs - sinceMs) / 1000) });
  }
  const count = sinceMs > FAILURES_REMEMBERED_MS ? 1 : sql<number>`count + 1`;
  await tx.query
    .updateTable('failedTries')
    .set({ count, lastAt: now() })
    .where('key', '=', key)
    .execute();
}

/** Counts `attempt` as a failure beforehand, and forgets the failures unless it gives nothing. */
export async function throttled<Result>(
  db: Database,
  allowances: readonly Allowance[],
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await db.transact(async tx => {
    for (const allowance of allowances) await spend(tx, allowance);
  });
  const result = await attempt();
  if (result !== undefined) {
    const keys = allowances.map(({ subject }) => digest(subject));
    await db.transact(tx => tx.query.deleteFrom('failedTries').where('key', 'in', keys).execute());
  }
  return result;
}
