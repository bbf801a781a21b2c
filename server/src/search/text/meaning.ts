import { stemmer } from 'stemmer';
import { bandOf, KEY_MARK, valueOf } from './units';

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
  'quart qt',
  'diameter dia',
  'schedule sch',
  'square sq',
  'cubic cu',
  'package pkg',
  'cd cds',
  'pc pcs',
];

/** A short word's last "s" is seldom a plural: "gas", "abs", "ups". */
const stemOf = (word: string): string => (word.length <= 3 ? word : stemmer(word));

const stemOfVariant = new Map(
  variants.flatMap(line => {
    const spellings = line.split(' ').map(stemOf);
    return spellings.map(stem => [stem, spellings[0]] as const);
  }),
);

const numberWords = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const spelledNumbers = new Map([
  ...numberWords.map((word, at) => [word, at + 1] as const),
  ['half', 1 / 2],
  ['quarter', 1 / 4],
  ['quarters', 1 / 4],
  ['eighth', 1 / 8],
  ['eighths', 1 / 8],
]);

/** The value of "six" or "half". */
export const spelledValueOf = (word: string): number | undefined => spelledNumbers.get(word);

const MOST_KEPT_MEANINGS = 50_000;
/** The stemmer runs a dozen patterns, and names and queries repeat their words. */
const meanings = new Map<string, string>();

function meaningOfLetters(word: string): string {
  let meaning = meanings.get(word);
  if (meaning === undefined) {
    if (meanings.size === MOST_KEPT_MEANINGS) meanings.clear();
    const stem = numberWords.includes(word) ? String(spelledValueOf(word)) : stemOf(word);
    meaning = stemOfVariant.get(stem) ?? stem;
    meanings.set(word, meaning);
  }
  return meaning;
}

/** What a word has in common with its plural and its other spellings, and a size with near ones. */
export function meaningOf(word: string): string | undefined {
  if (word.startsWith(KEY_MARK)) return bandOf(word);
  if (/^[a-z]{2,30}$/.test(word)) return meaningOfLetters(word);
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

const counts = ['single', 'double', 'triple'];

/** "1" for "single" and the other way round, as in "1-handle" and "single handle". */
export function otherCountOf(word: string): string | undefined {
  return counts.includes(word) ? String(counts.indexOf(word) + 1) : counts[Number(word) - 1];
}

/** Words after which a name turns from what the product is to what it suits or comes with. */
export const detailWords = new Set(['for', 'with', 'fits', 'without', 'compatible', 'fur', 'mit']);

/** They must match like any word, but say little about which product is meant. */
export const fillerWords = new Set([
  ...'a an and by for from in of on or the to with'.split(' '),
  ...'aus der die das fur mit und'.split(' '),
]);

const numberLabels = new Set('number size qty nummer grosse'.split(' '));

/** Such a word goes with a size, and is no slip for "lumber" or "hall" in a catalogue that lacks it. */
export const speaksOfNumber = (word: string): boolean =>
  spelledNumbers.has(word) || numberLabels.has(word);

/** How clothes are labelled. A lone letter is too common to match, so it only helps to order. */
export const sizeLetters = new Map([
  ['small', 's'],
  ['medium', 'm'],
  ['large', 'l'],
]);

/** They tell variants of a product apart, and never say what it is. */
export const variantWords = new Set([
  ...sizeLetters.keys(),
  ...'black blue brown clear gray green grey orange pink purple red white yellow'.split(' '),
  ...'blau braun gelb grau grun rot schwarz weiss'.split(' '),
]);
