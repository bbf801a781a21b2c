import { bareText, type SearchReply } from '@b2b/domain';
import type { CategoryNode } from '../store/CategoryTree';
import type { ProductIndex } from '../store/ProductIndex';
import type { Filters, Tallies } from './narrow';
import { keepFirst, type Order } from './top';

export type Facets = SearchReply['facets'];

const FACET_SIZE = 100;

function brandFacet(
  { brands }: ProductIndex,
  counts: Int32Array,
  chosen: readonly string[],
  findBrand: string,
): Facets['brands'] {
  const { byCode } = brands;
  const sought = bareText(findBrand);
  const codes: number[] = [];
  for (let code = 1; code < byCode.length; code++) {
    if (counts[code] > 0 && (!sought || byCode[code].bareName.includes(sought))) codes.push(code);
  }
  const largestFirst: Order = (a, b) =>
    counts[b] - counts[a] || (a === b ? 0 : byCode[a].name < byCode[b].name ? -1 : 1);
  const facet = keepFirst(codes, FACET_SIZE, largestFirst)
    .sort(largestFirst)
    .map(code => ({ name: byCode[code].name, count: counts[code] }));
  for (const name of chosen) {
    if (facet.some(brand => brand.name === name)) continue;
    const code = brands.find(name);
    facet.push({ name, count: code === undefined ? 0 : counts[code] });
  }
  return facet;
}

/** The top level and the children of each category on the open path, by name within a level. */
function categoryFacet(
  { categories }: ProductIndex,
  counts: Int32Array,
  openId: string | undefined,
): Facets['categories'] {
  const addUp = ({ code, children }: CategoryNode): number => {
    for (const child of children) counts[code] += addUp(child);
    return counts[code];
  };
  categories.roots.forEach(addUp);
  const openPath = categories.find(openId ?? null)?.path ?? [];
  const facet: Facets['categories'] = [];
  for (const level of [categories.roots, ...openPath.map(node => node.children)]) {
    const filled = level.filter(node => counts[node.code] > 0);
    const largestFirst: Order = (a, b) => counts[filled[b].code] - counts[filled[a].code] || a - b;
    const largest = keepFirst([...filled.keys()], FACET_SIZE, largestFirst).sort((a, b) => a - b);
    const shown = largest.map(at => filled[at]);
    shown.push(...openPath.filter(node => level.includes(node) && !shown.includes(node)));
    for (const { id, name, parentId, code } of shown) {
      facet.push({ id, name, parentId, count: counts[code] });
    }
  }
  return facet;
}

export function facetsOf(
  index: ProductIndex,
  tallies: Tallies,
  filters: Filters & { findBrand: string },
): Facets {
  return {
    brands: brandFacet(index, tallies.brands, filters.brand, filters.findBrand),
    categories: categoryFacet(index, tallies.categories, filters.categoryId),
  };
}
