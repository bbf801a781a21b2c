import { limits } from '@b2b/domain';
import multipart from '@fastify/multipart';
import fastify, { type FastifyInstance, LogController } from 'fastify';
import { MINUTE_MS } from '../clock';
import type { Settings } from '../settings';
import { answerError } from './errorReplies';
import { Refusal } from './refusal';

/** A reply is one company's data, and never a page. The web app sets its own headers. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** The HTTP server without its routes. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: {
      level: settings.logLevel,
      // PostgreSQL's errors quote the row at fault, which may hold a password's hash.
      redact: ['err.detail', 'err.where'],
      // The logger's own writer hangs the process when the disk is full.
      stream: process.stdout,
    },
    // Only failures are logged, so a logger for each request would be made for nothing.
    childLoggerFactory: logger => logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: limits.jsonBytes,
    // Long enough to receive the largest file over a slow line.
    requestTimeout: 10 * MINUTE_MS,
    frameworkErrors: answerError,
  });
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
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
