import type { Tokens } from '@b2b/domain';
import type { Database, Transaction } from '../database/types';
import { invalidField, Refusal } from '../http/refusal';
import type { Caller } from './caller';
import { hashPassword, isPassword } from './secrets';
import { endSignInsOf, startSignIn } from './signIns';
import { passwordAllowances, throttled } from './throttle';

interface Credentials {
  email: string;
  password: string;
}

/** The active member with these credentials, if there is one. */
function identify(
  db: Database,
  { email, password }: Credentials,
  address: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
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

export async function logIn(
  db: Database,
  credentials: Credentials,
  address: string,
): Promise<Tokens> {
  const member = await identify(db, credentials, address);
  if (!member) throw new Refusal('no_access');
  return db.transact(async tx => {
    // A reset or a deactivation may have landed while the password was being checked.
    await tx.lock('members', [member.id]);
    const current = await tx.query
      .selectFrom('members')
      .select(['passwordHash', 'active'])
      .where('id', '=', member.id)
      .executeTakeFirstOrThrow();
    if (!current.active || current.passwordHash !== member.passwordHash) {
      throw new Refusal('no_access');
    }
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
  const { email } = await db.query
    .selectFrom('members')
    .select('email')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (!(await identify(db, { email, password: change.currentPassword }, address))) {
    throw invalidField('currentPassword', { kind: 'wrong_password' });
  }
  const passwordHash = await hashPassword(change.password);
  await db.transact(async tx => {
    await replacePassword(tx, caller.id, passwordHash, caller.signInId);
    await tx.query.deleteFrom('resetLinks').where('memberId', '=', caller.id).execute();
  });
}
