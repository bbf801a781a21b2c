import {
  type ContractTerm,
  type Day,
  type Money,
  type ResolvedPrice,
  resolvePrice,
} from '@b2b/domain';
import { prepared } from '../database/prepared';
import type { Queryable } from '../database/types';

type PriceOf = (productId: string, listPrice: Money) => ResolvedPrice;

const selectTerms = prepared(
  ({ query, flavour }, args: { priceListId: string; productIds: readonly string[] }) =>
    query
      .selectFrom('priceEntries')
      .select(['productId', 'price', 'validFrom', 'validTo'])
      .where('priceListId', '=', args.priceListId)
      .where(flavour.isAnyOf('productId', args.productIds)),
);

export async function readTerms(
  db: Queryable,
  priceListId: string | null,
  productIds: readonly string[],
): Promise<Map<string, ContractTerm[]>> {
  const termsOf = new Map<string, ContractTerm[]>();
  if (priceListId === null || productIds.length === 0) return termsOf;
  for (const term of await selectTerms(db, { priceListId, productIds })) {
    const terms = termsOf.get(term.productId);
    if (terms) terms.push(term);
    else termsOf.set(term.productId, [term]);
  }
  return termsOf;
}

/** What a company pays for these products on the given day. */
export async function readOwnPrices(
  db: Queryable,
  { priceListId, today }: { priceListId: string | null; today: Day },
  productIds: readonly string[],
): Promise<PriceOf> {
  const termsOf = await readTerms(db, priceListId, productIds);
  return (productId, listPrice) => resolvePrice(listPrice, termsOf.get(productId) ?? [], today);
}
