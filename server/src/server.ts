import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { isSetUp } from './accounts/setup';
import { openDatabase } from './database/open';
import type { Database } from './database/types';
import { guardRoutes } from './http/access';
import { createApp } from './http/app';
import type { Services } from './http/route';
import { serveWebApp } from './http/webApp';
import { serveLive } from './live/serveLive';
import { addRoutes } from './routes';
import { appUrlOf, listeningUrlOf, type Settings, StartupError } from './settings';

export interface RunningServer {
  app: FastifyInstance;
  db: Database;
  /** Where it listens. */
  url: string;
  /** Only while the installation is empty. */
  setupUrl: string | null;
  /** Lets running requests finish. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const { host, port } = settings;
  const app = await createApp(settings);
  const db = await openDatabase(settings, err =>
    app.log.error({ err }, 'a change could not be followed'),
  );
  const stop = (): Promise<void> => app.close().finally(() => db.close());
  // PORT may be 0, which leaves the choice to the system.
  const bound = { ...settings };
  const services: Services = {
    db,
    settings,
    appUrl: path => appUrlOf(bound, path),
  };
  try {
    await serveLive(app, db);
    await guardRoutes(app, services);
    await addRoutes(app, services);
    await app.register(serveWebApp, { webDir: settings.webDir });
    await app.listen({ host, port }).catch((error: Error) => {
      throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
    });
    bound.port = (app.server.address() as AddressInfo).port;
  } catch (error) {
    await stop();
    throw error;
  }
  const setupUrl = (await isSetUp(db))
    ? null
    : services.appUrl(`setup/${encodeURIComponent(settings.setupToken)}`);
  return { app, db, url: listeningUrlOf(bound), setupUrl, stop };
}
