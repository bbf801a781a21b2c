import { sql } from 'kysely';
import type { Loading, Snapshot, Transaction } from './types';

/** Either end of a backup may pause for as long as its file takes. */
const MAY_IDLE = 'set local idle_in_transaction_session_timeout = 0';

export async function postgresSnapshot(tx: Transaction): Promise<Snapshot> {
  await tx.run('set transaction isolation level repeatable read, read only', []);
  await tx.run(MAY_IDLE, []);
  return {
    ...tx,
    async *readInBatches(table, columns, size) {
      await sql`declare batches no scroll cursor for
        select ${sql.join(columns)} from ${sql.table(table)}`.execute(tx.query);
      for (;;) {
        const { rows } = await tx.run<Record<string, unknown>>(`fetch ${size} from batches`, []);
        if (rows.length === 0) break;
        yield rows;
      }
      await tx.run('close batches', []);
    },
  };
}

async function continueSerials({ query }: Transaction, tables: string[]): Promise<void> {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as table, column_name as column from information_schema.columns
    where table_schema = current_schema() and table_name = any(${tables}) and is_identity = 'YES'
  `.execute(query);
  for (const { table, column } of rows) {
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.ref(column)}))
      from ${sql.table(table)}`.execute(query);
  }
}

export async function postgresLoading(tx: Transaction): Promise<Loading> {
  const { query } = tx;
  await tx.run(MAY_IDLE, []);
  return {
    ...tx,
    async dropTables(tables) {
      await sql`drop table ${sql.join(tables.map(sql.table))}`.execute(query);
    },
    async fill(tables, insertRows) {
      // Adding a foreign key back checks all its rows in one pass.
      const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
        select relname as table, conname as name, pg_get_constraintdef(key.oid) as definition
        from pg_constraint key join pg_class owner on owner.oid = conrelid
        where contype = 'f' and relname = any(${tables}) and pg_table_is_visible(owner.oid)
      `.execute(query);
      for (const { table, name } of keys) {
        await query.schema.alterTable(table).dropConstraint(name).execute();
      }
      await insertRows();
      await sql`analyze ${sql.join(tables.map(sql.table))}`.execute(query);
      for (const { table, name, definition } of keys) {
        await sql`alter table ${sql.table(table)}
          add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(query);
      }
      await continueSerials(tx, tables);
    },
  };
}
