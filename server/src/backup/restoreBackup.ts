import type { Kysely } from 'kysely';
import { isSetUp } from '../accounts/setup';
import { migrate, MIGRATION_TABLES, readVersion } from '../database/migrate';
import { type ColumnShape, type TableShape, tablesOf } from '../database/schema';
import type { Database, Loading } from '../database/types';
import { StartupError } from '../settings';
import type { Line } from './format';
import { type Backup, damaged } from './readBackup';

/** A statement stays within both databases' limits on parameters, and a few images in size. */
const VALUES_PER_INSERT = 5000;
const CHARACTERS_PER_INSERT = 4_000_000;

type Row = Record<string, unknown>;

/** Removes the tables that a server leaves when it is started and never set up. */
async function clearUnusedSchema(tx: Loading): Promise<void> {
  await tx.flavour.lockSchema.execute(tx.query);
  const version = await readVersion(tx);
  if (!version) return;
  if (await isSetUp(tx)) {
    throw new StartupError(
      'This database is in use by an installation. Restore into an empty DATA_DIR or DATABASE_URL.',
    );
  }
  const tables = await tablesOf(version);
  await tx.dropTables([...tables.map(({ name }) => name), ...MIGRATION_TABLES]);
}

/** Gathers one table's rows, and inserts them many at a time. */
class TableWriter {
  private rows: Row[] = [];
  private characters = 0;
  private readonly columns: ColumnShape[];

  constructor(
    private readonly tx: Loading,
    private readonly table: TableShape,
    columnNames: string[],
  ) {
    this.columns = columnNames.flatMap(name => table.columns.filter(known => known.name === name));
    if (new Set([this.columns.length, columnNames.length, table.columns.length]).size > 1) {
      throw damaged(`${table.name} has other columns than its release`);
    }
  }

  async add(row: unknown[]): Promise<void> {
    if (row.length !== this.columns.length) throw damaged(`a row of ${this.table.name} is cut`);
    this.rows.push(
      Object.fromEntries(
        this.columns.map(({ name, kind }, index) => {
          const value = row[index];
          if (typeof value !== 'string') return [name, value];
          this.characters += value.length;
          return [name, kind === 'bytes' ? Buffer.from(value, 'base64') : value];
        }),
      ),
    );
    const values = this.rows.length * row.length;
    if (values >= VALUES_PER_INSERT || this.characters >= CHARACTERS_PER_INSERT) await this.flush();
  }

  async flush(): Promise<void> {
    if (this.rows.length === 0) return;
    const query = this.tx.query as unknown as Kysely<Record<string, Row>>;
    await query.insertInto(this.table.name).values(this.rows).execute();
    this.rows = [];
    this.characters = 0;
  }
}

async function insertLines(
  tx: Loading,
  tables: TableShape[],
  lines: AsyncIterable<Line>,
): Promise<void> {
  const awaited = new Map(tables.map(table => [table.name, table]));
  let writer: TableWriter | undefined;
  for await (const line of lines) {
    if (Array.isArray(line)) {
      if (!writer) throw damaged('a row belongs to no table');
      await writer.add(line);
      continue;
    }
    await writer?.flush();
    if ('end' in line) continue;
    const table = awaited.get(line.table);
    if (!table) throw damaged('it has a stray table');
    awaited.delete(line.table);
    writer = new TableWriter(tx, table, line.columns);
  }
  if (awaited.size > 0) throw damaged(`it lacks ${[...awaited.keys()].join(', ')}`);
}

/** All or nothing. The rows go into the tables of their own release, which are then migrated. */
export async function restoreBackup(db: Database, { header, lines }: Backup): Promise<void> {
  const tables = await tablesOf(header.schema);
  await db.load(async tx => {
    await clearUnusedSchema(tx);
    await migrate(tx, header.schema);
    await tx.fill(
      tables.map(({ name }) => name),
      () => insertLines(tx, tables, lines),
    );
    await migrate(tx);
    // For a server that is already running on the empty database.
    tx.publish({ type: 'missed' });
  });
}
