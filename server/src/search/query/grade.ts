import { placeOfPosting, placeOfToken, slotOfPosting, wordOfToken } from '../store/packed';
import type { WordIndex, WordList } from '../store/WordIndex';
import { Place } from '../text/productWords';
import { type Field, holds, include } from './Field';
import { Scratch } from './Scratch';
import type { WordGroup } from './wordGroups';

/**
 * A grade says how well one product matches one term, and fits a byte. 0 is not at all, and
 * FULL_GRADE is a whole word in the name.
 */
export const FULL_GRADE = 200;

/** Reading one product's words costs about as much as this many postings. */
export const POSTINGS_PER_PRODUCT = 100;
/** And finding a word's postings this many. */
const POSTINGS_PER_WORD = 9;

/** In postings. */
export const readingCost = ({ words, postings }: WordList): number =>
  postings + words.length * POSTINGS_PER_WORD;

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
const gradeByPlace = new Uint8Array(8);
for (const [name, place] of Object.entries(Place)) {
  gradeByPlace[place] = Math.round(placeWorth[name as keyof typeof Place] * FULL_GRADE);
}

export const gradeOf = (quality: number, place: number): number =>
  (quality * gradeByPlace[place]) | 0;

export const highestGrade = (quality: number): number => gradeOf(quality, Place.kind);

/** `Math.max` without a branch to mispredict. */
export const higherOf = (one: number, other: number): number =>
  one - ((one - other) & ((one - other) >> 31));

function gradeJoiners(
  { postings }: WordIndex,
  words: ArrayLike<number>,
  byPlace: Uint8Array,
  field: Field,
): void {
  const { values, starts, lengths } = postings;
  const { grades, members, slots } = field;
  let { count } = field;
  for (let each = 0; each < words.length; each++) {
    for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
      const posting = values[at];
      const slot = slotOfPosting(posting);
      grades[slot] = higherOf(grades[slot], byPlace[placeOfPosting(posting)]);
      // Listed each time and counted only the first, again without a branch.
      slots[count] = slot;
      count += ~(members[slot >> 5] >> slot) & 1;
      include(members, slot);
    }
  }
  field.count = count;
}

function gradeMembers(
  { postings }: WordIndex,
  words: ArrayLike<number>,
  byPlace: Uint8Array,
  field: Field,
): void {
  const { values, starts, lengths } = postings;
  const { grades, members } = field;
  for (let each = 0; each < words.length; each++) {
    for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
      const slot = slotOfPosting(values[at]);
      if (!holds(members, slot)) continue;
      const grade = byPlace[placeOfPosting(values[at])];
      if (grade > grades[slot]) grades[slot] = grade;
    }
  }
}

const groupGrades = new Uint8Array(8);

export function gradeByPostings(index: WordIndex, group: WordGroup, field: Field): void {
  const onlyInSku = group.match === 'partOfSku';
  for (let place = 0; place < 8; place++) {
    groupGrades[place] = onlyInSku && place !== Place.sku ? 0 : gradeOf(group.quality, place);
  }
  if (field.isOpen) gradeJoiners(index, group.words, groupGrades, field);
  else gradeMembers(index, group.words, groupGrades, field);
}

const groupScratch = new Scratch(new Uint8Array(0));

/** The same result by reading each product's own words, which is quicker when few are left. */
export function gradeByTokens(index: WordIndex, given: WordGroup[], field: Field): void {
  const { values, starts, lengths } = index.tokens;
  const { grades, slots, count } = field;
  const groups = given.toSorted((a, b) => b.quality - a.quality);
  const groupOfWord = groupScratch.sized(index.dictionary.texts.length);
  const mark = (words: ArrayLike<number>, value: number): void => {
    for (let at = 0; at < words.length; at++) groupOfWord[words[at]] = value;
  };
  for (let at = groups.length; at > 0; at--) mark(groups[at - 1].words, at);
  for (let each = 0; each < count; each++) {
    const slot = slots[each];
    for (let at = starts[slot], end = at + lengths[slot]; at < end; at++) {
      const group = groupOfWord[wordOfToken(values[at])];
      if (group === 0) continue;
      const grade = gradeOf(groups[group - 1].quality, placeOfToken(values[at]));
      if (grade > grades[slot]) grades[slot] = grade;
    }
  }
  for (const { words } of groups) mark(words, 0);
}
