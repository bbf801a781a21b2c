import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { now } from '../clock';
import { readVersion } from '../database/migrate';
import { type TableShape, tablesOf } from '../database/schema';
import type { Database, Snapshot } from '../database/types';
import { StartupError } from '../settings';
import { FORMAT, FORMAT_VERSION, type Header, type Line } from './format';

const ROWS_PER_BATCH = 200;
const IMAGES_PER_BATCH = 10;

function textOf(lines: (Header | Line)[]): string {
  return lines.map(line => `${JSON.stringify(line)}\n`).join('');
}

async function* batchesOf(snapshot: Snapshot, table: TableShape): AsyncIterable<unknown[][]> {
  const { columns } = table;
  const selection = columns.map(({ name, kind }) =>
    kind === 'json' ? sql`cast(${sql.ref(name)} as text) as ${sql.ref(name)}` : sql.ref(name),
  );
  const size = columns.some(({ kind }) => kind === 'bytes') ? IMAGES_PER_BATCH : ROWS_PER_BATCH;
  for await (const rows of snapshot.readInBatches(table.name, selection, size)) {
    yield rows.map(row =>
      columns.map(({ name }) => {
        const value = row[name];
        return Buffer.isBuffer(value) ? value.toString('base64') : value;
      }),
    );
  }
}

/** Streams the whole database as it is at this moment. Resolves to the number of rows. */
export function writeBackup(db: Database, output: Writable): Promise<number> {
  return db.snapshot(async snapshot => {
    const schema = await readVersion(snapshot);
    if (!schema) throw new StartupError('This database is empty, so there is nothing to back up.');
    const header: Header = { format: FORMAT, version: FORMAT_VERSION, schema, createdAt: now() };
    let rows = 0;

    async function* contents(): AsyncIterable<string> {
      yield textOf([header]);
      for (const table of await tablesOf(header.schema)) {
        yield textOf([{ table: table.name, columns: table.columns.map(({ name }) => name) }]);
        for await (const batch of batchesOf(snapshot, table)) {
          rows += batch.length;
          yield textOf(batch);
        }
      }
      yield textOf([{ end: true, rows }]);
    }

    await pipeline(Readable.from(contents(), { objectMode: false }), createGzip(), output);
    return rows;
  });
}
