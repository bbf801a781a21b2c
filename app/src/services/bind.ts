import { type Endpoint, limits, type Page, type ReplyOf, type RequestOf } from '@b2b/domain';
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { Tag } from './api';
import type { BaseQuery } from './baseQuery';
import type { Call, Upload } from './client';

type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;

/** A hook's argument, which may be left out where the endpoint needs nothing. */
type Arg<E extends Endpoint> = E extends { uploadBytes: number }
  ? RequestOf<E> & Upload
  : Record<string, never> extends RequestOf<E>
    ? RequestOf<E> | void
    : RequestOf<E>;

type Query<E extends Endpoint> = QueryDefinition<Arg<E>, BaseQuery, Tag, ReplyOf<E>, 'api'>;
type Mutation<E extends Endpoint> = MutationDefinition<Arg<E>, BaseQuery, Tag, ReplyOf<E>, 'api'>;
type PagedQuery<E extends Endpoint> = InfiniteQueryDefinition<
  Arg<E>,
  number,
  BaseQuery,
  Tag,
  ReplyOf<E>,
  'api'
>;
type QueryOption = 'providesTags' | 'keepUnusedDataFor' | 'onQueryStarted';

function callOf(endpoint: Endpoint): { query: (call?: Call) => Parameters<BaseQuery>[0] } {
  return { query: call => ({ endpoint, call }) };
}

export function query<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options?: Pick<Query<E>, QueryOption>,
): Query<E> {
  return build.query({ ...(options as object), ...callOf(endpoint) }) as Query<E>;
}

export function mutation<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options?: Pick<Mutation<E>, 'invalidatesTags' | 'onQueryStarted'>,
): Mutation<E> {
  return build.mutation({ ...(options as object), ...callOf(endpoint) }) as Mutation<E>;
}

function pageAfter({ page, pageSize, total }: Page<unknown>): number | undefined {
  const hasMore = page * pageSize < total && (page + 1) * pageSize <= limits.pagingDepth;
  return hasMore ? page + 1 : undefined;
}

/** For `PagedList`: the hook takes the request without its `page`. */
export function pagedQuery<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options?: Pick<PagedQuery<E>, QueryOption>,
): PagedQuery<E> {
  return build.infiniteQuery<Page<unknown>, Call | undefined, number>({
    ...(options as object),
    infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: pageAfter },
    query: ({ queryArg, pageParam: page }) => ({
      endpoint,
      call: { ...queryArg, query: { ...(queryArg?.query as object), page } },
      isLaterPage: page > 1,
    }),
  }) as unknown as PagedQuery<E>;
}

/** For a list that is always shown whole: the hook gives all its pages as one. */
export function wholeQuery<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options?: Pick<Query<E>, QueryOption>,
): Query<E> {
  return build.query<Page<unknown>, Call | undefined>({
    ...(options as object),
    queryFn: async (call, _context, _extra, send) => {
      const items: unknown[] = [];
      for (let page = 1; ; page++) {
        const paging = { ...(call?.query as object), page, pageSize: limits.pageSize };
        const pageCall = { ...call, query: paging };
        const { data, error } = await send({ endpoint, call: pageCall, isLaterPage: page > 1 });
        if (error) return { error };
        const reply = data as Page<unknown>;
        items.push(...reply.items);
        if (items.length >= reply.total || reply.items.length === 0) {
          return { data: { ...reply, items, page: 1 } };
        }
      }
    },
  }) as unknown as Query<E>;
}
