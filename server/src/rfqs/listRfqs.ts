import {
  type Day,
  type Endpoints,
  type Page,
  type QueryOf,
  type RfqState,
  type RfqSummary,
  takesQuotes,
} from '@b2b/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../accounts/caller';
import { readableRows } from '../database/ownership';
import { prepared } from '../database/prepared';
import { readPage } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Queryable } from '../database/types';
import { readHeads } from './heads';

type Condition = RawBuilder<boolean>;
type Rfqs = SelectQueryBuilder<Tables, 'rfqs', { seq: number }>;
type Paging = { page: number; pageSize: number };

const undecided = sql`"state" in ('open', 'quoted')`;

function nothingOffered(today: Day): Condition {
  return sql`("offeredUntil" is null or "offeredUntil" < ${today})`;
}

/** `rfqStateOn`, as a condition. */
function inState(state: RfqState, today: Day): Condition {
  const lapsed = sql`("neededBy" < ${today} and ${nothingOffered(today)})`;
  if (state === 'expired') return sql`(${undecided} and ${lapsed})`;
  return takesQuotes(state) ? sql`("state" = ${state} and not ${lapsed})` : sql`"state" = ${state}`;
}

function isUnanswered(today: Day): Condition {
  return sql`(${undecided} and "neededBy" >= ${today} and ${nothingOffered(today)})`;
}

/** Starts from the few unordered quotes, which have an index, and not from every accepted RFQ. */
const isAwaitingOrder: Condition = sql`"seq" in (
  select (select "seq" from "rfqs" where "rfqs"."id" = "rfqId" and "rfqs"."state" = 'accepted')
  from "quotes" where "quotes"."state" = 'accepted' and "orderId" is null)`;

/** Paged and counted on an index alone; only the page's rows are then read. */
function readableRfqs({ query }: Queryable, caller: Caller): Rfqs {
  return query.selectFrom('rfqs').select('seq').where(readableRows(caller, 'rfqs'));
}

async function count(rfqs: Rfqs): Promise<number> {
  const counting = rfqs.clearSelect().select(({ fn }) => fn.countAll<number>().as('total'));
  return (await counting.executeTakeFirstOrThrow()).total;
}

/** The unanswered by the day they are needed, then the rest newest first. */
async function readInboxPage(
  rfqs: Rfqs,
  today: Day,
  { page, pageSize }: Paging,
): Promise<Page<{ seq: number }>> {
  const unanswered = rfqs.where(isUnanswered(today));
  const [total, unansweredCount] = await Promise.all([count(rfqs), count(unanswered)]);
  const sections = [
    { size: unansweredCount, rows: unanswered.orderBy('neededBy').orderBy('seq') },
    {
      size: total - unansweredCount,
      rows: rfqs.where(sql<boolean>`not ${isUnanswered(today)}`).orderBy('seq', 'desc'),
    },
  ];
  const items = [];
  let skipped = (page - 1) * pageSize;
  for (const { size, rows } of sections) {
    const wanted = Math.min(pageSize - items.length, size - skipped);
    if (wanted > 0) items.push(...(await rows.limit(wanted).offset(skipped).execute()));
    skipped = Math.max(0, skipped - size);
  }
  return { items, total, page, pageSize };
}

const selectFirstItems = prepared(({ query, flavour }, args: { seqs: number[] }) =>
  query
    .selectFrom('rfqs')
    .innerJoin('rfqLines', 'rfqId', 'rfqs.id')
    .leftJoin('products', 'products.id', 'productId')
    .select(['rfqs.seq', 'rfqId', 'name', 'freeText'])
    .where(flavour.isAnyOf('rfqs.seq', args.seqs))
    .where('position', '=', 0),
);

async function readSummaries(db: Queryable, seqs: number[], today: Day): Promise<RfqSummary[]> {
  const firstLines = await selectFirstItems(db, { seqs });
  firstLines.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
  const firstItems = new Map(firstLines.map(line => [line.rfqId, line.name ?? line.freeText]));
  const ids = [...firstItems.keys()];
  const heads = await readHeads(db, ids, today);
  return heads
    .map(({ shown, lineCount, quoteCount, hasOfferedQuote }) => ({
      ...shown,
      firstItem: firstItems.get(shown.id) ?? '',
      lineCount,
      quoteCount,
      unanswered: takesQuotes(shown.state) && !hasOfferedQuote,
      awaitingOrder: shown.state === 'accepted' && !shown.order,
    }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function listRfqs(
  db: Queryable,
  caller: Caller,
  { state, scope, unanswered, awaitingOrder, ...paging }: QueryOf<Endpoints['listRfqs']>,
): Promise<Page<RfqSummary>> {
  const { today } = caller;
  const rfqs = readableRfqs(db, caller)
    .$if(scope === 'mine', all => all.where('createdBy', '=', caller.id))
    .$if(state.length > 0, all => all.where(({ or }) => or(state.map(one => inState(one, today)))))
    .$if(unanswered, all => all.where(isUnanswered(today)))
    .$if(awaitingOrder, all => all.where(isAwaitingOrder));
  const page = await (caller.role === 'staff' && !awaitingOrder
    ? readInboxPage(rfqs, today, paging)
    : readPage(rfqs.orderBy('seq', 'desc'), paging));
  const seqs = page.items.map(rfq => rfq.seq);
  return { ...page, items: await readSummaries(db, seqs, today) };
}

/** Staff owe a quote where none is on offer, and customers a decision where one is. */
export function countAwaiting(db: Queryable, caller: Caller): Promise<number> {
  const rfqs = readableRfqs(db, caller);
  return count(
    caller.role === 'staff'
      ? rfqs.where(isUnanswered(caller.today))
      : rfqs.where('offeredUntil', '>=', caller.today),
  );
}
