import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../clock';
import { Refusal } from './refusal';

/** Room for a whole office behind one address whose access tokens expire together. */
const BAD_TOKENS_PER_MINUTE = 300;

/** Counts a request, and gives a refusal once there have been too many. */
type Limiter = (request: FastifyRequest) => Promise<Refusal | null>;

function limiter(app: FastifyInstance, options: CreateRateLimitOptions): Limiter {
  const count = app.createRateLimit({ timeWindow: MINUTE_MS, ...options });
  return async request => {
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return null;
    return new Refusal('too_many_tries', { seconds: tally.ttlInSeconds });
  };
}

/** Each server process counts for itself. */
export async function createLimiters(
  app: FastifyInstance,
  requestsPerMinute: number,
): Promise<{ requests: Limiter | null; badTokens: Limiter }> {
  await app.register(rateLimit, { global: false });
  const keyGenerator = (request: FastifyRequest): string => request.caller?.id ?? request.ip;
  return {
    requests: requestsPerMinute > 0 ? limiter(app, { max: requestsPerMinute, keyGenerator }) : null,
    badTokens: limiter(app, { max: BAD_TOKENS_PER_MINUTE }),
  };
}
