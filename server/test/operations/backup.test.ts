import { createWriteStream, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { writeNewFile } from '../../src/backup/newFile';
import { writeBackup } from '../../src/backup/writeBackup';
import { command } from './support/commands';
import { availableKinds, contentsOf, emptyDatabase, type Environment } from './support/databases';
import { serveOn, serveSampleBusiness } from './support/serving';

const scratchFolder = async () => (await emptyDatabase()).DATA_DIR;

async function backUp(environment: Environment) {
  const file = join(await scratchFolder(), 'backup.gz');
  expect(await command(environment, 'backup', file)).toMatchObject({ code: 0, errors: '' });
  return file;
}

describe.each(availableKinds)('a backup of %s', from => {
  it.each(availableKinds)('restores into %s row for row, and trade goes on', async to => {
    const { environment, staff, buyer, bolt } = await serveSampleBusiness(from);
    const rows = Array.from({ length: 700 }, (_, index) => `S-${index},Screw ${index},1.10`);
    await staff.call('importProducts', { file: ['sku,name,listPrice', ...rows].join('\n') });
    const original = await contentsOf(environment);
    expect(Object.keys(original).filter(table => original[table].length === 0)).toEqual([]);

    const target = await emptyDatabase(to);
    expect(await command(target, 'restore', await backUp(environment))).toMatchObject({ code: 0 });
    expect(await contentsOf(target)).toEqual(original);

    const moved = await (await serveOn(target)).signIn(buyer.member.email);
    moved.addressId = buyer.addressId;
    expect((await moved.order([bolt, 1])).number).toBe('ORD-1002');
  });

  it('is of one moment, while writes go on', async () => {
    const { environment, server, buyer, bolt } = await serveSampleBusiness(from);
    const before = await contentsOf(environment);
    const file = join(await scratchFolder(), 'backup.gz');
    const db = {
      ...server.db,
      snapshot: work =>
        server.db.snapshot(snapshot =>
          work({
            ...snapshot,
            async *readInBatches(...reading) {
              await buyer.order([bolt, 1]);
              yield* snapshot.readInBatches(...reading);
            },
          }),
        ),
    } satisfies typeof server.db;
    await writeBackup(db, createWriteStream(file));
    const target = await emptyDatabase();
    await command(target, 'restore', file);
    expect(await contentsOf(target)).toEqual(before);
    expect((await buyer.call('listOrders')).total).toBeGreaterThan(10);
  });
});

describe('the backup file', () => {
  it('is private, and never replaces another', async () => {
    const { environment } = await serveSampleBusiness();
    const file = await backUp(environment);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    const bytes = readFileSync(file);
    const again = await command(environment, 'backup', file);
    expect(again).toMatchObject({ code: 1, errors: expect.stringContaining('already exists') });
    expect(readFileSync(file)).toEqual(bytes);
  });

  it('has its name only once it is whole', async () => {
    const folder = await scratchFolder();
    const failing = writeNewFile(join(folder, 'backup.gz'), async output => {
      await new Promise(written => output.write('half', written));
      expect(readdirSync(folder)).toEqual([expect.stringMatching(/\.partial$/)]);
      throw new Error('cut off');
    });
    await expect(failing).rejects.toThrow('cut off');
    expect(readdirSync(folder)).toEqual([]);
  });

  it('is not made of a folder that has no database', async () => {
    const environment = await emptyDatabase();
    const outcome = await command(environment, 'backup', join(environment.DATA_DIR, 'backup.gz'));
    expect(outcome).toMatchObject({ code: 1, errors: expect.stringContaining('no database') });
    expect(readdirSync(environment.DATA_DIR)).toEqual([]);
  });
});

describe.each(availableKinds)('a restore into %s', kind => {
  it('refuses a damaged or newer file, and leaves the database empty', async () => {
    const { environment, bolt } = await serveSampleBusiness();
    const file = await backUp(environment);
    const whole = readFileSync(file);
    const text = gunzipSync(whole).toString();
    const edited = (from: string | RegExp, to: string) => gzipSync(text.replace(from, to));
    const cases: [Uint8Array | string, RegExp][] = [
      ['', /not a whole backup/],
      ['sku,name', /not a whole backup/],
      [whole.subarray(0, whole.length / 2), /not a whole backup/],
      [whole.subarray(0, -1), /not a whole backup/],
      [whole.with(-6, whole.at(-6)! ^ 1), /not a whole backup/],
      [edited(/.*\n$/, ''), /rows are missing/],
      [edited(/^\[.*\n/m, ''), /rows are missing/],
      [edited('"city"', '"town"'), /addresses has other columns/],
      [edited(`"${bolt.id}","0042"`, `"${crypto.randomUUID()}","0042"`), /missing row|foreign key/],
      [edited('"version":1', '"version":2'), /newer release/],
      [edited(/"schema":"[^"]*"/, '"schema":"999-later"'), /newer release/],
    ];
    const target = await emptyDatabase(kind);
    for (const [bytes, message] of cases) {
      writeFileSync(file, bytes);
      const outcome = await command(target, 'restore', file);
      expect(outcome).toMatchObject({ code: 1, errors: expect.stringMatching(message) });
    }
    expect(await contentsOf(target)).toEqual({});
  });

  it('takes a database that was served but never set up, and no other', async () => {
    const { environment } = await serveSampleBusiness();
    const target = await emptyDatabase(kind);
    await (await serveOn(target)).stop();
    const file = await backUp(environment);
    expect(await command(target, 'restore', file)).toMatchObject({ code: 0 });
    const again = await command(target, 'restore', file);
    expect(again).toMatchObject({ code: 1, errors: expect.stringContaining('in use') });
    expect(await contentsOf(target)).toEqual(await contentsOf(environment));
  });
});
