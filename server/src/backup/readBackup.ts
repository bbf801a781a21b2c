import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { isKnownVersion } from '../database/migrate';
import { StartupError } from '../settings';
import { FORMAT_VERSION, type Header, headerSchema, type Line, lineSchema } from './format';

/** Several times the largest row, which is an image or the stored reply to a large order. */
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

export interface Backup {
  header: Header;
  /** Throws unless the file is whole, at the latest after its last line. */
  lines: AsyncIterable<Line>;
}

export function damaged(reason: string): StartupError {
  return new StartupError(`This file is not a whole backup (${reason}). Nothing was restored.`);
}

async function* valuesIn(input: Readable): AsyncGenerator<unknown> {
  const values = split(JSON.parse, { maxLength: MAX_LINE_LENGTH });
  try {
    // An error anywhere in the pipeline comes out of its last stream.
    yield* pipeline(input, createGunzip(), values, () => {});
  } catch (error) {
    throw damaged(error instanceof SyntaxError ? 'a line is not JSON' : (error as Error).message);
  }
}

async function* linesIn(values: AsyncIterable<unknown>): AsyncIterable<Line> {
  let rows = 0;
  let hasEnded = false;
  for await (const value of values) {
    const line = lineSchema.safeParse(value).data;
    if (!line || hasEnded) throw damaged('it has a stray line');
    if (Array.isArray(line)) rows += 1;
    else hasEnded = 'end' in line && line.rows === rows;
    yield line;
  }
  if (!hasEnded) throw damaged('rows are missing');
}

export async function readBackup(input: Readable): Promise<Backup> {
  const values = valuesIn(input);
  const header = headerSchema.safeParse((await values.next()).value).data;
  if (!header) throw damaged('it has no header');
  if (header.version > FORMAT_VERSION || !isKnownVersion(header.schema)) {
    throw new StartupError('This backup was made by a newer release. Upgrade to restore it.');
  }
  return { header, lines: linesIn(values) };
}
