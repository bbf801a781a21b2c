import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { vi } from 'vitest';
import type { RunningServer } from '../../src/server';
import type { Settings } from '../../src/settings';
import { roundTrip, TIME_HEADER } from './settling';

const realFetch = fetch;
const pairs = new Map<string, { first: RunningServer; secondUrl: string; calls: number }>();

/**
 * Sends every other API call to the second process. A change reaches the other process's search and
 * sockets a moment after its reply, so the reply is held back until it has.
 */
async function alternate(input: string | URL | Request, init?: RequestInit) {
  const { origin } = new URL(String(input));
  const pair = pairs.get(origin);
  if (!pair || !init?.method) return realFetch(input, init);
  const headers = new Headers(init.headers);
  headers.set(TIME_HEADER, String(Date.now()));
  const url = String(input).replace(origin, pair.calls++ % 2 ? origin : pair.secondUrl);
  const response = await realFetch(url, { ...init, headers });
  if (init.method !== 'GET' && response.ok) await roundTrip(pair.first.db);
  return response;
}

/** Starts another process on the first server's database. Gives the way to stop it. */
export async function addSecondServer(first: RunningServer, settings: Settings) {
  const own = { ...settings, publicUrl: settings.publicUrl ?? first.url };
  const child = fork(join(import.meta.dirname, 'secondServerMain.ts'), [JSON.stringify(own)], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [secondUrl] = await Promise.race([once(child, 'message'), exit]);
  if (typeof secondUrl !== 'string') throw new Error('The second server did not start');
  pairs.set(first.url, { first, secondUrl, calls: 0 });
  vi.stubGlobal('fetch', alternate);
  return async () => {
    pairs.delete(first.url);
    child.kill();
    await exit;
  };
}
