import type { Day, Member, Profile, Supplier } from '@b2b/domain';
import { thisSecond, todayIn } from '../clock';
import { prepared } from '../database/prepared';
import type { Database, Queryable } from '../database/types';
import { Refusal } from '../http/refusal';
import { digest } from './secrets';

export const memberColumns = [
  'members.id',
  'members.companyId',
  'members.name',
  'members.email',
  'members.phone',
  'members.role',
  'members.orderLimit',
  'members.active',
  'members.locale',
] as const;

/** The signed-in member, as the database has them at this request. */
export interface Caller extends Pick<Member, 'id' | 'companyId' | 'role' | 'orderLimit'> {
  signInId: string;
  priceListId: string | null;
  /** In the supplier's time zone. */
  today: Day;
}

const selectCaller = prepared(({ query }, args: { hash: string; now: string }) =>
  query
    .selectFrom('tokens')
    .innerJoin('members', 'members.id', 'tokens.memberId')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    // A cross join would make PostgreSQL plan for hundreds of installations.
    .innerJoin('installation', join => join.on('installation.id', '=', 1))
    .select([
      'members.id',
      'companyId',
      'role',
      'orderLimit',
      'signInId',
      'priceListId',
      'timeZone',
    ])
    .where('hash', '=', args.hash)
    .where('tokens.kind', '=', 'access')
    .where('expiresAt', '>', args.now)
    .where('active', '=', true),
);

export async function findCaller(db: Queryable, accessToken: string): Promise<Caller | null> {
  const [row] = await selectCaller(db, { hash: digest(accessToken), now: thisSecond() });
  if (!row) return null;
  const { id, companyId, role, orderLimit, signInId, priceListId, timeZone } = row;
  return { id, companyId, role, orderLimit, signInId, priceListId, today: todayIn(timeZone) };
}

/**
 * `findCaller` for a run of requests, such as keystrokes. Within one second, and while the database
 * is known to be unchanged, the query would only give its last answer again.
 */
export function callerFinder(db: Database): (accessToken: string) => Promise<Caller | null> {
  let known = { revision: -1, second: '', callers: new Map<string, Caller>() };
  return async accessToken => {
    const [revision, second] = [db.revision(), thisSecond()];
    if (revision === undefined) return findCaller(db, accessToken);
    if (revision !== known.revision || second !== known.second) {
      known = { revision, second, callers: new Map() };
    }
    const { callers } = known;
    const caller = callers.get(accessToken) ?? (await findCaller(db, accessToken));
    if (caller) callers.set(accessToken, caller);
    return caller;
  };
}

/** The company that a request is about: the caller's own, unless staff name another. */
export function companyInScope(caller: Caller, companyId: string = caller.companyId): string {
  if (caller.role !== 'staff' && companyId !== caller.companyId) throw new Refusal('not_found');
  return companyId;
}

export function readSupplier({ query }: Queryable): Promise<Supplier> {
  return query
    .selectFrom('installation')
    .innerJoin('companies', 'companies.id', 'supplierId')
    .select(['companies.id', 'name', 'currency', 'timeZone', 'vatRate'])
    .executeTakeFirstOrThrow();
}

export async function readProfile(db: Queryable, memberId: string): Promise<Profile> {
  const member = await db.query
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select([...memberColumns, 'companies.name as companyName'])
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { ...member, supplier: await readSupplier(db) };
}
