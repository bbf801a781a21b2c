import type { Dictionary } from '../store/Dictionary';
import type { ProductIndex } from '../store/ProductIndex';
import type { WordIndex } from '../store/WordIndex';
import { germanSingularOf, isSameWord, meaningOf } from '../text/meaning';
import type { Reading, Term } from '../text/queryTerms';
import { KEY_MARK } from '../text/units';

/** Dictionary words that match a term equally well. */
export interface WordGroup {
  words: ArrayLike<number>;
  quality: number;
  /** `part` if the words merely hold the term, and `partOfSku` if that counts only in a SKU. */
  match: 'whole' | 'part' | 'partOfSku';
}

/** Words that match a term when they stand in a row. */
export interface Phrase {
  leading: number[];
  /** How well the phrase matches if it ends in this word; 0 for not at all. */
  qualityOfLast: (word: number) => number;
  /** Every product that holds the phrase holds one of these. */
  anchors: ArrayLike<number>;
}

export interface ResolvedTerm {
  term: Term;
  groups: WordGroup[];
  phrases: Phrase[];
  /** How many postings its words have. */
  cost: number;
  /** Higher for a rarer term. */
  weight: number;
}

const Quality = {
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
const weightByKind: Record<Term['kind'], number> = {
  word: 1,
  code: 1,
  number: 1,
  letter: 0.5,
  filler: 0.12,
};
const HEAD_WEIGHT = 1.25;
const LONGEST_JOINED_WORD = 30;

function postingCount({ postings }: WordIndex, words: ArrayLike<number>): number {
  let count = 0;
  for (let at = 0; at < words.length; at++) count += postings.lengths[words[at]];
  return count;
}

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

function groupsOf(dictionary: Dictionary, reading: Reading & { text: string }): WordGroup[] {
  const { text, match } = reading;
  const groups: WordGroup[] = [];
  const add = (
    words: ArrayLike<number>,
    quality: number,
    as: WordGroup['match'] = 'whole',
  ): void => {
    if (words.length > 0) groups.push({ words, quality: quality * reading.quality, match: as });
  };
  if (match === 'partOfSku') {
    add(dictionary.grams.startingWith(text), Quality.startOfSku, match);
    add(dictionary.grams.holding(text), Quality.insideSku, match);
    return groups;
  }
  const exact = dictionary.find(text);
  if (exact) add([exact], 1);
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
  );
  if (match === 'part' && text.length > 1) {
    const inWord = text.length < SHORTEST_IN_COMPOUND ? Quality.insideWord : Quality.insideCompound;
    add(dictionary.grams.holding(text), isNumber ? Quality.insideNumber : inWord, 'part');
    const singular = germanSingularOf(text);
    if (singular) add(compoundsOf(dictionary, singular), Quality.insideCompound, 'part');
  }
  return groups;
}

function newPhrase(
  index: WordIndex,
  leading: number[],
  lastWords: ArrayLike<number>,
  qualityOfLast: Phrase['qualityOfLast'],
): Phrase[] {
  if (lastWords.length === 0) return [];
  const { lengths } = index.postings;
  const rarest = leading.reduce((best, word) => (lengths[word] < lengths[best] ? word : best));
  const isLastRarer =
    lastWords.length < lengths[rarest] && postingCount(index, lastWords) < lengths[rarest];
  return [{ leading, qualityOfLast, anchors: isLastRarer ? lastWords : [rarest] }];
}

/** Finds "DW 745" for "dw745". */
function spacedPhrase(index: WordIndex, texts: string[], quality: number): Phrase[] {
  const { dictionary } = index;
  const last = texts[texts.length - 1];
  const leading = texts.slice(0, -1).map(text => dictionary.find(text) ?? 0);
  if (leading.length === 0 || leading.includes(0)) return [];
  return newPhrase(index, leading, dictionary.grams.startingWith(last), word => {
    const text = dictionary.texts[word];
    if (text === last) return quality * Quality.otherSpelling;
    return text.startsWith(last) ? quality * Quality.numberStart : 0;
  });
}

/** Finds "tool box" for "toolboxes". */
function splitPhrases(index: WordIndex, text: string): Phrase[] {
  const { dictionary } = index;
  const phrases: Phrase[] = [];
  for (let at = 2; at <= text.length - 2 && text.length <= LONGEST_JOINED_WORD; at++) {
    const first = dictionary.find(text.slice(0, at));
    if (!first) continue;
    const lastWords = sameWords(dictionary, text.slice(at));
    const qualityOfLast = (word: number): number =>
      lastWords.includes(word) ? Quality.otherSpelling : 0;
    phrases.push(...newPhrase(index, [first], lastWords, qualityOfLast));
  }
  return phrases;
}

/** The term with only these of its word groups. */
export function narrowedTo(
  words: WordIndex,
  term: ResolvedTerm,
  groups: WordGroup[],
): ResolvedTerm {
  const lists = [
    ...groups.map(group => group.words),
    ...term.phrases.map(({ anchors }) => anchors),
  ];
  return { ...term, groups, cost: lists.reduce((sum, list) => sum + postingCount(words, list), 0) };
}

/** What one reading finds, with the postings of each group and of all the phrases' anchors. */
interface Lookup {
  groups: WordGroup[];
  groupPostings: number[];
  phrases: Phrase[];
  phrasePostings: number;
}

function lookupOf(words: WordIndex, groups: WordGroup[], phrases: Phrase[]): Lookup {
  const groupPostings = groups.map(group => postingCount(words, group.words));
  const phrasePostings = phrases.reduce((sum, one) => sum + postingCount(words, one.anchors), 0);
  return { groups, groupPostings, phrases, phrasePostings };
}

function lookUp(words: WordIndex, reading: Reading): Lookup {
  const text = reading.match === 'phrase' ? reading.texts.join(' ') : reading.text;
  return words.remember(`${reading.match} ${reading.quality} ${text}`, () =>
    reading.match === 'phrase'
      ? lookupOf(words, [], spacedPhrase(words, reading.texts, reading.quality))
      : lookupOf(words, groupsOf(words.dictionary, reading), []),
  );
}

/** Looks a term's readings up in the dictionary, and weighs the term by how rare it is. */
export function resolveTerm({ words, size }: ProductIndex, term: Term): ResolvedTerm {
  const lookups = term.readings.map(reading => lookUp(words, reading));
  if (term.kind === 'word') {
    const split = (): Lookup => lookupOf(words, [], splitPhrases(words, term.text));
    lookups.unshift(words.remember(`split ${term.text}`, split));
  }
  const groups: WordGroup[] = [];
  const phrases: Phrase[] = [];
  for (const lookup of lookups) {
    groups.push(...lookup.groups);
    phrases.push(...lookup.phrases);
  }
  let cost = 0;
  let frequency = 1;
  // Looser matches make a term less rare only so far as it has no better ones.
  const best = Math.max(...groups.map(group => group.quality));
  for (const lookup of lookups) {
    cost += lookup.phrasePostings;
    frequency += lookup.phrasePostings / 10;
    lookup.groupPostings.forEach((count, at) => {
      cost += count;
      frequency += count * (lookup.groups[at].quality / best) ** 3;
    });
  }
  const emphasis = term.isHead ? HEAD_WEIGHT : weightByKind[term.kind];
  return { term, groups, phrases, cost, weight: emphasis * Math.log(2 + size / frequency) };
}
