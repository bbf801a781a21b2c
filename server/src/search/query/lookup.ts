import { limits, type LineReading, type PastedLine } from '@b2b/domain';
import { NO_OVERLAY } from '../store/Overlay';
import type { ProductIndex } from '../store/ProductIndex';
import { search } from './search';

/** A pasted line's product, or else the ones to choose from, by slot. */
interface ResolvedLine {
  text: string;
  qty: LineReading['qty'];
  slot: number | undefined;
  candidates: number[];
}

const MOST_CANDIDATES = 5;

function suggestionsFor(index: ProductIndex, sku: string): number[] {
  const filters = { brand: [], inStock: false, contract: false, bought: false };
  const paging = { sort: 'relevance', page: 1, pageSize: MOST_CANDIDATES } as const;
  const request = { q: sku, findBrand: '', includeArchived: false, ...filters, ...paging };
  const { slots, similar } = search(index, request, NO_OVERLAY);
  return [...slots, ...similar];
}

/** A line gets a product only if, of all the ways to read it, exactly one names exactly one SKU. */
export function resolveLine(index: ProductIndex, { text, readings }: PastedLine): ResolvedLine {
  const isSold = (slot: number): boolean => !index.isArchived(slot);
  const found = readings.map((reading, at) => {
    const { alike, exact } = index.findSku(reading.sku);
    // Without its separators, "AB-10 5" would name AB-105: only the likeliest reading may drop them.
    const named = exact !== undefined ? [exact] : at === 0 ? alike : [];
    return { qty: reading.qty, named, alike };
  });
  const named = found.flatMap(each => each.named.map(slot => ({ slot, qty: each.qty })));
  if (named.length > 0 && named.every(({ slot }) => slot === named[0].slot && isSold(slot))) {
    return { text, ...named[0], candidates: [] };
  }
  const alike = [...new Set(found.flatMap(each => each.alike))].filter(isSold);
  const { sku, qty } = readings[0];
  const suggested =
    named.length > 1 || sku.length < 2
      ? []
      : suggestionsFor(index, sku.slice(0, limits.queryLength));
  const candidates = [...new Set([...alike, ...suggested])].slice(0, MOST_CANDIDATES);
  return { text, qty, slot: undefined, candidates };
}
