import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Environment } from './databases';

const folder = join(import.meta.dirname, '../fixtures');

export const releases = readdirSync(folder);

export const backupOf = (release: string) => join(folder, release, 'backup.gz');

export function unpackDatabase(release: string, { DATA_DIR }: Environment) {
  const stored = readFileSync(join(folder, release, 'ordering.sqlite.gz'));
  writeFileSync(join(DATA_DIR, 'ordering.sqlite'), gunzipSync(stored));
}
