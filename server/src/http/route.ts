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
import type { z } from 'zod';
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
export interface Call<E extends Endpoint> extends Services {
  request: FastifyRequest;
  caller: E['access'] extends 'guest' ? null : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { uploadBytes: number } ? Buffer : undefined;
}

/** A handler of an endpoint whose reply is empty returns nothing. */
type Answer<E extends Endpoint> = ReplyOf<E> extends Record<string, never> ? void : ReplyOf<E>;

export type Route = (app: FastifyInstance, services: Services) => void;

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const checked = check(schema, input ?? {});
  if (!checked.ok) throw invalidFields(checked.problems);
  return checked.value;
}

/** A parameter that is left empty, as in `?state=&page=`, is not given. */
function queryOf(request: FastifyRequest): object {
  const parameters = Object.entries(request.query as object);
  return Object.fromEntries(parameters.filter(([, value]) => value !== ''));
}

/** A path whose id is malformed names nothing. */
export function idsIn(request: FastifyRequest): Record<string, string> {
  const params = Object.entries(request.params as Record<string, string>);
  return Object.fromEntries(params.map(([name, id]) => [name, found(idField.safeParse(id).data)]));
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>>,
): Route {
  return (app, services) =>
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      async handler(request) {
        const params = idsIn(request);
        const query = parse(endpoint.query, queryOf(request));
        const upload = endpoint.uploadBytes && (await readUpload(request, endpoint.uploadBytes));
        const body = parse(endpoint.body, upload ? upload.fields : request.body);
        const file = upload ? upload.file : undefined;
        const { caller } = request;
        const call = { ...services, request, caller, params, query, body, file } as Call<E>;
        return (await handle(call)) ?? {};
      },
    });
}
