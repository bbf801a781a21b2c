// Writes this release's fixture: a small database, and its backup. Run `npm run fixture` for each
// release, and never again for one that is out.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { version } from '../../../package.json';
import { backUp } from '../../src/commands/backup';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { setUpSupplier } from '../support/people';
import { emptyStorage, quietSettings } from '../support/storage';
import { addSampleBusiness } from './support/sampleBusiness';

const folder = join(import.meta.dirname, 'fixtures', version);
const storage = await emptyStorage('');
const settings = readSettings({ ...quietSettings, ...storage.environment });

const server = await startServer(settings);
await addSampleBusiness(await setUpSupplier(() => server.url));
await server.stop();

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
await backUp(settings, join(folder, 'backup.gz'));
const database = readFileSync(join(settings.dataDir, 'ordering.sqlite'));
writeFileSync(join(folder, 'ordering.sqlite.gz'), gzipSync(database));
await storage.remove();
