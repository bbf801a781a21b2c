import {
  type BodyOf,
  check,
  type Endpoint,
  idField,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@b2b/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../accounts/caller';
import type { Database } from '../database/types';
import type { Settings } from '../settings';
import { found, invalidFields } from './refusal';
import { readUpload } from './upload';

export interface Services {
  db: Database;
  settings: Settings;
  /** The address of a screen, such as `invite/<token>`, for a link. */
  appUrl(path: string): string;
}

/** A request that has passed its endpoint's access rule and schemas. */
interface Call<E extends Endpoint> extends Services {
  request: FastifyRequest;
  caller: E['access'] extends 'guest' ? null : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { uploadBytes: number } ? Buffer : undefined;
}

/** A reply that is already written out. */
export class Json<Reply> {
  declare readonly standsFor?: Reply;

  constructor(readonly text: string) {}
}

/** A handler of an endpoint whose reply is empty returns nothing. */
type Answer<E extends Endpoint> =
  ReplyOf<E> extends Record<string, never> ? void : ReplyOf<E> | Json<ReplyOf<E>>;

export type Route = (app: FastifyInstance, services: Services) => void;

function parserOf(schema: z.ZodType | undefined): (input: unknown) => unknown {
  if (!schema) return () => undefined;
  let compiled: z.ZodType | undefined;
  return input => {
    const checked = check((compiled ??= z.compile(schema)), input ?? {});
    if (!checked.ok) throw invalidFields(checked.problems);
    return checked.value;
  };
}

/** A parameter that is left empty, as in `?state=&page=`, is not given. */
function queryOf(request: FastifyRequest): object {
  const query = request.query as Record<string, unknown>;
  for (const name in query) if (query[name] === '') delete query[name];
  return query;
}

/** A path whose id is malformed names nothing. */
export function idsIn(request: FastifyRequest): Record<string, string> {
  const params = request.params as Record<string, string>;
  for (const name in params) params[name] = found(idField.safeParse(params[name]).data);
  return params;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>>,
): Route {
  const parseQuery = parserOf(endpoint.query);
  const parseBody = parserOf(endpoint.body);
  return (app, { db, settings, appUrl }) =>
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      async handler(request, reply) {
        const params = idsIn(request);
        const query = parseQuery(queryOf(request));
        const upload = endpoint.uploadBytes && (await readUpload(request, endpoint.uploadBytes));
        const body = parseBody(upload ? upload.fields : request.body);
        const file = upload ? upload.file : undefined;
        const { caller } = request;
        const call = { db, settings, appUrl, request, caller, params, query, body, file };
        const answer = await handle(call as Call<E>);
        reply.type('application/json; charset=utf-8');
        return answer instanceof Json ? answer.text : JSON.stringify(answer ?? {});
      },
    });
}
