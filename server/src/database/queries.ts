import type { Page } from '@b2b/domain';
import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from './tables';
import type { Flavour, Transaction } from './types';

const ROWS_PER_INSERT = 50;

const insertTexts = new WeakMap<Flavour, Map<string, string>>();

/** Building an insert costs more than running it, so each shape is built once. */
function insertText(tx: Transaction, table: string, columns: string[], rowCount: number): string {
  const texts = insertTexts.get(tx.flavour) ?? new Map<string, string>();
  insertTexts.set(tx.flavour, texts);
  const shape = [table, rowCount, ...columns].join();
  let text = texts.get(shape);
  if (!text) {
    const rows = sql.join(Array(rowCount).fill(sql`(${sql.join(columns)})`));
    const into = sql`${sql.table(table)} (${sql.join(columns.map(sql.ref))})`;
    text = sql`insert into ${into} values ${rows}`.compile(tx.query).sql;
    texts.set(shape, text);
  }
  return text;
}

/** The first row's fields are the columns. */
export async function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const inserts = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const some = rows.slice(start, start + ROWS_PER_INSERT) as Record<string, unknown>[];
    const values = [];
    for (const row of some) for (const column of columns) values.push(row[column] ?? null);
    inserts.push(tx.run(insertText(tx, table, columns, some.length), values, true));
  }
  await Promise.all(inserts);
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
