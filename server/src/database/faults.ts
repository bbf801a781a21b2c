import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { StorageUnavailable } from './errors';
import type { Location } from './open';

/** What to tell the operator, if the database is the cause of this error. */
export function describeStorageFault(error: unknown, location: Location): string | undefined {
  const isFault = [StorageUnavailable, Sqlite.SqliteError, pg.DatabaseError].some(
    kind => error instanceof kind,
  );
  if (!isFault) return undefined;
  const cause = (
    error instanceof StorageUnavailable ? error.cause : error
  ) as NodeJS.ErrnoException;
  if (location.databaseUrl) return `Cannot use the database at DATABASE_URL: ${cause.message}`;
  const advice = /^SQLITE_(CORRUPT|NOTADB)/.test(cause.code ?? '')
    ? 'Move that folder aside, and restore a backup.'
    : 'Check that this user may write there, and that the disk has room.';
  return `Cannot use the database in DATA_DIR (${location.dataDir}): ${cause.message}. ${advice}`;
}
