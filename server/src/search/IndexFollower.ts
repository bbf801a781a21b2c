import { setImmediate as letOthersRun } from 'node:timers/promises';
import { readCategories } from '../catalogue/categoryTree';
import type { ChangeEvent } from '../database/events';
import type { Queryable } from '../database/types';
import { readProductsAfter, readProductsBy, readStockStates } from './reads';
import { type IndexedProduct, ProductIndex } from './store/ProductIndex';
import { Turns } from './Turns';

/** Indexed between two turns of the event loop, in a few tens of milliseconds. */
const BATCH_SIZE = 1000;

/** Keeps the index equal to the database: an event says what to read again. */
export class IndexFollower {
  readonly index = new ProductIndex();
  private readonly turns = new Turns();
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
    await this.guarded(this.inBatches(idsOf('stock_changed'), ids => this.readStock(ids)));
  }

  private guarded(reading: Promise<void>): Promise<void> {
    return reading.catch(error => {
      this.isBehind = true;
      throw error;
    });
  }

  private async readEverything(): Promise<void> {
    await this.readTree();
    for (let after: number | undefined = 0; after !== undefined; await letOthersRun()) {
      const seq: number = after;
      after = await this.turns.take(async () => {
        const products = await readProductsAfter(this.db, seq, BATCH_SIZE);
        this.index.upsert(products);
        return products.at(-1)?.seq;
      });
    }
    this.index.nameOrder.settle();
  }

  private async readTree(): Promise<void> {
    const moved = await this.turns.take(async () =>
      this.index.replaceCategories(await readCategories(this.db)),
    );
    await this.readProducts('seq', moved);
  }

  private async readProducts(column: 'id' | 'seq', keys: (string | number)[]): Promise<void> {
    await this.inBatches(keys, async batch =>
      this.upsert(await readProductsBy(this.db, column, batch)),
    );
    // Or else the next search would.
    if (keys.length > 0) this.index.nameOrder.settle();
  }

  /** Another process may have made a product's category, whose event is still on the way. */
  private async upsert(products: IndexedProduct[]): Promise<void> {
    const { index, db } = this;
    const lacksCategory = products.some(
      ({ categoryId }) => categoryId && !index.categories.find(categoryId),
    );
    const moved = lacksCategory ? index.replaceCategories(await readCategories(db)) : [];
    index.upsert(products);
    if (moved.length > 0) index.upsert(await readProductsBy(db, 'seq', moved));
  }

  private async readStock(ids: string[]): Promise<void> {
    for (const [seq, state] of await readStockStates(this.db, ids)) {
      this.index.setStockState(seq, state);
    }
  }

  /** Each batch takes its own turn, so that an order need not wait for a whole import. */
  private async inBatches<Key>(keys: Key[], read: (batch: Key[]) => Promise<void>): Promise<void> {
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      if (start > 0) await letOthersRun();
      await this.turns.take(() => read(keys.slice(start, start + BATCH_SIZE)));
    }
  }
}
