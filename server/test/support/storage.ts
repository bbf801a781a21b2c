import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { SETUP_TOKEN } from './people';

/** What every server under test starts with. */
export const quietSettings = {
  PORT: '0',
  SETUP_TOKEN,
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '0',
};

/** A PostgreSQL server on which the tests may create databases. Without one they use SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement: string, connectionString = postgresUrl) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The settings for a new, empty installation, and the way to remove it. */
export async function emptyStorage(serverUrl = postgresUrl) {
  const folder = mkdtempSync(join(tmpdir(), 'b2b-ordering-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await onPostgres(`create database ${name}`, serverUrl);
  return {
    environment: { DATA_DIR: folder, DATABASE_URL: serverUrl ? new URL(name, serverUrl).href : '' },
    async remove() {
      if (serverUrl) await onPostgres(`drop database ${name} with (force)`, serverUrl);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
