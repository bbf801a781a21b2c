import { type ErrorCode, type ErrorReply, errorSchema, type FieldProblem } from '@b2b/domain';
import { isAxiosError, isCancel } from 'axios';

/** Failures that the app finds for itself, where the server gave no refusal. */
export type LocalErrorCode = 'offline' | 'cancelled' | 'unexpected';

/** What a failed query holds, and what `unwrap()` throws. */
export interface ApiError extends ErrorReply {
  /** Only on the server's own refusals. */
  status?: number;
}

const gatewayStatuses = [502, 503, 504];

export function localError(code: LocalErrorCode): ApiError {
  return { code, message: code };
}

export function toApiError(thrown: unknown): ApiError {
  if (isCancel(thrown)) return localError('cancelled');
  if (!isAxiosError(thrown)) {
    return errorSchema.safeParse(thrown).success ? (thrown as ApiError) : localError('unexpected');
  }
  if (!thrown.response) return localError('offline');
  const { status, data } = thrown.response;
  const refusal = errorSchema.safeParse(data);
  if (refusal.success) return { ...refusal.data, status };
  // A proxy answers in this way for a server that is down.
  return localError(gatewayStatuses.includes(status) ? 'offline' : 'unexpected');
}

export function hasCode(error: unknown, ...codes: (ErrorCode | LocalErrorCode)[]): boolean {
  return Boolean(error) && (codes as string[]).includes(toApiError(error).code);
}

/** The server understood and said no, so trying the same again is pointless. */
export function isRefusal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== undefined && status < 500 && status !== 401 && status !== 429;
}

export function fieldProblemsOf(error: unknown): FieldProblem[] {
  const fields = toApiError(error).details?.fields;
  return Array.isArray(fields) ? fields : [];
}
