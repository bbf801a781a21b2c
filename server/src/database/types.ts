import type { Dialect, Kysely, QueryResult, RawBuilder } from 'kysely';
import type { ChangeEvent, ChangeListener } from './events';
import type { Tables } from './tables';

export type ColumnKind = 'uuid' | 'decimal' | 'day' | 'instant' | 'json' | 'bytes' | 'serial';

/** All that differs between SQLite and PostgreSQL in the text of a query. */
export interface Flavour extends Omit<Dialect, 'createDriver'> {
  /** `serial` is a whole definition, of a primary key that counts up. */
  columnTypes: Record<ColumnKind, string>;
  /** `column in (…)` with one parameter, so that it can be prepared and has no length limit. */
  isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<boolean>;
  /** Gives a row if this table exists. */
  findTable(name: string): RawBuilder<unknown>;
  /** Makes processes that start together change the schema one at a time. */
  lockSchema: RawBuilder<unknown>;
}

/** Runs SQL. A `reusable` statement is prepared once per connection. */
export type Run = <Row>(
  text: string,
  parameters: readonly unknown[],
  reusable?: boolean,
) => Promise<QueryResult<Row>>;

export interface Queryable {
  query: Kysely<Tables>;
  flavour: Flavour;
  run: Run;
}

/**
 * Locks are taken in this order: installation, company, members, RFQs, order, products.
 * Parse, hash and resize beforehand, since SQLite's other writers wait meanwhile.
 */
export interface Transaction extends Queryable {
  /** Holds these rows from before the next statement until the transaction ends. */
  lock(table: keyof Tables, ids: readonly (string | number)[]): void;
  /**
   * Goes on without waiting for a write, whose failure still undoes everything. That saves a round
   * trip to PostgreSQL. Only for `prepared` and `insertRows`, which send their statements at once.
   */
  defer(write: Promise<unknown>): void;
  /** Heard once the transaction has committed, and never otherwise. */
  publish(event: ChangeEvent): void;
}

/** Sees the database as it was at one moment, and holds up no writer. */
export interface Snapshot extends Queryable {
  readInBatches(
    table: string,
    columns: RawBuilder<unknown>[],
    size: number,
  ): AsyncIterable<Record<string, unknown>[]>;
}

/** A transaction that replaces whole tables. */
export interface Loading extends Transaction {
  dropTables(tables: string[]): Promise<void>;
  /** Rows may be inserted in any order. Then foreign keys are checked, and serials count on. */
  fill(tables: string[], insertRows: () => Promise<void>): Promise<void>;
}

/** Reads committed data. Every write goes through `transact`. */
export interface Database extends Queryable {
  transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  snapshot<Result>(work: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** For a process that writes nothing else meanwhile. */
  load<Result>(work: (tx: Loading) => Promise<Result>): Promise<Result>;
  /** Changes with each of this process's commits. Undefined where other servers may write too. */
  revision(): number | undefined;
  subscribe(listener: ChangeListener): void;
  close(): Promise<void>;
}
