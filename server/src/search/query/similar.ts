import distance from 'damerau-levenshtein';
import type { Dictionary } from '../store/Dictionary';
import type { ProductIndex } from '../store/ProductIndex';
import { countsAsWord, type ParsedQuery } from '../text/queryTerms';
import { gather, type Matches } from './gather';
import { hintsFor } from './hints';
import type { ResolvedTerm, WordGroup } from './resolve';

const NEAR_QUALITY = 0.7;
/** As many as "dw 746 x" has. */
const MOST_TERMS_OF_A_CODE = 3;

/** Long enough that one slip still points at one part, and not just at any other size. */
const isPartNumber = (text: string): boolean =>
  /\d/.test(text) && text.length >= (/\D/.test(text) ? 4 : 5);

/** One slip leaves all but two characters in the common start and end, which is quick to rule out. */
function differsInOnePlace(one: string, other: string): boolean {
  if (Math.abs(one.length - other.length) > 1 || one === other) return false;
  let start = 0;
  while (one[start] === other[start]) start++;
  return other.endsWith(one.slice(start + 2));
}

function nearGroups(dictionary: Dictionary, text: string, onlyInSku: boolean): WordGroup[] {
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
      const other = dictionary.texts[candidates[at]];
      if (differsInOnePlace(text, other) && /\d/.test(other) && distance(text, other).steps === 1) {
        words.push(candidates[at]);
      }
    }
  }
  return words.length > 0 ? [{ words, quality: NEAR_QUALITY, onlyInSku }] : [];
}

/** For each term, the words that are one slip from the part number that it is or belongs to. */
function nearPartNumbers(
  dictionary: Dictionary,
  { bare }: ParsedQuery,
  terms: ResolvedTerm[],
): WordGroup[][] {
  if (terms.length === 1) return [nearGroups(dictionary, bare, terms[0].term.isSize)];
  const whole = terms.length <= MOST_TERMS_OF_A_CODE ? nearGroups(dictionary, bare, true) : [];
  return terms.map(({ term, groups }) => {
    const isUnknown = term.kind === 'code' && groups.every(group => group.quality < NEAR_QUALITY);
    return isUnknown ? [...whole, ...nearGroups(dictionary, term.text, false)] : whole;
  });
}

/** The products that match half of the terms, or whose part number is one slip from a typed one. */
export function gatherSimilar(
  index: ProductIndex,
  query: ParsedQuery,
  terms: ResolvedTerm[],
  hasMatches: boolean,
): Matches {
  const near = nearPartNumbers(index.words.dictionary, query, terms);
  const nearOnly = gather(index, [{ ...terms[0], groups: [...new Set(near.flat())], phrases: [] }]);
  if (terms.length === 1) return nearOnly;
  const unseen = new Set(nearOnly.slots.subarray(0, nearOnly.count));

  const widened = terms.map((term, at) => ({ ...term, groups: [...term.groups, ...near[at]] }));
  const words = terms.filter(({ term }) => countsAsWord(term)).length;
  const missedWords = words > 0 ? Math.floor(words / 2) : -1;
  const hints = hasMatches ? [] : hintsFor(index, terms);
  const matches = gather(index, widened, { missedWords, missedWeight: 0.5 }, hints);
  for (let at = 0; unseen.size > 0 && at < matches.count; at++) unseen.delete(matches.slots[at]);
  for (const slot of unseen) {
    matches.slots[matches.count] = slot;
    matches.scores[matches.count++] = NEAR_QUALITY / 2;
  }
  return matches;
}
