import { randomUUID } from 'node:crypto';
import type { IssuedLink } from '@b2b/domain';
import type { Selectable } from 'kysely';
import { now } from '../clock';
import type { Tables } from '../database/tables';
import type { Database, Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { digest, newToken } from './secrets';
import { linkAllowances, throttled } from './throttle';

type LinkTable = 'invites' | 'resetLinks';

interface NewLink {
  issued: Omit<IssuedLink, 'url'>;
  stored: { id: string; tokenHash: string; expiresAt: string };
}

export function newLink(lifeMs: number): NewLink {
  const [id, token, expiresAt] = [randomUUID(), newToken(), now(lifeMs)];
  return { issued: { id, token, expiresAt }, stored: { id, tokenHash: digest(token), expiresAt } };
}

/** The link with this token, if it can still be used. */
export async function openLink<Table extends LinkTable>(
  db: Database,
  table: Table,
  token: string,
  address: string,
): Promise<Selectable<Tables[Table]>> {
  const link = await db.query
    .selectFrom(table as LinkTable)
    .selectAll()
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!link) {
    // Only misses are slowed: a token is too long to guess, and a guesser must not block others.
    await throttled(db, linkAllowances(address), async () => undefined);
    throw new Refusal('link_unknown');
  }
  if (link.usedAt) throw new Refusal('link_used');
  if (link.expiresAt <= now()) {
    throw new Refusal(table === 'invites' ? 'invite_expired' : 'link_expired');
  }
  return link as Selectable<Tables[Table]>;
}

export async function useUpLink(tx: Transaction, table: LinkTable, id: string): Promise<void> {
  const { numUpdatedRows } = await tx.query
    .updateTable(table)
    .set({ usedAt: now() })
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('link_used');
}

export async function revokeLinksIssuedBy(tx: Transaction, memberId: string): Promise<void> {
  for (const table of ['invites', 'resetLinks'] as const) {
    await tx.query
      .deleteFrom(table)
      .where('issuedBy', '=', memberId)
      .where('usedAt', 'is', null)
      .execute();
  }
}
