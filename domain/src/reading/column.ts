export type Reading =
  | { ok: true; value: string }
  | { ok: false; kind: 'empty' | 'unreadable' }
  | { ok: false; kind: 'ambiguous'; readings: [string, string] };

/** A cell's value under each of two rival conventions, or null where it breaks one. */
export type Candidates = [string | null, string | null];

/**
 * Reads cells that may follow either of two conventions, such as decimal point and decimal comma.
 * Show it the whole column with `observe`, then `read` each cell. A cell that fits only one
 * convention speaks for it. One that fits both is ambiguous, unless the column speaks for just one.
 */
export class ColumnReader {
  private readonly spokenFor = [false, false];

  constructor(private readonly candidatesOf: (cell: string) => Candidates) {}

  observe(cell: string): void {
    const [first, second] = this.candidatesOf(cell.trim());
    if ((first === null) !== (second === null)) this.spokenFor[first === null ? 1 : 0] = true;
  }

  read(cell: string): Reading {
    const text = cell.trim();
    if (text === '') return { ok: false, kind: 'empty' };
    const [first, second] = this.candidatesOf(text);
    if (first === null || second === null || first === second) {
      const value = first ?? second;
      return value === null ? { ok: false, kind: 'unreadable' } : { ok: true, value };
    }
    const [forFirst, forSecond] = this.spokenFor;
    if (forFirst === forSecond) return { ok: false, kind: 'ambiguous', readings: [first, second] };
    return { ok: true, value: forFirst ? first : second };
  }
}

/** Reads a column that is at hand as a whole: `readColumn(amountColumn(), cells)`. */
export function readColumn(reader: ColumnReader, cells: readonly string[]): Reading[] {
  cells.forEach(cell => reader.observe(cell));
  return cells.map(cell => reader.read(cell));
}
