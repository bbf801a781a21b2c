import {
  type ContractTerm,
  type Day,
  purchasedStates,
  type StockState,
  stockStateOf,
  termInForce,
} from '@b2b/domain';
import { itemColumns, type ItemRow } from '../catalogue/items';
import { prepared } from '../database/prepared';
import type { Queryable } from '../database/types';
import { cardOf } from './cards';
import type { IndexedProduct } from './store/ProductIndex';

const indexedColumns = ['seq', ...itemColumns] as const;

function toIndexed(row: ItemRow & { seq: number }): IndexedProduct {
  const { seq, sku, name, brand, categoryId, archived } = row;
  const listPrice = Number(row.listPrice);
  const stockState = stockStateOf(row);
  return { seq, sku, name, brand, categoryId, listPrice, stockState, archived, card: cardOf(row) };
}

export async function readProductsAfter(
  { query }: Queryable,
  seq: number,
  limit: number,
): Promise<IndexedProduct[]> {
  const products = query.selectFrom('products').select(indexedColumns).where('seq', '>', seq);
  return (await products.orderBy('seq').limit(limit).execute()).map(toIndexed);
}

export async function readProductsBy(
  { query, flavour }: Queryable,
  column: 'id' | 'seq',
  keys: readonly (string | number)[],
): Promise<IndexedProduct[]> {
  const products = query.selectFrom('products').select(indexedColumns);
  return (await products.where(flavour.isAnyOf(column, keys)).execute()).map(toIndexed);
}

const selectStock = prepared(({ query, flavour }, args: { ids: readonly string[] }) =>
  query
    .selectFrom('products')
    .select(['seq', 'onHand', 'reserved', 'lowStockAt'])
    .where(flavour.isAnyOf('id', args.ids)),
);

export async function readStockStates(
  db: Queryable,
  ids: readonly string[],
): Promise<[seq: number, state: StockState][]> {
  return (await selectStock(db, { ids })).map(row => [row.seq, stockStateOf(row)]);
}

/** By product `seq`: the term in force on the day, if any, for each product on a price list. */
export async function readContractPrices(
  { query }: Queryable,
  priceListId: string,
  today: Day,
): Promise<Map<number, ContractTerm | undefined>> {
  const terms = await query
    .selectFrom('priceEntries')
    .innerJoin('products', 'products.id', 'productId')
    .select(['seq', 'price', 'validFrom', 'validTo'])
    .where('priceListId', '=', priceListId)
    .execute();
  const inForce = new Map<number, ContractTerm | undefined>();
  for (const term of terms) {
    const rival = inForce.get(term.seq);
    inForce.set(term.seq, termInForce(rival ? [rival, term] : [term], today));
  }
  return inForce;
}

/** Whether the company has bought each product that it ever ordered, or each of these orders'. */
export async function readBought(
  { query, flavour }: Queryable,
  companyId: string,
  orderIds?: readonly string[],
): Promise<[seq: number, isBought: boolean][]> {
  const lines = query.selectFrom('orderLines').select('productId');
  const ordered = orderIds
    ? lines
        .innerJoin('orders', 'orders.seq', 'orderSeq')
        .where(flavour.isAnyOf('orders.id', orderIds))
    : lines.where('companyId', '=', companyId);
  const rows = await query
    .selectFrom('products')
    .select(({ selectFrom }) => [
      'seq',
      selectFrom('orderLines')
        .innerJoin('orders', 'orders.seq', 'orderSeq')
        .select('orderSeq')
        .where('orderLines.companyId', '=', companyId)
        .whereRef('productId', '=', 'products.id')
        .where('state', 'in', purchasedStates)
        .limit(1)
        .as('boughtIn'),
    ])
    .where('id', 'in', ordered)
    .execute();
  return rows.map(({ seq, boughtIn }) => [seq, boughtIn !== null]);
}
