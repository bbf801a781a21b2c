import { createReadStream, openSync } from 'node:fs';
import { writeNewFile } from '../backup/newFile';
import { readBackup } from '../backup/readBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { withDatabase } from '../database/open';
import type { Settings } from '../settings';

export async function backUp(settings: Settings, file: string): Promise<void> {
  const rows = await withDatabase(settings, 'visitor', db =>
    writeNewFile(file, output => writeBackup(db, output)),
  );
  console.log(`Backed up ${rows} rows to ${file}`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  // Opened at once, so that a missing file is not taken for a damaged one.
  const input = createReadStream(file, { fd: openSync(file, 'r') });
  try {
    const backup = await readBackup(input);
    await withDatabase(settings, 'owner', db => restoreBackup(db, backup));
    const place = settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir;
    console.log(`Restored the backup of ${backup.header.createdAt} into ${place}`);
  } finally {
    input.destroy();
  }
}
