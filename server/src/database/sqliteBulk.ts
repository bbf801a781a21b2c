import { sql } from 'kysely';
import { StartupError } from '../settings';
import type { Loading, Queryable, Snapshot, Transaction } from './types';

/** `reader` is a connection of its own, inside a transaction. */
export function sqliteSnapshot(reader: Queryable): Snapshot {
  return {
    ...reader,
    async *readInBatches(table, columns, size) {
      for (let after = -1; ;) {
        const { rows } = await sql<{ batchKey: number }>`
          select rowid as "batchKey", ${sql.join(columns)} from ${sql.table(table)}
          where rowid > ${after} order by rowid limit ${size}`.execute(reader.query);
        if (rows.length === 0) break;
        after = rows[rows.length - 1].batchKey;
        yield rows;
      }
    },
  };
}

/** `tx` runs with its foreign keys off, which SQLite cannot change inside a transaction. */
export function sqliteLoading(tx: Transaction): Loading {
  return {
    ...tx,
    async dropTables(tables) {
      for (const table of tables) await tx.query.schema.dropTable(table).execute();
    },
    async fill(_, insertRows) {
      await insertRows();
      const check = 'select * from pragma_foreign_key_check limit 1';
      const [broken] = (await tx.run<{ table: string; parent: string }>(check, [])).rows;
      if (broken) {
        throw new StartupError(`A row of ${broken.table} names a missing row of ${broken.parent}.`);
      }
    },
  };
}
