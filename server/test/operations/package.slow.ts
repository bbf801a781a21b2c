import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sqlite from 'better-sqlite3/package.json';
import { expect, it } from 'vitest';
import { setUpSupplier } from '../support/people';
import { contentsOf, emptyDatabase, type Environment } from './support/databases';
import { addSampleBusiness } from './support/sampleBusiness';
import { ROOT, ServerProcess } from './support/ServerProcess';

/** Without the settings that `npm run` hands down, which point back at the checkout. */
const outside = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|config_(local_)?prefix)/.test(name),
  ),
);

async function run(cwd: string, [program, ...args]: string[], settings: Environment = {}) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    env: { ...outside, ...settings },
  });
  return stdout.trim();
}

/** Offers the checkout's SQLite binary to the install, which may otherwise compile for minutes. */
async function offerBuiltSqlite(folder: string) {
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${sqlite.version}-node-v${versions.modules}-${platform}-${arch}`;
  const packing = [
    'tar',
    '-czf',
    join(folder, `${name}.tar.gz`),
    'build/Release/better_sqlite3.node',
  ];
  await run(join(ROOT, 'node_modules/better-sqlite3'), packing);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

it('is packed, installed elsewhere, and does the main job', async () => {
  const folder = (await emptyDatabase()).DATA_DIR;
  // PACKAGE_SOURCE tries something else, such as a git URL.
  const source =
    process.env.PACKAGE_SOURCE ??
    join(folder, await run(ROOT, ['npm', 'pack', '--silent', '--pack-destination', folder]));
  const prefix = join(folder, 'global');
  mkdirSync(prefix);
  const installing = ['npm', 'install', '--global', '--prefix', prefix, source];
  await run(folder, installing, await offerBuiltSqlite(folder));

  const installed = join(prefix, 'lib/node_modules/b2b-ordering');
  const besidesManifest = readdirSync(installed).filter(
    name => !/^(README|LICENSE|package\.json)/.test(name),
  );
  expect(besidesManifest).toEqual(['dist', 'docs', 'node_modules']);

  const program = join(prefix, 'bin/b2b-ordering');
  const [environment, target] = [await emptyDatabase(), await emptyDatabase()];
  const server = await ServerProcess.start(environment, [program, 'serve']);
  const page = await (await fetch(server.url)).text();
  const script = await fetch(server.url + /src="(\/app\/assets\/[^"]+\.js)"/.exec(page)![1]);
  expect(script.headers.get('content-type')).toContain('javascript');

  const staff = await setUpSupplier(server.serverUrl);
  const { buyer } = await addSampleBusiness(staff);
  await staff.call('importProducts', { file: 'sku;name;listPrice\nAB-100;Gasket;8,50' });
  const { items } = await buyer.call('searchProducts', { query: { q: 'ab-1' } });
  expect(await buyer.order([items[0], 2])).toMatchObject({ subtotal: '59.50' });

  await run(folder, [program, 'backup', 'backup.gz'], environment);
  await run(folder, [program, 'restore', 'backup.gz'], target);
  expect(await contentsOf(target)).toEqual(await contentsOf(environment));
  expect(await server.end('SIGTERM')).toBe(0);
});
