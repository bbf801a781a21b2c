import { sql } from 'kysely';
import type { ColumnKind, Queryable } from '../types';

type Kind = ColumnKind | 'text' | 'integer' | 'bigint' | 'boolean';
/** A kind, then `?` if it may be null, then constraints in the SQL that both databases share. */
type Column = `${Kind}${'' | '?'}${'' | ` ${string}`}`;

export async function createTable(
  { query, flavour }: Queryable,
  name: string,
  columns: Record<string, Column>,
  keys: { primary?: string[]; indexes?: string[][] } = {},
): Promise<void> {
  const types: Record<string, string | undefined> = flavour.columnTypes;
  const definitions = Object.entries(columns).map(([column, definition]) => {
    const [declared, ...constraints] = definition.split(' ');
    const kind = declared.replace('?', '');
    const parts = [types[kind] ?? kind, ...(kind === declared ? ['not null'] : []), ...constraints];
    return sql`${sql.ref(column)} ${sql.raw(parts.join(' '))}`;
  });
  if (keys.primary) definitions.push(sql`primary key (${sql.join(keys.primary.map(sql.ref))})`);
  await sql`create table ${sql.table(name)} (${sql.join(definitions)})`.execute(query);
  for (const index of keys.indexes ?? []) {
    await query.schema
      .createIndex([name, ...index].join('_'))
      .on(name)
      .columns(index)
      .execute();
  }
}
