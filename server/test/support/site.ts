import { afterAll, afterEach, vi } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings, type Settings } from '../../src/settings';
import { Person, setUpSupplier } from './people';
import { addSecondServer } from './secondServer';
import { watchDeliveries } from './settling';
import { emptyStorage, quietSettings } from './storage';

/** With TEST_SERVERS=2, calls alternate between two processes on one PostgreSQL. */
const hasTwoServers = process.env.TEST_SERVERS === '2';
if (hasTwoServers) watchDeliveries();

const cleanUps: (() => Promise<void>)[] = [];

afterEach(() => void vi.useRealTimers());
afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

async function start(settings: Settings) {
  const server = await startServer(settings);
  // Each process counts requests for itself, so a test of that limit gets one.
  const isPaired = hasTwoServers && settings.rateLimitPerMinute === 0;
  const stopSecond = isPaired ? await addSecondServer(server, settings) : async () => {};
  return { server, stop: () => stopSecond().finally(server.stop) };
}

/** A running server on an empty installation, removed after the test file. */
export async function startEmptySite(environment: Record<string, string> = {}) {
  const storage = await emptyStorage();
  const settings = readSettings({ ...quietSettings, ...storage.environment, ...environment });
  let running = await start(settings);
  const serverUrl = () => site.server.url;
  const site = {
    settings,
    server: running.server,
    serverUrl,
    guest: new Person(serverUrl),
    async restart() {
      await running.stop();
      running = await start(settings);
      site.server = running.server;
    },
  };
  cleanUps.push(() => running.stop().finally(storage.remove));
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
