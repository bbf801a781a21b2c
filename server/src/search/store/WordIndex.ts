import { Place } from '../text/productWords';
import { Dictionary } from './Dictionary';
import { IntLists, snug } from './IntLists';
import { KeptColumns } from './KeptColumns';
import { Neighbours } from './Neighbours';
import {
  isAtomToken,
  placeOfPosting,
  placeOfToken,
  postingOf,
  renumbered,
  slotOfPosting,
  wordOfToken,
} from './packed';
import type { ReadTexts } from './readTexts';

/** Some words, and how many postings they have together. */
export interface WordList {
  words: ArrayLike<number>;
  postings: number;
}

const MOST_REMEMBERED = 10_000;

/** Which products hold each word, and which words each product holds. */
export class WordIndex {
  readonly dictionary = new Dictionary();
  /** By word: a posting for each product that holds it, and another if it is the SKU, in no order. */
  readonly postings = new IntLists();
  /** By slot: the product's words in order. */
  readonly tokens = new IntLists(64, snug);
  readonly neighbours = new Neighbours();
  readonly columns = new KeptColumns();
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

  listOf(words: ArrayLike<number>): WordList {
    const { lengths } = this.postings;
    let postings = 0;
    for (let at = 0; at < words.length; at++) postings += lengths[words[at]];
    return { words, postings };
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

  /** Replaces the words of these slots. Each posting list is swept once for the whole batch. */
  write(slots: readonly number[], read: ReadTexts): void {
    this.remembered.clear();
    this.columns.clear();
    const numbers = read.words.map(text => this.dictionary.enter(text));
    const tokens = read.tokens.map(token => renumbered(token, numbers));
    const changed = slots
      .map((slot, at) => ({ slot, own: tokens.subarray(read.starts[at], read.starts[at + 1]) }))
      .filter(({ slot, own }) => !this.holds(slot, own));
    const formerWords = this.clear(changed.map(({ slot }) => slot));
    for (const { slot, own } of changed) this.fill(slot, own);
    this.dictionary.remove(new Set(formerWords.filter(word => this.postings.lengths[word] === 0)));
  }

  private fill(slot: number, tokens: Int32Array): void {
    this.tokens.set(slot, tokens);
    for (let at = 0, previous = 0; at < tokens.length; at++) {
      const word = wordOfToken(tokens[at]);
      if (word !== 0) this.post(word, slot, placeOfToken(tokens[at]));
      if (!isAtomToken(tokens[at])) continue;
      if (previous !== 0) this.neighbours.add(previous, word);
      previous = word;
    }
  }

  private post(word: number, slot: number, place: number): void {
    const { postings } = this;
    const posting = postingOf(slot, place);
    const end = postings.endOf(word);
    const isRepeat = end >= 0 && slotOfPosting(postings.values[end]) === slot;
    if (!isRepeat || place === Place.sku) postings.push(word, posting);
    else if (posting < postings.values[end]) postings.values[end] = posting;
  }

  private holds(slot: number, tokens: Int32Array): boolean {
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
