import type { ProductIndex } from '../store/ProductIndex';
import { OUT_OF_SIZE } from '../text/queryTerms';
import { type Field, gradeByPhrase, gradeByPostings, gradeByTokens, highestGrade } from './grade';
import type { ResolvedTerm } from './resolve';
import { Scratch } from './Scratch';
import type { WordGroup } from './wordGroups';

/** Reading one product's words costs about as much as this many postings. */
const POSTINGS_PER_PRODUCT = 60;
/** And finding a word's postings this many more than marking the word. */
const POSTINGS_PER_WORD = 2;
const LARGE_FIELD = 200;

const undecidedScratch = new Scratch(new Int32Array(0));

function gradeGroups(
  { words }: ProductIndex,
  groups: WordGroup[],
  cost: number,
  field: Field,
): void {
  const wordCount = groups.reduce((sum, group) => sum + group.words.length, 0);
  const postingCost = cost + wordCount * POSTINGS_PER_WORD;
  const readsTokens = !field.isOpen && field.count * POSTINGS_PER_PRODUCT < postingCost;
  const isAnywhere = (group: WordGroup): boolean => group.match !== 'partOfSku';
  if (readsTokens) gradeByTokens(words, groups.filter(isAnywhere), field);
  for (const group of groups) {
    if (!readsTokens || !isAnywhere(group)) gradeByPostings(words, group, field);
  }
}

/**
 * Most products that have come this far hold the "in" of "3/4 in" as that very size. Only the others
 * need be searched for those two letters, which stand in half of all words.
 */
function gradeSize(index: ProductIndex, { groups, cost }: ResolvedTerm, field: Field): void {
  const loose = groups.filter(group => group.quality <= OUT_OF_SIZE);
  for (const group of groups)
    if (!loose.includes(group)) gradeByPostings(index.words, group, field);
  const { grades } = field;
  const slots = undecidedScratch.sized(index.size);
  const ceiling = highestGrade(OUT_OF_SIZE);
  let count = 0;
  for (let at = 0; at < field.count; at++) {
    if (grades[field.slots[at]] < ceiling) slots[count++] = field.slots[at];
  }
  if (count > 0) gradeGroups(index, loose, cost, { grades, slots, count, isOpen: false });
}

/** Grades the field for a term, in whichever way reads least. */
export function gradeTerm(index: ProductIndex, term: ResolvedTerm, field: Field): void {
  if (term.term.isSize && !field.isOpen && field.count > LARGE_FIELD) gradeSize(index, term, field);
  else gradeGroups(index, term.groups, term.cost, field);
  for (const phrase of term.phrases) gradeByPhrase(index.words, phrase, field);
}
