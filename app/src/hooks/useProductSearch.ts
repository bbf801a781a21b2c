import type { Endpoints, FoundItem, RequestOf, SearchReply } from '@b2b/domain';
import { useMemo, useState } from 'react';
import type { PagedResult } from '../components/PagedList';
import { hasCode } from '../services/apiError';
import { useSearchProductsInfiniteQuery } from '../services/productApi';
import { usePaced } from './usePaced';
import { useSettled } from './useSettled';

export type SearchParams = NonNullable<RequestOf<Endpoints['searchProducts']>['query']>;

/** Shorter than the gap between a person's keystrokes, and longer than a scanner's. */
const PACE_MS = 40;
const SLOW_MS = 300;
const SHORTEST_QUERY = 2;

/** The last reply that arrived for what was then being asked. */
export interface SearchResults {
  params: SearchParams;
  /** The first page, with the totals and facets. */
  reply: SearchReply;
  /** The matches loaded so far, and after them the similar products. */
  rows: FoundItem[];
  firstSimilar: number;
  /** The words that the rows were found by: the typed ones, or their correction. */
  words: string;
}

export interface ProductSearch {
  query: PagedResult<FoundItem>;
  params: SearchParams;
  /** Stays while the next reply is on its way, and offline. */
  results: SearchResults | undefined;
  /** Why the latest request has no reply. */
  failure: unknown;
  /** Whether the reply has taken long enough for a spinner, which would otherwise flicker. */
  slow: boolean;
}

/** What the server is asked for a typed text; nothing while it is too short to search by. */
export function queryOf(text: string): string | undefined {
  const trimmed = text.trim();
  return trimmed.length < SHORTEST_QUERY ? undefined : trimmed;
}

function resultsOf(params: SearchParams, pages: SearchReply[]): SearchResults {
  const [reply] = pages;
  const matches = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
  return {
    params,
    reply,
    rows: [...matches.values(), ...reply.similar],
    firstSimilar: matches.size,
    words: reply.correctedQuery ?? params.q ?? '',
  };
}

/**
 * Searches as `text` changes. Each request has its own cache entry, so a slow reply never replaces
 * a newer one. `narrowing` must keep its identity while it stays the same.
 */
export function useProductSearch(text: string, narrowing?: SearchParams): ProductSearch {
  const q = usePaced(queryOf(text), PACE_MS);
  const params = useMemo(() => ({ ...narrowing, q }), [narrowing, q]);
  const query = useSearchProductsInfiniteQuery(
    { query: params },
    { refetchOnMountOrArgChange: true },
  );
  const pages = query.currentData?.pages;
  const current = useMemo(() => pages && resultsOf(params, pages), [params, pages]);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const failure = current || query.isFetching ? undefined : query.error;
  const stays = !failure || hasCode(failure, 'offline');
  return {
    query,
    params,
    results: stays ? (current ?? last) : undefined,
    failure,
    slow: useSettled(current || failure ? undefined : params, SLOW_MS),
  };
}
