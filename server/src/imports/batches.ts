import { setImmediate as letOthersRun } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Lets other requests run between batches, since SQLite's calls block the process. */
export async function* batchesOf<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await letOthersRun();
  }
}
