import { type DatabaseConnection, DummyDriver, Kysely } from 'kysely';
import type { Tables } from './tables';
import type { Flavour, Queryable, Run } from './types';

/** Kysely builds the SQL; connections and transactions stay with `run`'s owner. */
class RunDriver extends DummyDriver {
  private readonly connection: DatabaseConnection;

  constructor(run: Run) {
    super();
    this.connection = {
      executeQuery: ({ sql, parameters }) => run(sql, parameters),
      streamQuery: () => {
        throw new Error('Read large results in pages');
      },
    };
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this.connection;
  }
}

export function queryable(flavour: Flavour, run: Run): Queryable {
  const dialect = { ...flavour, createDriver: () => new RunDriver(run) };
  return { query: new Kysely<Tables>({ dialect }), flavour, run };
}
