import { setImmediate as letOthersRun } from 'node:timers/promises';
import { BATCH_SIZE, batchesOf, slicesOf } from '../batches';
import { readCategories } from '../catalogue/categoryTree';
import type { ChangeEvent } from '../database/events';
import type { Queryable } from '../database/types';
import { readProductsAfter, readProductsBy, readStockStates } from './reads';
import { type IndexedProduct, ProductIndex } from './store/ProductIndex';
import { ReaderThreads } from './threads/ReaderThreads';
import { Turns } from './Turns';

/** Enough to keep the reader threads busy. */
const BATCHES_AHEAD = 3;

/** Undefined when none is left. */
type NextBatch = () => Promise<IndexedProduct[] | undefined>;

/** Keeps the index equal to the database: an event says what to read again. */
export class IndexFollower {
  readonly index = new ProductIndex();
  // The index is written in the order in which the database was read, so no older row wins. A turn
  // to write is therefore taken only from within a turn to read, and never the other way round.
  private readonly reads = new Turns();
  private readonly writes = new Turns();
  private readonly moves = new Turns();
  /** By `seq`: the products whose category path has changed since they were read. */
  private moved: number[] = [];
  private isBehind = true;
  private catchingUp: Promise<void> | undefined;

  constructor(private readonly db: Queryable) {}

  /** Reads everything at the start, and again if a change was lost. Else it returns nothing. */
  catchUp(): Promise<void> | undefined {
    if (!this.isBehind) return this.catchingUp;
    this.isBehind = false;
    const reading = this.guarded(this.readEverything()).finally(() => {
      if (this.catchingUp === reading) this.catchingUp = undefined;
    });
    this.catchingUp = reading;
    return reading;
  }

  async follow(events: readonly ChangeEvent[]): Promise<void> {
    const idsOf = (type: ChangeEvent['type']): string[] =>
      events.flatMap(event =>
        event.type === type && 'productIds' in event ? event.productIds : [],
      );
    if (events.some(({ type }) => type === 'missed')) {
      await this.guarded(this.readEverything());
    } else if (events.some(({ type }) => type === 'categories_changed')) {
      await this.guarded(this.readTree());
    }
    await this.guarded(this.readProducts('id', idsOf('products_changed')));
    await this.guarded(this.readStock(idsOf('stock_changed')));
  }

  private guarded(reading: Promise<void>): Promise<void> {
    return reading.catch(error => {
      this.isBehind = true;
      throw error;
    });
  }

  /** For a job that both reads and writes. */
  private alone<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.reads.take(() => this.writes.take(job));
  }

  private async readEverything(): Promise<void> {
    await this.readTree();
    let after = 0;
    await this.load(async () => {
      const products = await readProductsAfter(this.db, after, BATCH_SIZE);
      if (products.length === 0) return undefined;
      after = products[products.length - 1].seq;
      return products;
    });
  }

  private async readTree(): Promise<void> {
    await this.alone(() => this.replaceTree());
    // An earlier reading of the tree may have seen this change too, and still be at its products.
    await this.moves.take(() => this.readProducts('seq', this.moved.splice(0)));
  }

  private async replaceTree(): Promise<void> {
    const moved = this.index.replaceCategories(await readCategories(this.db));
    this.moved = this.moved.concat(moved);
  }

  private async readProducts(column: 'id' | 'seq', keys: (string | number)[]): Promise<void> {
    if (keys.length === 0) return;
    const batches = slicesOf([...new Set(keys)]);
    await this.load(async () => {
      const batch = batches.next().value;
      return batch && readProductsBy(this.db, column, batch);
    });
  }

  private async readStock(ids: string[]): Promise<void> {
    for await (const batch of batchesOf(ids)) {
      await this.alone(async () => {
        for (const [seq, state] of await readStockStates(this.db, batch)) {
          this.index.setStockState(seq, state);
        }
      });
    }
  }

  /** Each batch takes its own turns, so that an order need not wait for a whole import. */
  private async load(nextBatch: NextBatch): Promise<void> {
    const { index } = this;
    const threads = new ReaderThreads();
    const underWay: Promise<void>[] = [];
    const startBatch = async (): Promise<boolean> => {
      const products = await nextBatch();
      if (!products) return false;
      // Another process may have made a product's category, whose event is still on the way.
      if (products.some(({ categoryId }) => categoryId && !index.categories.find(categoryId))) {
        await this.writes.take(() => this.replaceTree());
      }
      const read = threads.send(index.textsOf(products));
      underWay.push(this.writes.take(async () => index.upsert(products, await read())));
      return true;
    };
    try {
      while (await this.reads.take(startBatch)) {
        if (underWay.length > BATCHES_AHEAD) await underWay.shift();
        await letOthersRun();
      }
      await Promise.all(underWay);
    } finally {
      await Promise.allSettled(underWay);
      threads.stop();
    }
    // Or else the next search would.
    index.nameOrder.settle();
  }
}
