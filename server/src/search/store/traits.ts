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
export const ALL_FLAGS = 63;

export const stockFlags: Record<StockState, number> = {
  in_stock: Flag.inStock,
  low: Flag.inStock | Flag.low,
  out: 0,
};

export function stockStateIn(flags: number): StockState {
  if (flags & Flag.low) return 'low';
  return flags & Flag.inStock ? 'in_stock' : 'out';
}

// Every match is filtered, counted and scored by its flags, brand, category and name length. They
// are packed into two integers by slot, so that one fetch from memory brings all four.

interface Traits {
  flags: number;
  brandCode: number;
  categoryCode: number;
  /** In typed words. */
  nameLength: number;
}

export function flagsAt(traits: Int32Array, slot: number): number {
  return traits[2 * slot] & 255;
}

export function brandAt(traits: Int32Array, slot: number): number {
  return traits[2 * slot] >> 8;
}

export function nameLengthAt(traits: Int32Array, slot: number): number {
  return traits[2 * slot + 1] & 255;
}

export function categoryAt(traits: Int32Array, slot: number): number {
  return traits[2 * slot + 1] >> 8;
}

export function writeFlags(traits: Int32Array, slot: number, flags: number): void {
  traits[2 * slot] = (brandAt(traits, slot) << 8) | flags;
}

export function writeTraits(traits: Int32Array, slot: number, given: Traits): void {
  traits[2 * slot] = (given.brandCode << 8) | given.flags;
  traits[2 * slot + 1] = (given.categoryCode << 8) | Math.min(given.nameLength, 255);
}
