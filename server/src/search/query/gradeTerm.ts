import type { WordIndex } from '../store/WordIndex';
import type { Field } from './Field';
import { gradeByPostings, gradeByTokens, POSTINGS_PER_PRODUCT, readingCost } from './grade';
import { columnOf, gradeByColumn } from './gradeColumn';
import { gradeByPhrase } from './gradePhrase';
import type { ResolvedTerm } from './resolve';
import type { WordGroup } from './wordGroups';

/** Each way gives the same grades, so it takes whichever reads least. */
function gradeClosed(index: WordIndex, groups: WordGroup[], field: Field): void {
  const tokenCost = field.count * POSTINGS_PER_PRODUCT;
  const rest: WordGroup[] = [];
  let postingCost = 0;
  for (const group of groups) {
    const column = columnOf(index, group, field, tokenCost);
    if (column) gradeByColumn(column, group.quality, field);
    else if (group.match === 'partOfSku') gradeByPostings(index, group, field);
    else {
      rest.push(group);
      postingCost += readingCost(group);
    }
  }
  if (tokenCost < postingCost) gradeByTokens(index, rest, field);
  else for (const group of rest) gradeByPostings(index, group, field);
}

/** Gives each product of the field its grade for a term. */
export function gradeTerm(index: WordIndex, { groups, phrases }: ResolvedTerm, field: Field): void {
  if (field.isOpen) for (const group of groups) gradeByPostings(index, group, field);
  else gradeClosed(index, groups, field);
  for (const phrase of phrases) gradeByPhrase(index, phrase, field);
}
