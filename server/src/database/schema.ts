import { migrate } from './migrate';
import { sqliteFlavour, withScratchDatabase } from './sqlite';
import type { ColumnKind } from './types';

export interface ColumnShape {
  name: string;
  /** The rest read and write as plain JSON values. */
  kind: Extract<ColumnKind, 'json' | 'bytes'> | undefined;
}

export interface TableShape {
  name: string;
  columns: ColumnShape[];
}

/**
 * The tables of a schema version, learnt by running its migrations in memory. So a new column needs
 * no mention elsewhere, and other programs' tables in the same database are never taken for ours.
 */
export function tablesOf(version: string): Promise<TableShape[]> {
  return withScratchDatabase(async scratch => {
    await migrate(scratch, version);
    return (await scratch.query.introspection.getTables()).map(table => ({
      name: table.name,
      columns: table.columns.map(({ name, dataType }) => ({
        name,
        kind: (['json', 'bytes'] as const).find(
          kind => sqliteFlavour.columnTypes[kind] === dataType.toLowerCase(),
        ),
      })),
    }));
  });
}
