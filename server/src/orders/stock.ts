import {
  backordersOf,
  type OrderState,
  reservesStock,
  stockQtyOf,
  stockStateOf,
} from '@b2b/domain';
import { sql } from 'kysely';
import { prepared } from '../database/prepared';
import { idsOf } from '../database/queries';
import type { Transaction } from '../database/types';

type Lines = readonly { productId: string | null; qty: number }[];

/** How many times each line's quantity is added to its product's counts: -1, 0 or 1. */
interface Movement {
  onHand: number;
  reserved: number;
}

const applyMovement = prepared(({ query }, args: Movement & { seq: number }) => {
  const onHand = sql`"onHand" + ${args.onHand} * ordered.qty`;
  return query
    .updateTable('products')
    .from(
      query
        .selectFrom('orderLines')
        .select(({ fn }) => ['productId', fn.sum<number>('qty').as('qty')])
        .where('orderSeq', '=', args.seq)
        .groupBy('productId')
        .as('ordered'),
    )
    .set({
      // Goods may ship before anyone has counted them in, which leaves the shelf empty.
      onHand: sql`case when ${onHand} < 0 then 0 else ${onHand} end`,
      reserved: sql`reserved + ${args.reserved} * ordered.qty`,
    })
    .whereRef('products.id', '=', 'ordered.productId')
    .returning(['id', 'onHand', 'reserved', 'lowStockAt']);
});

const updateBackorder = prepared(
  ({ query }, args: { seq: number; position: number; backorderQty: number }) =>
    query
      .updateTable('orderLines')
      .set({ backorderQty: args.backorderQty })
      .where('orderSeq', '=', args.seq)
      .where('position', '=', args.position),
);

/** Moves stock as an order passes between two states. The caller holds the products' rows. */
export async function moveStock(
  tx: Transaction,
  order: { seq: number; lines: Lines },
  from: OrderState | null,
  to: OrderState,
): Promise<void> {
  const reserved = Number(reservesStock(to)) - Number(from !== null && reservesStock(from));
  if (reserved === 0) return;
  const onHand = to === 'shipped' ? -1 : 0;
  const qtyOf = new Map<string | null, number>();
  for (const { productId, qty } of order.lines)
    qtyOf.set(productId, (qtyOf.get(productId) ?? 0) + qty);
  const moved = await applyMovement(tx, { seq: order.seq, onHand, reserved });
  const productIds = moved
    .filter(after => {
      const taken = (reserved - onHand) * (qtyOf.get(after.id) ?? 0);
      return stockStateOf({ ...after, reserved: after.reserved - taken }) !== stockStateOf(after);
    })
    .map(product => product.id);
  if (productIds.length > 0) tx.publish({ type: 'stock_changed', productIds });
}

/** An order that waited for approval takes the stock that there is now, not what there was. */
export async function recountBackorders(tx: Transaction, seq: number, lines: Lines): Promise<void> {
  const products = await tx.query
    .selectFrom('products')
    .select(['id', 'onHand', 'reserved'])
    .where(tx.flavour.isAnyOf('id', idsOf(lines, 'productId')))
    .execute();
  const stockOf = new Map<string | null, number>(products.map(p => [p.id, stockQtyOf(p)]));
  const backorders = backordersOf(
    lines.map(line => ({ ...line, stockQty: stockOf.get(line.productId) ?? 0 })),
  );
  for (const [position, backorderQty] of backorders.entries()) {
    tx.defer(updateBackorder(tx, { seq, position, backorderQty }));
  }
  const backorderLineCount = backorders.filter(qty => qty > 0).length;
  await tx.query.updateTable('orders').set({ backorderLineCount }).where('seq', '=', seq).execute();
}
