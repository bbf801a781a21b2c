import { isAtomToken, wordOfToken } from '../store/packed';
import type { WordIndex } from '../store/WordIndex';
import { phraseGradeAt } from './gradePhrase';
import type { Matches } from './gather';
import type { Phrase } from './phrases';
import type { ResolvedTerm } from './resolve';
import { Scratch } from './Scratch';

const CLOSENESS_WORTH = 0.22;
/** A match inside a word or a number says nothing about the words around it. */
const LEAST_QUALITY = 0.5;
/** By distance in words: in the typed order, and the other way round. */
const IN_ORDER = [1, 1, 0.7, 0.5, 0.35, 0.25];
const REVERSED = [1, 0.55, 0.4, 0.25];
const FAR = -100;

const termScratch = new Scratch(new Int32Array(0));
const seenAtScratch = new Scratch(new Int32Array(0));
const closestScratch = new Scratch(new Float64Array(0));

/** Adds a bonus to the matches at these positions for typed neighbours that stand close together. */
export function rewardCloseness(
  { tokens, dictionary }: WordIndex,
  terms: ResolvedTerm[],
  { slots, scores }: Matches,
  positions: readonly number[],
): void {
  const termsOfWord = termScratch.sized(dictionary.texts.length);
  const groups = terms.map(term => term.groups.filter(group => group.quality >= LEAST_QUALITY));
  groups.forEach((ofTerm, term) => {
    for (const { words } of ofTerm) {
      for (let at = 0; at < words.length; at++) termsOfWord[words[at]] |= 1 << term;
    }
  });
  const phrases: { term: number; phrase: Phrase }[] = [];
  terms.forEach((each, term) => {
    for (const phrase of each.phrases)
      if (phrase.anchors.postings > 0) phrases.push({ term, phrase });
  });
  const { values, starts, lengths } = tokens;
  const seenAt = seenAtScratch.sized(terms.length + 1);
  // Entry n is for terms n - 1 and n.
  const closest = closestScratch.sized(terms.length + 1);

  for (const match of positions) {
    // `fill` costs more to call than this takes.
    for (let term = 0; term <= terms.length; term++) {
      seenAt[term] = FAR;
      closest[term] = 0;
    }
    let position = 0;
    for (let at = starts[slots[match]], end = at + lengths[slots[match]]; at < end; at++) {
      const word = wordOfToken(values[at]);
      // The name ends here.
      if (word === 0) break;
      if (isAtomToken(values[at])) position++;
      let hits = termsOfWord[word];
      let inPhrase = 0;
      for (let each = 0; each < phrases.length; each++) {
        const { term, phrase } = phrases[each];
        if (phrase.leading[0] === word && phraseGradeAt(values, at, end, phrase) > 0) {
          inPhrase |= 1 << term;
        }
      }
      for (hits |= inPhrase; hits !== 0; hits &= hits - 1) {
        const term = 31 - Math.clz32(hits & -hits);
        const after = term > 0 ? Math.max(0, position - seenAt[term - 1]) : IN_ORDER.length;
        const before = Math.max(0, position - seenAt[term + 1]);
        if (after < IN_ORDER.length) closest[term] = Math.max(closest[term], IN_ORDER[after]);
        if (before < REVERSED.length) {
          closest[term + 1] = Math.max(closest[term + 1], REVERSED[before]);
        }
        seenAt[term] = position + ((inPhrase >> term) & 1);
      }
    }
    let sum = 0;
    for (let pair = 1; pair < terms.length; pair++) sum += closest[pair];
    scores[match] += (CLOSENESS_WORTH * sum) / (terms.length - 1);
  }

  for (const ofTerm of groups) {
    for (const { words } of ofTerm) {
      for (let at = 0; at < words.length; at++) termsOfWord[words[at]] = 0;
    }
  }
}
