import type { ProductSort } from '@b2b/domain';
import type { Overlay } from '../store/Overlay';
import { NO_SKUS, type ProductIndex, type SkuMatches } from '../store/ProductIndex';
import { type ParsedQuery, parseQuery } from '../text/queryTerms';
import { allProducts, frontRunners } from './browse';
import { correctQuery, type IsVisible } from './correct';
import { type Facets, facetsOf } from './facets';
import { gather, type Matches } from './gather';
import { type Filters, isUnfiltered, narrow, talliesOnSale } from './narrow';
import { raiseSkuMatches, rank } from './rank';
import { type ResolvedTerm, resolveTerm } from './resolve';
import { findSimilar } from './similar';

export interface SearchRequest extends Filters {
  q: string;
  findBrand: string;
  sort: ProductSort;
  page: number;
  pageSize: number;
}

/** Products are given by slot. */
interface SearchResult {
  slots: number[];
  similar: number[];
  exactSku: number | undefined;
  total: number;
  correctedQuery: string | null;
  filtersHideMatches: boolean;
  facets: Facets;
}

const SHORTEST_QUERY = 2;
const ENOUGH_MATCHES = 10;

interface Found {
  /** Null when browsing. */
  query: ParsedQuery | null;
  terms: ResolvedTerm[];
  matches: Matches;
  skus: SkuMatches;
  exactSku: number | undefined;
}

function find(index: ProductIndex, typed: string, isVisible: IsVisible): Found {
  const query = parseQuery(typed);
  const terms = query.terms.map(term => resolveTerm(index, term));
  const matches = gather(index, terms);
  const skus = index.findSku(typed);
  const { exact } = skus;
  if (exact === undefined || !isVisible(exact))
    return { query, terms, matches, skus, exactSku: undefined };
  // However oddly a SKU is spelled, typing it finds it.
  if (!matches.slots.subarray(0, matches.count).includes(exact)) {
    matches.slots[matches.count] = exact;
    matches.scores[matches.count++] = 0;
  }
  return { query, terms, matches, skus, exactSku: exact };
}

function hasVisible({ count, slots }: Matches, isVisible: IsVisible): boolean {
  for (let at = 0; at < count; at++) if (isVisible(slots[at])) return true;
  return false;
}

function findCorrected(index: ProductIndex, typed: string, isVisible: IsVisible): Found {
  if (typed.length < SHORTEST_QUERY) {
    return {
      query: null,
      terms: [],
      matches: allProducts(index),
      skus: NO_SKUS,
      exactSku: undefined,
    };
  }
  const found = find(index, typed, isVisible);
  if (hasVisible(found.matches, isVisible)) return found;
  const corrected = correctQuery(index, typed, found.terms, isVisible);
  found.matches.count = 0;
  if (corrected === null) return found;
  // A corrected word must not open a product as if its SKU had been scanned.
  return { ...find(index, corrected, isVisible), exactSku: undefined };
}

/** The list that the app opens on, which takes no pass over the whole catalogue. */
function firstScreen(index: ProductIndex, request: SearchRequest, overlay: Overlay): SearchResult {
  const { sort, page, pageSize } = request;
  const runners = frontRunners(index, overlay, page * pageSize);
  const ranked = rank(index, runners, { sort, overlay, terms: [] }, page * pageSize);
  return {
    slots: ranked.slice((page - 1) * pageSize),
    similar: [],
    exactSku: undefined,
    total: index.onSale.total,
    correctedQuery: null,
    filtersHideMatches: false,
    facets: facetsOf(index, talliesOnSale(index), request),
  };
}

export function search(
  index: ProductIndex,
  request: SearchRequest,
  overlay: Overlay,
): SearchResult {
  const { q, sort, page, pageSize } = request;
  const goesByName = sort === 'relevance' || sort === 'name';
  if (q.length < SHORTEST_QUERY && goesByName && isUnfiltered(request))
    return firstScreen(index, request, overlay);
  const isVisible: IsVisible = slot => request.includeArchived || !index.isArchived(slot);
  const { query, terms, matches, skus, exactSku } = findCorrected(index, q, isVisible);
  const hasMatches = hasVisible(matches, isVisible);
  const facets = facetsOf(index, narrow(index, matches, request, overlay), request);
  const total = matches.count;
  if (query && sort === 'relevance') raiseSkuMatches(index, query, skus, matches);
  const ranked = rank(index, matches, { sort, overlay, terms }, page * pageSize);

  const wanted = Math.min(ENOUGH_MATCHES, pageSize) - total;
  const needsSimilar = terms.length > 0 && page === 1 && wanted > 0 && exactSku === undefined;
  const similar =
    query && needsSimilar
      ? findSimilar(index, {
          query,
          terms,
          filters: request,
          overlay,
          hasMatches,
          shown: ranked,
          wanted,
        })
      : [];
  return {
    slots: ranked.slice((page - 1) * pageSize),
    similar,
    exactSku,
    total,
    correctedQuery: query && query.typed !== q ? query.typed : null,
    filtersHideMatches: hasMatches && total === 0,
    facets,
  };
}
