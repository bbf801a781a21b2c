import quickselect from 'quickselect';
import type { ProductIndex } from '../store/ProductIndex';
import type { Matches } from './gather';

export type Order = (a: number, b: number) => number;

/** Orders positions in `matches`: highest score, then name, then SKU, so that no two tie. */
export function orderOf(index: ProductIndex, { slots, scores }: Matches): Order {
  const { ranks } = index.nameOrder;
  return (a, b) => {
    if (scores[a] !== scores[b]) return scores[a] > scores[b] ? -1 : 1;
    return ranks[slots[a]] - ranks[slots[b]];
  };
}

/** The list's first `wanted` in the order, unsorted. It shuffles the list. */
export function firstOf(list: number[], wanted: number, order: Order): number[] {
  if (list.length <= wanted) return list;
  quickselect(list, wanted - 1, 0, list.length - 1, order);
  return list.slice(0, wanted);
}

/** The positions of the best `wanted` matches, unsorted, in one pass over them all. */
export function bestOf({ count, scores }: Matches, wanted: number, order: Order): number[] {
  const best: number[] = [];
  let held = 0;
  let cutoff = -1;
  let cutoffScore = -Infinity;
  for (let at = 0; at < count; at++) {
    if (scores[at] < cutoffScore || (scores[at] === cutoffScore && order(at, cutoff) > 0)) continue;
    best[held++] = at;
    if (held < 2 * wanted) continue;
    quickselect(best, wanted - 1, 0, held - 1, order);
    held = wanted;
    cutoff = best[wanted - 1];
    cutoffScore = scores[cutoff];
  }
  return firstOf(best.slice(0, held), wanted, order);
}
