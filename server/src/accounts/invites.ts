import {
  type BodyOf,
  type Endpoints,
  invitableRoles,
  type Invite,
  type IssuedLink,
  type Page,
  type QueryOf,
  type Tokens,
} from '@b2b/domain';
import { DAY_MS, now } from '../clock';
import { readPage } from '../database/queries';
import type { Database, Queryable, Transaction } from '../database/types';
import { found, invalidField, Refusal } from '../http/refusal';
import { type Caller, companyInScope } from './caller';
import { readCompany } from './companies';
import { newLink, openLink, useUpLink } from './links';
import { addMember, lockAsManager } from './members';
import { hashPassword } from './secrets';
import { startSignIn } from './signIns';

const INVITE_LIFE_MS = 7 * DAY_MS;

export async function createInvite(
  tx: Transaction,
  caller: Caller,
  { email, role, ...invite }: BodyOf<Endpoints['createInvite']>,
): Promise<Omit<IssuedLink, 'url'>> {
  if (!invitableRoles[caller.role].includes(role)) throw new Refusal('forbidden');
  const { id: companyId, kind } = await readCompany(tx, companyInScope(caller, invite.companyId));
  if ((kind === 'supplier') !== (role === 'staff')) {
    throw invalidField('companyId', { kind: invite.companyId ? 'invalid' : 'required' });
  }
  await lockAsManager(tx, caller, companyId);
  await tx.query
    .deleteFrom('invites')
    .where('companyId', '=', companyId)
    .where('email', '=', email)
    .where('usedAt', 'is', null)
    .execute();
  const { issued, stored } = newLink(INVITE_LIFE_MS);
  const orderLimit = role === 'buyer' ? invite.orderLimit : null;
  await tx.query
    .insertInto('invites')
    .values({ ...stored, companyId, email, role, orderLimit, issuedBy: caller.id })
    .execute();
  return issued;
}

export async function listInvites(
  db: Queryable,
  caller: Caller,
  query: QueryOf<Endpoints['listInvites']>,
): Promise<Page<Invite>> {
  const page = await readPage(
    db.query
      .selectFrom('invites')
      .innerJoin('members', 'members.id', 'issuedBy')
      .select(['invites.id', 'invites.companyId', 'invites.email', 'invites.role'])
      .select(['invites.orderLimit', 'members.name as issuedByName', 'expiresAt'])
      .where('invites.companyId', '=', companyInScope(caller, query.companyId))
      .where('usedAt', 'is', null)
      .orderBy('expiresAt', 'desc'),
    query,
  );
  const items = page.items.map(invite => ({ ...invite, expired: invite.expiresAt <= now() }));
  return { ...page, items };
}

export async function revokeInvite(tx: Transaction, caller: Caller, id: string): Promise<void> {
  const invite = await tx.query
    .deleteFrom('invites')
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .returning('companyId')
    .executeTakeFirst();
  companyInScope(caller, found(invite).companyId);
}

export async function acceptInvite(
  db: Database,
  { token, password, name, locale }: BodyOf<Endpoints['acceptInvite']>,
  address: string,
): Promise<Tokens> {
  const { id, companyId, email, role, orderLimit } = await openLink(db, 'invites', token, address);
  const passwordHash = await hashPassword(password);
  const member = { companyId, email, role, orderLimit, passwordHash, locale };
  return db.transact(async tx => {
    await useUpLink(tx, 'invites', id);
    return startSignIn(tx, await addMember(tx, { ...member, name: name || email.split('@')[0] }));
  });
}
