import { startServer } from './server';
import { readSettings, StartupError } from './settings';

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  console.log(`B2B Ordering is at ${server.url}/app/`);
  if (server.setupUrl) console.log(`Open this link once to set it up: ${server.setupUrl}`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
