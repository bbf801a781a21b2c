import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS, now } from '../clock';
import type { Database } from '../database/types';
import { Refusal } from '../http/refusal';
import { digest } from './secrets';

/** After `tries` failures in a row for this subject, one more is allowed per `pauseMs`. */
interface Allowance {
  /** Typed text comes last, so that it cannot spell another subject. */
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
    { subject: `password of ${email}`, tries: 100, pauseMs: MINUTE_MS },
    { subject: `password from ${address} of ${email}`, tries: 10, pauseMs: 5 * MINUTE_MS },
  ];
}

export function linkAllowances(address: string): Allowance[] {
  return [{ subject: `link ${address}`, tries: 20, pauseMs: MINUTE_MS }];
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Tries for one subject take turns, so that a burst cannot outrun its own count. */
function inTurn<Result>(subject: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(subject) ?? Promise.resolve()).then(work, work);
  lastInLine.set(subject, turn);
  return turn.finally(() => lastInLine.get(subject) === turn && lastInLine.delete(subject));
}

function countFailure(db: Database, keys: string[]): Promise<unknown> {
  const lastAt = now();
  const isRecent = sql`"failedTries"."lastAt" > ${now(-FAILURES_REMEMBERED_MS)}`;
  const count = sql<number>`case when ${isRecent} then "failedTries".count + 1 else 1 end`;
  return db.transact(tx =>
    tx.query
      .insertInto('failedTries')
      .values(keys.map(key => ({ key, count: 1, lastAt })))
      .onConflict(clash => clash.column('key').doUpdateSet({ count, lastAt }))
      .execute(),
  );
}

/** Runs `attempt` unless it is paused. Giving nothing is a failure; a success forgets the failures. */
export function throttled<Result>(
  db: Database,
  allowances: readonly Allowance[],
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const keys = allowances.map(({ subject }) => digest(subject));
  return inTurn(keys[0], async () => {
    const failures = await db.query
      .selectFrom('failedTries')
      .selectAll()
      .where('key', 'in', keys)
      .execute();
    for (const { key, count, lastAt } of failures) {
      const { tries, pauseMs } = allowances[keys.indexOf(key)];
      const seconds = Math.ceil((Date.parse(lastAt) + pauseMs - Date.parse(now())) / 1000);
      if (count >= tries && seconds > 0) throw new Refusal('too_many_tries', { seconds });
    }
    const result = await attempt();
    if (result === undefined) {
      await countFailure(db, keys);
    } else if (failures.length > 0) {
      await db.transact(tx =>
        tx.query.deleteFrom('failedTries').where('key', 'in', keys).execute(),
      );
    }
    return result;
  });
}
