import type { Place, PlacedWord } from '../text/productWords';
import { Dictionary } from './Dictionary';
import { IntLists } from './IntLists';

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
  /** By word: a posting for each time that a product holds it, in no order. */
  readonly postings = new IntLists();
  /** By slot: the product's words in order. */
  readonly tokens = new IntLists();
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
      for (const token of tokens) {
        const word = wordOfToken(token);
        if (word !== 0) this.postings.push(word, (slot << 3) | placeOfToken(token));
      }
    }
    this.dictionary.remove(new Set(formerWords.filter(word => this.postings.lengths[word] === 0)));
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
