import { stemmer } from 'stemmer';
import { valueOf } from './units';

/** Spellings of one word that no stemmer joins. The first of each stands for the rest. */
const variants = [
  'gray grey',
  'color colour',
  'fiber fibre',
  'fiberglass fibreglass',
  'meter metre',
  'liter litre',
  'center centre',
  'aluminum aluminium',
  'galvanized galvanised galv',
  'mold mould',
  'molding moulding',
  'tire tyre',
  'disk disc',
  'vise vice',
  'adapter adaptor',
  'barbecue barbeque bbq',
  'refrigerator fridge',
  'television tv tvs',
  'shelf shelves',
  'knife knives',
  'leaf leaves',
  'half halves',
  'mouse mice',
  'man men',
  'woman women',
  'tooth teeth',
  'lens lenses',
  'gas gases',
  'foot feet ft',
  'gallon gal',
  'pound lb lbs',
  'ounce oz',
  'square sq',
  'cubic cu',
  'package pkg',
];

const stemOfVariant = new Map(
  variants.flatMap(line => {
    const stems = line.split(' ').map(word => stemmer(word));
    return stems.map(stem => [stem, stems[0]] as const);
  }),
);
// "Valves" is no plural of "valf", nor "leave" a spelling of "leaf": these hold only as written.
const IRREGULAR_PLURAL = /ves$/;

const numberWords = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** What a word has in common with its plural and its other spellings, if it can have any. */
export function meaningOf(word: string): string | undefined {
  if (/^[a-z]{2,30}$/.test(word)) {
    if (numberWords.includes(word)) return String(numberWords.indexOf(word) + 1);
    const stem = stemmer(word);
    const isLookalike = stem.endsWith('v') && word.length > 2 && !IRREGULAR_PLURAL.test(word);
    return isLookalike ? stem : (stemOfVariant.get(stem) ?? stem);
  }
  return /^(?:[1-9]\d?|\d+\.\d+|(?:\d+-)?\d+\/\d+)$/.test(word) ? String(valueOf(word)) : undefined;
}

const endingOf = (word: string): string =>
  /(?:ing|ed|er|or|al|ion|ive)(?=s?$)/.exec(word)?.[0] ?? '';

/** Of two words with one meaning: "lights" is the same word as "light", "lighting" only kin. */
export function isSameWord(one: string, other: string): boolean {
  return one.slice(0, 3) !== other.slice(0, 3) || endingOf(one) === endingOf(other);
}

/** "Schraube" for "Schrauben", which an English stemmer leaves alone. */
export function germanSingularOf(word: string): string | undefined {
  return word.length > 5 && /e[lr]?n$/.test(word) ? word.slice(0, -1) : undefined;
}

/** Words after which a name turns from what the product is to what it suits or comes with. */
export const detailWords = new Set(['for', 'with', 'fits', 'without', 'compatible', 'fur', 'mit']);

/** They must match like any word, but say little about which product is meant. */
export const fillerWords = new Set([
  ...'a an and by for from in of on or the to with'.split(' '),
  ...'aus der die das fur mit und'.split(' '),
]);
