import { randomUUID } from 'node:crypto';
import type { Tokens } from '@b2b/domain';
import { DAY_MS, MINUTE_MS, now } from '../clock';
import type { Tables } from '../database/tables';
import type { Queryable, Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { readProfile } from './caller';
import { digest, newToken } from './secrets';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 60 * DAY_MS;

type SignIn = Pick<Tables['tokens'], 'memberId' | 'signInId' | 'generation'>;

async function issueTokens(tx: Transaction, signIn: SignIn): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await tx.query
    .insertInto('tokens')
    .values([
      { ...signIn, kind: 'access', hash: digest(accessToken), expiresAt: now(ACCESS_LIFE_MS) },
      { ...signIn, kind: 'refresh', hash: digest(refreshToken), expiresAt: now(REFRESH_LIFE_MS) },
    ])
    .execute();
  return { accessToken, refreshToken, member: await readProfile(tx, signIn.memberId) };
}

export function startSignIn(tx: Transaction, memberId: string): Promise<Tokens> {
  return issueTokens(tx, { memberId, signInId: randomUUID(), generation: 0 });
}

function findSignIn({ query }: Queryable, refreshToken: string): Promise<SignIn | undefined> {
  return query
    .selectFrom('tokens')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'signInId', 'generation'])
    .where('hash', '=', digest(refreshToken))
    .where('kind', '=', 'refresh')
    .where('expiresAt', '>', now())
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Finds a sign-in and holds its member, so that a renewal cannot outlive a sign-out beside it. */
async function lockSignIn(tx: Transaction, refreshToken: string): Promise<SignIn | undefined> {
  const signIn = await findSignIn(tx, refreshToken);
  if (!signIn) return undefined;
  tx.lock('members', [signIn.memberId]);
  return findSignIn(tx, refreshToken);
}

/**
 * A refresh token is retired by the use of a later one, not by its own use. So a lost reply can be
 * asked for again, and several requests can refresh at once.
 */
export async function renewSignIn(tx: Transaction, refreshToken: string): Promise<Tokens> {
  const signIn = await lockSignIn(tx, refreshToken);
  if (!signIn) throw new Refusal('not_signed_in');
  await tx.query
    .deleteFrom('tokens')
    .where('memberId', '=', signIn.memberId)
    .where('signInId', '=', signIn.signInId)
    .where('generation', '<', signIn.generation)
    .execute();
  return issueTokens(tx, { ...signIn, generation: signIn.generation + 1 });
}

export async function endSignIn(tx: Transaction, refreshToken: string): Promise<void> {
  const signIn = await lockSignIn(tx, refreshToken);
  if (!signIn) return;
  const { memberId, signInId } = signIn;
  await tx.query
    .deleteFrom('tokens')
    .where('memberId', '=', memberId)
    .where('signInId', '=', signInId)
    .execute();
  tx.publish({ type: 'access_changed', memberId });
}

export async function endSignInsOf(
  tx: Transaction,
  memberId: string,
  keptSignInId?: string,
): Promise<void> {
  const ending = tx.query.deleteFrom('tokens').where('memberId', '=', memberId);
  await (keptSignInId ? ending.where('signInId', '!=', keptSignInId) : ending).execute();
  tx.publish({ type: 'access_changed', memberId });
}
