import type { Endpoint } from '@b2b/domain';
import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import { serverLost } from '../features/connection';
import type { OfflineCopy } from '../features/offlineCopies';
import { type ApiError, localError, toApiError } from './apiError';
import type { Call, Client } from './client';

interface BoundCall {
  endpoint: Endpoint;
  call?: Call;
  isLaterPage?: boolean;
}

/** The part of the store that is read here. The store itself is built on this file. */
interface ReadState {
  connection: { online: boolean };
  offlineCopies: { copies: OfflineCopy[] };
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

export type BaseQuery = BaseQueryFn<BoundCall, unknown, ApiError>;

/** The copy on disk stands in only where memory holds nothing, which would be newer. */
function answerOffline(
  { endpoint, isLaterPage }: BoundCall,
  { getState, queryCacheKey = '' }: BaseQueryApi,
): { data: unknown } | { error: ApiError } {
  const { api, offlineCopies } = getState() as ReadState;
  const copy = offlineCopies.copies.find(({ cacheKey }) => cacheKey === queryCacheKey);
  const usable = copy && !isLaterPage && api.queries[queryCacheKey]?.data === undefined;
  const reply = usable ? endpoint.reply.safeParse(copy.reply) : undefined;
  return reply?.success ? { data: reply.data } : { error: localError('offline') };
}

export const baseQuery: BaseQuery = async (bound, context) => {
  const { online } = (context.getState() as ReadState).connection;
  if (!online && context.type === 'query') return answerOffline(bound, context);
  try {
    const client = context.extra as Client;
    return { data: await client(bound.endpoint, bound.call, { signal: context.signal }) };
  } catch (thrown) {
    const error = toApiError(thrown);
    if (error.code !== 'offline') return { error };
    context.dispatch(serverLost());
    return answerOffline(bound, context);
  }
};
