import { afterEach, expect, it, vi } from 'vitest';
import { readTexts } from '../../src/search/store/readTexts';
import { ReaderThreads } from '../../src/search/threads/ReaderThreads';

const threads = vi.hoisted(() => ({ started: 0, lackTheirFile: false }));

vi.mock(import('node:os'), async original => ({
  ...(await original()),
  availableParallelism: () => 4,
}));
vi.mock(import('node:worker_threads'), async original => {
  const real = await original();
  class Worker extends real.Worker {
    constructor(file: string | URL, options?: object) {
      super(threads.lackTheirFile ? new URL('./gone.js', file) : file, options);
      threads.started++;
    }
  }
  return { ...real, Worker };
});

const batches = [0, 1, 2, 3, 4].map(batch => {
  const skus = Array.from({ length: 1000 }, (_, at) => `K${batch}-${at}`);
  return {
    skus,
    names: skus.map((_, at) => `Norvik Dübel M${batch} × ${at} for 3/4 in. pipe`),
    brands: skus.map(() => 'Norvik'),
    paths: skus.map(() => ['Fixings', 'Dübel']),
  };
});

afterEach(() => vi.restoreAllMocks());

it.each([
  { lackTheirFile: false, warnings: 0 },
  { lackTheirFile: true, warnings: 2 },
])(
  'reads as the main thread does, where threads lack their file: $lackTheirFile',
  async ({ lackTheirFile, warnings }) => {
    Object.assign(threads, { started: 0, lackTheirFile });
    const warn = vi.spyOn(process, 'emitWarning').mockImplementation(() => {});
    const readers = new ReaderThreads();
    const read = [];
    for (const fetch of batches.map(texts => readers.send(texts))) read.push(await fetch());
    readers.stop();
    expect(read).toEqual(batches.map(readTexts));
    expect(threads.started).toBe(2);
    expect(warn).toHaveBeenCalledTimes(warnings);
  },
);
