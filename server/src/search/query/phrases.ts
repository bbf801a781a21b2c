import type { WordIndex, WordList } from '../store/WordIndex';
import { Quality, sameWords } from './wordGroups';

/** Words that match a term when they stand in a row. */
export interface Phrase {
  leading: number[];
  /** How well the phrase matches if it ends in this word; 0 for not at all. */
  qualityOfLast: (word: number) => number;
  bestQuality: number;
  /** Every product that holds the phrase holds one word of each list. The anchors are the rarer. */
  anchors: WordList;
  partners: WordList;
  /** How often its rarest word occurs, and so at most the phrase. */
  mostUses: number;
}

const LONGEST_JOINED_WORD = 30;

/** The last words that some product may have after the leading ones. */
function possibleEnds(
  { neighbours }: WordIndex,
  leading: number[],
  lastWords: ArrayLike<number>,
): number[] {
  const ends: number[] = [];
  if (!leading.every((word, at) => at === 0 || neighbours.mayFollow(leading[at - 1], word))) {
    return ends;
  }
  const before = leading[leading.length - 1];
  for (let at = 0; at < lastWords.length; at++) {
    if (neighbours.mayFollow(before, lastWords[at])) ends.push(lastWords[at]);
  }
  return ends;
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
  const front = index.listOf([rarest]);
  if (lastWords.length >= front.postings) {
    // Each has at least one posting. Counting them all would cost more than reading the front's.
    const partners = { words: lastWords, postings: lastWords.length };
    const mostUses = front.postings;
    return [{ leading, qualityOfLast, bestQuality: 1, anchors: front, partners, mostUses }];
  }
  const mostUses = Math.min(front.postings, index.listOf(lastWords).postings);
  const possible = possibleEnds(index, leading, lastWords);
  const bestQuality = possible.reduce((best, word) => Math.max(best, qualityOfLast(word)), 0);
  const ends = index.listOf(possible);
  const [anchors, partners] = ends.postings < front.postings ? [ends, front] : [front, ends];
  return [{ leading, qualityOfLast, bestQuality, anchors, partners, mostUses }];
}

/** Finds "DW 745" for "dw745". */
export function spacedPhrase(index: WordIndex, texts: string[], quality: number): Phrase[] {
  const { dictionary } = index;
  const last = texts[texts.length - 1];
  const leading = texts.slice(0, -1).map(text => dictionary.find(text));
  if (leading.length === 0 || leading.includes(0)) return [];
  return newPhrase(index, leading, dictionary.grams.startingWith(last), word => {
    const text = dictionary.texts[word];
    if (text === last) return quality * Quality.otherSpelling;
    return text.startsWith(last) ? quality * Quality.numberStart : 0;
  });
}

/** Finds "6202 2RS" for "62022rs". */
export function partedNumberPhrases(index: WordIndex, text: string): Phrase[] {
  const [, digits = '', letters = ''] = /^(\d{4,10})(\p{L}+)$/u.exec(text) ?? [];
  const phrases: Phrase[] = [];
  for (let at = 3; at < digits.length; at++) {
    phrases.push(...spacedPhrase(index, [digits.slice(0, at), digits.slice(at), letters], 1));
  }
  return phrases;
}

/** Finds "tool box" for "toolboxes". */
export function splitPhrases(index: WordIndex, text: string): Phrase[] {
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
