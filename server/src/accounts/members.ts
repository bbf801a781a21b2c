import { randomUUID } from 'node:crypto';
import type { BodyOf, Endpoints, Locale, Member, Page, QueryOf, TeamMember } from '@b2b/domain';
import { now } from '../clock';
import { onClash } from '../database/errors';
import { readPage } from '../database/queries';
import type { Queryable, Transaction } from '../database/types';
import { found, invalidField, Refusal } from '../http/refusal';
import { type Caller, companyInScope, memberColumns } from './caller';
import { revokeLinksIssuedBy } from './links';
import { endSignInsOf } from './signIns';

type NewMember = Pick<Member, 'companyId' | 'name' | 'email' | 'role' | 'orderLimit'> & {
  passwordHash: string;
  locale?: Locale;
};

export async function addMember(tx: Transaction, member: NewMember): Promise<string> {
  const id = randomUUID();
  await tx.query
    .insertInto('members')
    .values({ ...member, id, authUid: randomUUID(), active: true, locale: member.locale ?? 'en' })
    .execute()
    .catch(onClash(() => new Refusal('email_taken')));
  return id;
}

export async function readMember({ query }: Queryable, id: string): Promise<Member> {
  return found(
    await query.selectFrom('members').select(memberColumns).where('id', '=', id).executeTakeFirst(),
  );
}

export async function listMembers(
  db: Queryable,
  caller: Caller,
  query: QueryOf<Endpoints['listMembers']>,
): Promise<Page<TeamMember>> {
  const page = await readPage(
    db.query
      .selectFrom('members')
      .leftJoin('resetLinks', join =>
        join
          .onRef('memberId', '=', 'members.id')
          .on('usedAt', 'is', null)
          .on('expiresAt', '>', now()),
      )
      .leftJoin('members as issuers', 'issuers.id', 'issuedBy')
      .select([...memberColumns, 'expiresAt', 'issuers.name as issuedByName'])
      .where('members.companyId', '=', companyInScope(caller, query.companyId))
      .orderBy('members.active', 'desc')
      .orderBy(({ fn }) => fn('lower', ['members.name']))
      .orderBy('members.id'),
    query,
  );
  const items = page.items.map(({ expiresAt, issuedByName, ...member }) => ({
    ...member,
    resetLink: expiresAt ? { expiresAt, issuedByName } : null,
  }));
  return { ...page, items };
}

/** Holds a company's roles still, and refuses a caller who has lost theirs since being let in. */
export async function lockAsManager(
  tx: Transaction,
  caller: Caller,
  companyId: string,
): Promise<void> {
  tx.lock('companies', [caller.companyId, companyId]);
  const { active, role } = await readMember(tx, caller.id);
  if (!active || role !== caller.role) throw new Refusal('forbidden');
}

/** Reads a member whom the caller manages, with their company's roles held still. */
export async function lockManagedMember(
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<Member> {
  await lockAsManager(tx, caller, companyInScope(caller, (await readMember(tx, id)).companyId));
  return readMember(tx, id);
}

function isManager({ active, role }: Member): boolean {
  return active && role !== 'buyer';
}

async function refuseIfLastManager(tx: Transaction, member: Member): Promise<void> {
  const another = await tx.query
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', member.companyId)
    .where('id', '!=', member.id)
    .where('role', '=', member.role)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!another) throw new Refusal('last_manager');
}

export async function updateMember(
  tx: Transaction,
  caller: Caller,
  id: string,
  change: BodyOf<Endpoints['updateMember']>,
): Promise<Member> {
  const before = await lockManagedMember(tx, caller, id);
  const { role = before.role, active = before.active, orderLimit = before.orderLimit } = change;
  const changesRights = role !== before.role || orderLimit !== before.orderLimit;
  if (changesRights && (caller.role === 'staff' || role === 'staff'))
    throw new Refusal('forbidden');
  if (role === 'buyer' && before.role !== 'buyer' && change.orderLimit === undefined) {
    throw invalidField('orderLimit', { kind: 'required' });
  }
  const changed = { role, active, orderLimit: role === 'buyer' ? orderLimit : null };
  const after = { ...before, ...changed };
  await tx.query.updateTable('members').set(changed).where('id', '=', id).execute();
  if (isManager(before) && !isManager(after)) {
    if (caller.companyId === before.companyId) await refuseIfLastManager(tx, before);
    await revokeLinksIssuedBy(tx, id);
  }
  if (!active) {
    await endSignInsOf(tx, id);
    await tx.query.deleteFrom('resetLinks').where('memberId', '=', id).execute();
  } else if (role !== before.role) {
    tx.publish({ type: 'access_changed', memberId: id });
  }
  return after;
}
