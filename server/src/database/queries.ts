import type { Page } from '@b2b/domain';
import { type InsertObject, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from './tables';
import type { Transaction } from './types';

/** Keeps a statement within both databases' limits on parameters. */
const ROWS_PER_INSERT = 1000;

export async function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.query
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
}

/** Whether a column contains the text, ignoring case. The text holds no wildcards. */
export function containsText(column: string, text: string): RawBuilder<boolean> {
  const pattern = `%${text.toLowerCase().replace(/[!%_]/g, '!$&')}%`;
  return sql`lower(${sql.ref(column)}) like ${pattern} escape '!'`;
}

/** One page of an ordered query, with the count of all its rows. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { page, pageSize }: { page: number; pageSize: number },
): Promise<Page<Row>> {
  const skipped = (page - 1) * pageSize;
  const items = (await query.limit(pageSize).offset(skipped).execute()) as Row[];
  const isLastPage = items.length < pageSize && (items.length > 0 || page === 1);
  if (isLastPage) return { items, total: skipped + items.length, page, pageSize };
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)`.as('total'));
  const { total } = await counting.$castTo<{ total: number }>().executeTakeFirstOrThrow();
  return { items, total, page, pageSize };
}

/** Whether a partial update names any column; SQL has no empty `set`. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some(value => value !== undefined);
}

/** The distinct values of one field, without null. */
export function idsOf<Key extends string>(
  rows: readonly Record<Key, string | null>[],
  key: Key,
): string[] {
  return [...new Set(rows.map(row => row[key]).filter(id => id !== null))];
}
