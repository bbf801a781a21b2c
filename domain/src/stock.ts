export const stockStates = ['in_stock', 'low', 'out'] as const;
export type StockState = (typeof stockStates)[number];

interface StockLevel {
  /** The count on the shelf. */
  onHand: number;
  /** The part of it that submitted and confirmed orders have claimed. */
  reserved: number;
}

/** What is left after open orders. Below zero it counts backorders. */
export function stockQtyOf({ onHand, reserved }: StockLevel): number {
  return onHand - reserved;
}

export function stockStateOf(level: StockLevel & { lowStockAt: number }): StockState {
  const stockQty = stockQtyOf(level);
  if (stockQty <= 0) return 'out';
  return stockQty <= level.lowStockAt ? 'low' : 'in_stock';
}

interface StockDemand {
  productId: string | null;
  qty: number;
  stockQty: number;
}

/** The part of each line that stock doesn't cover. Lines of one product are served in order. */
export function backordersOf(lines: readonly StockDemand[]): number[] {
  const claimed = new Map<string, number>();
  return lines.map(({ productId, qty, stockQty }) => {
    if (productId === null) return 0;
    const earlier = claimed.get(productId) ?? 0;
    claimed.set(productId, earlier + qty);
    return Math.max(0, qty - Math.max(0, stockQty - earlier));
  });
}
