import type { Middleware } from '@reduxjs/toolkit';
import { copiesKept, copiesMade, type OfflineCopy } from '../features/offlineCopies';
import type { api } from '../services/api';

/** Copies wait for a pause, so that typing a search never pays for them. */
const PAUSE_MS = 400;

type Cache = ReturnType<typeof api.reducer>['queries'];

/** Copies replies from the cache, and so also what a mutation has written into it. */
export const copyForOffline: Middleware<object, { api: { queries: Cache } }> = store => {
  const copied = new WeakSet<object>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function copyNewReplies(): void {
    const newestFirst = Object.entries(store.getState().api.queries).sort(
      ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
    );
    const made = newestFirst.flatMap(([cacheKey, entry]): OfflineCopy[] => {
      if (!entry?.data || !entry.endpointName || !copiesKept[entry.endpointName]) return [];
      const data = entry.data as { pages?: object[] };
      const reply = data.pages?.[0] ?? data;
      if (copied.has(reply)) return [];
      copied.add(reply);
      const characters = JSON.stringify(reply).length;
      return [{ cacheKey, endpointName: entry.endpointName, reply, characters }];
    });
    if (made.length > 0) store.dispatch(copiesMade(made));
  }

  return next => action => {
    const before = store.getState().api.queries;
    const result = next(action);
    if (store.getState().api.queries !== before) {
      clearTimeout(timer);
      timer = setTimeout(copyNewReplies, PAUSE_MS);
    }
    return result;
  };
};
