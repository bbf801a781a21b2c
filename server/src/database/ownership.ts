import { type Actor, readableBy } from '@b2b/domain';
import { type RawBuilder, sql } from 'kysely';

const ownerColumns = { orders: 'placedBy', rfqs: 'createdBy' } as const;

/** The condition for the orders or RFQs that this member may read. */
export function readableRows(actor: Actor, table: keyof typeof ownerColumns): RawBuilder<boolean> {
  const { companyId, memberId } = readableBy(actor);
  if (memberId) return sql`${sql.ref(`${table}.${ownerColumns[table]}`)} = ${memberId}`;
  return companyId ? sql`${sql.ref(`${table}.companyId`)} = ${companyId}` : sql`1 = 1`;
}
