import { type Day, mayRead, type Rfq, type RfqSummary, rfqStateOn } from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { prepared } from '../database/prepared';
import type { Queryable } from '../database/types';
import { Refusal } from '../http/refusal';
import { orderNumber, rfqNumber } from '../numbering';

const selectHeads = prepared(({ query, flavour }, args: { ids: readonly string[] }) =>
  query
    .selectFrom('rfqs')
    .innerJoin('companies', 'companies.id', 'rfqs.companyId')
    .innerJoin('members as creator', 'creator.id', 'rfqs.createdBy')
    .leftJoin('members as acceptor', 'acceptor.id', 'acceptedBy')
    .leftJoin('members as closer', 'closer.id', 'closedBy')
    .leftJoin('quotes', 'quotes.id', 'acceptedQuoteId')
    .leftJoin('orders', 'orders.id', 'orderId')
    .select(['rfqs.id', 'rfqs.seq', 'rfqs.state', 'rfqs.createdAt', 'neededBy', 'rfqs.note'])
    .select(['rfqs.companyId', 'companies.name as companyName', 'priceListId'])
    .select(['rfqs.createdBy', 'creator.name as createdByName'])
    .select(['rfqs.lineCount', 'quoteCount', 'offeredUntil'])
    .select(['acceptedQuoteId', 'acceptedBy', 'acceptor.name as acceptedByName'])
    .select(['acceptedAt', 'acceptedOn'])
    .select(['closedBy', 'closer.name as closedByName', 'closedAt', 'closedReason'])
    .select(['orderId', 'orders.seq as orderSeq', 'orders.state as orderState', 'placedBy'])
    .where(flavour.isAnyOf('rfqs.id', args.ids)),
);
type HeadRow = Awaited<ReturnType<typeof selectHeads>>[number];

/** An RFQ without its lines and quotes. */
export interface RfqHead extends Pick<
  HeadRow,
  'note' | 'priceListId' | 'lineCount' | 'quoteCount'
> {
  /** What a list row and the whole RFQ both show. */
  shown: Pick<Rfq, keyof Rfq & keyof RfqSummary>;
  hasOfferedQuote: boolean;
}

/** Columns that are set together: all of them, or null. */
function allOrNull<Group extends object>(
  group: Group,
): { [Key in keyof Group]: NonNullable<Group[Key]> } | null {
  return Object.values(group).includes(null) ? null : (group as never);
}

function toHead(row: HeadRow, today: Day): RfqHead {
  const { id, companyId, companyName, createdBy, createdByName, createdAt, neededBy } = row;
  const hasOfferedQuote = row.offeredUntil !== null && row.offeredUntil >= today;
  const closing = allOrNull({ by: row.closedBy, byName: row.closedByName, at: row.closedAt });
  const shown = {
    id,
    number: rfqNumber(row.seq),
    state: rfqStateOn(row, hasOfferedQuote, today),
    companyId,
    companyName,
    createdBy,
    createdByName,
    createdAt,
    neededBy,
    accepted: allOrNull({
      quoteId: row.acceptedQuoteId,
      by: row.acceptedBy,
      byName: row.acceptedByName,
      at: row.acceptedAt,
      on: row.acceptedOn,
    }),
    closed: closing && { ...closing, reason: row.closedReason },
    order: allOrNull({
      id: row.orderId,
      number: row.orderSeq === null ? null : orderNumber(row.orderSeq),
      state: row.orderState,
      placedBy: row.placedBy,
    }),
  };
  const { note, priceListId, lineCount, quoteCount } = row;
  return { shown, hasOfferedQuote, note, priceListId, lineCount, quoteCount };
}

/** In no particular order, and whoever they belong to. */
export async function readHeads(db: Queryable, ids: string[], today: Day): Promise<RfqHead[]> {
  return (await selectHeads(db, { ids })).map(row => toHead(row, today));
}

/** An RFQ that the caller may not read does not exist for them. */
export async function readHead(db: Queryable, caller: Caller, id: string): Promise<RfqHead> {
  const [head] = await readHeads(db, [id], caller.today);
  const owner = head && { companyId: head.shown.companyId, memberId: head.shown.createdBy };
  if (!owner || !mayRead(caller, owner)) throw new Refusal('not_found');
  return head;
}
