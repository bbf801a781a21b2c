import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, openSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { StartupError } from '../settings';

function refuseTaken(path: string): void {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another name.`);
}

async function syncFolderOf(path: string): Promise<void> {
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}

/** Writes a file that only this user can read, and that gets its name once it is whole on disk. */
export async function writeNewFile<Result>(
  path: string,
  write: (output: Writable) => Promise<Result>,
): Promise<Result> {
  refuseTaken(path);
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  const output = createWriteStream('', { fd: openSync(partial, 'wx', 0o600), flush: true });
  try {
    const result = await write(output);
    await finished(output);
    refuseTaken(path);
    renameSync(partial, path);
    await syncFolderOf(path);
    return result;
  } finally {
    output.destroy();
    rmSync(partial, { force: true });
  }
}
