import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { StartupError } from '../settings';
import { firstRelease } from './migrations/001-first-release';
import type { Queryable, Transaction } from './types';

const migrations: Record<string, (db: Queryable) => Promise<void>> = {
  '001-first-release': firstRelease,
};

async function refuseNewerSchema({ query }: Queryable): Promise<void> {
  const tables = await query.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(table => table.name === DEFAULT_MIGRATION_TABLE)) return;
  const applied = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  const unknown = (await applied.execute(query)).rows.find(({ name }) => !(name in migrations));
  if (unknown) {
    throw new StartupError(
      `This database was written by a newer release (${unknown.name}). Upgrade to open it.`,
    );
  }
}

export async function migrate(tx: Transaction): Promise<void> {
  await refuseNewerSchema(tx);
  const steps = Object.entries(migrations).map(([name, up]) => [name, { up: () => up(tx) }]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: tx.query, provider }).migrateToLatest();
  if (error) throw error;
}
