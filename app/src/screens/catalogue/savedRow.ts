import { endpoints, type Item, type SearchReply } from '@b2b/domain';
import type { RootState } from '../../state';

/** A product as the latest search that listed it saw it: in memory, or else in the offline copies. */
export function selectSavedRow({ api, offlineCopies }: RootState, id: string): Item | undefined {
  const isSearch = (entry?: { endpointName?: string }): boolean =>
    entry?.endpointName === 'searchProducts';
  const inMemory = Object.values(api.queries)
    .filter(isSearch)
    .reverse()
    .flatMap(entry => (entry?.data as { pages: SearchReply[] } | undefined)?.pages ?? []);
  // An earlier release may have made the copies.
  const copies = (): SearchReply[] =>
    offlineCopies.copies
      .filter(isSearch)
      .flatMap(copy => endpoints.searchProducts.reply.safeParse(copy.reply).data ?? []);
  const rowIn = (replies: SearchReply[]): Item | undefined =>
    replies.flatMap(reply => [...reply.items, ...reply.similar]).find(item => item.id === id);

  return rowIn(inMemory) ?? rowIn(copies());
}
