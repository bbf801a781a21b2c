import { isAtomToken, placeOfToken, slotOfPosting, wordOfToken } from '../store/packed';
import type { WordIndex } from '../store/WordIndex';
import { Place } from '../text/productWords';
import { emptySet, type Field, holds, include, type SlotSet } from './Field';
import { FULL_GRADE, gradeOf, highestGrade, POSTINGS_PER_PRODUCT, readingCost } from './grade';
import type { Phrase } from './phrases';
import { Scratch } from './Scratch';

const candidateScratch = new Scratch(new Int32Array(0));
const holderScratch = new Scratch(new Int32Array(0));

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
  const { grades, members } = field;
  const { values } = tokens;
  const first = phrase.leading[0];
  for (let at = tokens.starts[slot], end = at + tokens.lengths[slot]; at < end; at++) {
    if (wordOfToken(values[at]) !== first) continue;
    const grade = phraseGradeAt(values, at, end, phrase);
    if (grade <= grades[slot]) continue;
    grades[slot] = grade;
    if (!holds(members, slot)) field.slots[field.count++] = slot;
    include(members, slot);
  }
}

/** The products that hold an anchor, and that the phrase could lift. */
function candidatesOf({ postings }: WordIndex, phrase: Phrase, field: Field): Int32Array {
  const { values, starts, lengths } = postings;
  const { words } = phrase.anchors;
  const { grades, members, isOpen } = field;
  const ceiling = Math.min(FULL_GRADE, highestGrade(phrase.bestQuality));
  const candidates = candidateScratch.sized(phrase.anchors.postings);
  let count = 0;
  for (let each = 0; each < words.length; each++) {
    for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
      const slot = slotOfPosting(values[at]);
      if ((isOpen || holds(members, slot)) && grades[slot] < ceiling) candidates[count++] = slot;
    }
  }
  return candidates.subarray(0, count);
}

function holdersOf({ postings }: WordIndex, words: ArrayLike<number>, size: number): SlotSet {
  const { values, starts, lengths } = postings;
  const holders = emptySet(holderScratch, size);
  for (let each = 0; each < words.length; each++) {
    for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
      include(holders, slotOfPosting(values[at]));
    }
  }
  return holders;
}

export function gradeByPhrase(index: WordIndex, phrase: Phrase, field: Field): void {
  if (phrase.anchors.postings === 0) return;
  const candidates = candidatesOf(index, phrase, field);
  const { partners } = phrase;
  const isWorthSifting = readingCost(partners) < candidates.length * POSTINGS_PER_PRODUCT;
  const holders = isWorthSifting ? holdersOf(index, partners.words, field.grades.length) : null;
  for (let at = 0; at < candidates.length; at++) {
    const slot = candidates[at];
    if (holders === null || holds(holders, slot)) gradePhraseIn(index, phrase, slot, field);
  }
}
