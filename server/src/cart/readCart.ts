import {
  backordersOf,
  type Cart,
  type CartLine,
  comparedFields,
  lineTotalOf,
  needsApproval,
  type QuoteReference,
  stockQtyOf,
  totalsOf,
} from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { digest } from '../accounts/secrets';
import { thumbnailUrlOf } from '../catalogue/items';
import { prepared } from '../database/prepared';
import { idsOf } from '../database/queries';
import type { Queryable } from '../database/types';
import { quoteNumber, rfqNumber } from '../numbering';
import { type PriceOf, readOwnPrices } from '../pricing/ownPrices';

const selectLines = prepared(({ query }, args: { memberId: string }) =>
  query
    .selectFrom('cartLines')
    .leftJoin('products', 'products.id', 'productId')
    .select(['productId', 'qty', 'quoteId', 'lockedPrice', 'lockedVatRate', 'freeText'])
    .select(['sku', 'name', 'unit', 'packSize', 'listPrice', 'vatRate', 'archived'])
    .select(['onHand', 'reserved', 'coverImageId'])
    .where('memberId', '=', args.memberId)
    .orderBy('cartLines.seq'),
);
type LineRow = Awaited<ReturnType<typeof selectLines>>[number];

const selectNotices = prepared(({ query }, args: { memberId: string }) =>
  query
    .selectFrom('cartNotices')
    .select(['kind', 'rfqNumber'])
    .where('memberId', '=', args.memberId)
    .orderBy('seq'),
);

async function readQuotes({ query }: Queryable, quoteIds: string[]): Promise<QuoteReference[]> {
  if (quoteIds.length === 0) return [];
  const quotes = await query
    .selectFrom('quotes')
    .innerJoin('rfqs', 'rfqs.id', 'rfqId')
    .select(['quotes.id', 'position', 'label', 'quotes.note', 'leadDays', 'rfqId', 'seq'])
    .where('quotes.id', 'in', quoteIds)
    .orderBy('seq')
    .execute();
  return quotes.map(({ position, seq, ...quote }) => ({
    ...quote,
    number: quoteNumber(position),
    rfqNumber: rfqNumber(seq),
  }));
}

function toLine(row: LineRow, backorderQty: number, priceOf: PriceOf): CartLine {
  const { productId, qty, quoteId, lockedPrice } = row;
  // A line is locked or has a product, so it always has one price and one rate.
  const { price, priceSource } =
    lockedPrice === null
      ? priceOf(productId as string, row.listPrice as string)
      : ({ price: lockedPrice, priceSource: 'quote' } as const);
  return {
    productId,
    sku: row.sku ?? '',
    name: row.name ?? row.freeText ?? '',
    unit: row.unit ?? '',
    qty,
    unitPrice: price,
    priceSource,
    vatRate: row.lockedVatRate ?? (row.vatRate as string),
    lineTotal: lineTotalOf(qty, price),
    backorder: backorderQty > 0,
    backorderQty,
    quoteId,
    packSize: quoteId ? 1 : (row.packSize ?? 1),
    archived: !quoteId && row.archived === true,
    thumbnailUrl: thumbnailUrlOf(row.coverImageId),
  };
}

/** Changes exactly when `cartChanges` has something to show, so not with the order of the lines. */
function fingerprintOf(lines: readonly CartLine[]): string {
  const seen = lines.map(line =>
    [line.productId, line.quoteId, ...comparedFields.map(field => line[field])].join(),
  );
  return digest(seen.sort().join(';'));
}

export async function readCart(db: Queryable, caller: Caller): Promise<Cart> {
  const rows = await selectLines(db, { memberId: caller.id });
  const priceOf = await readOwnPrices(db, caller, idsOf(rows, 'productId'));
  const backorders = backordersOf(
    rows.map(({ productId, qty, onHand, reserved }) => ({
      productId,
      qty,
      stockQty: stockQtyOf({ onHand: onHand ?? 0, reserved: reserved ?? 0 }),
    })),
  );
  const lines = rows.map((row, index) => toLine(row, backorders[index], priceOf));
  const totals = totalsOf(lines);
  return {
    lines,
    quotes: await readQuotes(db, idsOf(rows, 'quoteId')),
    notices: await selectNotices(db, { memberId: caller.id }),
    ...totals,
    needsApproval: lines.length > 0 && needsApproval(caller, totals.total),
    fingerprint: fingerprintOf(lines),
  };
}
