import { type ErrorCode, errorCodes } from '@b2b/domain';
import type { LocalErrorCode } from '../../services/apiError';

const refusals = Object.fromEntries(
  Object.entries(errorCodes).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const errors: Record<ErrorCode | LocalErrorCode, string> = {
  ...refusals,
  offline: 'The server cannot be reached. Check your connection and try again.',
  cancelled: 'This was cancelled before it finished.',
  unexpected: 'Something unexpected happened. Try again, or update the app.',
};
