import { afterAll, afterEach, vi } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { Person, SETUP_TOKEN, setUpSupplier } from './people';
import { emptyStorage } from './storage';

const cleanUps: (() => Promise<void>)[] = [];

afterEach(() => void vi.useRealTimers());
afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

/** A running server on an empty installation, removed after the test file. */
export async function startEmptySite(environment: Record<string, string> = {}) {
  const storage = await emptyStorage();
  const quiet = { PORT: '0', SETUP_TOKEN, LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '0' };
  const settings = readSettings({ ...quiet, ...storage.environment, ...environment });
  const serverUrl = () => site.server.url;
  const site = {
    settings,
    server: await startServer(settings),
    serverUrl,
    guest: new Person(serverUrl),
    async restart() {
      await site.server.stop();
      site.server = await startServer(settings);
    },
  };
  cleanUps.push(() => site.server.stop().finally(storage.remove));
  return site;
}

export async function startSite(environment: Record<string, string> = {}) {
  const site = await startEmptySite(environment);
  return Object.assign(site, { staff: await setUpSupplier(site.serverUrl) });
}

/** Moves the clock until the test ends, and signs these people in again at the new time. */
export async function travelTo(instant: string | number, ...people: Person[]) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(instant) });
  for (const person of people) await person.signIn();
}
