import type { Dictionary } from '../store/Dictionary';
import type { ProductIndex } from '../store/ProductIndex';
import { countsAsWord, type ParsedQuery } from '../text/queryTerms';
import { isSlipsApart } from '../text/slips';
import { gather, type Matches } from './gather';
import { hintsFor } from './hints';
import { narrowedTo, type ResolvedTerm, type WordGroup } from './resolve';

const NEAR_QUALITY = 0.7;
/** As many as "dw 746 x" has. */
const MOST_TERMS_OF_A_CODE = 3;

const LONGEST_SHORT_TERM = 3;
/** Lone letters, units and words such as "for" only help to order, and each costs a pass. */
const MOST_LESSER_TERMS = 3;

/** Long enough that one slip still points at one part, and not just at any other size. */
const isPartNumber = (text: string): boolean =>
  /\d/.test(text) && text.length >= (/\D/.test(text) ? 4 : 5);

function nearGroups(dictionary: Dictionary, text: string, match: WordGroup['match']): WordGroup[] {
  if (!isPartNumber(text)) return [];
  // One slip cannot spoil both halves.
  const middle = text.length >> 1;
  const sharingHalf = [
    dictionary.grams.startingWith(text.slice(0, middle)),
    dictionary.grams.holding(text.slice(Math.min(middle + 1, text.length - 2))),
  ];
  const words: number[] = [];
  for (const candidates of sharingHalf) {
    for (let at = 0; at < candidates.length; at++) {
      if (Math.abs(dictionary.lengths[candidates[at]] - text.length) > 1) continue;
      const other = dictionary.texts[candidates[at]];
      if (isSlipsApart(text, other, 1) && /\d/.test(other)) words.push(candidates[at]);
    }
  }
  return words.length > 0 ? [{ words, quality: NEAR_QUALITY, match }] : [];
}

/** For each term, the words that are one slip from the part number that it is or belongs to. */
function nearPartNumbers(
  dictionary: Dictionary,
  { bare }: ParsedQuery,
  terms: ResolvedTerm[],
  hasMatches: boolean,
): WordGroup[][] {
  if (terms.length === 1)
    return [nearGroups(dictionary, bare, terms[0].term.isSize ? 'partOfSku' : 'whole')];
  const mayBeOneCode = !hasMatches && terms.length <= MOST_TERMS_OF_A_CODE;
  const whole = mayBeOneCode ? nearGroups(dictionary, bare, 'partOfSku') : [];
  return terms.map(({ term, groups }) => {
    const isUnknown = term.kind === 'code' && groups.every(group => group.quality < NEAR_QUALITY);
    return isUnknown ? [...whole, ...nearGroups(dictionary, term.text, 'whole')] : whole;
  });
}

/** A product is not similar for holding "bl" somewhere: a short term counts only as a whole word. */
function asEvidence({ words }: ProductIndex, resolved: ResolvedTerm): ResolvedTerm {
  if (resolved.term.text.length > LONGEST_SHORT_TERM) return resolved;
  return narrowedTo(
    words,
    resolved,
    resolved.groups.filter(group => group.match !== 'part'),
  );
}

/** The products that match half of the terms, or whose part number is one slip from a typed one. */
export function gatherSimilar(
  index: ProductIndex,
  query: ParsedQuery,
  terms: ResolvedTerm[],
  hasMatches: boolean,
): Matches {
  const near = nearPartNumbers(index.words.dictionary, query, terms, hasMatches);
  const nearOnly = gather(index, [{ ...terms[0], groups: [...new Set(near.flat())], phrases: [] }]);
  if (terms.length === 1) return nearOnly;
  const unseen = new Set(nearOnly.slots.subarray(0, nearOnly.count));

  const widened = terms.map((term, at) => ({ ...term, groups: [...term.groups, ...near[at]] }));
  const words = widened
    .filter(({ term }) => countsAsWord(term))
    .map(term => asEvidence(index, term));
  const lesser = terms.filter(({ term }) => !countsAsWord(term)).slice(0, MOST_LESSER_TERMS);
  const tolerance = { missedWords: Math.floor(words.length / 2), missedWeight: 0.5 };
  const hints = [...lesser, ...(hasMatches ? [] : hintsFor(index, terms))];
  const matches = gather(index, words, tolerance, hints);
  for (let at = 0; unseen.size > 0 && at < matches.count; at++) unseen.delete(matches.slots[at]);
  for (const slot of unseen) {
    matches.slots[matches.count] = slot;
    matches.scores[matches.count++] = NEAR_QUALITY / 2;
  }
  return matches;
}
