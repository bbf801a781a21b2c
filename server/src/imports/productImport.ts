import { skuKeyOf } from '@b2b/domain';
import { readSupplier } from '../accounts/caller';
import { batchesOf } from '../batches';
import { lockCatalogue } from '../catalogue/categories';
import { readCategories } from '../catalogue/categoryTree';
import { type NewProduct, newProductRow } from '../catalogue/products';
import { insertRows } from '../database/queries';
import type { Queryable, Transaction } from '../database/types';
import { CategoryPaths } from './CategoryPaths';
import { productRules, type ValuesOf } from './columns';
import type { ProblemList } from './ProblemList';
import {
  differences,
  givenFields,
  type ImportedFields,
  type ProductChange,
  readStored,
  saveChanges,
} from './productChanges';
import type { Row } from './readRows';
import { RepeatFinder } from './RepeatFinder';
import type { Importer, Plan } from './runImport';

type ProductValues = ValuesOf<typeof productRules>;
type ProductRow = Row<ProductValues>;

const TOTALS_LABEL = /^((grand |sub-?)?totals?|sum|(gesamt|zwischen)?summe|gesamt):?$/i;

interface Changes {
  categories: CategoryPaths;
  created: NewProduct[];
  changed: ProductChange[];
}

function fieldsOf(row: ProductRow, categories: CategoryPaths): Partial<ImportedFields> {
  return {
    name: row.name,
    brand: row.brand,
    categoryId: row.category && categories.idOf(row.category),
    description: row.description,
    unit: row.unit,
    packSize: row.packSize,
    listPrice: row.listPrice,
    vatRate: row.vatPercent,
    onHand: row.stockQty,
    lowStockAt: row.lowStockAt,
  };
}

function toNewProduct(
  { row, sku, name, listPrice }: ProductRow,
  fields: Partial<ImportedFields>,
  problems: ProblemList,
): NewProduct | undefined {
  if (TOTALS_LABEL.test(sku)) problems.add({ kind: 'totals_row', row, column: 'sku', value: sku });
  else if (name && listPrice) return Object.assign(fields, { sku, name, listPrice });
  else problems.add({ kind: 'needed_when_new', row, column: name ? 'listPrice' : 'name' });
}

async function apply(tx: Transaction, { categories, created, changed }: Changes): Promise<void> {
  for await (const batch of batchesOf(categories.missing))
    await insertRows(tx, 'categories', batch);
  if (categories.missing.length > 0) tx.publish({ type: 'categories_changed' });

  const { vatRate } = await readSupplier(tx);
  const createdIds: string[] = [];
  for await (const batch of batchesOf(created)) {
    const rows = batch.map(product => newProductRow(product, vatRate));
    await insertRows(tx, 'products', rows);
    createdIds.push(...rows.map(row => row.id));
  }

  // Last, so that orders for these products wait as briefly as they can.
  const changedIds = changed.map(change => change.id);
  tx.lock('products', changedIds);
  for await (const batch of batchesOf(changed)) await saveChanges(tx, batch);

  const productIds = createdIds.concat(changedIds);
  if (productIds.length > 0) tx.publish({ type: 'products_changed', productIds });
}

async function plan(
  db: Queryable,
  rows: readonly ProductRow[],
  problems: ProblemList,
): Promise<Plan> {
  const categories = new CategoryPaths(await readCategories(db));
  const changes: Changes = { categories, created: [], changed: [] };
  const repeats = new RepeatFinder(problems);
  let unchanged = 0;
  for await (const batch of batchesOf(rows)) {
    const keys = batch.map(row => skuKeyOf(row.sku));
    const given = batch.map(row => fieldsOf(row, categories));
    const storedByKey = await readStored(db, keys, givenFields(given));
    for (const [index, row] of batch.entries()) {
      if (repeats.isRepeat(keys[index], row)) continue;
      const stored = storedByKey.get(keys[index]);
      if (stored) {
        const fields = differences(stored, given[index]);
        if (fields) changes.changed.push({ id: stored.id, fields });
        else unchanged++;
      } else {
        const product = toNewProduct(row, given[index], problems);
        if (product) changes.created.push(product);
      }
    }
  }
  const updated = changes.changed.length + unchanged;
  return {
    counts: { created: changes.created.length, updated, unchanged },
    apply: tx => apply(tx, changes),
  };
}

export const productImporter: Importer<ProductValues> = {
  rules: productRules,
  neededColumns: ['sku'],
  lock: lockCatalogue,
  plan,
};
