import type { EndpointName } from '@b2b/domain';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

/** How many replies of each query stay readable offline. Of a paged query, the first page does. */
export const copiesKept: Partial<Record<string, number>> = {
  searchProducts: 10,
  getProduct: 30,
  listCategories: 1,
  getCart: 1,
  listAddresses: 2,
  listOrders: 12,
  getOrder: 50,
} satisfies Partial<Record<EndpointName, number>>;

/** Android reads at most 2 MB from one key of its storage. */
const CHARACTERS_KEPT = 1_000_000;

export interface OfflineCopy {
  cacheKey: string;
  endpointName: string;
  reply: unknown;
  characters: number;
}

/** A query's shortest key is its unfiltered list, which its screen opens with. */
function unfilteredFirst(copies: OfflineCopy[]): OfflineCopy[] {
  const shortest = new Map<string, OfflineCopy>();
  for (const copy of copies) {
    const rival = shortest.get(copy.endpointName);
    if (!rival || copy.cacheKey.length < rival.cacheKey.length) {
      shortest.set(copy.endpointName, copy);
    }
  }
  return [...new Set([...shortest.values(), ...copies])];
}

function withinLimits(newestFirst: OfflineCopy[]): OfflineCopy[] {
  const counts = new Map<string, number>();
  let characters = 0;
  return unfilteredFirst(newestFirst).filter(copy => {
    const count = (counts.get(copy.endpointName) ?? 0) + 1;
    if (count > (copiesKept[copy.endpointName] ?? 0)) return false;
    if (characters + copy.characters > CHARACTERS_KEPT) return false;
    counts.set(copy.endpointName, count);
    characters += copy.characters;
    return true;
  });
}

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: { copies: [] as OfflineCopy[] },
  reducers: {
    copiesMade(state, { payload: made }: PayloadAction<OfflineCopy[]>) {
      const replaced = new Set(made.map(copy => copy.cacheKey));
      const older = original(state).copies.filter(copy => !replaced.has(copy.cacheKey));
      return { copies: withinLimits([...made, ...older]) };
    },
  },
});

export const { copiesMade } = offlineCopiesSlice.actions;
