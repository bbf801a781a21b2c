import { limits } from '@b2b/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StorageUnavailable } from '../database/errors';
import { Refusal, tooLarge } from './refusal';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageUnavailable) return new Refusal('unavailable');
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return tooLarge(limits.jsonBytes);
  return statusCode < 500
    ? new Refusal('bad_request', undefined, message)
    : new Refusal('internal');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    // The route's pattern, because an address can hold a link's token.
    const where = { method: request.method, route: request.routeOptions.url };
    request.log.error({ err: error, ...where }, 'request failed');
  }
  if (refusal.status === 429) reply.header('retry-after', refusal.details?.seconds);
  reply.status(refusal.status).send(refusal.toReply());
}
