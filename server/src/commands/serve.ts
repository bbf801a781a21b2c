import { startHousekeeping } from '../housekeeping';
import { type RunningServer, startServer } from '../server';
import type { Settings } from '../settings';
import { compileEarly } from './tuneRuntime';

/** Under the 30 seconds that service managers commonly allow. */
const STOP_WITHIN_MS = 25_000;
const IDLE_SWEEP_MS = 50;

function stopSignal(): Promise<NodeJS.Signals> {
  // Not `once`: under npm, one Ctrl-C arrives twice, and the second would end the process.
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Runs until SIGINT or SIGTERM, and then until the running requests have finished. */
export async function runUntilStopped({ app, db, stop }: RunningServer): Promise<void> {
  const stopHousekeeping = startHousekeeping(db, err =>
    app.log.error({ err }, 'housekeeping failed'),
  );
  app.log.info({ signal: await stopSignal() }, 'stopping');
  setTimeout(() => {
    app.log.error('requests were still running, and were cut off');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  // A kept-alive connection would outlast its last request by more than a minute.
  setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
  await stopHousekeeping();
  await stop();
}

export async function serve(settings: Settings): Promise<void> {
  compileEarly();
  const server = await startServer(settings);
  const running = runUntilStopped(server);
  console.log(`B2B Ordering is at ${server.url}/app/`);
  if (server.setupUrl) console.log(`Open this link once to set it up: ${server.setupUrl}`);
  await running;
}
