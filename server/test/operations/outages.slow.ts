import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { setUpSupplier } from '../support/people';
import { linkTo } from './support/databaseLink';
import { bothKinds, emptyDatabase } from './support/databases';
import { BUILT_SERVER, ServerProcess } from './support/ServerProcess';
import { Trade } from './support/Trade';

/** Past this size, a write to any of the process's files fails as on a full disk. Linux only. */
function limitFileSize({ child }: ServerProcess, bytes: number | 'unlimited') {
  execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
}

describe('a full disk', () => {
  it('gives 503s and no half-made change, until there is room again', async () => {
    const environment = await emptyDatabase();
    const server = await ServerProcess.start(environment);
    const trade = await Trade.open(server.serverUrl);
    for (let round = 0; round < 8; round++) {
      await trade.untilMore();
      const { size } = statSync(join(environment.DATA_DIR, 'ordering.sqlite-wal'));
      // Each round runs out at another point of a commit.
      limitFileSize(server, Math.floor(size / 2) + round * 5000);
      await trade.untilMore(() => trade.failures.unavailable, 10);
      expect((await trade.staff.call('listOrders')).total).toBeGreaterThan(0);
      limitFileSize(server, 'unlimited');
    }
    await trade.untilMore();
    expect(trade.failures.unanswered).toBe(0);
    await server.end('SIGKILL');
    await server.run();
    await trade.closeAndAudit(environment);
  });

  it('does not end a server whose log is on it', async () => {
    const loggingToFile = ': > log; tail -f --pid=$$ log & exec "$@" >> log 2>&1';
    const command = ['sh', '-c', loggingToFile, 'sh', ...BUILT_SERVER];
    const server = await ServerProcess.start(await emptyDatabase(), command);
    const staff = await setUpSupplier(server.serverUrl);
    limitFileSize(server, 0);
    for (let tries = 0; tries < 3; tries++) await expect(staff.addProduct()).rejects.toThrow('503');
    limitFileSize(server, 'unlimited');
    expect(await staff.addProduct({ sku: 'AB-100' })).toMatchObject({ sku: 'AB-100' });
  });
});

describe('PostgreSQL', () => {
  it('going away gives 503s and no half-made change, until it is back', async () => {
    const environment = await emptyDatabase('PostgreSQL');
    const link = await linkTo(environment);
    const server = await ServerProcess.start(link.environment);
    const trade = await Trade.open(server.serverUrl);
    for (let round = 0; round < 8; round++) {
      await trade.untilMore();
      link.cut();
      await trade.untilMore(() => trade.failures.unavailable, 10);
      expect((await fetch(`${server.url}/health`)).status).toBe(503);
      link.mend();
    }
    await trade.untilMore();
    await trade.closeAndAudit(environment);
    expect(trade.failures.unanswered).toBe(0);
  });

  it('committing without an answer still leaves search up to date', async () => {
    const link = await linkTo(await emptyDatabase('PostgreSQL'));
    const staff = await setUpSupplier((await ServerProcess.start(link.environment)).serverUrl);
    link.loseNextCommit();
    await expect(staff.addProduct({ name: 'Gasket' })).rejects.toThrow('503');
    const search = () => staff.call('searchProducts', { query: { q: 'gasket' } });
    await expect.poll(search).toMatchObject({ total: 1 });
  });
});

it.each(bothKinds)('SIGTERM on %s lets a running request finish', async kind => {
  const server = await ServerProcess.start({ ...(await emptyDatabase(kind)), LOG_LEVEL: 'info' });
  const staff = await setUpSupplier(server.serverUrl);
  const running = request(`${server.url}/invites`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${staff.tokens!.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(running, 'continue');
  const exit = server.end('SIGTERM');
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused')).toBe('refused');
  running.end(JSON.stringify({ email: 'second@example.com', role: 'staff' }));
  const [response] = await once(running, 'response');
  expect(await json(response)).toMatchObject({ url: expect.stringContaining(server.url) });
  expect(await exit).toBe(0);
  expect(JSON.parse(server.lines.at(-1)!)).toMatchObject({ msg: 'stopping', signal: 'SIGTERM' });
});
