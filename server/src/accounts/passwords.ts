import type { Tokens } from '@b2b/domain';
import type { Database, Transaction } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import type { Caller } from './caller';
import { readMember } from './members';
import { hashPassword, isPassword } from './secrets';
import { endSignInsOf, startSignIn } from './signIns';
import { passwordAllowances, throttled } from './throttle';

interface Credentials {
  email: string;
  password: string;
}

interface Identity {
  id: string;
  passwordHash: string;
}

/** The active member with these credentials, if there is one. */
function identify(
  db: Database,
  { email, password }: Credentials,
  address: string,
): Promise<Identity | undefined> {
  return throttled(db, passwordAllowances(email, address), async () => {
    const member = await db.query
      .selectFrom('members')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .where('active', '=', true)
      .executeTakeFirst();
    return (await isPassword(password, member?.passwordHash)) ? member : undefined;
  });
}

/** Holds the member: a reset or a deactivation may have landed while their password was checked. */
async function isStillValid(tx: Transaction, { id, passwordHash }: Identity): Promise<boolean> {
  tx.lock('members', [id]);
  const current = await tx.query
    .selectFrom('members')
    .select(['passwordHash', 'active'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return current.active && current.passwordHash === passwordHash;
}

export async function logIn(
  db: Database,
  credentials: Credentials,
  address: string,
): Promise<Tokens> {
  const member = await identify(db, credentials, address);
  if (!member) throw new Refusal('no_access');
  return db.transact(async tx => {
    if (!(await isStillValid(tx, member))) throw new Refusal('no_access');
    return startSignIn(tx, member.id);
  });
}

export async function replacePassword(
  tx: Transaction,
  memberId: string,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> {
  await tx.query.updateTable('members').set({ passwordHash }).where('id', '=', memberId).execute();
  await endSignInsOf(tx, memberId, keptSignInId);
}

export async function changePassword(
  db: Database,
  caller: Caller,
  change: { currentPassword: string; password: string },
  address: string,
): Promise<void> {
  const { email } = await readMember(db, caller.id);
  const wrongPassword = invalidField('currentPassword', { kind: 'wrong_password' });
  const member = await identify(db, { email, password: change.currentPassword }, address);
  if (!member) throw wrongPassword;
  const passwordHash = await hashPassword(change.password);
  await db.transact(async tx => {
    if (!(await isStillValid(tx, member))) throw wrongPassword;
    await replacePassword(tx, caller.id, passwordHash, caller.signInId);
    await tx.query.deleteFrom('resetLinks').where('memberId', '=', caller.id).execute();
  });
}
