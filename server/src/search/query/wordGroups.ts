import type { Dictionary } from '../store/Dictionary';
import type { WordIndex, WordList } from '../store/WordIndex';
import { germanSingularOf, isSameWord, meaningOf } from '../text/meaning';
import type { Reading } from '../text/queryTerms';
import { KEY_MARK } from '../text/units';

/** Dictionary words that match a term equally well. */
export interface WordGroup extends WordList {
  quality: number;
  /** `part` if the words merely hold the term, and `partOfSku` if that counts only in a SKU. */
  match: 'whole' | 'part' | 'partOfSku';
  /** Under one key the words are always the same, until the index is next written. */
  key: string | undefined;
}

export function newGroup(
  index: WordIndex,
  words: ArrayLike<number>,
  quality: number,
  match: WordGroup['match'] = 'whole',
  key?: string,
): WordGroup {
  return { words, postings: index.listOf(words).postings, quality, match, key };
}

export const Quality = {
  otherSpelling: 0.97,
  kin: 0.72,
  wordStart: 0.58,
  insideWord: 0.3,
  /** A long word inside another is no accident: "driver" in "screwdriver". */
  insideCompound: 0.48,
  numberStart: 0.36,
  insideNumber: 0.2,
  startOfSku: 0.8,
  insideSku: 0.6,
};
const SHORTEST_IN_COMPOUND = 5;
const SHORTEST_COMPOUND_FRONT = 3;

function wholeWords(dictionary: Dictionary, text: string): { same: number[]; kin: number[] } {
  const meaning = meaningOf(text);
  const found = { same: [] as number[], kin: [] as number[] };
  for (const word of meaning ? dictionary.withMeaning(meaning) : []) {
    const other = dictionary.texts[word];
    if (other !== text) found[isSameWord(text, other) ? 'same' : 'kin'].push(word);
  }
  const singular = dictionary.find(germanSingularOf(text) ?? '');
  if (singular) found.kin.push(singular);
  return found;
}

/** "Flügelmutter" for "Muttern": a German compound ends in its noun. "Planter" is no lantern. */
function compoundsOf({ grams, texts }: Dictionary, singular: string): number[] {
  const shortest = singular.length + SHORTEST_COMPOUND_FRONT;
  return Array.from(grams.holding(singular)).filter(
    word => texts[word].length >= shortest && texts[word].endsWith(singular),
  );
}

/** The word itself, its plural or singular, and its other spellings. */
export function sameWords(dictionary: Dictionary, text: string): number[] {
  const { same } = wholeWords(dictionary, text);
  const exact = dictionary.find(text);
  return exact ? [exact, ...same] : same;
}

export function groupsOf(index: WordIndex, reading: Reading & { text: string }): WordGroup[] {
  const { dictionary } = index;
  const { text, match } = reading;
  const groups: WordGroup[] = [];
  const add = (
    words: ArrayLike<number>,
    quality: number,
    as?: WordGroup['match'],
    key?: string,
  ): void => {
    if (words.length > 0) groups.push(newGroup(index, words, quality * reading.quality, as, key));
  };
  if (match === 'partOfSku') {
    add(dictionary.grams.startingWith(text), Quality.startOfSku, match);
    add(dictionary.grams.holding(text), Quality.insideSku, match);
    return groups;
  }
  const exact = dictionary.find(text);
  if (exact) add([exact], 1, 'whole', `is ${text}`);
  if (text.startsWith(KEY_MARK)) return groups;
  const { same, kin } = wholeWords(dictionary, text);
  add(same, Quality.otherSpelling);
  if (match === 'whole') return groups;
  add(kin, Quality.kin);
  // 12 is no closer to 120 than to any other number, while "dril" is most of "drill".
  const isNumber = /\d$/.test(text);
  add(
    dictionary.grams.startingWith(text),
    isNumber || text.length === 1 ? Quality.numberStart : Quality.wordStart,
    'part',
    `starts ${text}`,
  );
  if (match === 'part' && text.length > 1) {
    const inWord = text.length < SHORTEST_IN_COMPOUND ? Quality.insideWord : Quality.insideCompound;
    add(
      dictionary.grams.holding(text),
      isNumber ? Quality.insideNumber : inWord,
      'part',
      `holds ${text}`,
    );
    const singular = germanSingularOf(text);
    if (singular) add(compoundsOf(dictionary, singular), Quality.insideCompound, 'part');
  }
  return groups;
}
