import type { ProblemList } from './ProblemList';

/** Reports each row that is about the same thing as an earlier one. */
export class RepeatFinder {
  private readonly firstRows = new Map<string, number>();

  constructor(private readonly problems: ProblemList) {}

  isRepeat(key: string, { row, sku }: { row: number; sku: string }): boolean {
    const otherRow = this.firstRows.get(key);
    if (otherRow === undefined) this.firstRows.set(key, row);
    else this.problems.add({ kind: 'repeats_row', row, column: 'sku', value: sku, otherRow });
    return otherRow !== undefined;
  }
}
