import { limits } from '@b2b/domain';
import type { ProductIndex } from '../store/ProductIndex';
import type { ParsedQuery } from '../text/queryTerms';
import { gather, type Matches } from './gather';
import type { ResolvedTerm, WordGroup } from './resolve';

const NEAR_QUALITY = 0.7;
const SYMBOLS = [...'0123456789abcdefghijklmnopqrstuvwxyz'];

/** Long enough that one slip still points at one part, and not just at any other size. */
function isPartNumber(text: string): boolean {
  if (text.length > limits.skuLength || !/\d/.test(text)) return false;
  return /^[a-z0-9]{4,}$/.test(text) && !/^\d{4}$/.test(text);
}

/** Trying each neighbour of a part number takes the same time however large the catalogue is. */
function wordsOneSlipFrom({ words: { dictionary } }: ProductIndex, text: string): number[] {
  const found = new Set<number>();
  const attempt = (neighbour: string): void => {
    const word = dictionary.find(neighbour);
    if (word && neighbour !== text && /\d/.test(neighbour)) found.add(word);
  };
  for (let at = 0; at <= text.length; at++) {
    const [before, from, after] = [text.slice(0, at), text.slice(at), text.slice(at + 1)];
    for (const symbol of SYMBOLS) {
      attempt(before + symbol + from);
      if (from) attempt(before + symbol + after);
    }
    attempt(before + after);
    if (after) attempt(before + after[0] + from[0] + after.slice(1));
  }
  return [...found];
}

function nearGroups(index: ProductIndex, text: string, onlyInSku: boolean): WordGroup[] {
  const words = isPartNumber(text) ? wordsOneSlipFrom(index, text) : [];
  return words.length > 0 ? [{ words, quality: NEAR_QUALITY, onlyInSku }] : [];
}

/** The products that match half of the terms, or whose part number is one slip from a typed one. */
export function gatherSimilar(
  index: ProductIndex,
  query: ParsedQuery,
  terms: ResolvedTerm[],
): Matches {
  const isOneCode =
    terms.length > 1 && terms.length <= 3 && query.bare.length <= 4 * terms.length + 2;
  const nearWhole = isOneCode ? nearGroups(index, query.bare, true) : [];
  const near = terms.map(({ term, groups }) => {
    const isUnknown = terms.length === 1 || groups.every(group => group.quality < NEAR_QUALITY);
    const isCode = term.kind === 'code' || (term.kind === 'number' && term.text === query.bare);
    if (terms.length === 1) return nearGroups(index, query.bare, !isCode);
    return isUnknown && isCode ? nearGroups(index, term.text, false) : [];
  });
  const widened = terms.map((term, at) => ({
    ...term,
    groups: [...term.groups, ...near[at], ...nearWhole],
  }));
  const nearOnly = gather(index, [{ ...terms[0], groups: near.flat(), phrases: [] }]);
  const unseen = new Set(nearOnly.slots.subarray(0, nearOnly.count));

  const words = terms.filter(({ term }) => term.kind !== 'filler').length;
  const missedWords = words > 0 ? Math.floor(words / 2) : -1;
  const matches = gather(index, widened, { missedWords, missedWeight: 0.5 });
  for (let at = 0; unseen.size > 0 && at < matches.count; at++) unseen.delete(matches.slots[at]);
  for (const slot of unseen) {
    matches.slots[matches.count] = slot;
    matches.scores[matches.count++] = NEAR_QUALITY / 2;
  }
  return matches;
}
