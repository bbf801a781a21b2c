import quickselect from 'quickselect';
import type { ProductIndex } from '../store/ProductIndex';
import type { Matches } from './gather';

export type Order = (a: number, b: number) => number;

/** Orders positions in `matches`: highest score, then name, then SKU, so that no two tie. */
export function orderOf(index: ProductIndex, { slots, scores }: Matches): Order {
  const { nameLeads, sortNames, skuKeys } = index;
  return (a, b) => {
    if (scores[a] !== scores[b]) return scores[a] > scores[b] ? -1 : 1;
    const one = slots[a];
    const other = slots[b];
    if (nameLeads[one] !== nameLeads[other]) return nameLeads[one] < nameLeads[other] ? -1 : 1;
    if (sortNames[one] !== sortNames[other]) return sortNames[one] < sortNames[other] ? -1 : 1;
    return one === other ? 0 : skuKeys[one] < skuKeys[other] ? -1 : 1;
  };
}

/** Cuts the list down to its first `wanted` in the order, leaving them unsorted but for the last. */
export function keepFirst(list: number[], wanted: number, order: Order): number[] {
  if (list.length <= wanted) return list;
  quickselect(list, wanted - 1, 0, list.length - 1, order);
  list.length = wanted;
  return list;
}

/** The positions of the best `wanted` matches, unsorted, in one pass over them all. */
export function bestOf({ count, scores }: Matches, wanted: number, order: Order): number[] {
  const best: number[] = [];
  let cutoff = -1;
  let cutoffScore = -Infinity;
  for (let at = 0; at < count; at++) {
    if (scores[at] < cutoffScore || (scores[at] === cutoffScore && order(at, cutoff) > 0)) continue;
    if (best.push(at) < 2 * wanted) continue;
    cutoff = keepFirst(best, wanted, order)[wanted - 1];
    cutoffScore = scores[cutoff];
  }
  return keepFirst(best, wanted, order);
}
