import { randomUUID } from 'node:crypto';
import type { Address, BodyOf, Endpoints, Page, QueryOf } from '@b2b/domain';
import { prepared } from '../database/prepared';
import { hasChanges, readPage } from '../database/queries';
import type { Queryable, Transaction } from '../database/types';
import { found } from '../http/refusal';
import { type Caller, companyInScope } from './caller';

const addressColumns = ['id', 'label', 'lines', 'city', 'postcode', 'country'] as const;

const selectAddress = prepared(({ query }, args: { companyId: string; id: string }) =>
  query
    .selectFrom('addresses')
    .select(addressColumns)
    .where('id', '=', args.id)
    .where('companyId', '=', args.companyId),
);

export async function findAddress(
  db: Queryable,
  caller: Caller,
  id: string,
): Promise<Address | undefined> {
  return (await selectAddress(db, { companyId: caller.companyId, id }))[0];
}

export function listAddresses(
  db: Queryable,
  caller: Caller,
  query: QueryOf<Endpoints['listAddresses']>,
): Promise<Page<Address>> {
  return readPage(
    db.query
      .selectFrom('addresses')
      .select(addressColumns)
      .where('companyId', '=', companyInScope(caller, query.companyId))
      .orderBy('label')
      .orderBy('id'),
    query,
  );
}

export async function addAddress(
  tx: Transaction,
  { companyId }: Caller,
  fields: BodyOf<Endpoints['createAddress']>,
): Promise<Address> {
  const address = { id: randomUUID(), ...fields };
  await tx.query
    .insertInto('addresses')
    .values({ ...address, companyId })
    .execute();
  return address;
}

export async function updateAddress(
  tx: Transaction,
  caller: Caller,
  id: string,
  change: BodyOf<Endpoints['updateAddress']>,
): Promise<Address> {
  const before = found(await findAddress(tx, caller, id));
  if (hasChanges(change)) {
    await tx.query.updateTable('addresses').set(change).where('id', '=', id).execute();
  }
  return { ...before, ...change };
}

export async function deleteAddress(tx: Transaction, caller: Caller, id: string): Promise<void> {
  found(await findAddress(tx, caller, id));
  await tx.query.deleteFrom('addresses').where('id', '=', id).execute();
}
