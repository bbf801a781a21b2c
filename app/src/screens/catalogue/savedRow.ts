import type { Item, SearchReply } from '@b2b/domain';
import type { RootState } from '../../store';

/** A product as the latest search that listed it saw it: in memory, or else in the offline copies. */
export function selectSavedRow({ api, offlineCopies }: RootState, id: string): Item | undefined {
  const isSearch = (entry?: { endpointName?: string }): boolean =>
    entry?.endpointName === 'searchProducts';
  const inMemory = Object.values(api.queries)
    .filter(isSearch)
    .reverse()
    .flatMap(entry => (entry?.data as { pages: SearchReply[] } | undefined)?.pages ?? []);
  const copies = offlineCopies.copies.filter(isSearch).map(copy => copy.reply as SearchReply);
  return [...inMemory, ...copies]
    .flatMap(reply => [...reply.items, ...reply.similar])
    .find(item => item.id === id);
}
