import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Settings, StartupError } from '../settings';
import { StorageUnavailable } from './errors';
import { ChangeFeed } from './events';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { claimExclusively, openSqlite } from './sqlite';
import type { Database } from './types';

export type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/**
 * A data folder has one owner at a time, because two servers on one SQLite file would miss each
 * other's events. A visitor works beside the owner, and creates nothing.
 */
type Standing = 'owner' | 'visitor';

function openEmbedded(dataDir: string, feed: ChangeFeed, standing: Standing): Database {
  const file = join(dataDir, 'ordering.sqlite');
  if (standing === 'visitor') {
    if (existsSync(file)) return openSqlite(file, feed);
    throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new StorageUnavailable(error);
  }
  const release = claimExclusively(join(dataDir, 'server.lock'));
  if (!release) {
    throw new StartupError(
      `Another server is using ${dataDir}. To run several, give them one DATABASE_URL.`,
    );
  }
  try {
    const db = openSqlite(file, feed);
    return { ...db, close: () => db.close().finally(release) };
  } catch (error) {
    release();
    throw error;
  }
}

async function connect(
  { dataDir, databaseUrl }: Location,
  standing: Standing,
  feed: ChangeFeed,
): Promise<Database> {
  if (!databaseUrl) return openEmbedded(dataDir, feed, standing);
  return openPostgres(databaseUrl, feed).catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with a code and no message.
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
}

/** Opens the installation's database to serve it, and brings its schema up to date. */
export async function openDatabase(
  location: Location,
  reportListenerError: (error: unknown) => void,
): Promise<Database> {
  const db = await connect(location, 'owner', new ChangeFeed(reportListenerError));
  try {
    await db.transact(tx => migrate(tx));
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}

/** Lends the database to a command, with its schema as it is. */
export async function withDatabase<Result>(
  location: Location,
  standing: Standing,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await connect(location, standing, new ChangeFeed(console.error));
  return work(db).finally(() => db.close());
}
