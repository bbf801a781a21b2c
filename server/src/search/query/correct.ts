import { foldText } from '@b2b/domain';
import type { Dictionary } from '../store/Dictionary';
import type { ProductIndex } from '../store/ProductIndex';
import { slotOfPosting } from '../store/packed';
import { speaksOfNumber } from '../text/meaning';
import { countsAsWord, parseQuery } from '../text/queryTerms';
import { isSlipsApart } from '../text/slips';
import { gather, keepMatches } from './gather';
import { type ResolvedTerm, resolveTerm } from './resolve';
import { Scratch } from './Scratch';

export type IsVisible = (slot: number) => boolean;

const SHORTEST_WORD = 3;
/** A shorter word is one slip from too many others to be corrected without the rest agreeing. */
const SHORTEST_ALONE = 4;
const SHORTEST_WITH_ANY_START = 6;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_HALF = 3;
const SHORTEST_WITH_UMLAUT = 5;
const MOST_CONTEXT_WORDS = 3;

/** Log-likelihood points for a candidate. */
const Points = { fitsTheRest: 5, sameStart: 1.5, sameSound: 2, secondSlip: -4, split: -1 };

const contextScratch = new Scratch(new Uint8Array(0));

interface Candidate {
  text: string;
  points: number;
  fitsTheRest: boolean;
}

/** The products that match the query's other words. */
interface Context {
  /** By slot. */
  marks: Uint8Array;
  count: number;
}

/** What a correction is judged against. The context is dear, and gathered only for a candidate. */
interface Evidence {
  index: ProductIndex;
  isVisible: IsVisible;
  context(): Context;
  hasOtherWords: boolean;
}

function isKnown(index: ProductIndex, term: ResolvedTerm, isVisible: IsVisible): boolean {
  for (const { words, match } of term.groups) {
    for (let at = 0; match !== 'partOfSku' && at < words.length; at++) {
      const postings = index.words.postings.get(words[at]);
      if (postings.some(posting => isVisible(slotOfPosting(posting)))) return true;
    }
  }
  const matches = gather(index, [term]);
  keepMatches(matches, isVisible);
  return matches.count > 0;
}

function contextOf(index: ProductIndex, otherWords: ResolvedTerm[]): Context {
  const { slots, count } = gather(index, otherWords);
  const marks = contextScratch.sized(index.size).fill(0);
  for (let at = 0; at < count; at++) marks[slots[at]] = 1;
  return { marks, count };
}

function weigh({ index, isVisible, context }: Evidence, word: number): Candidate | undefined {
  const { marks } = context();
  let uses = 0;
  let usesInContext = 0;
  const postings = index.words.postings.get(word);
  for (let at = 0; at < postings.length; at++) {
    const slot = slotOfPosting(postings[at]);
    if (!isVisible(slot)) continue;
    uses++;
    usesInContext += marks[slot];
  }
  if (uses === 0) return undefined;
  const fitsTheRest = usesInContext > 0;
  const points =
    Math.log(uses) / 2 + (fitsTheRest ? Points.fitsTheRest + Math.log(usesInContext) : 0);
  return { text: index.words.dictionary.texts[word], points, fitsTheRest };
}

const consonantsOf = (word: string): string =>
  word.replace(/(?!^)[aeiouy]/g, '').replace(/(.)\1+/g, '$1');
const sortedLetters = (word: string): string => [...word].sort().join('');

/** Wrong vowels, doubled letters and swapped neighbours are the commonest slips. */
function likenessOf(typed: string, word: string): number {
  const soundsAlike =
    consonantsOf(typed) === consonantsOf(word) || sortedLetters(typed) === sortedLetters(word);
  return (soundsAlike ? Points.sameSound : 0) + (typed[0] === word[0] ? Points.sameStart : 0);
}

export function wordsWithSlips(dictionary: Dictionary, typed: string, slips: number): number[] {
  return dictionary.lookalikesOf(typed, slips).filter(word => {
    const text = dictionary.texts[word];
    const startsAlike = text[0] === typed[0] || text[1] === typed[1];
    return (slips === 1 || startsAlike) && isSlipsApart(typed, text, slips);
  });
}

function respellings(evidence: Evidence, typed: string, slips: number): Candidate[] {
  return wordsWithSlips(evidence.index.words.dictionary, typed, slips).flatMap(word => {
    const candidate = weigh(evidence, word);
    if (!candidate) return [];
    const points = likenessOf(typed, candidate.text) + (slips - 1) * Points.secondSlip;
    return [{ ...candidate, points: candidate.points + points }];
  });
}

function splits(evidence: Evidence, typed: string): Candidate[] {
  const found: Candidate[] = [];
  for (let at = SHORTEST_HALF; at <= typed.length - SHORTEST_HALF; at++) {
    const words = [typed.slice(0, at), typed.slice(at)].map(half =>
      evidence.index.words.dictionary.find(half),
    );
    const [first, second] = words.every(Boolean) ? words.map(word => weigh(evidence, word)) : [];
    if (!first || !second) continue;
    found.push({
      text: `${first.text} ${second.text}`,
      points: Math.min(first.points, second.points) + Points.split,
      fitsTheRest: first.fitsTheRest && second.fitsTheRest,
    });
  }
  return found;
}

function correctionOf(evidence: Evidence, typed: string): string | undefined {
  const { context, hasOtherWords } = evidence;
  let candidates = [...respellings(evidence, typed, 1), ...splits(evidence, typed)];
  const isPlausible = (candidate: Candidate): boolean =>
    candidate.fitsTheRest || context().count === 0;
  const isSettled = (): boolean => candidates.some(isPlausible);
  if (!isSettled() && typed.length > SHORTEST_ALONE && typed.endsWith('s')) {
    candidates.push(...respellings(evidence, typed.slice(0, -1), 1).filter(isPlausible));
  }
  if (!isSettled() && typed.length >= SHORTEST_WITH_TWO_SLIPS) {
    candidates.push(...respellings(evidence, typed, 2).filter(isPlausible));
  }
  // "Weed" is more likely a word that the catalogue lacks than a slip for "feed".
  const isShort = hasOtherWords && typed.length < SHORTEST_WITH_ANY_START;
  const standsAlone = ({ text }: Candidate): boolean =>
    typed.length >= SHORTEST_ALONE && (!isShort || text[0] === typed[0]);
  candidates = candidates.filter(each => each.fitsTheRest || standsAlone(each));
  return candidates.sort((a, b) => b.points - a.points || (a.text < b.text ? -1 : 1))[0]?.text;
}

/** "Duebel" is typed for "Dübel", which may stand only inside a compound or in its singular. */
function withUmlauts({ index, isVisible }: Evidence, typed: string): string | undefined {
  const folded = typed.replace(/(?<=\p{L}a|[ou])e(?!s?$)/gu, '');
  if (folded === typed || folded.length < SHORTEST_WITH_UMLAUT) return undefined;
  const [term] = parseQuery(folded).terms;
  return isKnown(index, resolveTerm(index, term), isVisible) ? folded : undefined;
}

/** Replaces whole words, and leaves the rest of the query as it was typed. */
function respell(typed: string, corrections: Map<string, string>): string {
  return typed.replace(
    /[\p{L}\p{M}]+(?:['’]\p{L}+)*/gu,
    word => corrections.get(foldText(word).replaceAll("'", ''))?.normalize('NFC') ?? word,
  );
}

/** The query with each word that matches nothing corrected, or null if none could be. */
export function correctQuery(
  index: ProductIndex,
  typed: string,
  terms: ResolvedTerm[],
  isVisible: IsVisible,
): string | null {
  const misspelt = terms.filter(
    each =>
      each.term.kind === 'word' &&
      each.term.text.length >= SHORTEST_WORD &&
      !speaksOfNumber(each.term.text) &&
      !isKnown(index, each, isVisible),
  );
  if (misspelt.length === 0) return null;
  const rest = terms
    .filter(each => each.groups.length > 0 && countsAsWord(each.term) && !misspelt.includes(each))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_CONTEXT_WORDS);
  let gathered: Context | undefined;
  const context = (): Context => (gathered ??= contextOf(index, rest));
  const evidence = {
    index,
    isVisible,
    context,
    hasOtherWords: rest.length > 0 || misspelt.length > 1,
  };
  const corrections = new Map<string, string>();
  for (const text of new Set(misspelt.map(({ term }) => term.text))) {
    const correction = correctionOf(evidence, text) ?? withUmlauts(evidence, text);
    if (correction) corrections.set(text, correction);
  }
  const corrected = respell(typed, corrections);
  return corrected === typed ? null : corrected;
}
