import { type ProductSort, skuKeyOf } from '@b2b/domain';
import { ALL_FLAGS, Flag } from '../store/flags';
import type { Overlay } from '../store/Overlay';
import type { ProductIndex, SkuMatches } from '../store/ProductIndex';
import { flagsIn, nameLengthIn, nameLengths } from '../store/Traits';
import type { ParsedQuery } from '../text/queryTerms';
import { rewardCloseness } from './closeness';
import type { Matches } from './gather';
import type { ResolvedTerm } from './resolve';
import { Scratch } from './Scratch';
import { bestOf, firstOf, orderOf } from './top';

/** Closeness is judged for this many of the best matches, whichever page is asked for. */
const CLOSENESS_WINDOW = 120;

const lengthPenalty = Float64Array.from(nameLengths, words => 0.07 * Math.log(3 + words));

/** By flags. Together they are worth a few words of name length, so they only break near ties. */
const preference = Float64Array.from(
  { length: ALL_FLAGS + 1 },
  (_, flags) =>
    (flags & Flag.bought ? 0.028 : 0) +
    (flags & Flag.contract ? 0.014 : 0) +
    (flags & Flag.inStock ? 0.007 : 0) -
    (flags & Flag.archived ? 0.05 : 0),
);

const ABOVE_ANY_RANK = 2 ** 40;

/** Each SKU tier outranks any score below it. */
const Tier = { prefix: 1, alike: 2, exact: 3 };
const TIER_WORTH = 10;
const tierScratch = new Scratch(new Uint8Array(0));

function skusStartingWith(index: ProductIndex, query: ParsedQuery): number[] {
  const { words } = index;
  const slots = words.slotsWithSkus(words.dictionary.grams.startingWith(query.bare));
  if (!query.isShortSize) return slots;
  const typed = skuKeyOf(query.typed);
  return slots.filter(slot => index.nameOrder.skuKeyAt(slot).startsWith(typed));
}

export function raiseSkuMatches(
  index: ProductIndex,
  query: ParsedQuery,
  { alike, exact }: SkuMatches,
  matches: Matches,
): void {
  const prefixed = /\d/.test(query.bare) ? skusStartingWith(index, query) : [];
  if (prefixed.length + alike.length === 0) return;
  const tiers = tierScratch.sized(index.size);
  for (const slot of prefixed) tiers[slot] = Tier.prefix;
  for (const slot of query.isShortSize ? [] : alike) tiers[slot] = Tier.alike;
  if (exact !== undefined) tiers[exact] = Tier.exact;
  const { count, slots, scores } = matches;
  for (let at = 0; at < count; at++) scores[at] += tiers[slots[at]] * TIER_WORTH;
  for (const slot of prefixed) tiers[slot] = 0;
  for (const slot of alike) tiers[slot] = 0;
}

interface Ranking {
  sort: ProductSort;
  overlay: Overlay;
  /** None when browsing. */
  terms: ResolvedTerm[];
}

function scoreForSort(index: ProductIndex, matches: Matches, ranking: Ranking): void {
  const { count, slots, scores } = matches;
  const { listPrices } = index;
  const { marks } = index.traits;
  const { ranks } = index.nameOrder;
  const { sort, terms, overlay } = ranking;
  const own = overlay.flags;
  if (sort === 'name') {
    for (let at = 0; at < count; at++) scores[at] = -ranks[slots[at]];
  } else if (sort === 'relevance') {
    const isBrowsing = terms.length === 0;
    for (let at = 0; at < count; at++) {
      const slot = slots[at];
      const preferred = preference[flagsIn(marks[slot]) | (slot < own.length ? own[slot] : 0)];
      if (isBrowsing) scores[at] = preferred * ABOVE_ANY_RANK - ranks[slot];
      else scores[at] += preferred - lengthPenalty[nameLengthIn(marks[slot])];
    }
  } else {
    const direction = sort === 'price' ? -1 : 1;
    for (let at = 0; at < count; at++) {
      const slot = slots[at];
      const hasContract = slot < own.length && (own[slot] & Flag.contract) !== 0;
      const price = hasContract ? Number(overlay.contractPrices.get(slot)) : listPrices[slot];
      scores[at] = direction * price;
    }
  }
}

/** The slots of the first `wanted` matches, in order. */
export function rank(
  index: ProductIndex,
  matches: Matches,
  ranking: Ranking,
  wanted: number,
): number[] {
  scoreForSort(index, matches, ranking);
  const order = orderOf(index, matches);
  let best: number[] | undefined;
  if (ranking.sort === 'relevance' && ranking.terms.length > 1 && matches.count > 1) {
    const window = bestOf(matches, CLOSENESS_WINDOW, order);
    rewardCloseness(index.words, ranking.terms, matches, window);
    // The bonus only ever raises a score, so the window stays ahead of the rest.
    if (wanted <= CLOSENESS_WINDOW) best = firstOf(window, wanted, order);
  }
  best ??= bestOf(matches, wanted, order);
  return best.sort(order).map(at => matches.slots[at]);
}
