import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { command } from './support/commands';
import { availableKinds, contentsOf, emptyDatabase, type Environment } from './support/databases';
import { backupOf, releases, unpackDatabase } from './support/fixtures';
import { serveOn } from './support/serving';

const next = vi.hoisted(() => ({ fails: false }));
afterEach(() => void (next.fails = false));

// Stands in for a later release, whose migration adds a column and fills it from the old rows.
vi.mock(import('../../src/database/migrations'), async original => ({
  migrations: {
    ...(await original()).migrations,
    async '999-next'({ query }) {
      await sql`alter table products add column label text`.execute(query);
      await sql`update products set label = 'No. ' || sku`.execute(query);
      if (next.fails) throw new Error('The migration failed');
    },
  },
}));

const [release] = releases;

async function expectMigrated(environment: Environment) {
  expect((await contentsOf(environment)).products).toEqual([
    expect.stringContaining('"label":"No. 0042"'),
  ]);
}

describe('a later release', () => {
  it('migrates the database wholly or not at all, and only to serve it', async () => {
    const environment = await emptyDatabase();
    unpackDatabase(release, environment);
    const before = await contentsOf(environment);
    const backup = await command(environment, 'backup', join(environment.DATA_DIR, 'backup.gz'));
    expect(backup.code).toBe(0);
    next.fails = true;
    await expect(serveOn(environment)).rejects.toThrow('The migration failed');
    expect(await contentsOf(environment)).toEqual(before);
    next.fails = false;
    await serveOn(environment);
    await expectMigrated(environment);
  });

  it.each(availableKinds)('migrates an older backup on its way into %s', async kind => {
    const environment = await emptyDatabase(kind);
    next.fails = true;
    expect((await command(environment, 'restore', backupOf(release))).code).toBe(1);
    expect(await contentsOf(environment)).toEqual({});
    next.fails = false;
    expect((await command(environment, 'restore', backupOf(release))).code).toBe(0);
    await expectMigrated(environment);
  });
});
