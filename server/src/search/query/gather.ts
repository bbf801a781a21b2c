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
interface Tolerance {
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

function noMatches({ size }: ProductIndex): Matches {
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
  const anywhere = term.groups.filter(group => group.match !== 'partOfSku');
  if (readsTokens) gradeByTokens(words, anywhere, field);
  for (const group of term.groups) {
    if (!readsTokens || group.match === 'partOfSku') gradeByPostings(words, group, field);
  }
  for (const phrase of term.phrases) gradeByPhrase(words, phrase, field);
}

/** What each product in the field has scored and missed so far, and what it may miss. */
interface Standings extends Tolerance {
  scores: Float64Array;
  wordsMissed: Uint8Array;
  weightMissed: Float64Array;
}

/** Scores the field for a term, drops those that now miss too much, and counts the rest. */
function settle(
  field: Field,
  standings: Standings,
  gain: number,
  words: number,
  weight: number,
): number {
  const { grades, slots, count } = field;
  const { scores, wordsMissed, weightMissed, missedWords, missedWeight } = standings;
  const worth = gain / FULL_GRADE;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const grade = grades[slot];
    if (grade !== UNMATCHED) {
      scores[kept] = scores[at] + grade * worth;
      wordsMissed[kept] = wordsMissed[at];
      weightMissed[kept] = weightMissed[at];
    } else if (
      wordsMissed[at] + words <= missedWords ||
      weightMissed[at] + weight <= missedWeight
    ) {
      scores[kept] = scores[at];
      wordsMissed[kept] = wordsMissed[at] + words;
      weightMissed[kept] = weightMissed[at] + weight;
    } else {
      grades[slot] = 0;
      continue;
    }
    grades[slot] = UNMATCHED;
    slots[kept++] = slot;
  }
  return kept;
}

/** In slot order, every later pass reads its columns from start to end, which is much quicker. */
function sortIfLarge({ grades, slots, count }: Field): void {
  if (count < grades.length / 16) return;
  for (let slot = 0, at = 0; at < count; slot++) {
    slots[at] = slot;
    // Adds 1 unless the grade is 0, without a branch to mispredict.
    at += (grades[slot] + 255) >> 8;
  }
}

function dismiss({ grades, slots, count }: Field): void {
  // Clearing it all is quicker than clearing more than a few one by one.
  if (count > grades.length / 64) grades.fill(0);
  else for (let at = 0; at < count; at++) grades[slots[at]] = 0;
}

/**
 * The products that match the terms, archived ones too, each scored about 0 to 1 by how well.
 * It starts with the rarest term, and later terms only narrow the field once nothing new can join.
 * Hints only add to the scores.
 */
export function gather(
  index: ProductIndex,
  terms: ResolvedTerm[],
  { missedWords, missedWeight } = EVERY_TERM,
  hints: ResolvedTerm[] = [],
): Matches {
  const { slots, scores } = noMatches(index);
  const wordsMissed = missedWordScratch.sized(index.size);
  const weightMissed = missedWeightScratch.sized(index.size);
  const standings = { scores, wordsMissed, weightMissed, missedWords, missedWeight };
  const field: Field = { grades: gradeScratch.sized(index.size), slots, count: 0, isOpen: true };
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  // What a product that joins now has missed.
  let wordsSoFar = 0;
  let weightSoFar = 0;
  for (const term of terms.toSorted((a, b) => a.cost - b.cost)) {
    field.isOpen = wordsSoFar <= missedWords || weightSoFar <= missedWeight;
    if (!field.isOpen && field.count === 0) break;
    const earlier = field.count;
    gradeTerm(index, term, field);
    if (earlier === 0) sortIfLarge(field);
    scores.fill(0, earlier, field.count);
    wordsMissed.fill(wordsSoFar, earlier, field.count);
    weightMissed.fill(weightSoFar, earlier, field.count);
    const weight = term.weight / totalWeight;
    field.count = settle(field, standings, weight, 1, weight);
    wordsSoFar++;
    weightSoFar += weight;
  }
  field.isOpen = false;
  for (const hint of hints) {
    gradeTerm(index, hint, field);
    settle(field, standings, hint.weight / totalWeight, 0, 0);
  }
  dismiss(field);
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
