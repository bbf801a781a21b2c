import { Flag } from '../store/flags';
import type { Overlay } from '../store/Overlay';
import type { ProductIndex } from '../store/ProductIndex';
import { flagsIn } from '../store/Traits';
import type { Matches } from './gather';
import { Scratch } from './Scratch';

export interface Filters {
  categoryId?: string | undefined;
  brand: readonly string[];
  inStock: boolean;
  contract: boolean;
  bought: boolean;
  includeArchived: boolean;
  listed?: boolean;
}

/** By code: how many matches pass every filter but the facet's own. Reused by the next search. */
export interface Tallies {
  brands: Int32Array;
  categories: Int32Array;
}

const brandScratch = new Scratch(new Int32Array(0));
const categoryScratch = new Scratch(new Int32Array(0));

function noTallies(index: ProductIndex): Tallies {
  return {
    brands: brandScratch.sized(index.brands.byCode.length).fill(0),
    categories: categoryScratch.sized(index.categories.nodes.length).fill(0),
  };
}

/** What `narrow` would count for the whole catalogue, where `isUnfiltered`. */
export function talliesOnSale(index: ProductIndex): Tallies {
  const { brands, categories } = noTallies(index);
  brands.set(index.onSale.brands.subarray(0, brands.length));
  categories.set(index.onSale.categories.subarray(0, categories.length));
  return { brands, categories };
}

function neededFlags({ inStock, contract, listed, bought }: Filters): number {
  return (
    (inStock ? Flag.inStock : 0) |
    (contract ? Flag.contract : 0) |
    (listed ? Flag.listed : 0) |
    (bought ? Flag.bought : 0)
  );
}

export function isUnfiltered(filters: Filters): boolean {
  const { brand, categoryId, includeArchived } = filters;
  return neededFlags(filters) === 0 && brand.length === 0 && !categoryId && !includeArchived;
}

function chosenBrands({ brands }: ProductIndex, names: readonly string[]): Uint8Array {
  const chosen = new Uint8Array(brands.byCode.length);
  for (const name of names) {
    const code = brands.find(name);
    if (code !== undefined) chosen[code] = 1;
  }
  return chosen;
}

/** Drops the matches that the filters hide, and counts both facets in the same pass. */
export function narrow(
  index: ProductIndex,
  matches: Matches,
  filters: Filters,
  overlay: Overlay,
): Tallies {
  const { marks, brands: brandCodes, categories: categoryCodes } = index.traits;
  const { count, slots, scores } = matches;
  const { brands, categories } = noTallies(index);
  const isChosenBrand = filters.brand.length > 0 ? chosenBrands(index, filters.brand) : null;
  const isInCategory = filters.categoryId ? index.categories.subtreeOf(filters.categoryId) : null;
  const needed = neededFlags(filters);
  const judged = needed | (filters.includeArchived ? 0 : Flag.archived);
  const own = overlay.flags;
  const ownEnd = needed & ~Flag.inStock ? own.length : 0;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    if (((flagsIn(marks[slot]) | (slot < ownEnd ? own[slot] : 0)) & judged) !== needed) continue;
    const brand = brandCodes[slot];
    const category = categoryCodes[slot];
    const passesBrand = isChosenBrand === null || isChosenBrand[brand] === 1;
    const passesCategory = isInCategory === null || isInCategory[category] === 1;
    if (passesCategory) brands[brand]++;
    if (passesBrand) categories[category]++;
    if (!passesBrand || !passesCategory) continue;
    if (kept < at) {
      slots[kept] = slot;
      scores[kept] = scores[at];
    }
    kept++;
  }
  matches.count = kept;
  return { brands, categories };
}
