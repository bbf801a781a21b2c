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
    const outcomes = await Promise.allSettled(this.sent);
    return outcomes.find(outcome => outcome.status === 'rejected')?.reason ?? error;
  }
}
