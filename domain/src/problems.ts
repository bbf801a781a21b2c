import type { z } from 'zod';

/** What can be wrong with one field. The app holds a translation for each kind. */
export const problemMessages = {
  required: 'Required',
  invalid: 'Not a valid value',
  too_short: 'Must have at least {{limit}} characters',
  too_long: 'Must have at most {{limit}} characters',
  too_small: 'Must be at least {{limit}}',
  too_large: 'Must be at most {{limit}}',
  too_few: 'Needs at least {{limit}}',
  too_many: 'Takes at most {{limit}}',
  whole_number: 'Must be a whole number',
  pack_multiple: 'Must be a multiple of {{limit}}',
  price: 'Must be an amount from 0 to 99,999,999.9999, with at most 4 decimals',
  amount: 'Must be an amount with at most 2 decimals',
  vat_rate: 'Must be a rate from 0% to 100%',
  email: 'Must be an e-mail address',
  date: 'Must be a date',
  past_date: 'Must not be in the past',
  ends_before_start: 'Must not be before the start date',
  country: 'Must be a two-letter country code, such as DE',
  currency: 'Must be a three-letter currency code, such as EUR',
  time_zone: 'Must be a time zone, such as Europe/Berlin',
  control_character: 'Contains a character that cannot be stored',
  taken: 'Already in use',
  repeated: 'Appears more than once',
  unknown: 'Does not exist',
  archived: 'No longer sold',
  wrong_password: 'Not your current password',
  too_deep: 'Categories nest at most {{limit}} levels deep',
  inside_itself: 'A category cannot be moved into itself',
} as const;
export type ProblemKind = keyof typeof problemMessages;

export interface Problem {
  kind: ProblemKind;
  limit?: number;
}

export interface FieldProblem extends Problem {
  /** Dotted, as in "lines.0.qty". */
  path: string;
  message: string;
}

/** Fills each `{{name}}` of an English text. */
export function fillIn(text: string, values: object = {}): string {
  return text.replace(/{{(\w+)}}/g, (_, name: string) => String(Reflect.get(values, name)));
}

export function fieldProblem(path: string, problem: Problem): FieldProblem {
  return { path, ...problem, message: fillIn(problemMessages[problem.kind], problem) };
}

/** Options for zod's `refine` that report a failed check as the given kind. */
export function reportAs(kind: ProblemKind, path?: string): z.core.$ZodCustomParams {
  return { params: { kind }, abort: true, path: path ? [path] : undefined };
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  switch (issue.code) {
    case 'custom':
      return { kind: 'invalid', ...issue.params };
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { kind: 'required' };
      return { kind: ['int', 'number'].includes(issue.expected) ? 'whole_number' : 'invalid' };
    case 'invalid_format':
      if (issue.input === '') return { kind: 'required' };
      if (issue.format === 'email') return { kind: 'email' };
      return { kind: issue.format === 'date' ? 'date' : 'invalid' };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { kind: 'too_few', limit };
      if (issue.origin !== 'string') return { kind: 'too_small', limit };
      return limit === 1 ? { kind: 'required' } : { kind: 'too_short', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { kind: 'too_many', limit };
      return { kind: issue.origin === 'string' ? 'too_long' : 'too_large', limit };
    }
    default:
      return { kind: 'invalid' };
  }
}

type Checked<Value> = { ok: true; value: Value } | { ok: false; problems: FieldProblem[] };

/** Parses input for a form or a route, giving the first problem of each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const problems = new Map<string, FieldProblem>();
  for (const issue of result.error.issues) {
    const path = issue.path.join('.');
    if (!problems.has(path)) problems.set(path, fieldProblem(path, problemOf(issue)));
  }
  return { ok: false, problems: [...problems.values()] };
}
