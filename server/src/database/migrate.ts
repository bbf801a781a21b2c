import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { StartupError } from '../settings';
import { migrations } from './migrations';
import type { Queryable } from './types';

export const LATEST_VERSION = Object.keys(migrations).at(-1) as string;
export const MIGRATION_TABLES = [DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE];

export function isKnownVersion(version: string): boolean {
  return Object.hasOwn(migrations, version);
}

/** Undefined for a database without a schema. One from a newer release is refused. */
export async function readVersion({ query, flavour }: Queryable): Promise<string | undefined> {
  const found = await flavour.findTable(DEFAULT_MIGRATION_TABLE).execute(query);
  if (found.rows.length === 0) return undefined;
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(query);
  const unknown = rows.find(({ name }) => !isKnownVersion(name));
  if (unknown) {
    throw new StartupError(
      `This database was written by a newer release (${unknown.name}). Upgrade to open it.`,
    );
  }
  return rows.at(-1)?.name;
}

/** Call it inside a transaction, so that a schema changes wholly or not at all. */
export async function migrate(tx: Queryable, version = LATEST_VERSION): Promise<void> {
  await tx.flavour.lockSchema.execute(tx.query);
  if ((await readVersion(tx)) === version) return;
  const steps = Object.entries(migrations).map(([name, up]) => [name, { up: () => up(tx) }]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: tx.query, provider }).migrateTo(version);
  if (error) throw error;
}
