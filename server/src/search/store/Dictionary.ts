import { meaningOf } from '../text/meaning';
import { KEY_MARK } from '../text/units';
import { GramTable } from './GramTable';
import { IntLists, withRoom } from './IntLists';
import { WordNumbers } from './WordNumbers';

const LONGEST_SPELLING = 40;
const isSpelling = (text: string): boolean =>
  text.length <= LONGEST_SPELLING && /^[\p{L}\p{M}]{2,}$/u.test(text);

/** One bit for each letter that a word holds. Words one slip apart differ in at most two. */
function lettersOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) letters |= 1 << (text.charCodeAt(at) % 32);
  return letters;
}

function hasAtMostBits(bits: number, count: number): boolean {
  let rest = bits;
  for (let dropped = 0; dropped < count; dropped++) rest &= rest - 1;
  return rest === 0;
}

/** Every distinct word of the catalogue, under a number. Number 0 is the end of a field. */
export class Dictionary {
  readonly texts: string[] = [''];
  readonly grams = new GramTable(this.texts);
  /** By word, up to 255: it rules a word out without fetching its text. */
  lengths = new Uint8Array(0);
  private readonly numbers = new WordNumbers(this.texts);
  private readonly freeIds: number[] = [];
  private readonly byMeaning = new Map<string, number[]>();
  /** By length: the words made of letters, and beside them which letters each holds. */
  private readonly spellings = new IntLists(LONGEST_SPELLING + 1);
  private readonly spellingLetters = new IntLists(LONGEST_SPELLING + 1);

  get size(): number {
    return this.numbers.size;
  }

  /** 0 for a word that no product holds. */
  find(text: string): number {
    return this.numbers.find(text);
  }

  /** The number of a word, which is added if it is new. */
  enter(text: string): number {
    const known = this.find(text);
    if (known !== 0 || text === '') return known;
    const word = this.freeIds.pop() ?? this.texts.length;
    this.texts[word] = text;
    this.numbers.add(word);
    this.lengths = withRoom(this.lengths, word + 1);
    this.lengths[word] = Math.min(text.length, 255);
    if (!text.startsWith(KEY_MARK)) this.grams.add(word);
    const meaning = meaningOf(text);
    const kin = meaning && this.byMeaning.get(meaning);
    if (kin) kin.push(word);
    else if (meaning) this.byMeaning.set(meaning, [word]);
    if (isSpelling(text)) {
      this.spellings.push(text.length, word);
      this.spellingLetters.push(text.length, lettersOf(text));
    }
    return word;
  }

  remove(words: ReadonlySet<number>): void {
    if (words.size === 0) return;
    this.grams.remove(words);
    for (const length of new Set([...words].map(word => this.texts[word].length))) {
      const spellings = this.spellings.get(length);
      let at = 0;
      this.spellingLetters.retain(length, () => !words.has(spellings[at++]));
      this.spellings.retain(length, word => !words.has(word));
    }
    for (const meaning of new Set([...words].map(word => meaningOf(this.texts[word]) ?? ''))) {
      const kin = this.withMeaning(meaning).filter(word => !words.has(word));
      if (kin.length > 0) this.byMeaning.set(meaning, kin);
      else this.byMeaning.delete(meaning);
    }
    for (const word of words) {
      this.numbers.remove(word);
      this.texts[word] = '';
      this.freeIds.push(word);
    }
  }

  withMeaning(meaning: string): readonly number[] {
    return this.byMeaning.get(meaning) ?? [];
  }

  /** The words of these lengths that hold every letter of a text, and perhaps a few that don't. */
  withLettersOf(text: string, shortest: number, longest: number): number[] {
    const typed = lettersOf(text);
    return this.sift(shortest, longest, letters => (typed & ~letters) === 0);
  }

  /** The words that their length and letters do not rule out as being this many slips away. */
  lookalikesOf(text: string, slips: number): number[] {
    const typed = lettersOf(text);
    const isNear = (letters: number): boolean =>
      hasAtMostBits(letters & ~typed, slips) && hasAtMostBits(typed & ~letters, slips);
    return this.sift(text.length - slips, text.length + slips, isNear);
  }

  private sift(shortest: number, longest: number, passes: (letters: number) => boolean): number[] {
    const found: number[] = [];
    for (let length = shortest; length <= longest; length++) {
      const words = this.spellings.get(length);
      const letters = this.spellingLetters.get(length);
      for (let at = 0; at < words.length; at++) if (passes(letters[at])) found.push(words[at]);
    }
    return found;
  }
}
