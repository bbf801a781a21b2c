import type { ProductIndex } from '../store/ProductIndex';
import { type Field, FULL_GRADE, UNMATCHED } from './grade';
import { gradeTerm } from './gradeTerm';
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

const slotScratch = new Scratch(new Int32Array(0));
const scoreScratch = new Scratch(new Float64Array(0));
const gradeScratch = new Scratch(new Uint8Array(0));
const missedWordScratch = new Scratch(new Uint8Array(0));
const missedWeightScratch = new Scratch(new Float64Array(0));

export function noMatches({ size }: ProductIndex): Matches {
  return { count: 0, slots: slotScratch.sized(size), scores: scoreScratch.sized(size) };
}

/** By position in the field: what each product has missed so far, beside what it may miss. */
interface Misses extends Tolerance {
  words: Uint8Array;
  weights: Float64Array;
}

/** Adds each product's grade to its score, and drops those without one. */
function keepGraded(field: Field, scores: Float64Array, weight: number): void {
  const { grades, slots, count } = field;
  const worth = weight / FULL_GRADE;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const grade = grades[slot];
    if (grade === UNMATCHED) grades[slot] = 0;
    else {
      grades[slot] = UNMATCHED;
      scores[kept] = scores[at] + grade * worth;
      slots[kept++] = slot;
    }
  }
  field.count = kept;
}

/** The same, but a product without a grade stays unless it now misses too much. */
function keepTolerated(field: Field, scores: Float64Array, weight: number, misses: Misses): void {
  const { grades, slots, count } = field;
  const { words, weights, missedWords, missedWeight } = misses;
  const worth = weight / FULL_GRADE;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const grade = grades[slot];
    if (grade !== UNMATCHED) {
      scores[kept] = scores[at] + grade * worth;
      words[kept] = words[at];
      weights[kept] = weights[at];
    } else if (words[at] < missedWords || weights[at] + weight <= missedWeight) {
      scores[kept] = scores[at];
      words[kept] = words[at] + 1;
      weights[kept] = weights[at] + weight;
    } else {
      grades[slot] = 0;
      continue;
    }
    grades[slot] = UNMATCHED;
    slots[kept++] = slot;
  }
  field.count = kept;
}

/** Adds each product's grade, if it has one, to its score. */
function addGrades({ grades, slots, count }: Field, scores: Float64Array, weight: number): void {
  const worth = weight / FULL_GRADE;
  for (let at = 0; at < count; at++) {
    if (grades[slots[at]] === UNMATCHED) continue;
    scores[at] += grades[slots[at]] * worth;
    grades[slots[at]] = UNMATCHED;
  }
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

function openField(index: ProductIndex, { slots }: Matches): Field {
  return { grades: gradeScratch.sized(index.size), slots, count: 0, isOpen: true };
}

const rarestFirst = (terms: ResolvedTerm[]): ResolvedTerm[] =>
  terms.length > 1 ? terms.toSorted((a, b) => a.cost - b.cost) : terms;

export const weightOf = (terms: ResolvedTerm[]): number =>
  terms.reduce((sum, term) => sum + term.weight, 0);

/**
 * The products that match every term, archived ones too, each scored about 0 to 1 by how well.
 * The rarest term finds them, and the others only narrow the field.
 */
export function gather(index: ProductIndex, terms: ResolvedTerm[]): Matches {
  const matches = noMatches(index);
  const field = openField(index, matches);
  const totalWeight = weightOf(terms);
  for (const term of rarestFirst(terms)) {
    gradeTerm(index, term, field);
    if (field.isOpen) {
      sortIfLarge(field);
      matches.scores.fill(0, 0, field.count);
      field.isOpen = false;
    }
    keepGraded(field, matches.scores, term.weight / totalWeight);
    if (field.count === 0) break;
  }
  dismiss(field);
  matches.count = field.count;
  return matches;
}

/** The same for products that miss some terms. */
export function gatherLoosely(
  index: ProductIndex,
  terms: ResolvedTerm[],
  { missedWords, missedWeight }: Tolerance,
): Matches {
  const matches = noMatches(index);
  const { scores } = matches;
  const field = openField(index, matches);
  const words = missedWordScratch.sized(index.size);
  const weights = missedWeightScratch.sized(index.size);
  const misses = { words, weights, missedWords, missedWeight };
  const totalWeight = weightOf(terms);
  // What a product that joins now has missed.
  let wordsSoFar = 0;
  let weightSoFar = 0;
  for (const term of rarestFirst(terms)) {
    field.isOpen = wordsSoFar <= missedWords || weightSoFar <= missedWeight;
    if (!field.isOpen && field.count === 0) break;
    const earlier = field.count;
    gradeTerm(index, term, field);
    if (earlier === 0) sortIfLarge(field);
    scores.fill(0, earlier, field.count);
    words.fill(wordsSoFar, earlier, field.count);
    weights.fill(weightSoFar, earlier, field.count);
    const weight = term.weight / totalWeight;
    keepTolerated(field, scores, weight, misses);
    wordsSoFar++;
    weightSoFar += weight;
  }
  dismiss(field);
  matches.count = field.count;
  return matches;
}

/** Adds to the scores of the matches that also match a hint, by its share of `totalWeight`. */
export function rewardHints(
  index: ProductIndex,
  matches: Matches,
  hints: ResolvedTerm[],
  totalWeight: number,
): void {
  if (hints.length === 0) return;
  const { count, slots, scores } = matches;
  const grades = gradeScratch.sized(index.size);
  const field = { grades, slots, count, isOpen: false };
  for (let at = 0; at < count; at++) grades[slots[at]] = UNMATCHED;
  for (const hint of hints) {
    gradeTerm(index, hint, field);
    addGrades(field, scores, hint.weight / totalWeight);
  }
  dismiss(field);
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
