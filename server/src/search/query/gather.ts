import type { ProductIndex } from '../store/ProductIndex';
import { admit, type Field, fieldOf } from './Field';
import { FULL_GRADE } from './grade';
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
const missedWordScratch = new Scratch(new Uint8Array(0));
const missedWeightScratch = new Scratch(new Float64Array(0));

export function noMatches({ size }: ProductIndex): Matches {
  // A field writes one slot past its end.
  return { count: 0, slots: slotScratch.sized(size + 1), scores: scoreScratch.sized(size) };
}

/** By position in the field: what each product has missed so far, beside what it may miss. */
interface Misses extends Tolerance {
  words: Uint8Array;
  weights: Float64Array;
}

/** Adds each product's grade to its score, and drops those without one. */
function keepGraded(field: Field, scores: Float64Array, weight: number): void {
  const { grades, members, slots, count } = field;
  const worth = weight / FULL_GRADE;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const grade = grades[slot];
    if (grade === 0) members[slot >> 5] ^= 1 << slot;
    else {
      grades[slot] = 0;
      scores[kept] = scores[at] + grade * worth;
      slots[kept++] = slot;
    }
  }
  field.count = kept;
}

/** The same, but a product without a grade stays unless it now misses too much. */
function keepTolerated(field: Field, scores: Float64Array, weight: number, misses: Misses): void {
  const { grades, members, slots, count } = field;
  const { words, weights, missedWords, missedWeight } = misses;
  const worth = weight / FULL_GRADE;
  let kept = 0;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    const grade = grades[slot];
    if (grade !== 0) {
      grades[slot] = 0;
      words[kept] = words[at];
      weights[kept] = weights[at];
    } else if (words[at] < missedWords || weights[at] + weight <= missedWeight) {
      words[kept] = words[at] + 1;
      weights[kept] = weights[at] + weight;
    } else {
      members[slot >> 5] ^= 1 << slot;
      continue;
    }
    scores[kept] = scores[at] + grade * worth;
    slots[kept++] = slot;
  }
  field.count = kept;
}

/** Adds each product's grade, if it has one, to its score. */
function addGrades({ grades, slots, count }: Field, scores: Float64Array, weight: number): void {
  const worth = weight / FULL_GRADE;
  for (let at = 0; at < count; at++) {
    scores[at] += grades[slots[at]] * worth;
    grades[slots[at]] = 0;
  }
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
  const field = fieldOf(index.size, matches.slots, 0);
  const totalWeight = weightOf(terms);
  for (const term of rarestFirst(terms)) {
    if (field.count > 0) gradeTerm(index.words, term, field);
    else {
      admit(field, () => gradeTerm(index.words, term, field));
      matches.scores.fill(0, 0, field.count);
    }
    keepGraded(field, matches.scores, term.weight / totalWeight);
    if (field.count === 0) break;
  }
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
  const field = fieldOf(index.size, matches.slots, 0);
  const words = missedWordScratch.sized(index.size);
  const weights = missedWeightScratch.sized(index.size);
  const misses = { words, weights, missedWords, missedWeight };
  const totalWeight = weightOf(terms);
  // What a product that joins now has missed.
  let wordsSoFar = 0;
  let weightSoFar = 0;
  for (const term of rarestFirst(terms)) {
    const earlier = field.count;
    if (wordsSoFar <= missedWords || weightSoFar <= missedWeight) {
      admit(field, () => gradeTerm(index.words, term, field));
    } else if (earlier > 0) gradeTerm(index.words, term, field);
    scores.fill(0, earlier, field.count);
    words.fill(wordsSoFar, earlier, field.count);
    weights.fill(weightSoFar, earlier, field.count);
    const weight = term.weight / totalWeight;
    keepTolerated(field, scores, weight, misses);
    wordsSoFar++;
    weightSoFar += weight;
  }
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
  const field = fieldOf(index.size, slots, count);
  for (const hint of hints) {
    gradeTerm(index.words, hint, field);
    addGrades(field, scores, hint.weight / totalWeight);
  }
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
