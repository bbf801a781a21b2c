import type { ProductIndex } from '../store/ProductIndex';
import { sizeLetters } from '../text/meaning';
import { parseQuery } from '../text/queryTerms';
import { wordsWithSlips } from './correct';
import { type ResolvedTerm, resolveTerm } from './resolve';
import { newGroup, sameWords } from './wordGroups';

const SHORTEST_PART = 4;
const SHORTEST_MISSPELT = 4;
const Quality = { part: 0.5, respelt: 0.85 };
/** A word this rare may be a slip that someone also made in a product's name. */
const RARE = 4;

/** "bath" for "bathroom", "M" for "medium", and "faucet" for "facet" though some product has a facet. */
function relatedWords({ words }: ProductIndex, resolved: ResolvedTerm): ResolvedTerm {
  const { dictionary, postings } = words;
  const { text } = resolved.term;
  const parts: number[] = [];
  for (let length = SHORTEST_PART; length <= text.length - 3; length++) {
    const ends = [text.slice(0, length), text.slice(-length)];
    parts.push(...ends.flatMap(end => sameWords(dictionary, end)));
  }
  const letter = dictionary.find(sizeLetters.get(text) ?? '');
  if (letter) parts.push(letter);
  const exact = dictionary.find(text);
  const isDoubtful =
    text.length >= SHORTEST_MISSPELT && (!exact || postings.lengths[exact] <= RARE);
  const respelt = isDoubtful ? wordsWithSlips(dictionary, text, 1) : [];
  // "Tire" has scored for "tires" already.
  const same = respelt.length > 0 ? sameWords(dictionary, text) : [];
  const others = respelt.filter(word => !same.includes(word));
  const groups = [newGroup(words, parts, Quality.part), newGroup(words, others, Quality.respelt)];
  return { ...resolved, groups: groups.filter(group => group.words.length > 0), phrases: [] };
}

/** "ryobi" and "18v" for "ryobi18v"; "b" and "16" for "b16". */
function gluedTerms(index: ProductIndex, { term, weight }: ResolvedTerm): ResolvedTerm[] {
  const spaced = term.text.replace(/\p{L}{4,}|^\p{L}(?=\d{1,3}$)/gu, ' $& ').trim();
  if (!spaced.includes(' ')) return [];
  const pieces = parseQuery(spaced).terms.slice(0, 3);
  return pieces.map(piece => ({ ...resolveTerm(index, piece), weight: weight / pieces.length }));
}

/** Looser readings of a query that matches nothing. They order the similar products, and add none. */
export function hintsFor(index: ProductIndex, terms: ResolvedTerm[]): ResolvedTerm[] {
  return terms
    .flatMap(term => {
      if (/^\p{L}+$/u.test(term.term.text)) {
        return term.term.kind === 'filler' ? [] : [relatedWords(index, term)];
      }
      return term.groups.every(({ match }) => match !== 'whole') ? gluedTerms(index, term) : [];
    })
    .filter(hint => hint.groups.length > 0);
}
