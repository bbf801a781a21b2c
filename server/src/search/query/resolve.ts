import type { ProductIndex } from '../store/ProductIndex';
import type { WordIndex } from '../store/WordIndex';
import { variantWords } from '../text/meaning';
import type { Reading, Term } from '../text/queryTerms';
import { partedNumberPhrases, type Phrase, spacedPhrase, splitPhrases } from './phrases';
import { groupsOf, type WordGroup } from './wordGroups';

export interface ResolvedTerm {
  term: Term;
  groups: WordGroup[];
  phrases: Phrase[];
  /** How many postings its words have. */
  cost: number;
  /** Higher for a rarer term. */
  weight: number;
}

const weightByKind: Record<Term['kind'], number> = {
  word: 1,
  code: 1,
  number: 1,
  letter: 0.5,
  filler: 0.12,
};
const HEAD_WEIGHT = 1.25;
const VARIANT_WEIGHT = 0.6;

function emphasisOf({ isHead, kind, text }: Term): number {
  if (isHead) return HEAD_WEIGHT;
  return variantWords.has(text) ? VARIANT_WEIGHT : weightByKind[kind];
}

/** What one reading finds, and the postings of all that it makes a search read. */
interface Lookup {
  groups: WordGroup[];
  phrases: Phrase[];
  cost: number;
}

function lookupOf(groups: WordGroup[], phrases: Phrase[]): Lookup {
  let cost = 0;
  for (const { postings } of groups) cost += postings;
  for (const { anchors } of phrases) cost += anchors.postings;
  return { groups, phrases, cost };
}

/** The term with only these of its word groups. */
export function narrowedTo(term: ResolvedTerm, groups: WordGroup[]): ResolvedTerm {
  return { ...term, groups, cost: lookupOf(groups, term.phrases).cost };
}

function lookUp(words: WordIndex, reading: Reading): Lookup {
  const text = reading.match === 'phrase' ? reading.texts.join(' ') : reading.text;
  return words.remember(`${reading.match} ${reading.quality} ${text}`, () =>
    reading.match === 'phrase'
      ? lookupOf([], spacedPhrase(words, reading.texts, reading.quality))
      : lookupOf(groupsOf(words, reading), []),
  );
}

/** Looks a term's readings up in the dictionary, and weighs the term by how rare it is. */
export function resolveTerm({ words, size }: ProductIndex, term: Term): ResolvedTerm {
  const lookups = term.readings.map(reading => lookUp(words, reading));
  if (term.kind === 'word') {
    const split = (): Lookup => lookupOf([], splitPhrases(words, term.text));
    lookups.push(words.remember(`split ${term.text}`, split));
  }
  if (term.kind === 'code' && lookups.every(({ cost }) => cost === 0)) {
    lookups.push(lookupOf([], partedNumberPhrases(words, term.text)));
  }
  const groups: WordGroup[] = [];
  const phrases: Phrase[] = [];
  let cost = 0;
  let frequency = 1;
  let best = 0;
  for (const lookup of lookups) {
    cost += lookup.cost;
    for (const phrase of lookup.phrases) {
      frequency += phrase.mostUses / 10;
      phrases.push(phrase);
    }
    for (const group of lookup.groups) {
      best = Math.max(best, group.quality);
      groups.push(group);
    }
  }
  for (const { quality, postings } of groups) {
    // Looser matches make a term less rare only so far as it has no better ones.
    const share = quality / best;
    frequency += postings * share * share * share;
  }
  return { term, groups, phrases, cost, weight: emphasisOf(term) * Math.log(2 + size / frequency) };
}
