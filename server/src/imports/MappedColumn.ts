import { check, type ColumnReader, type ImportColumn } from '@b2b/domain';
import type { ColumnRule } from './columns';
import type { Finding } from './ProblemList';

const CELLS_REMEMBERED = 5000;

type Outcome = Finding | { parsed: unknown };

/** One of our columns, at its place in a file. */
export class MappedColumn {
  readonly reader: ColumnReader | undefined;
  /** Brands, categories and prices repeat, so most cells need no second reading or copy. */
  private readonly outcomes = new Map<string, Outcome>();

  constructor(
    readonly column: ImportColumn,
    readonly position: number,
    private readonly rule: ColumnRule,
  ) {
    this.reader = rule.spelling?.newReader();
  }

  get isMoney(): boolean {
    return this.rule.spelling?.isMoney ?? false;
  }

  /** Only once `reader` has observed the whole column. */
  read(cell: string): Outcome {
    let outcome = this.outcomes.get(cell);
    if (!outcome) {
      outcome = this.readAnew(cell);
      if (this.outcomes.size < CELLS_REMEMBERED) this.outcomes.set(cell, outcome);
    }
    return outcome;
  }

  private readAnew(cell: string): Outcome {
    const { damageOf, spelling, schema } = this.rule;
    const damage = damageOf?.(cell);
    if (damage) return { kind: damage };
    const reading = this.reader?.read(cell);
    if (spelling && reading?.ok === false) {
      if (reading.kind !== 'ambiguous') return { kind: spelling.unreadable };
      const [first, second] = reading.readings;
      return { kind: spelling.ambiguous, first, second };
    }
    const value = reading?.ok ? reading.value : cell;
    // Several times quicker than `check`, which is needed only to name a problem.
    const parsed = schema.safeParse(value);
    const checked = parsed.success
      ? ({ ok: true, value: parsed.data } as const)
      : check(schema, value);
    if (checked.ok) return { parsed: checked.value };
    const [{ kind, limit }] = checked.problems;
    return { kind, limit };
  }
}
