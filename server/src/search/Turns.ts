/** Runs jobs one at a time, so that an older read is never applied over a newer one. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(job);
    // The caller hears of a failure; the next job runs all the same.
    this.last = result.catch(() => {});
    return result;
  }
}
