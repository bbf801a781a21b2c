import { randomUUID } from 'node:crypto';
import { type BodyOf, type Category, type Endpoints, limits } from '@b2b/domain';
import type { Transaction } from '../database/types';
import { fieldTaken, found, invalidField, Refusal } from '../http/refusal';
import { heightOf, readCategories, readCategoryPath, siblingKey, treeOf } from './categoryTree';

/** Held by whatever changes the tree or puts a product into it. */
export function lockCatalogue(tx: Transaction): void {
  tx.lock('installation', [1]);
}

async function checkPlace(
  tx: Transaction,
  { id, name, parentId }: Category,
  neighbours: readonly Category[],
): Promise<void> {
  const path = await readCategoryPath(tx, parentId);
  if (parentId && path.length === 0) throw invalidField('parentId', { kind: 'unknown' });
  if (path.some(above => above.id === id))
    throw invalidField('parentId', { kind: 'inside_itself' });
  if (path.length + 1 + heightOf(treeOf(neighbours, id)) > limits.categoryDepth) {
    throw invalidField('parentId', { kind: 'too_deep', limit: limits.categoryDepth });
  }
  const key = siblingKey(parentId, name);
  if (neighbours.some(other => other.id !== id && siblingKey(other.parentId, other.name) === key)) {
    throw fieldTaken('category_taken', 'name');
  }
}

export async function createCategory(
  tx: Transaction,
  { name, parentId = null }: BodyOf<Endpoints['createCategory']>,
): Promise<Category> {
  lockCatalogue(tx);
  const category = { id: randomUUID(), name, parentId };
  await checkPlace(tx, category, await readCategories(tx));
  await tx.query.insertInto('categories').values(category).execute();
  tx.publish({ type: 'categories_changed' });
  return category;
}

export async function updateCategory(
  tx: Transaction,
  id: string,
  change: BodyOf<Endpoints['updateCategory']>,
): Promise<Category> {
  lockCatalogue(tx);
  const categories = await readCategories(tx);
  const before = found(categories.find(category => category.id === id));
  const { name = before.name, parentId = before.parentId } = change;
  await checkPlace(tx, { id, name, parentId }, categories);
  await tx.query.updateTable('categories').set({ name, parentId }).where('id', '=', id).execute();
  tx.publish({ type: 'categories_changed' });
  return { id, name, parentId };
}

export async function deleteCategory(tx: Transaction, id: string): Promise<void> {
  lockCatalogue(tx);
  const { query } = tx;
  const content = await query
    .selectFrom('categories')
    .select('id')
    .where('parentId', '=', id)
    .unionAll(query.selectFrom('products').select('id').where('categoryId', '=', id))
    .limit(1)
    .executeTakeFirst();
  if (content) throw new Refusal('category_in_use');
  found(
    await query.deleteFrom('categories').where('id', '=', id).returning('id').executeTakeFirst(),
  );
  tx.publish({ type: 'categories_changed' });
}
