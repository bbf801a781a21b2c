import type { StockState } from '@b2b/domain';

/**
 * The index holds the first three for each product, and a company's overlay the rest. `listed` is
 * for a product on the company's price list, whether or not that price holds today.
 */
export const Flag = {
  inStock: 1,
  low: 2,
  archived: 4,
  contract: 8,
  bought: 16,
  listed: 32,
} as const;
export const ALL_FLAGS = Object.values(Flag).reduce<number>((all, flag) => all | flag, 0);

export const stockFlags: Record<StockState, number> = {
  in_stock: Flag.inStock,
  low: Flag.inStock | Flag.low,
  out: 0,
};

export function stockStateIn(flags: number): StockState {
  if (flags & Flag.low) return 'low';
  return flags & Flag.inStock ? 'in_stock' : 'out';
}
