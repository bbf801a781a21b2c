import {
  type Endpoints,
  lineTotalOf,
  mayRead,
  type Order,
  type OrderLine,
  type OrderSummary,
  type Page,
  type QueryOf,
} from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { readableRows } from '../database/ownership';
import { prepared } from '../database/prepared';
import { readPage } from '../database/queries';
import type { Queryable } from '../database/types';
import { Refusal } from '../http/refusal';
import { orderNumber } from '../numbering';

const summaryColumns = [
  'orders.seq',
  'orders.id',
  'state',
  'orders.companyId',
  'companies.name as companyName',
  'placedBy',
  'members.name as placedByName',
  'poRef',
  'address',
  'quotes',
  'lineCount',
  'backorderLineCount',
  'subtotal',
  'vat',
  'total',
  'orders.createdAt',
] as const;

const selectSummaries = prepared(({ query, flavour }, args: { seqs: number[] }) =>
  query
    .selectFrom('orders')
    .innerJoin('companies', 'companies.id', 'orders.companyId')
    .innerJoin('members', 'members.id', 'placedBy')
    .select(summaryColumns)
    .where(flavour.isAnyOf('orders.seq', args.seqs))
    .orderBy('orders.seq'),
);

const selectHead = prepared(({ query }, args: { id: string }) =>
  query
    .selectFrom('orders')
    .select(['seq', 'id', 'state', 'companyId', 'placedBy', 'approvedBy', 'quotes', 'note'])
    .where('id', '=', args.id),
);
export type OrderHead = Awaited<ReturnType<typeof selectHead>>[number];

const selectLines = prepared(({ query }, args: { seq: number }) =>
  query
    .selectFrom('orderLines')
    .select(['productId', 'sku', 'name', 'unit', 'qty', 'unitPrice', 'vatRate'])
    .select(['backorderQty', 'quoteId'])
    .where('orderSeq', '=', args.seq)
    .orderBy('position'),
);

const selectEvents = prepared(({ query }, args: { seq: number }) =>
  query
    .selectFrom('orderEvents')
    .innerJoin('members', 'members.id', 'byMember')
    .select(['state', 'at', 'byMember', 'name as byName', 'trackingNo', 'reason'])
    .where('orderSeq', '=', args.seq)
    .orderBy('seq'),
);

async function readSummaries(db: Queryable, seqs: number[]): Promise<OrderSummary[]> {
  const rows = await selectSummaries(db, { seqs });
  return rows.map(({ seq, ...order }) => ({ ...order, number: orderNumber(seq) }));
}

/** An order that the caller may not read does not exist for them. */
export async function readOrderHead(db: Queryable, caller: Caller, id: string): Promise<OrderHead> {
  const [head] = await selectHead(db, { id });
  if (!head || !mayRead(caller, { companyId: head.companyId, memberId: head.placedBy })) {
    throw new Refusal('not_found');
  }
  return head;
}

export async function readOrderLines(db: Queryable, seq: number): Promise<OrderLine[]> {
  return (await selectLines(db, { seq })).map(line =>
    Object.assign(line, {
      lineTotal: lineTotalOf(line.qty, line.unitPrice),
      backorder: line.backorderQty > 0,
    }),
  );
}

export async function readWholeOrder(
  db: Queryable,
  { seq, approvedBy, note }: Pick<OrderHead, 'seq' | 'approvedBy' | 'note'>,
): Promise<Order> {
  const [[summary], lines, events] = await Promise.all([
    readSummaries(db, [seq]),
    readOrderLines(db, seq),
    selectEvents(db, { seq }),
  ]);
  return { ...summary, approvedBy, note, lines, events };
}

export async function readOrder(db: Queryable, caller: Caller, id: string): Promise<Order> {
  return readWholeOrder(db, await readOrderHead(db, caller, id));
}

export async function listOrders(
  db: Queryable,
  caller: Caller,
  { state, scope, sort, ...paging }: QueryOf<Endpoints['listOrders']>,
): Promise<Page<OrderSummary>> {
  // Paged and counted on an index alone; only the page's rows are then read.
  const page = await readPage(
    db.query
      .selectFrom('orders')
      .select('seq')
      .where(readableRows(caller, 'orders'))
      .$if(scope === 'mine', all => all.where('placedBy', '=', caller.id))
      .$if(state.length > 0, all => all.where('state', 'in', state))
      .orderBy('seq', sort === 'newest' ? 'desc' : 'asc'),
    paging,
  );
  const items = await readSummaries(
    db,
    page.items.map(order => order.seq),
  );
  return { ...page, items: sort === 'newest' ? items.reverse() : items };
}
