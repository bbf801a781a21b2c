import type { WordIndex } from '../store/WordIndex';
import type { ParsedQuery } from '../text/queryTerms';
import { isSlipsApart } from '../text/slips';
import type { ResolvedTerm } from './resolve';
import { newGroup, type WordGroup } from './wordGroups';

export const NEAR_QUALITY = 0.7;
/** As many as "dw 746 x" has. */
const MOST_TERMS_OF_A_CODE = 3;

/** Or else "100l" would be the start of every 1001. */
const SHORTEST_MISREAD_START = 5;

/** Long enough that one slip still points at one part, and not just at any other size. */
const isPartNumber = (text: string): boolean =>
  /\d/.test(text) && text.length >= (/\D/.test(text) ? 4 : 5);

/** On a worn label, 0 reads as O and 1 as I or l, often more than once. */
const withDigits = (text: string): string =>
  text.replace(/\d[\doil]*/g, run => run.replaceAll('o', '0').replace(/[il]/g, '1'));

function nearGroups(index: WordIndex, text: string, match: WordGroup['match']): WordGroup[] {
  if (!isPartNumber(text)) return [];
  const { dictionary } = index;
  // Only a swap across the middle spoils both halves.
  const middle = text.length >> 1;
  const sharingHalf = [
    dictionary.grams.startingWith(text.slice(0, middle)),
    dictionary.grams.holding(text.slice(middle)),
  ];
  const swapped =
    text.slice(0, middle - 1) + text[middle] + text[middle - 1] + text.slice(middle + 1);
  const misread = withDigits(text);
  const words = Array.from(misread === text ? [] : dictionary.grams.startingWith(misread)).filter(
    word => text.length >= SHORTEST_MISREAD_START || dictionary.lengths[word] === text.length,
  );
  const swappedWord = swapped === text ? 0 : dictionary.find(swapped);
  if (swappedWord) words.push(swappedWord);
  for (const candidates of sharingHalf) {
    for (let at = 0; at < candidates.length; at++) {
      if (Math.abs(dictionary.lengths[candidates[at]] - text.length) > 1) continue;
      const other = dictionary.texts[candidates[at]];
      if (isSlipsApart(text, other, 1) && /\d/.test(other)) words.push(candidates[at]);
    }
  }
  return words.length > 0 ? [newGroup(index, words, NEAR_QUALITY, match)] : [];
}

/** For each term, the words that are one slip from the part number that it is or belongs to. */
export function nearPartNumbers(
  index: WordIndex,
  { bare }: ParsedQuery,
  terms: ResolvedTerm[],
  hasMatches: boolean,
): WordGroup[][] {
  if (terms.length === 1)
    return [nearGroups(index, bare, terms[0].term.isSize ? 'partOfSku' : 'whole')];
  const mayBeOneCode = !hasMatches && terms.length <= MOST_TERMS_OF_A_CODE;
  const whole = mayBeOneCode ? nearGroups(index, bare, 'partOfSku') : [];
  return terms.map(({ term, groups }) => {
    const isUnknown = term.kind === 'code' && groups.every(group => group.quality < NEAR_QUALITY);
    return isUnknown ? [...whole, ...nearGroups(index, term.text, 'whole')] : whole;
  });
}
