import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ProductTexts, ReadTexts } from '../store/readTexts';

/** Two read faster than the main thread can index. */
const THREADS = 2;
/** The default would add a tenth to the server's memory, and no speed. */
const resourceLimits = { maxYoungGenerationSizeMb: 4 };

interface Reader {
  thread: Worker;
  replies: AsyncIterator<ReadTexts[]>;
}

function startReader(): Reader {
  const thread = new Worker(new URL('./reader.js', import.meta.url), { resourceLimits });
  return { thread, replies: on(thread, 'message') };
}

/** Runs `readTexts` on other cores. The threads start when they are first needed. */
export class ReaderThreads {
  private readonly readers: Reader[] = [];
  private sent = 0;

  /** Starts the reading, and returns how to fetch it. Readings are fetched in the order sent. */
  send(texts: ProductTexts): () => Promise<ReadTexts> {
    const { thread, replies } = (this.readers[this.sent++ % THREADS] ??= startReader());
    thread.postMessage(texts);
    return async () => {
      const reply = await replies.next();
      if (reply.done) throw new Error('A reader thread has failed');
      return reply.value[0];
    };
  }

  stop(): void {
    for (const { thread } of this.readers) thread.terminate();
  }
}
