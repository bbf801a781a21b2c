import type Sqlite from 'better-sqlite3';
import { translateSqliteError } from './sqliteConnection';

interface Job {
  work(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Writer {
  /** Runs `work` all or nothing, and settles only once its outcome is on disk. */
  write<Result>(work: () => Promise<Result>): Promise<Result>;
  commitCount(): number;
  idle(): Promise<void>;
}

/**
 * SQLite has one writer, and a commit costs a disk sync. Writes that are waiting together run one
 * after another, each in its own savepoint, and share that sync.
 */
export function groupCommitWriter(connection: Sqlite.Database): Writer {
  const [begin, commit, rollback, savepoint, release, undo] = [
    'begin immediate',
    'commit',
    'rollback',
    'savepoint job',
    'release job',
    'rollback to job',
  ].map(text => connection.prepare(text));
  let commits = 0;
  let waiting: Job[] = [];
  let draining: Promise<void> | null = null;

  /** Resolves to the step that tells the job's caller. */
  async function attempt(job: Job, isAlone: boolean): Promise<() => void> {
    if (isAlone) return job.work().then(result => () => job.resolve(result));
    savepoint.run();
    try {
      const result = await job.work();
      release.run();
      return () => job.resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction.
      if (!connection.inTransaction) throw error;
      undo.run();
      release.run();
      return () => job.reject(error);
    }
  }

  async function commitTogether(jobs: Job[]): Promise<void> {
    try {
      begin.run();
      const answers = [];
      for (const job of jobs) answers.push(await attempt(job, jobs.length === 1));
      commits++;
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of jobs) job.reject(translateSqliteError(error));
      if (connection.inTransaction) rollback.run();
    }
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join this commit.
      await new Promise(setImmediate);
      const jobs = waiting;
      waiting = [];
      await commitTogether(jobs);
    }
    draining = null;
  }

  return {
    write: <Result>(work: () => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    commitCount: () => commits,
    idle: async () => draining ?? undefined,
  };
}
