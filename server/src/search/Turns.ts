/** Runs jobs one at a time, so that an older read is never applied over a newer one. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private unfinished = 0;

  get isBusy(): boolean {
    return this.unfinished > 0;
  }

  take<Result>(job: () => Promise<Result>): Promise<Result> {
    this.unfinished++;
    const result = this.last.then(job).finally(() => this.unfinished--);
    // The caller hears of a failure; the next job runs all the same.
    this.last = result.catch(() => {});
    return result;
  }
}
