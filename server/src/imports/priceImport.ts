import { type ContractTerm, type Day, skuKeyOf } from '@b2b/domain';
import { batchesOf } from '../batches';
import type { Queryable, Transaction } from '../database/types';
import { readTerms } from '../pricing/ownPrices';
import { lockPriceList, priceListIdOf, type ProductTerm, saveTerms } from '../pricing/priceLists';
import { priceRules, type ValuesOf } from './columns';
import type { ProblemList } from './ProblemList';
import { readStored } from './productChanges';
import type { Row } from './readRows';
import { RepeatFinder } from './RepeatFinder';
import type { Importer, Plan } from './runImport';

type PriceValues = ValuesOf<typeof priceRules>;
type PriceRow = Row<PriceValues>;

/** The row laid over the stored term with the same start, or nothing if that gives no valid term. */
function termOf(
  given: PriceRow & { validFrom: Day },
  stored: ContractTerm | undefined,
  problems: ProblemList,
): ContractTerm | undefined {
  const { row, validFrom, price = stored?.price, validTo = stored?.validTo ?? null } = given;
  if (!price) problems.add({ kind: 'needed_when_new', row, column: 'price' });
  else if (!validTo || validFrom <= validTo) return { price, validFrom, validTo };
  else problems.add({ kind: 'ends_before_start', row, column: 'validTo', value: validTo });
}

async function apply(tx: Transaction, companyId: string, terms: ProductTerm[]): Promise<void> {
  if (terms.length === 0) return;
  const priceListId = await lockPriceList(tx, companyId);
  for await (const batch of batchesOf(terms)) await saveTerms(tx, priceListId, batch);
}

export function priceImporter(companyId: string, today: Day): Importer<PriceValues> {
  async function plan(
    db: Queryable,
    rows: readonly PriceRow[],
    problems: ProblemList,
  ): Promise<Plan> {
    const priceListId = await priceListIdOf(db, companyId);
    const repeats = new RepeatFinder(problems);
    const counts = { created: 0, updated: 0, unchanged: 0 };
    const toSave: ProductTerm[] = [];
    for await (const batch of batchesOf(rows)) {
      const keys = batch.map(row => skuKeyOf(row.sku));
      const products = await readStored(db, keys);
      const productIds = Array.from(products.values(), product => product.id);
      const storedTerms = await readTerms(db, priceListId, productIds);
      for (const [index, given] of batch.entries()) {
        const { row, sku, validFrom = today } = given;
        const productId = products.get(keys[index])?.id;
        if (!productId) problems.add({ kind: 'sku_unknown', row, column: 'sku', value: sku });
        if (!productId || repeats.isRepeat(productId + validFrom, given)) continue;

        const stored = storedTerms.get(productId)?.find(term => term.validFrom === validFrom);
        const term = termOf({ ...given, validFrom }, stored, problems);
        if (!term) continue;
        counts[stored ? 'updated' : 'created']++;
        if (stored?.price === term.price && stored.validTo === term.validTo) counts.unchanged++;
        else toSave.push({ productId, ...term });
      }
    }
    return { counts, apply: tx => apply(tx, companyId, toSave) };
  }

  return {
    rules: priceRules,
    neededColumns: ['sku', 'price'],
    lock: tx => tx.lock('companies', [companyId]),
    plan,
  };
}
