import {
  isAtomToken,
  placeOfPosting,
  placeOfToken,
  slotOfPosting,
  wordOfToken,
} from '../store/packed';
import type { WordIndex } from '../store/WordIndex';
import { Place } from '../text/productWords';
import type { Phrase } from './phrases';
import { Scratch } from './Scratch';
import type { WordGroup } from './wordGroups';

/**
 * A grade says how well one product matches one term, and fits a byte. 0 is out of the running,
 * 1 is in it but not matched, and FULL_GRADE is a whole word in the name.
 */
export const UNMATCHED = 1;
export const FULL_GRADE = 200;

const placeWorth: Record<keyof typeof Place, number> = {
  kind: 1.22,
  head: 1.1,
  name: 1,
  brand: 1,
  detail: 0.72,
  category: 0.72,
  fragment: 0.6,
  sku: 0.9,
};
const gradeByPlace = new Float64Array(8);
for (const [name, place] of Object.entries(Place)) {
  gradeByPlace[place] = placeWorth[name as keyof typeof Place] * FULL_GRADE;
}

const gradeOf = (quality: number, place: number): number => (quality * gradeByPlace[place]) | 0;

export const highestGrade = (quality: number): number => gradeOf(quality, Place.kind);

/** The products in the running, and each one's grade for the term at hand. */
export interface Field {
  /** By slot. */
  grades: Uint8Array;
  slots: Int32Array;
  count: number;
  /** Whether a product that matches this term may still join. */
  isOpen: boolean;
}

const groupGrades = new Uint8Array(8);

export function gradeByPostings({ postings }: WordIndex, group: WordGroup, field: Field): void {
  const { values, starts, lengths } = postings;
  const { grades, slots, isOpen } = field;
  const { words, quality } = group;
  const onlyInSku = group.match === 'partOfSku';
  let { count } = field;
  for (let place = 0; place < 8; place++) {
    groupGrades[place] = onlyInSku && place !== Place.sku ? 0 : gradeOf(quality, place);
  }
  for (let each = 0; each < words.length; each++) {
    const start = starts[words[each]];
    for (let at = start, end = start + lengths[words[each]]; at < end; at++) {
      const slot = slotOfPosting(values[at]);
      const before = grades[slot];
      if (before === 0 && !isOpen) continue;
      const grade = groupGrades[placeOfPosting(values[at])];
      if (grade <= before) continue;
      if (before === 0) slots[count++] = slot;
      grades[slot] = grade;
    }
  }
  field.count = count;
}

const wordQualities = new Scratch(new Uint8Array(0));

/** The same result by reading each product's own words, which is quicker when few are left. */
export function gradeByTokens(index: WordIndex, groups: WordGroup[], field: Field): void {
  const { values, starts, lengths } = index.tokens;
  const { grades, slots, count } = field;
  const groupOfWord = wordQualities.sized(index.dictionary.texts.length);
  const worstFirst = groups.toSorted((a, b) => a.quality - b.quality);
  const mark = (words: ArrayLike<number>, value: number): void => {
    for (let at = 0; at < words.length; at++) groupOfWord[words[at]] = value;
  };
  worstFirst.forEach(({ words }, at) => mark(words, at + 1));
  for (let each = 0; each < count; each++) {
    const slot = slots[each];
    for (let at = starts[slot], end = at + lengths[slot]; at < end; at++) {
      const group = groupOfWord[wordOfToken(values[at])];
      if (group === 0) continue;
      const grade = gradeOf(worstFirst[group - 1].quality, placeOfToken(values[at]));
      if (grade > grades[slot]) grades[slot] = grade;
    }
  }
  for (const { words } of groups) mark(words, 0);
}

/** The grade of the phrase if it starts at this token, or else 0. */
export function phraseGradeAt(
  tokens: Int32Array,
  start: number,
  end: number,
  phrase: Phrase,
): number {
  const { leading } = phrase;
  let matched = 0;
  for (let at = start; at < end; at++) {
    if (!isAtomToken(tokens[at])) continue;
    const word = wordOfToken(tokens[at]);
    if (matched === leading.length) {
      const place = placeOfToken(tokens[at]);
      // Together the fragments of a part number are a word of the name.
      return gradeOf(phrase.qualityOfLast(word), place === Place.fragment ? Place.name : place);
    }
    if (word !== leading[matched++]) break;
  }
  return 0;
}

function gradePhraseIn({ tokens }: WordIndex, phrase: Phrase, slot: number, field: Field): void {
  const { grades } = field;
  const { values } = tokens;
  const first = phrase.leading[0];
  for (let at = tokens.starts[slot], end = at + tokens.lengths[slot]; at < end; at++) {
    if (wordOfToken(values[at]) !== first) continue;
    const grade = phraseGradeAt(values, at, end, phrase);
    if (grade <= grades[slot]) continue;
    if (grades[slot] === 0) field.slots[field.count++] = slot;
    grades[slot] = grade;
  }
}

export function gradeByPhrase(index: WordIndex, phrase: Phrase, field: Field): void {
  const { values, starts, lengths } = index.postings;
  const { anchors } = phrase;
  const { grades, isOpen } = field;
  for (let each = 0; each < anchors.length; each++) {
    for (let at = starts[anchors[each]], end = at + lengths[anchors[each]]; at < end; at++) {
      const slot = slotOfPosting(values[at]);
      if (grades[slot] < FULL_GRADE && (isOpen || grades[slot] !== 0)) {
        gradePhraseIn(index, phrase, slot, field);
      }
    }
  }
}
