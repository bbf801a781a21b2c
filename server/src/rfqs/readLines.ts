import { type Day, purchasedStates, type RfqLine } from '@b2b/domain';
import { thumbnailUrlOf } from '../catalogue/items';
import { prepared } from '../database/prepared';
import { idsOf } from '../database/queries';
import type { Queryable } from '../database/types';
import { found } from '../http/refusal';
import { readOwnPrices } from '../pricing/ownPrices';
import type { RfqHead } from './heads';

const selectLines = prepared(({ query }, args: { rfqId: string; companyId: string }) =>
  query
    .selectFrom('rfqLines')
    .leftJoin('products', 'products.id', 'rfqLines.productId')
    // By its key: PostgreSQL never analyses a one-row table, and would plan for hundreds of rows.
    .innerJoin('installation', join => join.on('installation.id', '=', 1))
    .select(['rfqLines.productId', 'freeText', 'rfqLines.qty'])
    .select(['sku', 'name', 'unit', 'packSize', 'archived', 'coverImageId', 'listPrice'])
    .select(['products.vatRate', 'installation.vatRate as standardVatRate'])
    .select(line => {
      const lastPurchase = line
        .selectFrom('orderLines')
        .innerJoin('orders', 'orders.seq', 'orderSeq')
        .where('orderLines.companyId', '=', args.companyId)
        .whereRef('orderLines.productId', '=', 'rfqLines.productId')
        .where('orders.state', 'in', purchasedStates)
        .orderBy('orderSeq', 'desc')
        .limit(line.lit(1));
      return [
        lastPurchase.select('unitPrice').as('lastPrice'),
        lastPurchase.select('orders.createdAt').as('lastPaidAt'),
      ];
    })
    .where('rfqId', '=', args.rfqId)
    .orderBy('rfqLines.position'),
);

const selectAcceptedLines = prepared(({ query }, args: { rfqId: string }) =>
  query.selectFrom('rfqs').select('acceptedLines').where('id', '=', args.rfqId),
);

/** The lines at the company's prices today, or as they stood when a quote was accepted. */
export async function readLines(
  db: Queryable,
  { shown, priceListId }: RfqHead,
  today: Day,
): Promise<RfqLine[]> {
  const { id: rfqId, companyId, accepted } = shown;
  if (accepted) return found((await selectAcceptedLines(db, { rfqId }))[0].acceptedLines);

  const rows = await selectLines(db, { rfqId, companyId });
  const priceOf = await readOwnPrices(db, { priceListId, today }, idsOf(rows, 'productId'));
  return rows.map(({ productId, freeText, qty, listPrice, lastPrice, lastPaidAt, ...row }) => {
    const own = productId && listPrice ? priceOf(productId, listPrice) : null;
    return {
      productId,
      freeText,
      sku: row.sku ?? '',
      name: row.name ?? freeText ?? '',
      unit: row.unit ?? '',
      packSize: row.packSize ?? 1,
      archived: row.archived ?? false,
      thumbnailUrl: thumbnailUrlOf(row.coverImageId),
      qty,
      vatRate: row.vatRate ?? row.standardVatRate,
      ownPrice: own?.price ?? null,
      ownPriceSource: own?.priceSource ?? null,
      lastPaid: lastPrice && lastPaidAt ? { unitPrice: lastPrice, at: lastPaidAt } : null,
    };
  });
}
