import { limits } from '../limits';
import { bareText } from './fold';

/** Offsets into a text, as `slice` takes them. */
interface TextRange {
  start: number;
  end: number;
}

/** One character of the bare text, and where it came from. */
interface Letter extends TextRange {
  startsWord: boolean;
  afterSpace: boolean;
}

const isDigit = (character: string): boolean => character >= '0' && character <= '9';

function spellOut(text: string): { bare: string; letters: Letter[] } {
  const letters: Letter[] = [];
  let bare = '';
  let gap = ' ';
  for (const { 0: character, index: start } of text.matchAll(/[^]\p{M}*/gu)) {
    const folded = bareText(character);
    for (const unit of folded.split('')) {
      const startsWord = gap !== '' || isDigit(unit) !== isDigit(bare.slice(-1));
      const afterSpace = /\s/.test(gap);
      letters.push({ start, end: start + character.length, startsWord, afterSpace });
      bare += unit;
      gap = '';
    }
    if (folded === '') gap += character;
  }
  return { bare, letters };
}

/** What to look for, best first. The parts of a size or a compound come after the whole. */
function spellingsOf(word: string): string[][] {
  const bare = bareText(word);
  const singulars = [bare.replace(/s$/, ''), bare.replace(/es$/, ''), bare.replace(/ies$/, 'y')];
  const parts = word.match(/\d+(?:[.,/]\d+)?|\p{L}{3,}/gu) ?? [];
  return [
    [bare],
    ...singulars.filter(singular => singular.length > 2).map(singular => [singular]),
    parts.map(bareText),
  ];
}

function rangesOf(spelling: string, bare: string, letters: Letter[]): TextRange[] {
  const atWordStart: TextRange[] = [];
  const inside: TextRange[] = [];
  if (spelling === '') return [];
  for (let at = bare.indexOf(spelling); at >= 0; at = bare.indexOf(spelling, at + 1)) {
    const span = letters.slice(at, at + spelling.length);
    const range = { start: span[0].start, end: span[span.length - 1].end };
    const crossesSpace = span.slice(1).some(letter => letter.afterSpace);
    if (span[0].startsWord) {
      if (!crossesSpace || letters[at + spelling.length]?.startsWord !== false) {
        atWordStart.push(range);
      }
    } else if (!crossesSpace && spelling.length > 1) inside.push(range);
  }
  return atWordStart.length > 0 ? atWordStart : inside;
}

/**
 * The parts of `text` that the query's words match, in order and without overlap.
 * Pass the reply's `correctedQuery` where there is one.
 */
export function highlightRanges(text: string, query: string): TextRange[] {
  const { bare, letters } = spellOut(text);
  const found = query
    .trim()
    .split(/\s+/, limits.queryWords)
    .flatMap(word => {
      for (const spellings of spellingsOf(word)) {
        const ranges = spellings.flatMap(spelling => rangesOf(spelling, bare, letters));
        if (ranges.length > 0) return ranges;
      }
      return [];
    });
  const merged: TextRange[] = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}
