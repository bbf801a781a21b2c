import { limits } from '@b2b/domain';
import multipart from '@fastify/multipart';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { StorageUnavailable } from '../database/errors';
import type { Settings } from '../settings';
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

function answerError(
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

/** The HTTP server without its routes. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  // Many clients declare JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  await app.register(multipart);
  return app;
}
