import { placeOfPosting, slotOfPosting } from '../store/packed';
import type { WordIndex } from '../store/WordIndex';
import type { Field } from './Field';
import { gradeOf, higherOf, readingCost } from './grade';
import type { WordGroup } from './wordGroups';

// A few groups, such as the words that start with "s" or hold "in", reach much of the catalogue and
// come up in query after query. Their grades are kept by slot until a product is next written.

/** In postings for each product of the catalogue. */
const LEAST_COST = 1 / 5;
/** A column lasts, so it is filled even at this many times the cost of doing without. */
const WORTH_OF_KEEPING = 4;

function fill(column: Uint8Array, { postings }: WordIndex, { words }: WordGroup): Uint8Array {
  const { values, starts, lengths } = postings;
  for (let each = 0; each < words.length; each++) {
    for (let at = starts[words[each]], end = at + lengths[words[each]]; at < end; at++) {
      const slot = slotOfPosting(values[at]);
      column[slot] = higherOf(column[slot], gradeOf(1, placeOfPosting(values[at])));
    }
  }
  return column;
}

/** Each product's grade for the group at a quality of 1, if keeping that beats `otherCost`. */
export function columnOf(
  index: WordIndex,
  group: WordGroup,
  field: Field,
  otherCost: number,
): Uint8Array | undefined {
  const size = field.grades.length;
  const cost = readingCost(group);
  if (group.key === undefined || cost < size * LEAST_COST) return undefined;
  const kept = index.columns.find(group.key);
  if (kept || cost > otherCost * WORTH_OF_KEEPING) return kept;
  return fill(index.columns.add(group.key, size), index, group);
}

export function gradeByColumn(column: Uint8Array, quality: number, field: Field): void {
  const { grades, slots, count } = field;
  for (let at = 0; at < count; at++) {
    const slot = slots[at];
    grades[slot] = higherOf(grades[slot], (quality * column[slot]) | 0);
  }
}
