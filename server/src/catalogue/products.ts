import { randomUUID } from 'node:crypto';
import {
  type BodyOf,
  type Endpoints,
  type Product,
  type Rate,
  skuKeyOf,
  stockQtyOf,
} from '@b2b/domain';
import type { Insertable } from 'kysely';
import { parse as bytesOf, v7 as timeOrderedId } from 'uuid';
import { type Caller, readSupplier } from '../accounts/caller';
import { onClash } from '../database/errors';
import { hasChanges } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Queryable, Transaction } from '../database/types';
import { fieldTaken, found, invalidField, Refusal } from '../http/refusal';
import { readOwnPrices } from '../pricing/ownPrices';
import { lockCatalogue } from './categories';
import { readCategoryPath } from './categoryTree';
import { readImageIds } from './images';
import { itemColumns, toItem } from './items';

export type NewProduct = BodyOf<Endpoints['createProduct']>;

const refuseTakenSku = onClash(() => fieldTaken('sku_taken', 'sku'));

export async function readProduct(db: Queryable, caller: Caller, id: string): Promise<Product> {
  const row = found(
    await db.query
      .selectFrom('products')
      .select([...itemColumns, 'description', 'specs'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const isStaff = caller.role === 'staff';
  if (row.archived && !isStaff) throw new Refusal('not_found');
  const imageIds = row.coverImageId ? await readImageIds(db, id) : [];
  const priceOf = await readOwnPrices(db, caller, [id]);
  return {
    ...toItem(row, priceOf(id, row.listPrice)),
    description: row.description,
    specs: Object.fromEntries(row.specs.map(({ name, value }) => [name, value])),
    specRows: row.specs,
    categoryPath: await readCategoryPath(db, row.categoryId),
    imageIds,
    imageUrls: imageIds.map(imageId => `/images/${imageId}`),
    listPrice: row.listPrice,
    stockQty: isStaff ? stockQtyOf(row) : Math.max(0, stockQtyOf(row)),
    ...(isStaff && { onHand: row.onHand, lowStockAt: row.lowStockAt }),
  };
}

/** A new product's row, with the defaults for what was left out. */
export function newProductRow(
  product: NewProduct,
  standardVatRate: Rate,
): Insertable<Tables['products']> {
  return {
    // Node draws randomUUID's bytes in bulk, which counts in an import.
    id: timeOrderedId({ random: bytesOf(randomUUID()) }),
    sku: product.sku,
    skuKey: skuKeyOf(product.sku),
    name: product.name,
    brand: product.brand ?? '',
    categoryId: product.categoryId ?? null,
    unit: product.unit ?? '',
    packSize: product.packSize ?? 1,
    listPrice: product.listPrice,
    vatRate: product.vatRate ?? standardVatRate,
    onHand: product.onHand ?? product.stockQty ?? 0,
    reserved: 0,
    lowStockAt: product.lowStockAt ?? 0,
    archived: product.archived ?? false,
    specs: JSON.stringify(product.specs ?? []),
    description: product.description ?? '',
  };
}

async function lockPlace(tx: Transaction, categoryId: string | null = null): Promise<void> {
  lockCatalogue(tx);
  if (categoryId && (await readCategoryPath(tx, categoryId)).length === 0) {
    throw invalidField('categoryId', { kind: 'unknown' });
  }
}

export async function createProduct(tx: Transaction, product: NewProduct): Promise<string> {
  await lockPlace(tx, product.categoryId);
  const row = newProductRow(product, (await readSupplier(tx)).vatRate);
  await tx.query.insertInto('products').values(row).execute().catch(refuseTakenSku);
  tx.publish({ type: 'products_changed', productIds: [row.id] });
  return row.id;
}

export async function updateProduct(
  tx: Transaction,
  id: string,
  { specs, ...fields }: BodyOf<Endpoints['updateProduct']>,
): Promise<void> {
  const change = {
    ...fields,
    skuKey: fields.sku && skuKeyOf(fields.sku),
    specs: specs && JSON.stringify(specs),
  };
  if (!hasChanges(change)) return;
  await lockPlace(tx, fields.categoryId);
  await tx.query
    .updateTable('products')
    .set(change)
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenSku);
  tx.publish({ type: 'products_changed', productIds: [id] });
}
