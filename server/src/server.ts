import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { isSetUp } from './accounts/setup';
import { openDatabase } from './database/open';
import type { Database } from './database/types';
import { guardRoutes } from './http/access';
import { createApp } from './http/app';
import type { Services } from './http/route';
import { serveWebApp } from './http/webApp';
import { addRoutes } from './routes';
import { type Settings, StartupError } from './settings';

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

function listeningUrl(app: FastifyInstance, host: string): string {
  const { port } = app.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const { host, port } = settings;
  const app = await createApp(settings);
  const db = await openDatabase(settings, {
    toServe: true,
    reportListenerError: err => app.log.error({ err }, 'a change could not be followed'),
  });
  const stop = (): Promise<void> => app.close().finally(() => db.close());
  const services: Services = {
    db,
    settings,
    appUrl: path => `${settings.publicUrl ?? listeningUrl(app, host)}/app/${path}`,
  };
  try {
    await guardRoutes(app, services);
    await addRoutes(app, services);
    await app.register(serveWebApp, { webDir: settings.webDir });
    await app.listen({ host, port }).catch((error: Error) => {
      throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
    });
  } catch (error) {
    await stop();
    throw error;
  }
  const setupUrl = (await isSetUp(db))
    ? null
    : services.appUrl(`setup/${encodeURIComponent(settings.setupToken)}`);
  return { app, db, url: listeningUrl(app, host), setupUrl, stop };
}
