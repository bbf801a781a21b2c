import type { Overlay } from '../store/Overlay';
import type { ProductIndex } from '../store/ProductIndex';
import { countsAsWord, type ParsedQuery } from '../text/queryTerms';
import { gather, gatherLoosely, keepMatches, type Matches, rewardHints, weightOf } from './gather';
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
function asEvidence(resolved: ResolvedTerm): ResolvedTerm {
  if (resolved.term.text.length > LONGEST_SHORT_TERM) return resolved;
  const wholeWords = resolved.groups.filter(group => group.match !== 'part');
  return narrowedTo(resolved, wholeWords);
}

const isUnknown = (word: ResolvedTerm): boolean => word.groups.length + word.phrases.length === 0;

/** A word that no product has is not the rarest but the least telling. */
function discountUnknown(words: ResolvedTerm[]): ResolvedTerm[] {
  const least = Math.min(...words.map(word => word.weight));
  return words.map(word => (isUnknown(word) ? { ...word, weight: least } : word));
}

function gatherNear(index: ProductIndex, [first]: ResolvedTerm[], near: WordGroup[][]): Matches {
  const groups = [...new Set(([] as WordGroup[]).concat(...near))];
  return gather(index, groups.length > 0 ? [{ ...first, groups, phrases: [] }] : []);
}

/** The terms that count towards the half, each with the part numbers that are near it. */
function wordsOf(terms: ResolvedTerm[], near: WordGroup[][]): ResolvedTerm[] {
  return discountUnknown(
    terms
      .map((term, at) =>
        near[at].length > 0 ? { ...term, groups: term.groups.concat(near[at]) } : term,
      )
      .filter(({ term }) => countsAsWord(term))
      .map(asEvidence),
  );
}

/** The products that match half of the words, and besides them `nearOnly`, whose arrays it reuses. */
function gatherHalf(index: ProductIndex, words: ResolvedTerm[], nearOnly: Matches): Matches {
  const unseen = new Set<number>();
  for (let at = 0; at < nearOnly.count; at++) unseen.add(nearOnly.slots[at]);
  const matches = gatherLoosely(index, words, {
    missedWords: Math.floor(words.length / 2),
    missedWeight: 0.5,
  });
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
  const near = nearPartNumbers(index.words, query, terms, hasMatches);
  const words = terms.length > 1 ? wordsOf(terms, near) : [];
  const nearOnly = gatherNear(index, terms, near);
  const matches = words.length > 0 ? gatherHalf(index, words, nearOnly) : nearOnly;
  if (matches.count === 0) return [];
  narrow(index, matches, filters, overlay);
  if (shown.length > 0) keepMatches(matches, slot => !shown.includes(slot));
  const best = (): number[] => rank(index, matches, { sort: 'relevance', overlay, terms }, wanted);
  if (words.length === 0) return best();

  const hints = terms.filter(({ term }) => !countsAsWord(term)).slice(0, MOST_LESSER_TERMS);
  if (!hasMatches) hints.push(...hintsFor(index, terms));
  rewardHints(index, matches, hints, weightOf(words));
  const head = terms.find(term => term.term.isHead && !isUnknown(term));
  if (hasMatches || !head || matches.count <= wanted) return best();

  // Or else "chalk paint" would show nothing but chalk.
  const unranked = matches.scores.slice(0, matches.count);
  const byRarity = best().slice(0, Math.ceil(wanted * BY_RARITY));
  matches.scores.set(unranked);
  rewardHints(index, matches, [{ ...head, weight: weightOf(terms) }], weightOf(words));
  return [...new Set([...byRarity, ...best()])].slice(0, wanted);
}
