import type { ProductIndex } from '../store/ProductIndex';
import {
  type Field,
  FULL_GRADE,
  gradeByPhrase,
  gradeByPostings,
  gradeByTokens,
  UNMATCHED,
} from './grade';
import type { ResolvedTerm } from './resolve';
import { Scratch } from './Scratch';

/** Products with their scores, side by side. The arrays are reused by the next gathering. */
export interface Matches {
  count: number;
  slots: Int32Array;
  scores: Float64Array;
}

/** A product stays in the running while what it misses is within either bound. */
export interface Tolerance {
  missedWords: number;
  /** As a share of all the terms' weight. */
  missedWeight: number;
}

const EVERY_TERM: Tolerance = { missedWords: -1, missedWeight: 0 };
/** Reading one product's words costs about as much as this many postings. */
const POSTINGS_PER_PRODUCT = 60;
const POSTINGS_PER_WORD = 1;

const slotScratch = new Scratch(new Int32Array(0));
const scoreScratch = new Scratch(new Float64Array(0));
const gradeScratch = new Scratch(new Uint8Array(0));
const missedWordScratch = new Scratch(new Uint8Array(0));
const missedWeightScratch = new Scratch(new Float64Array(0));

export function noMatches({ size }: ProductIndex): Matches {
  return { count: 0, slots: slotScratch.sized(size), scores: scoreScratch.sized(size) };
}

export function allProducts(index: ProductIndex): Matches {
  const { slots, scores } = noMatches(index);
  for (let slot = 0; slot < index.size; slot++) slots[slot] = slot;
  return { count: index.size, slots, scores: scores.fill(0, 0, index.size) };
}

function gradeTerm({ words }: ProductIndex, term: ResolvedTerm, field: Field): void {
  const wordCount = term.groups.reduce((sum, group) => sum + group.words.length, 0);
  const tokenCost = field.count * POSTINGS_PER_PRODUCT + wordCount * POSTINGS_PER_WORD;
  const readsTokens = !field.isOpen && tokenCost < term.cost;
  const anywhere = term.groups.filter(group => !group.onlyInSku);
  if (readsTokens) gradeByTokens(words, anywhere, field);
  for (const group of term.groups) {
    if (!readsTokens || group.onlyInSku) gradeByPostings(words, group, field);
  }
  for (const phrase of term.phrases) gradeByPhrase(words, phrase, field);
}

/**
 * The products that match the terms, archived ones too, each scored about 0 to 1 by how well.
 * It starts with the rarest term, and later terms only narrow the field once nothing new can join.
 */
export function gather(
  index: ProductIndex,
  terms: ResolvedTerm[],
  tolerance = EVERY_TERM,
): Matches {
  const { slots, scores } = noMatches(index);
  const grades = gradeScratch.sized(index.size);
  const missedWords = missedWordScratch.sized(index.size);
  const missedWeight = missedWeightScratch.sized(index.size);
  const field: Field = { grades, slots, count: 0, isOpen: true };
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  const { missedWords: wordBound, missedWeight: weightBound } = tolerance;
  // What a product that joins now has missed.
  let wordsSoFar = 0;
  let weightSoFar = 0;
  for (const term of terms.toSorted((a, b) => a.cost - b.cost)) {
    field.isOpen = wordsSoFar <= wordBound || weightSoFar <= weightBound;
    if (!field.isOpen && field.count === 0) break;
    const earlier = field.count;
    gradeTerm(index, term, field);
    const words = term.term.kind === 'filler' ? 0 : 1;
    const weight = term.weight / totalWeight;
    const worth = weight / FULL_GRADE;
    let kept = 0;
    for (let at = 0; at < field.count; at++) {
      const slot = slots[at];
      const grade = grades[slot];
      let score = at < earlier ? scores[at] : 0;
      let lostWords = at < earlier ? missedWords[at] : wordsSoFar;
      let lostWeight = at < earlier ? missedWeight[at] : weightSoFar;
      if (grade !== UNMATCHED) score += grade * worth;
      else {
        lostWords += words;
        lostWeight += weight;
        if (lostWords > wordBound && lostWeight > weightBound) {
          grades[slot] = 0;
          continue;
        }
      }
      grades[slot] = UNMATCHED;
      slots[kept] = slot;
      scores[kept] = score;
      missedWords[kept] = lostWords;
      missedWeight[kept++] = lostWeight;
    }
    field.count = kept;
    wordsSoFar += words;
    weightSoFar += weight;
  }
  for (let at = 0; at < field.count; at++) grades[slots[at]] = 0;
  return { count: field.count, slots, scores };
}

/** Keeps the matches whose slots pass. */
export function keepMatches(matches: Matches, passes: (slot: number) => boolean): void {
  const { slots, scores } = matches;
  let kept = 0;
  for (let at = 0; at < matches.count; at++) {
    if (!passes(slots[at])) continue;
    slots[kept] = slots[at];
    scores[kept++] = scores[at];
  }
  matches.count = kept;
}
