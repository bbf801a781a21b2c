export type Reading =
  | { ok: true; value: string }
  | { ok: false; kind: 'empty' | 'unreadable' }
  | { ok: false; kind: 'ambiguous'; readings: [string, string] };

/** A cell's value under each of two rival conventions, or null where it breaks one. */
export type Candidates = [string | null, string | null];

/** Whether any cell fits only the first convention, and whether any fits only the second. */
type Votes = [boolean, boolean];

function vote(votes: Votes, [first, second]: Candidates): void {
  if ((first === null) !== (second === null)) votes[first === null ? 1 : 0] = true;
}

/** Drops the loser of two readings, if the votes are for just one. */
function settle(candidates: Candidates, [forFirst, forSecond]: Votes): Candidates {
  if (candidates.includes(null) || forFirst === forSecond) return candidates;
  return forFirst ? [candidates[0], null] : [null, candidates[1]];
}

/**
 * Reads cells that may follow either of two conventions, such as decimal point and decimal comma.
 * Show it the whole column with `observe`, then `read` each cell. A cell that fits only one
 * convention speaks for it. One that fits both is ambiguous, unless the column speaks for just one.
 */
export class ColumnReader {
  private readonly bySpelling: Votes = [false, false];
  /** Weaker than spelling: beside "0.000", "1.500" is a fraction even where none is allowed. */
  private readonly byValue: Votes = [false, false];

  constructor(
    private readonly candidatesOf: (cell: string) => Candidates,
    private readonly isAllowed: (value: string) => boolean = () => true,
  ) {}

  observe(cell: string): void {
    const candidates = this.candidatesOf(cell.trim());
    vote(this.bySpelling, candidates);
    vote(this.byValue, this.allowedOf(candidates));
  }

  read(cell: string): Reading {
    const text = cell.trim();
    if (text === '') return { ok: false, kind: 'empty' };
    const spelled = settle(this.candidatesOf(text), this.bySpelling);
    const [first, second] = settle(this.allowedOf(spelled), this.byValue);
    if (first !== null && second !== null && first !== second) {
      return { ok: false, kind: 'ambiguous', readings: [first, second] };
    }
    const value = first ?? second;
    return value === null ? { ok: false, kind: 'unreadable' } : { ok: true, value };
  }

  private allowedOf(candidates: Candidates): Candidates {
    return candidates.map(value =>
      value !== null && this.isAllowed(value) ? value : null,
    ) as Candidates;
  }
}

/** Reads a column that is at hand as a whole: `readColumn(amountColumn(), cells)`. */
export function readColumn(reader: ColumnReader, cells: readonly string[]): Reading[] {
  cells.forEach(cell => reader.observe(cell));
  return cells.map(cell => reader.read(cell));
}
