import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { withDatabase } from '../../../src/database/open';
import type { Database } from '../../../src/database/types';
import { readSettings } from '../../../src/settings';
import { emptyStorage, postgresUrl } from '../../support/storage';

export type Environment = Record<string, string>;
export type Kind = 'SQLite' | 'PostgreSQL';

export const bothKinds: Kind[] = ['SQLite', 'PostgreSQL'];
export const availableKinds: Kind[] = postgresUrl ? bothKinds : ['SQLite'];

/** The settings for an empty database, which is removed when the test ends. */
export async function emptyDatabase(kind: Kind = 'SQLite'): Promise<Environment> {
  if (kind === 'PostgreSQL' && !postgresUrl) throw new Error('This test needs TEST_DATABASE_URL');
  const storage = await emptyStorage(kind === 'SQLite' ? '' : postgresUrl);
  onTestFinished(storage.remove);
  return storage.environment;
}

export function visit<Result>(environment: Environment, work: (db: Database) => Promise<Result>) {
  return withDatabase(readSettings(environment), 'visitor', work);
}

/** Every row of every table as the server reads it, found without the backup's own code. */
export function contentsOf(environment: Environment) {
  return visit(environment, async ({ query }) => {
    const contents: Record<string, string[]> = {};
    for (const { name } of await query.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(query);
      contents[name] = rows.map(row => JSON.stringify(row)).sort();
    }
    return contents;
  });
}

export function markAsNewer(environment: Environment) {
  const marking = sql`insert into ${sql.table(DEFAULT_MIGRATION_TABLE)} values ('999-later', '')`;
  return visit(environment, db => db.transact(tx => marking.execute(tx.query)));
}
