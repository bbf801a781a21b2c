import { bareText, foldText } from '@b2b/domain';
import { type Atom, type Chunk, isSpelled, joinedText, readChunks, splitAtoms } from './atoms';
import { detailWords, fillerWords, meaningOf } from './meaning';
import { measureKey, MILLIMETRE, pairKey } from './units';

/** Where in a product a word stands. It fits three bits, and up to `fragment` the better comes first. */
export const Place = {
  /** The noun that says what the product is, confirmed by its category. */
  kind: 0,
  /** The last word of a phrase in the name: "ladder" in "Step ladder 2 m". */
  head: 1,
  name: 2,
  brand: 3,
  /** After "for" or "with". */
  detail: 4,
  category: 5,
  /** A piece of a part number. */
  fragment: 6,
  /** The whole SKU, without separators. */
  sku: 7,
} as const;
export type Place = (typeof Place)[keyof typeof Place];

export interface PlacedWord {
  text: string;
  place: Place;
  /** False for another spelling of what came just before, which takes no position of its own. */
  isAtom: boolean;
}

/** Ends a field, so that no phrase runs from one into the next. */
const FIELD_END: PlacedWord = { text: '', place: Place.name, isAtom: true };

function addSizeKeys(words: PlacedWord[], number: Atom, place: Place): void {
  const add = (text: string): unknown => words.push({ text, place, isAtom: false });
  const { text, unit, timesAfter } = number;
  if (timesAfter) add(pairKey(timesAfter.text, text));
  if (!unit && timesAfter?.isThread) {
    add(measureKey(timesAfter.text, MILLIMETRE));
    add(measureKey(text, MILLIMETRE));
  }
  if (!unit) return;
  add(measureKey(text, unit));
  // In "24 x 36 in" the unit holds for both.
  for (let side = timesAfter; side && !side.unit; side = side.timesAfter) {
    add(measureKey(side.text, unit));
  }
}

function addChunk(words: PlacedWord[], chunk: Chunk, place: Place): void {
  for (const atom of chunk.atoms) {
    const { text, kind, gap } = atom;
    if (gap.includes('&') || gap.includes('+')) words.push({ text: 'and', place, isAtom: false });
    const isFragment = chunk.shape === 'code' && (kind === 'number' || text.length < 3);
    if (isSpelled(atom)) {
      words.push({ text, place: isFragment ? Place.fragment : place, isAtom: true });
    }
    if (kind === 'number') addSizeKeys(words, atom, place);
  }
  const joined = joinedText(chunk);
  if (joined) words.push({ text: joined, place, isAtom: false });
}

/** The words of a brand or of one category's name. */
export function labelWords(label: readonly Chunk[], place: Place): PlacedWord[] {
  const words: PlacedWord[] = [];
  for (const chunk of label) addChunk(words, chunk, place);
  words.push(FIELD_END);
  return words;
}

function endsPhrase(next: Chunk | undefined): boolean {
  if (!next || next.shape === 'size') return true;
  const { text, gap } = next.atoms[0];
  if (text === 'and') return false;
  if (next.shape === 'code' && next.atoms.some(atom => atom.kind === 'number')) return true;
  return fillerWords.has(text) || detailWords.has(text) || /[-,(;:|]/.test(gap);
}

const senseOf = (word: string): string => meaningOf(word) ?? word;

/** What a category's name says that its products are. */
export function kindsIn(category: readonly Chunk[]): Set<string> {
  return new Set(labelWords(category, Place.category).map(({ text }) => senseOf(text)));
}

/** How many of a name's first chunks are its brand, whose "Pipe" in "Charlotte Pipe" is no noun. */
function brandedChunks(chunks: Chunk[], brand: readonly Chunk[]): number {
  const isBranded = brand.every(({ atoms }, at) => atoms[0].text === chunks[at]?.atoms[0].text);
  return isBranded && brand.length < chunks.length ? brand.length : 0;
}

/** The words of a name, and how many typed words long it is. */
export function nameWords(
  name: string,
  brand: readonly Chunk[],
  kinds: ReadonlySet<string>,
): { words: PlacedWord[]; length: number } {
  const words: PlacedWord[] = [];
  const chunks = readChunks(foldText(name));
  const branded = brandedChunks(chunks, brand);
  let inDetail = false;
  // As in "Faucet in Chrome (Valve Not Included)".
  let isPastHead = false;
  chunks.forEach((chunk, at) => {
    const { text, kind, gap } = chunk.atoms[0];
    inDetail ||= at > 0 && detailWords.has(text);
    isPastHead ||= at > 0 && (inDetail || (text === 'in' && kind !== 'unit' && gap === ' '));
    let place: Place = inDetail ? Place.detail : Place.name;
    if (at >= branded && !isPastHead && chunk.shape === 'words' && endsPhrase(chunks[at + 1])) {
      const noun = chunk.atoms[chunk.atoms.length - 1].text;
      place = kinds.has(senseOf(noun)) ? Place.kind : Place.head;
    }
    addChunk(words, chunk, place);
  });
  words.push(FIELD_END);
  return { words, length: chunks.length };
}

/** How a SKU stands in the dictionary. One made of signs alone keeps them. */
export function skuWordOf(sku: string): string {
  return bareText(sku) || foldText(sku.trim());
}

export function skuWords(sku: string): PlacedWord[] {
  const whole = skuWordOf(sku);
  const words: PlacedWord[] = [];
  for (const { text, kind } of splitAtoms(foldText(sku))) {
    if (kind !== 'sign' && text !== whole)
      words.push({ text, place: Place.fragment, isAtom: true });
  }
  words.push({ text: whole, place: Place.sku, isAtom: false });
  return words;
}
