import type { Overlay } from '../store/Overlay';
import type { ProductIndex } from '../store/ProductIndex';
import { countsAsWord, type ParsedQuery } from '../text/queryTerms';
import { gather, gatherLoosely, keepMatches, type Matches, weightOf } from './gather';
import { hintsFor } from './hints';
import { type Filters, narrow } from './narrow';
import { NEAR_QUALITY, nearPartNumbers } from './nearPartNumbers';
import { rank } from './rank';
import { narrowedTo, type ResolvedTerm } from './resolve';
import type { WordGroup } from './wordGroups';

const LONGEST_SHORT_TERM = 3;
/** Lone letters, units and words such as "for" only help to order, and each costs a pass. */
const MOST_LESSER_TERMS = 3;
/** The share of the places that go by rarity alone. */
const BY_RARITY = 0.6;

/** A product is not similar for holding "bl" somewhere: a short term counts only as a whole word. */
function asEvidence({ words }: ProductIndex, resolved: ResolvedTerm): ResolvedTerm {
  if (resolved.term.text.length > LONGEST_SHORT_TERM) return resolved;
  return narrowedTo(
    words,
    resolved,
    resolved.groups.filter(group => group.match !== 'part'),
  );
}

/** A word that no product has is not the rarest but the least telling. */
function discountUnknown(words: ResolvedTerm[]): ResolvedTerm[] {
  const isUnknown = (word: ResolvedTerm): boolean => word.groups.length + word.phrases.length === 0;
  const least = Math.min(...words.map(word => word.weight));
  return words.map(word => (isUnknown(word) ? { ...word, weight: least } : word));
}

function gatherSimilar(
  index: ProductIndex,
  terms: ResolvedTerm[],
  near: WordGroup[][],
  hints: ResolvedTerm[],
): Matches {
  const groups = [...new Set(([] as WordGroup[]).concat(...near))];
  const nearOnly = gather(index, groups.length > 0 ? [{ ...terms[0], groups, phrases: [] }] : []);
  if (terms.length === 1) return nearOnly;
  const unseen = new Set<number>();
  for (let at = 0; at < nearOnly.count; at++) unseen.add(nearOnly.slots[at]);
  const words = terms
    .map((term, at) =>
      near[at].length > 0 ? { ...term, groups: term.groups.concat(near[at]) } : term,
    )
    .filter(({ term }) => countsAsWord(term))
    .map(term => asEvidence(index, term));
  const tolerance = { missedWords: Math.floor(words.length / 2), missedWeight: 0.5 };
  const matches = gatherLoosely(index, discountUnknown(words), tolerance, hints);
  for (let at = 0; unseen.size > 0 && at < matches.count; at++) unseen.delete(matches.slots[at]);
  for (const slot of unseen) {
    matches.slots[matches.count] = slot;
    matches.scores[matches.count++] = NEAR_QUALITY / 2;
  }
  return matches;
}

interface SimilarRequest {
  query: ParsedQuery;
  terms: ResolvedTerm[];
  filters: Filters;
  overlay: Overlay;
  /** Whether anything matches, before the filters. */
  hasMatches: boolean;
  /** The matches on the page. */
  shown: number[];
  wanted: number;
}

/** The best products that match half of the terms, or whose part number is one slip from a typed one. */
export function findSimilar(index: ProductIndex, request: SimilarRequest): number[] {
  const { query, terms, filters, overlay, hasMatches, shown, wanted } = request;
  const near = nearPartNumbers(index.words.dictionary, query, terms, hasMatches);
  const hints = terms.filter(({ term }) => !countsAsWord(term)).slice(0, MOST_LESSER_TERMS);
  if (!hasMatches && terms.length > 1) hints.push(...hintsFor(index, terms));
  const bestWith = (allHints: ResolvedTerm[]): number[] => {
    const matches = gatherSimilar(index, terms, near, allHints);
    if (matches.count === 0) return [];
    narrow(index, matches, filters, overlay);
    if (shown.length > 0) keepMatches(matches, slot => !shown.includes(slot));
    return rank(index, matches, { sort: 'relevance', overlay, terms }, wanted);
  };
  const byRarity = bestWith(hints);
  const head = terms.find(({ term }) => term.isHead);
  if (hasMatches || !head || byRarity.length < wanted) return byRarity;
  // Or else "chalk paint" would show nothing but chalk.
  const byHead = bestWith([...hints, { ...head, weight: weightOf(terms) }]);
  const leading = byRarity.slice(0, Math.ceil(wanted * BY_RARITY));
  return [...new Set([...leading, ...byHead])].slice(0, wanted);
}
