import { setImmediate as letOthersRun } from 'node:timers/promises';

/** Saved or indexed between two turns of the event loop, in a few tens of milliseconds. */
export const BATCH_SIZE = 1000;

export function* slicesOf<Item>(items: readonly Item[]): Generator<Item[], undefined> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Lets other requests run between batches, since SQLite's calls block the process. */
export async function* batchesOf<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (const batch of slicesOf(items)) {
    yield batch;
    await letOthersRun();
  }
}
