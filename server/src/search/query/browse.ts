import { Flag } from '../store/flags';
import type { Overlay } from '../store/Overlay';
import type { ProductIndex } from '../store/ProductIndex';
import { type Matches, noMatches } from './gather';

/** Without scores: ranking them sets those. */
export function allProducts(index: ProductIndex): Matches {
  const matches = noMatches(index);
  const { slots } = matches;
  for (let slot = 0; slot < index.size; slot++) slots[slot] = slot;
  matches.count = index.size;
  return matches;
}

/**
 * The products on sale that can be among the first `wanted` of the whole catalogue, by name or by
 * preference: the company's own, and the others by name until enough are in stock.
 */
export function frontRunners(index: ProductIndex, overlay: Overlay, wanted: number): Matches {
  const matches = noMatches(index);
  const { slots } = matches;
  const own = overlay.flags;
  const byName = index.nameOrder.slots;
  let count = 0;
  for (let slot = 0, end = Math.min(own.length, index.size); slot < end; slot++) {
    if (own[slot] !== 0 && !index.isArchived(slot)) slots[count++] = slot;
  }
  for (let rank = 0, inStock = 0; rank < byName.length && inStock < wanted; rank++) {
    const slot = byName[rank];
    if (index.isArchived(slot)) continue;
    if (overlay.flagsAt(slot) === 0) slots[count++] = slot;
    if (index.traits.flagsAt(slot) & Flag.inStock) inStock++;
  }
  matches.count = count;
  return matches;
}
