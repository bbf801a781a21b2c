import { bareText, type SearchReply } from '@b2b/domain';
import type { CategoryNode } from '../store/CategoryTree';
import type { ProductIndex } from '../store/ProductIndex';
import type { Filters, Tallies } from './narrow';
import { firstOf, type Order } from './top';

export type Facets = SearchReply['facets'];

const FACET_SIZE = 100;

function brandFacet(
  { brands }: ProductIndex,
  counts: Int32Array,
  chosen: readonly string[],
  findBrand: string,
): Facets['brands'] {
  const { byCode } = brands;
  const sought = findBrand && bareText(findBrand);
  const codes: number[] = [];
  for (let code = 1; code < byCode.length; code++) {
    if (counts[code] > 0 && (!sought || byCode[code].bareName.includes(sought))) codes.push(code);
  }
  const largestFirst: Order = (a, b) =>
    counts[b] - counts[a] || (a === b ? 0 : byCode[a].name < byCode[b].name ? -1 : 1);
  const facet = firstOf(codes, FACET_SIZE, largestFirst)
    .sort(largestFirst)
    .map(code => ({ name: byCode[code].name, count: counts[code] }));
  for (const name of chosen) {
    if (facet.some(brand => brand.name === name)) continue;
    const code = brands.find(name);
    facet.push({ name, count: code === undefined ? 0 : counts[code] });
  }
  return facet;
}

/** The largest of a level's categories that hold a match, in the level's own order. */
function largestOf(level: Int32Array, counts: Int32Array): number[] {
  let filled: number[] = [];
  for (let at = 0; at < level.length; at++) if (counts[level[at]] > 0) filled.push(at);
  if (filled.length > FACET_SIZE) {
    const largestFirst: Order = (a, b) => counts[level[b]] - counts[level[a]] || a - b;
    filled = firstOf(filled, FACET_SIZE, largestFirst).sort((a, b) => a - b);
  }
  return filled.map(at => level[at]);
}

/** The top level, and the children of each category on the open path. */
function categoryFacet(
  { categories }: ProductIndex,
  counts: Int32Array,
  openId: string | undefined,
): Facets['categories'] {
  const links = categories.upwardLinks;
  for (let at = 0; at < links.length; at += 2) counts[links[at + 1]] += counts[links[at]];
  const openPath = categories.find(openId ?? null)?.path.map(node => node.code) ?? [];
  const facet: Facets['categories'] = [];
  [0, ...openPath].forEach((parentCode, depth) => {
    const level = categories.levels.get(parentCode);
    const shown = level ? largestOf(level, counts) : [];
    if (depth < openPath.length && !shown.includes(openPath[depth])) shown.push(openPath[depth]);
    for (const code of shown) {
      const { id, name, parentId } = categories.nodes[code] as CategoryNode;
      facet.push({ id, name, parentId, count: counts[code] });
    }
  });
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
