import type { IssuedLink, Tokens } from '@b2b/domain';
import { DAY_MS } from '../clock';
import type { Database, Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { newLink, openLink, useUpLink } from './links';
import { readMember } from './members';
import { replacePassword } from './passwords';
import { hashPassword } from './secrets';
import { startSignIn } from './signIns';

/** Replaces the member's earlier link. `issuedBy` is null for the command line. */
export async function issueResetLink(
  tx: Transaction,
  memberId: string,
  issuedBy: string | null,
): Promise<Omit<IssuedLink, 'url'>> {
  const { issued, stored } = newLink(DAY_MS);
  const link = { ...stored, issuedBy, usedAt: null };
  await tx.query
    .insertInto('resetLinks')
    .values({ ...link, memberId })
    .onConflict(clash => clash.column('memberId').doUpdateSet(link))
    .execute();
  return issued;
}

export async function resetPassword(
  db: Database,
  { token, password }: { token: string; password: string },
  address: string,
): Promise<Tokens> {
  const link = await openLink(db, 'resetLinks', token, address);
  const passwordHash = await hashPassword(password);
  return db.transact(async tx => {
    await replacePassword(tx, link.memberId, passwordHash);
    await useUpLink(tx, 'resetLinks', link.id);
    if (!(await readMember(tx, link.memberId)).active) throw new Refusal('no_access');
    return startSignIn(tx, link.memberId);
  });
}
