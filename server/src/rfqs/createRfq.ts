import {
  type BodyOf,
  type Endpoints,
  type FieldProblem,
  fieldProblem,
  pastDateProblems,
  quantityProblem,
  type Rfq,
} from '@b2b/domain';
import { v7 as timeOrderedId } from 'uuid';
import type { Caller } from '../accounts/caller';
import { now } from '../clock';
import { idsOf, insertRows } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/types';
import { invalidFields } from '../http/refusal';
import { announce } from './changeRfq';
import { readRfq } from './readRfq';

async function problemsOf(tx: Transaction, lines: Tables['rfqLines'][]): Promise<FieldProblem[]> {
  const rows = await tx.query
    .selectFrom('products')
    .select(['id', 'packSize', 'archived'])
    .where(tx.flavour.isAnyOf('id', idsOf(lines, 'productId')))
    .execute();
  const products = new Map(rows.map(product => [product.id, product]));
  return lines.flatMap(({ productId, qty, position }) => {
    if (!productId) return [];
    const product = products.get(productId);
    if (!product || product.archived) {
      return fieldProblem(`lines.${position}.productId`, {
        kind: product ? 'archived' : 'unknown',
      });
    }
    const problem = quantityProblem(qty, product.packSize);
    return problem ? fieldProblem(`lines.${position}.qty`, problem) : [];
  });
}

export async function createRfq(
  tx: Transaction,
  caller: Caller,
  { neededBy, note = null, lines }: BodyOf<Endpoints['createRfq']>,
): Promise<Rfq> {
  const rfq = { id: timeOrderedId(), companyId: caller.companyId, createdBy: caller.id };
  const rows = lines.map(({ productId = null, freeText = null, qty }, position) => ({
    rfqId: rfq.id,
    position,
    productId,
    freeText,
    qty,
  }));
  const problems = await problemsOf(tx, rows);
  problems.unshift(...pastDateProblems('neededBy', neededBy, caller.today));
  if (problems.length > 0) throw invalidFields(problems);

  const counts = { lineCount: rows.length, quoteCount: 0 };
  await tx.query
    .insertInto('rfqs')
    .values({ ...rfq, ...counts, neededBy, note, state: 'open', createdAt: now() })
    .execute();
  await insertRows(tx, 'rfqLines', rows);
  announce(tx, rfq);
  return readRfq(tx, caller, rfq.id);
}
