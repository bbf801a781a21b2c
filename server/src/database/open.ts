import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Settings, StartupError } from '../settings';
import { ChangeFeed } from './events';
import { migrate } from './migrate';
import { lockSchema, openPostgres } from './postgres';
import { claimExclusively, openSqlite } from './sqlite';
import type { Database } from './types';

type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

interface OpenOptions {
  /** Two servers on one SQLite file would miss each other's events, so only one may serve it. */
  toServe: boolean;
  reportListenerError(error: unknown): void;
}

function openEmbedded(dataDir: string, feed: ChangeFeed, toServe: boolean): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const release = toServe ? claimExclusively(join(dataDir, 'server.lock')) : () => {};
  if (!release) {
    throw new StartupError(
      `Another server is using ${dataDir}. To run several, give them one DATABASE_URL.`,
    );
  }
  const db = openSqlite(join(dataDir, 'ordering.sqlite'), feed);
  return { ...db, close: () => db.close().finally(release) };
}

/** Opens the installation's database, and brings its schema up to date. */
export async function openDatabase(
  { dataDir, databaseUrl }: Location,
  { toServe, reportListenerError }: OpenOptions,
): Promise<Database> {
  const feed = new ChangeFeed(reportListenerError);
  const db = databaseUrl
    ? await openPostgres(databaseUrl, feed).catch((error: Error) => {
        throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message}`);
      })
    : openEmbedded(dataDir, feed, toServe);
  try {
    await db.transact(async tx => {
      if (databaseUrl) await lockSchema(tx);
      await migrate(tx);
    });
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
