import type { Category, CategoryNode } from '@b2b/domain';
import type { Queryable } from '../database/types';

const byName = new Intl.Collator('en', { numeric: true }).compare;

/** Sibling names are unique ignoring case, so a path of names leads to one category. */
export function siblingKey(parentId: string | null, name: string): string {
  return `${parentId}/${name.normalize('NFC').toLowerCase()}`;
}

export function readCategories({ query }: Queryable): Promise<Category[]> {
  return query.selectFrom('categories').select(['id', 'name', 'parentId']).execute();
}

export function treeOf(
  categories: readonly Category[],
  rootId: string | null = null,
): CategoryNode[] {
  const childrenOf = new Map<string | null, CategoryNode[]>();
  const listUnder = (id: string | null): CategoryNode[] => {
    const children = childrenOf.get(id) ?? [];
    childrenOf.set(id, children);
    return children;
  };
  for (const { id, name, parentId } of categories.toSorted((a, b) => byName(a.name, b.name))) {
    listUnder(parentId).push({ id, name, children: listUnder(id) });
  }
  return listUnder(rootId);
}

export function heightOf(nodes: readonly CategoryNode[]): number {
  return nodes.reduce((height, node) => Math.max(height, 1 + heightOf(node.children)), 0);
}

/** From the top down to the category itself; empty if there is no such category. */
export async function readCategoryPath(
  db: Queryable,
  id: string | null,
): Promise<Pick<Category, 'id' | 'name'>[]> {
  if (id === null) return [];
  const category = await db.query
    .selectFrom('categories')
    .select(['name', 'parentId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!category) return [];
  return [...(await readCategoryPath(db, category.parentId)), { id, name: category.name }];
}
