import type { Endpoint } from '@b2b/domain';
import type { FastifyInstance } from 'fastify';
import { type Caller, findCaller } from '../accounts/caller';
import type { Database } from '../database/types';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Closes every route to all but the roles that it names, before any body is read. */
export function guardRoutes(app: FastifyInstance, db: Database): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    const { access = [] } = request.routeOptions.config;
    if (access === 'guest' || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await findCaller(db, token) : null;
    if (!request.caller) throw new Refusal('not_signed_in');
    if (!access.includes(request.caller.role)) throw new Refusal('forbidden');
  });
}
