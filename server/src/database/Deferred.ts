import { TransactionAborted } from './errors';

/** The statements that a transaction has sent without waiting for them. */
export class Deferred {
  private readonly sent: Promise<unknown>[] = [];

  readonly add = (statement: Promise<unknown>): void => {
    // Its failure is taken up below.
    statement.catch(() => {});
    this.sent.push(statement);
  };

  done(): Promise<unknown> {
    return Promise.all(this.sent);
  }

  /** What went wrong first, since work that follows a failed statement fails for other reasons. */
  async causeOf(error: unknown): Promise<unknown> {
    for (const outcome of await Promise.allSettled(this.sent)) {
      if (outcome.status === 'fulfilled' || outcome.reason instanceof TransactionAborted) continue;
      return outcome.reason;
    }
    return error;
  }
}
