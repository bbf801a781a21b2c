import type { z } from 'zod';
import { type Role, roles } from '../roles';

/** One route, declared once for the server, the app, the OpenAPI document and the tests. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is an id. */
  path: string;
  access: 'guest' | readonly Role[];
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Takes a multipart `file` of at most this size, after the `body` as form fields. */
  uploadBytes?: number;
  /** Honours an `Idempotency-Key` header. */
  idempotent?: true;
}

export const anyMember = roles;
export const customers = ['admin', 'buyer'] as const;
export const managers = ['admin', 'staff'] as const;
export const admins = ['admin'] as const;
export const staff = ['staff'] as const;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType }
  ? z.output<E['query']>
  : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : undefined;

/** What a client passes to call an endpoint. */
export type RequestOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : { query?: undefined }) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : { body?: undefined }) &
  (E extends { idempotent: true } ? { idempotencyKey?: string } : { idempotencyKey?: undefined });

/** The path and query string of a call. An array repeats its parameter. */
export function urlOf(
  endpoint: Endpoint,
  { params = {}, query = {} }: { params?: Record<string, string>; query?: unknown },
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name]),
  );
  const pairs = Object.entries(query as object).flatMap(([name, values]: [string, unknown]) =>
    [values ?? []].flat().map(value => `${name}=${encodeURIComponent(String(value))}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
