import { randomUUID } from 'node:crypto';
import {
  type BodyOf,
  type ContractTerm,
  type Day,
  type Endpoints,
  type Page,
  type PriceEntry,
  type QueryOf,
  termStatus,
} from '@b2b/domain';
import { readCustomer } from '../accounts/companies';
import { idsOf, readPage } from '../database/queries';
import type { Queryable, Transaction } from '../database/types';
import { found, invalidField } from '../http/refusal';
import type { ProductSearch } from '../search/ProductSearch';
import { readTerms } from './ownPrices';

export type ProductTerm = ContractTerm & { productId: string };

export async function priceListIdOf(
  { query }: Queryable,
  companyId: string,
): Promise<string | null> {
  const customer = await query
    .selectFrom('companies')
    .select('priceListId')
    .where('id', '=', companyId)
    .where('kind', '=', 'customer')
    .executeTakeFirst();
  return found(customer).priceListId;
}

/** Holds a customer's price list for a change, making one if they have none. */
export async function lockPriceList(tx: Transaction, companyId: string): Promise<string> {
  tx.lock('companies', [companyId]);
  tx.publish({ type: 'prices_changed', companyId });
  const existing = await priceListIdOf(tx, companyId);
  if (existing) return existing;
  const priceListId = randomUUID();
  const { name } = await readCustomer(tx, companyId);
  await tx.query.insertInto('priceLists').values({ id: priceListId, name }).execute();
  await tx.query
    .updateTable('companies')
    .set({ priceListId })
    .where('id', '=', companyId)
    .execute();
  return priceListId;
}

/** Each term replaces the one for the same product and start date. */
export async function saveTerms(
  tx: Transaction,
  priceListId: string,
  terms: readonly ProductTerm[],
): Promise<void> {
  await tx.query
    .insertInto('priceEntries')
    .values(terms.map(term => ({ priceListId, ...term })))
    .onConflict(clash =>
      clash.columns(['priceListId', 'productId', 'validFrom']).doUpdateSet(({ ref }) => ({
        price: ref('excluded.price'),
        validTo: ref('excluded.validTo'),
      })),
    )
    .execute();
}

/** Adds each term's product, and how the term stands today. */
async function toEntries(
  db: Queryable,
  priceListId: string,
  terms: readonly ProductTerm[],
  today: Day,
): Promise<PriceEntry[]> {
  const productIds = idsOf(terms, 'productId');
  const termsOf = await readTerms(db, priceListId, productIds);
  const products = await db.query
    .selectFrom('products')
    .select(['id as productId', 'sku', 'name', 'listPrice'])
    .where(db.flavour.isAnyOf('id', productIds))
    .execute();
  return terms.map(term => ({
    ...found(products.find(({ productId }) => productId === term.productId)),
    ...term,
    status: termStatus(term, termsOf.get(term.productId) ?? [], today),
  }));
}

export async function listPrices(
  db: Queryable,
  search: ProductSearch,
  companyId: string,
  { q, ...paging }: QueryOf<Endpoints['listPrices']>,
  today: Day,
): Promise<Page<PriceEntry>> {
  const priceListId = await priceListIdOf(db, companyId);
  if (!priceListId) return { items: [], total: 0, ...paging };
  const sought = q ? await search.findListed({ companyId, priceListId, today }, q) : [];
  // Product ids rise with time, so the key alone pages the list in catalogue order.
  const page = await readPage(
    db.query
      .selectFrom('priceEntries')
      .select(['productId', 'price', 'validFrom', 'validTo'])
      .where('priceListId', '=', priceListId)
      .$if(q !== '', all => all.where(db.flavour.isAnyOf('productId', sought)))
      .orderBy('productId')
      .orderBy('validFrom', 'desc'),
    paging,
  );
  return { ...page, items: await toEntries(db, priceListId, page.items, today) };
}

export async function savePrice(
  tx: Transaction,
  companyId: string,
  { validTo = null, ...fields }: BodyOf<Endpoints['savePrice']>,
  today: Day,
): Promise<PriceEntry> {
  const priceListId = await lockPriceList(tx, companyId);
  const product = await tx.query
    .selectFrom('products')
    .select('id')
    .where('id', '=', fields.productId)
    .executeTakeFirst();
  if (!product) throw invalidField('productId', { kind: 'unknown' });
  const term = { ...fields, validTo };
  await saveTerms(tx, priceListId, [term]);
  return (await toEntries(tx, priceListId, [term], today))[0];
}

export async function deletePrice(
  tx: Transaction,
  companyId: string,
  productId: string,
  validFrom: Day,
): Promise<void> {
  const deleted = await tx.query
    .deleteFrom('priceEntries')
    .where('priceListId', '=', await lockPriceList(tx, companyId))
    .where('productId', '=', productId)
    .where('validFrom', '=', validFrom)
    .returning('productId')
    .executeTakeFirst();
  found(deleted);
}
