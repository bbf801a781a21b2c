import type { Dictionary } from '../store/Dictionary';
import type { ProductIndex } from '../store/ProductIndex';
import { otherCountOf, sizeLetters } from '../text/meaning';
import { parseQuery, type Term } from '../text/queryTerms';
import { bandOf, INCH, measureKey } from '../text/units';
import { wordsWithSlips } from './correct';
import { type ResolvedTerm, resolveTerm } from './resolve';
import { newGroup, sameWords } from './wordGroups';

const SHORTEST_PART = 4;
const SHORTEST_MISSPELT = 4;
const Quality = { part: 0.5, respelt: 0.85 };
/** A word this rare may be a slip that someone also made in a product's name. */
const RARE = 4;

/** How well a size matches that is this many bands from the typed one. */
const QUALITY_BY_BANDS = [0.5, 0.45, 0.4, 0.3, 0.2];

/** "white" for "wht", and "bracket" for "brkt". */
function spelledOut(dictionary: Dictionary, text: string): number[] {
  if (!/^[a-z][b-df-hj-np-tv-xz]{2,5}$/.test(text)) return [];
  const inOrder = new RegExp(`^${[...text].join('.{0,2}')}`);
  const words = dictionary.withLettersOf(text, text.length + 1, 2 * text.length);
  return words.filter(word => inOrder.test(dictionary.texts[word]));
}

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
  parts.push(...sameWords(dictionary, otherCountOf(text) ?? ''), ...spelledOut(dictionary, text));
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

/** "ryobi" and "18v" for "ryobi18v"; "b" and "16" for "b16"; "40" for "40g". */
function gluedTerms(index: ProductIndex, { term, weight }: ResolvedTerm): ResolvedTerm[] {
  const spaced = term.text.replace(/\p{L}{4,}|^\p{L}(?=\d{1,3}$)/gu, ' $& ').trim();
  const typed = spaced.includes(' ') ? spaced : /^\d{1,3}(?=\p{L}{0,3}$)/u.exec(spaced)?.[0];
  const pieces = typed ? parseQuery(typed).terms.slice(0, 3) : [];
  return pieces.map(piece => ({ ...resolveTerm(index, piece), weight: weight / pieces.length }));
}

/** The key of the size that a number spells. A bare fraction is one of an inch. */
function measureOf({ text, readings }: Term): string | undefined {
  for (const reading of readings)
    if (reading.match === 'whole' && bandOf(reading.text)) return reading.text;
  return text.includes('/') ? measureKey(text, INCH) : undefined;
}

/** "23/32 in." for "3/4", and "1.88 in." for "2 inch". */
function nearSizes({ words }: ProductIndex, resolved: ResolvedTerm): ResolvedTerm[] {
  const key = resolved.term.kind === 'number' && measureOf(resolved.term);
  if (!key) return [];
  const { dictionary } = words;
  const exact = dictionary.find(key);
  const groups = QUALITY_BY_BANDS.map((quality, bands) => {
    const near = [...new Set([-bands, bands])]
      .flatMap(offset => dictionary.withMeaning(bandOf(key, offset) ?? ''))
      .filter(word => word !== exact);
    return newGroup(words, near, quality);
  });
  return [{ ...resolved, groups: groups.filter(group => group.words.length > 0), phrases: [] }];
}

/** Looser readings of a query that matches nothing. They order the similar products, and add none. */
export function hintsFor(index: ProductIndex, terms: ResolvedTerm[]): ResolvedTerm[] {
  return terms
    .flatMap(term => {
      if (/^\p{L}+$/u.test(term.term.text)) {
        return term.term.kind === 'filler' ? [] : [relatedWords(index, term)];
      }
      const isGlued = term.groups.every(({ match }) => match !== 'whole');
      return [...nearSizes(index, term), ...(isGlued ? gluedTerms(index, term) : [])];
    })
    .filter(hint => hint.groups.length > 0);
}
