import {
  type ErrorCode,
  errorCodes,
  type ErrorReply,
  type FieldProblem,
  fieldProblem,
  fillIn,
  MEGABYTE,
  type Problem,
} from '@b2b/domain';

/** Thrown to answer a request with an error. Inside a transaction it also undoes that. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
    message: string = fillIn(errorCodes[code][1], details),
  ) {
    super(message);
    this.status = errorCodes[code][0];
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, details: this.details };
  }
}

const PROBLEMS_LISTED = 100;
const PROBLEMS_SPELLED_OUT = 5;

export function invalidFields(problems: readonly FieldProblem[]): Refusal {
  const sentences = problems
    .slice(0, PROBLEMS_SPELLED_OUT)
    .map(({ path, message }) => (path ? `${path}: ${message}` : message));
  const fields = problems.slice(0, PROBLEMS_LISTED);
  return new Refusal('invalid_input', { fields }, sentences.join('; '));
}

export function invalidField(path: string, problem: Problem): Refusal {
  return invalidFields([fieldProblem(path, problem)]);
}

export function fieldTaken(code: ErrorCode, path: string): Refusal {
  return new Refusal(code, { fields: [fieldProblem(path, { kind: 'taken' })] });
}

export function tooLarge(limitBytes: number): Refusal {
  return new Refusal('body_too_large', { megabytes: limitBytes / MEGABYTE });
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new Refusal('not_found');
  return value;
}
