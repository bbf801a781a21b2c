import type { Day } from './dates';
import type { Money } from './money';

export interface ContractTerm {
  price: Money;
  validFrom: Day;
  validTo: Day | null;
}

export interface ResolvedPrice {
  price: Money;
  priceSource: 'contract' | 'list';
}

/** Both ends of a term include their own day. Of overlapping terms, the latest to start wins. */
export function termInForce<Term extends ContractTerm>(
  terms: readonly Term[],
  today: Day,
): Term | undefined {
  let inForce: Term | undefined;
  for (const term of terms) {
    const applies = term.validFrom <= today && (term.validTo === null || today <= term.validTo);
    if (applies && (!inForce || term.validFrom > inForce.validFrom)) inForce = term;
  }
  return inForce;
}

export function resolvePrice(
  listPrice: Money,
  terms: readonly ContractTerm[],
  today: Day,
): ResolvedPrice {
  const term = termInForce(terms, today);
  return term
    ? { price: term.price, priceSource: 'contract' }
    : { price: listPrice, priceSource: 'list' };
}

export const termStatuses = ['upcoming', 'current', 'superseded', 'ended'] as const;

/** How a term stands among all the terms for its product. */
export function termStatus(
  term: ContractTerm,
  terms: readonly ContractTerm[],
  today: Day,
): (typeof termStatuses)[number] {
  if (term.validFrom > today) return 'upcoming';
  if (term.validTo !== null && term.validTo < today) return 'ended';
  return termInForce(terms, today)?.validFrom === term.validFrom ? 'current' : 'superseded';
}
