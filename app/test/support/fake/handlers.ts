import {
  type BodyOf,
  type EndpointName,
  type Endpoints,
  type ErrorCode,
  errorCodes,
  type Page,
  type ParamsOf,
  type Profile,
  type QueryOf,
  type ReplyOf,
} from '@b2b/domain';

export interface FakeRequest<Name extends EndpointName> {
  params: ParamsOf<Endpoints[Name]>;
  query: QueryOf<Endpoints[Name]>;
  body: BodyOf<Endpoints[Name]>;
  member: Profile;
  idempotencyKey?: string;
}

export type Handler<Name extends EndpointName> = (
  request: FakeRequest<Name>,
) => ReplyOf<Endpoints[Name]> | Promise<ReplyOf<Endpoints[Name]>>;
export type Handlers = { [Name in EndpointName]?: Handler<Name> };

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(errorCodes[code][1]);
  }
}

export function refuse(code: ErrorCode, details?: Record<string, unknown>): never {
  throw new Refusal(code, details);
}

export function byId<Row extends { id: string }>(rows: Row[], id: string) {
  return rows.find(row => row.id === id) ?? refuse('not_found');
}

export function pageOf<Row>(rows: Row[], query: { page: number; pageSize: number }): Page<Row> {
  const { page, pageSize } = query;
  const items = rows.slice((page - 1) * pageSize, page * pageSize);
  return { items, total: rows.length, page, pageSize };
}

let lastId = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;
