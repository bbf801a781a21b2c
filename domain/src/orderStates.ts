import { compareMoney, type Money } from './money';
import type { Role } from './roles';

export const orderStates = [
  'pending_approval',
  'rejected',
  'submitted',
  'confirmed',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export type OrderState = (typeof orderStates)[number];

interface Transition {
  from: readonly OrderState[];
  to: OrderState;
  /** A buyer reads only their own orders, so here "buyer" means the one who placed it. */
  by: readonly Role[];
}

export const orderTransitions = {
  approve: { from: ['pending_approval'], to: 'submitted', by: ['admin'] },
  reject: { from: ['pending_approval'], to: 'rejected', by: ['admin'] },
  cancel: {
    from: ['pending_approval', 'submitted', 'confirmed'],
    to: 'cancelled',
    by: ['admin', 'buyer'],
  },
  confirm: { from: ['submitted'], to: 'confirmed', by: ['staff'] },
  ship: { from: ['confirmed'], to: 'shipped', by: ['staff'] },
  deliver: { from: ['shipped'], to: 'delivered', by: ['staff'] },
} as const satisfies Record<string, Transition>;
export type OrderAction = keyof typeof orderTransitions;

export function orderActionsFor(state: OrderState, role: Role): OrderAction[] {
  return (Object.keys(orderTransitions) as OrderAction[]).filter(action => {
    const { from, by }: Transition = orderTransitions[action];
    return from.includes(state) && by.includes(role);
  });
}

/** The limit includes VAT. A total equal to it passes, and 0 means that every order needs approval. */
export function needsApproval(
  placer: { role: Role; orderLimit: Money | null },
  total: Money,
): boolean {
  if (placer.role !== 'buyer' || placer.orderLimit === null) return false;
  return compareMoney(placer.orderLimit, '0') === 0 || compareMoney(total, placer.orderLimit) > 0;
}

/** The states in which an order counts as bought. */
export const purchasedStates: readonly OrderState[] = [
  'submitted',
  'confirmed',
  'shipped',
  'delivered',
];

export function reservesStock(state: OrderState): boolean {
  return state === 'submitted' || state === 'confirmed';
}

/** Until then its backorders and lead times are still news. */
export function awaitsShipping(state: OrderState): boolean {
  return state === 'pending_approval' || reservesStock(state);
}

export function isLiveOrder(state: OrderState): boolean {
  return state !== 'rejected' && state !== 'cancelled';
}
