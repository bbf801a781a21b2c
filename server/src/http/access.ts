import type { Endpoint } from '@b2b/domain';
import type { FastifyError, FastifyInstance } from 'fastify';
import { type Caller, callerFinder } from '../accounts/caller';
import { answerError } from './errorReplies';
import { createLimiters } from './rateLimits';
import { Refusal } from './refusal';
import type { Services } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Closes every route to all but the roles that it names, before any body is read. */
export async function guardRoutes(app: FastifyInstance, { db, settings }: Services): Promise<void> {
  const limiters = await createLimiters(app, settings.rateLimitPerMinute);
  const findCaller = callerFinder(db);
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async request => {
    const { access = [] } = request.routeOptions.config;
    if (access !== 'guest' && !request.is404) {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.caller = token ? await findCaller(token) : null;
      if (!request.caller) throw new Refusal('not_signed_in');
      if (!access.includes(request.caller.role)) throw new Refusal('forbidden');
    }
    const tooMany = limiters.requests && (await limiters.requests(request));
    if (tooMany) throw tooMany;
  });

  app.setErrorHandler<FastifyError | Refusal>(async (error, request, reply) => {
    const tooMany = error.code === 'not_signed_in' ? await limiters.badTokens(request) : null;
    answerError(tooMany ?? error, request, reply);
    return reply;
  });
}
