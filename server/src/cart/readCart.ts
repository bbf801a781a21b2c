import {
  backordersOf,
  type Cart,
  type CartLine,
  comparedFields,
  type ContractTerm,
  type Day,
  lineTotalOf,
  needsApproval,
  type QuoteReference,
  resolvePrice,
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

/** A line has a row for each of its product's contract terms, or one without a term. */
const selectLines = prepared(({ query }, args: { memberId: string; priceListId: string | null }) =>
  query
    .selectFrom('cartLines')
    .leftJoin('products', 'products.id', 'cartLines.productId')
    .leftJoin('priceEntries', join =>
      join
        .onRef('priceEntries.productId', '=', 'cartLines.productId')
        .on('priceListId', '=', args.priceListId),
    )
    .select(['cartLines.seq', 'cartLines.productId', 'qty'])
    .select(['quoteId', 'lockedPrice', 'lockedVatRate', 'freeText'])
    .select(['sku', 'name', 'unit', 'packSize', 'listPrice', 'vatRate', 'archived'])
    .select(['onHand', 'reserved', 'coverImageId', 'price', 'validFrom', 'validTo'])
    .where('memberId', '=', args.memberId)
    .orderBy('cartLines.seq'),
);
type LineRow = Awaited<ReturnType<typeof selectLines>>[number];

interface StoredLine {
  row: LineRow;
  terms: ContractTerm[];
}

async function readLines(db: Queryable, { id, priceListId }: Caller): Promise<StoredLine[]> {
  const lines: StoredLine[] = [];
  for (const row of await selectLines(db, { memberId: id, priceListId })) {
    const { seq, price, validFrom, validTo } = row;
    if (lines.at(-1)?.row.seq !== seq) lines.push({ row, terms: [] });
    if (price && validFrom) lines[lines.length - 1].terms.push({ price, validFrom, validTo });
  }
  return lines;
}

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

function toLine({ row, terms }: StoredLine, backorderQty: number, today: Day): CartLine {
  const { productId, qty, quoteId, lockedPrice } = row;
  // A line is locked or has a product, so it always has one price and one rate.
  const { price, priceSource } =
    lockedPrice === null
      ? resolvePrice(row.listPrice as string, terms, today)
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
  const [stored, notices] = await Promise.all([
    readLines(db, caller),
    selectNotices(db, { memberId: caller.id }),
  ]);
  const backorders = backordersOf(
    stored.map(({ row: { productId, qty, onHand, reserved } }) => ({
      productId,
      qty,
      stockQty: stockQtyOf({ onHand: onHand ?? 0, reserved: reserved ?? 0 }),
    })),
  );
  const lines = stored.map((line, index) => toLine(line, backorders[index], caller.today));
  const totals = totalsOf(lines);
  return {
    lines,
    quotes: await readQuotes(db, idsOf(lines, 'quoteId')),
    notices,
    ...totals,
    needsApproval: lines.length > 0 && needsApproval(caller, totals.total),
    fingerprint: fingerprintOf(lines),
  };
}
