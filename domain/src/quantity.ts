import { limits } from './limits';
import type { Problem } from './problems';

export function quantityProblem(qty: number, packSize: number): Problem | null {
  if (!Number.isInteger(qty)) return { kind: 'whole_number' };
  if (qty < 1) return { kind: 'too_small', limit: packSize };
  if (qty > limits.quantity) return { kind: 'too_large', limit: limits.quantity };
  if (qty % packSize !== 0) return { kind: 'pack_multiple', limit: packSize };
  return null;
}

export function largestQuantity(packSize: number): number {
  return limits.quantity - (limits.quantity % packSize);
}

/** The nearest orderable quantity at or above `qty`, or the largest one there is. */
export function roundUpToPack(qty: number, packSize: number): number {
  return Math.min(Math.max(1, Math.ceil(qty / packSize)) * packSize, largestQuantity(packSize));
}
