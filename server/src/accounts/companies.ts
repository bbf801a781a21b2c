import { randomUUID } from 'node:crypto';
import type { BodyOf, Company, Endpoints, Page, QueryOf } from '@b2b/domain';
import { now } from '../clock';
import { containsText, hasChanges, readPage } from '../database/queries';
import type { Queryable, Transaction } from '../database/types';
import { found, Refusal } from '../http/refusal';

const companyColumns = ['id', 'name', 'vatId', 'kind', 'createdAt'] as const;

export async function readCompany({ query }: Queryable, id: string): Promise<Company> {
  return found(
    await query
      .selectFrom('companies')
      .select(companyColumns)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export async function readCustomer(db: Queryable, id: string): Promise<Company> {
  const company = await readCompany(db, id);
  if (company.kind !== 'customer') throw new Refusal('not_found');
  return company;
}

export function listCustomers(
  db: Queryable,
  query: QueryOf<Endpoints['listCompanies']>,
): Promise<Page<Company>> {
  return readPage(
    db.query
      .selectFrom('companies')
      .select(companyColumns)
      .where('kind', '=', 'customer')
      .$if(query.q !== '', all => all.where(containsText('name', query.q)))
      .orderBy(({ fn }) => fn('lower', ['name']))
      .orderBy('id'),
    query,
  );
}

export async function addCompany(
  tx: Transaction,
  kind: Company['kind'],
  { name, vatId = null }: BodyOf<Endpoints['createCompany']>,
): Promise<Company> {
  const company = { id: randomUUID(), name, vatId, kind, createdAt: now() };
  await tx.query.insertInto('companies').values(company).execute();
  return company;
}

export async function updateCustomer(
  tx: Transaction,
  id: string,
  change: BodyOf<Endpoints['updateCompany']>,
): Promise<Company> {
  if (hasChanges(change)) {
    await tx.query.updateTable('companies').set(change).where('id', '=', id).execute();
  }
  return readCustomer(tx, id);
}
