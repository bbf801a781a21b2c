import { Place, type PlacedWord } from '../text/productWords';
import { Dictionary } from './Dictionary';
import { IntLists, snug } from './IntLists';
import { Neighbours } from './Neighbours';

// A slot is a product's number in the index. Postings and tokens are packed into integers.
export const slotOfPosting = (posting: number): number => posting >> 3;
export const placeOfPosting = (posting: number): number => posting & 7;
export const wordOfToken = (token: number): number => token >> 4;
export const placeOfToken = (token: number): number => (token >> 1) & 7;
export const isAtomToken = (token: number): boolean => (token & 1) === 1;

const tokenOf = (word: number, place: Place, isAtom: boolean): number =>
  (word << 4) | (place << 1) | Number(isAtom);

const MOST_REMEMBERED = 10_000;

/** Which products hold each word, and which words each product holds. */
export class WordIndex {
  readonly dictionary = new Dictionary();
  /** By word: a posting for each product that holds it, and another if it is the SKU, in no order. */
  readonly postings = new IntLists();
  /** By slot: the product's words in order. */
  readonly tokens = new IntLists(64, snug);
  readonly neighbours = new Neighbours();
  private readonly remembered = new Map<string, unknown>();

  /** Keeps a look-up until the next write: each keystroke repeats the words typed before it. */
  remember<Found>(key: string, lookUp: () => Found): Found {
    let found = this.remembered.get(key) as Found | undefined;
    if (found === undefined) {
      if (this.remembered.size === MOST_REMEMBERED) this.remembered.clear();
      found = lookUp();
      this.remembered.set(key, found);
    }
    return found;
  }

  postingCount(words: ArrayLike<number>): number {
    const { lengths } = this.postings;
    let count = 0;
    for (let at = 0; at < words.length; at++) count += lengths[words[at]];
    return count;
  }

  /** The products that have one of these words as their whole SKU. */
  slotsWithSkus(words: ArrayLike<number>): number[] {
    const { values, starts, lengths } = this.postings;
    const slots: number[] = [];
    for (let each = 0; each < words.length; each++) {
      for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
        if (placeOfPosting(values[at]) === Place.sku) slots.push(slotOfPosting(values[at]));
      }
    }
    return slots;
  }

  tokenise(words: readonly PlacedWord[]): number[] {
    return words.map(({ text, place, isAtom }) =>
      tokenOf(this.dictionary.enter(text), place, isAtom),
    );
  }

  /** Replaces the words of these slots. Each posting list is swept once for the whole batch. */
  write(batch: ReadonlyMap<number, readonly number[]>): void {
    this.remembered.clear();
    const changed = [...batch].filter(([slot, tokens]) => !this.holds(slot, tokens));
    const formerWords = this.clear(changed.map(([slot]) => slot));
    for (const [slot, tokens] of changed) {
      this.tokens.set(slot, tokens);
      let previous = 0;
      for (const token of tokens) {
        const word = wordOfToken(token);
        if (word !== 0) this.post(word, slot, placeOfToken(token));
        if (!isAtomToken(token)) continue;
        if (previous !== 0) this.neighbours.add(previous, word);
        previous = word;
      }
    }
    this.dictionary.remove(new Set(formerWords.filter(word => this.postings.lengths[word] === 0)));
  }

  private post(word: number, slot: number, place: number): void {
    const { postings } = this;
    const posting = (slot << 3) | place;
    const end = postings.endOf(word);
    const isRepeat = end >= 0 && slotOfPosting(postings.values[end]) === slot;
    if (!isRepeat || place === Place.sku) postings.push(word, posting);
    else if (posting < postings.values[end]) postings.values[end] = posting;
  }

  private holds(slot: number, tokens: readonly number[]): boolean {
    if (this.tokens.lengths[slot] !== tokens.length) return false;
    return this.tokens.get(slot).every((token, at) => token === tokens[at]);
  }

  /** Takes the slots out of every posting list, and returns the words that they held. */
  private clear(slots: number[]): number[] {
    const filled = slots.filter(slot => this.tokens.lengths[slot] > 0);
    if (filled.length === 0) return [];
    const isCleared = new Uint8Array(this.tokens.lengths.length);
    const words = new Set<number>();
    for (const slot of filled) {
      isCleared[slot] = 1;
      for (const token of this.tokens.get(slot)) words.add(wordOfToken(token));
    }
    words.delete(0);
    for (const word of words) {
      this.postings.retain(word, posting => isCleared[slotOfPosting(posting)] === 0);
    }
    return [...words];
  }
}
