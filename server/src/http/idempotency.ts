import { limits } from '@b2b/domain';
import type { FastifyRequest } from 'fastify';
import type { Insertable } from 'kysely';
import type { Caller } from '../accounts/caller';
import { digest } from '../accounts/secrets';
import { now } from '../clock';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Database, Transaction } from '../database/types';
import { invalidField, Refusal } from './refusal';

const selectEarlier = prepared(({ query }, args: { memberId: string; key: string }) =>
  query
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('memberId', '=', args.memberId)
    .where('key', '=', args.key),
);

const insertReply = prepared(({ query }, args: Insertable<Tables['idempotencyKeys']>) =>
  query.insertInto('idempotencyKeys').values({ ...args }),
);

/**
 * Runs `work` in a transaction that holds the caller's row. With an `Idempotency-Key`, a success
 * is stored in that same transaction, and a repeat gets it back.
 */
export async function transactOnce<Reply>(
  call: { db: Database; caller: Caller; request: FastifyRequest; body: unknown },
  work: (tx: Transaction) => Promise<Reply>,
): Promise<Reply> {
  const memberId = call.caller.id;
  const key = String(call.request.headers['idempotency-key'] ?? '');
  if (key.length > limits.shortTextLength) {
    throw invalidField('Idempotency-Key', { kind: 'too_long', limit: limits.shortTextLength });
  }
  const requestHash = digest(JSON.stringify([call.request.url, call.body]));
  return call.db.transact(async tx => {
    tx.lock('members', [memberId]);
    if (!key) return work(tx);
    const [earlier] = await selectEarlier(tx, { memberId, key });
    if (earlier && earlier.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
    if (earlier) return earlier.reply as Reply;
    const reply = await work(tx);
    const stored = { memberId, key, requestHash, reply: JSON.stringify(reply), createdAt: now() };
    tx.defer(insertReply(tx, stored));
    return reply;
  });
}
