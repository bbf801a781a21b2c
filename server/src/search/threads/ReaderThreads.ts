import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { type ProductTexts, type ReadTexts, readTexts } from '../store/readTexts';

/** Two read faster than the main thread can index. */
const THREADS = Math.min(2, availableParallelism() - 1);
/** Fewer are read sooner than a thread starts. */
const FEWEST_PRODUCTS = 1000;
/** The default takes more memory, and is no quicker. */
const resourceLimits = { maxYoungGenerationSizeMb: 4 };

interface Reader {
  thread: Worker;
  replies: AsyncIterator<ReadTexts[]>;
}

function startReader(): Reader {
  const thread = new Worker(new URL('./reader.js', import.meta.url), { resourceLimits });
  return { thread, replies: on(thread, 'message') };
}

/** Runs `readTexts` on spare cores. The threads start when they are first needed. */
export class ReaderThreads {
  private readonly readers: Reader[] = [];
  private sent = 0;

  /** Starts the reading, and returns how to fetch it. Readings are fetched in the order sent. */
  send(texts: ProductTexts): () => Promise<ReadTexts> {
    if (THREADS === 0 || texts.names.length < FEWEST_PRODUCTS) return async () => readTexts(texts);
    const { thread, replies } = (this.readers[this.sent++ % THREADS] ??= startReader());
    thread.postMessage(texts);
    return () =>
      replies.next().then(
        ({ done, value }) => (done ? readTexts(texts) : value[0]),
        error => {
          // An upgrade may have taken the thread's file away. Search must not stop for that.
          process.emitWarning(`Indexing goes on without a failed thread: ${error}`);
          return readTexts(texts);
        },
      );
  }

  stop(): void {
    for (const { thread } of this.readers) thread.terminate();
  }
}
