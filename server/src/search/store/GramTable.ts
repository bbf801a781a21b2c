import { IntLists, withRoom } from './IntLists';

const OWN_SYMBOLS = 'abcdefghijklmnopqrstuvwxyz0123456789./-';
const FIRST_SHARED = OWN_SYMBOLS.length + 1;
const SYMBOLS = 64;
const AT_START = SYMBOLS ** 3;

const asciiSymbols = Uint8Array.from(
  { length: 128 },
  (_, code) => OWN_SYMBOLS.indexOf(String.fromCharCode(code)) + 1 || FIRST_SHARED,
);

/** Six bits for a character. Those of other scripts share symbols, so their hits are checked. */
function symbolOf(code: number): number {
  return code < 128 ? asciiSymbols[code] : FIRST_SHARED + (code % (SYMBOLS - FIRST_SHARED));
}

function gramAt(text: string, at: number, length: number): number {
  let gram = 0;
  for (let i = at; i < at + length; i++) gram = gram * SYMBOLS + symbolOf(text.charCodeAt(i));
  return gram;
}

/** A word's first 1, 2 and 3 characters, and every 2 and 3 that start later in it. */
function forEachGram(word: string, visit: (gram: number) => void): void {
  let lastThree = 0;
  for (let at = 0; at < word.length; at++) {
    lastThree = (lastThree * SYMBOLS + symbolOf(word.charCodeAt(at))) & (AT_START - 1);
    visit(at < 3 ? AT_START + lastThree : lastThree);
    if (at >= 2) visit(lastThree & (SYMBOLS * SYMBOLS - 1));
  }
}

/** One of 32 bits for each pair of neighbours. A word that holds a text has all the text's bits. */
function pairsOf(text: string): number {
  let pairs = 0;
  for (let at = 1; at < text.length; at++) {
    pairs |= 1 << ((text.charCodeAt(at - 1) * 11 + text.charCodeAt(at)) % 32);
  }
  return pairs;
}

const needsNoCheck = (text: string): boolean => /^[a-z0-9./-]{1,3}$/.test(text);

/** Finds the dictionary words that start with a text or contain it, without reading them all. */
export class GramTable {
  private readonly lists = new IntLists(2 * AT_START);
  /** By word: it rules most candidates out without fetching their text. */
  private pairs = new Int32Array(0);

  constructor(private readonly texts: readonly string[]) {}

  add(word: number): void {
    const { lists } = this;
    this.pairs = withRoom(this.pairs, word + 1);
    this.pairs[word] = pairsOf(this.texts[word]);
    forEachGram(this.texts[word], gram => {
      const end = lists.endOf(gram);
      if (end < 0 || lists.values[end] !== word) lists.push(gram, word);
    });
  }

  remove(words: ReadonlySet<number>): void {
    const grams = new Set<number>();
    for (const word of words) forEachGram(this.texts[word], gram => grams.add(gram));
    const isRemoved = new Uint8Array(this.texts.length);
    for (const word of words) isRemoved[word] = 1;
    for (const gram of grams) this.lists.retain(gram, word => isRemoved[word] === 0);
  }

  startingWith(text: string): ArrayLike<number> {
    const start = AT_START + gramAt(text, 0, Math.min(3, text.length));
    if (needsNoCheck(text)) return this.lists.get(start);
    return this.wordsWith(text, start, word => word.startsWith(text));
  }

  /** The words that hold a text of two or more characters anywhere but at their start. */
  holding(text: string): ArrayLike<number> {
    const first = gramAt(text, 0, Math.min(3, text.length));
    if (needsNoCheck(text)) return this.lists.get(first);
    return this.wordsWith(text, first, word => word.includes(text, 1));
  }

  private rarest(first: number, text: string): number {
    const { lengths } = this.lists;
    let rarest = first;
    for (let at = 1; at + 3 <= text.length; at++) {
      const gram = gramAt(text, at, 3);
      if (lengths[gram] < lengths[rarest]) rarest = gram;
    }
    return rarest;
  }

  private wordsWith(text: string, first: number, passes: (word: string) => boolean): number[] {
    const { pairs, texts } = this;
    const needed = pairsOf(text);
    const found: number[] = [];
    const words = this.lists.get(this.rarest(first, text));
    for (let at = 0; at < words.length; at++) {
      const word = words[at];
      if ((pairs[word] & needed) === needed && passes(texts[word])) found.push(word);
    }
    return found;
  }
}
