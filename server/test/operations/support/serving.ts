import { onTestFinished } from 'vitest';
import { startServer } from '../../../src/server';
import { readSettings } from '../../../src/settings';
import { Person, PASSWORD, setUpSupplier } from '../../support/people';
import { quietSettings } from '../../support/storage';
import { emptyDatabase, type Environment, type Kind } from './databases';
import { addSampleBusiness } from './sampleBusiness';

/** A server in this process, until the test ends. */
export async function serveOn(environment: Environment) {
  const server = await startServer(readSettings({ ...quietSettings, ...environment }));
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  onTestFinished(stop);
  const serverUrl = () => server.url;
  return {
    ...server,
    stop,
    serverUrl,
    async signIn(email: string) {
      const body = { email, password: PASSWORD };
      return new Person(serverUrl, await new Person(serverUrl).call('logIn', { body }));
    },
  };
}

export async function serveSampleBusiness(kind?: Kind) {
  const environment = await emptyDatabase(kind);
  const server = await serveOn(environment);
  const staff = await setUpSupplier(server.serverUrl);
  return { environment, server, staff, ...(await addSampleBusiness(staff)) };
}
