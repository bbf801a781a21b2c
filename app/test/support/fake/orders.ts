import {
  mayRead,
  type Order,
  type OrderAction,
  orderActionsFor,
  type OrderState,
  orderTransitions,
  type Profile,
} from '@b2b/domain';
import type { FakeAccounts } from './accounts';
import type { FakeCart } from './cart';
import { emit } from './channel';
import { byId, type Handlers, newId, pageOf, refuse } from './handlers';

export function fakeOrders({ addresses }: FakeAccounts, cart: FakeCart) {
  const all: Order[] = [];
  const readableBy = (member: Profile) =>
    all.filter(({ companyId, placedBy }) => mayRead(member, { companyId, memberId: placedBy }));

  /** Changes an order's state, and says so on the channel. */
  function move(order: Order, state: OrderState, by: Profile, trackingNo: string | null = null) {
    const at = new Date().toISOString();
    order.state = state;
    order.events.push({ state, at, byMember: by.id, byName: by.name, trackingNo, reason: null });
    emit('orders', order.companyId, { orderId: order.id, state, at, trackingNo });
    return order;
  }

  /** Orders what is in the cart. */
  function place(member: Profile, fields: Partial<Order> = {}) {
    const content = cart.read(member);
    const order: Order = {
      ...content,
      id: newId(),
      number: `SO-${1001 + all.length}`,
      state: content.needsApproval ? 'pending_approval' : 'submitted',
      companyId: member.companyId,
      companyName: member.companyName,
      placedBy: member.id,
      placedByName: member.name,
      approvedBy: null,
      poRef: null,
      note: null,
      address: addresses[0],
      lineCount: content.lines.length,
      backorderLineCount: content.lines.filter(line => line.backorder).length,
      createdAt: new Date().toISOString(),
      events: [],
      ...fields,
    };
    all.unshift(order);
    cart.quantities.clear();
    return move(order, order.state, member);
  }

  function take(action: OrderAction, by: Profile, id: string, trackingNo?: string | null) {
    const order = byId(readableBy(by), id);
    const { state } = order;
    if (!orderActionsFor(state, by.role).includes(action))
      refuse('order_state_conflict', { state });
    return move(order, orderTransitions[action].to, by, trackingNo);
  }

  const handlers: Handlers = {
    approveOrder: ({ member, params }) => take('approve', member, params.id),
    rejectOrder: ({ member, params }) => take('reject', member, params.id),
    cancelOrder: ({ member, params }) => take('cancel', member, params.id),
    advanceOrder: ({ member, params, body }) => {
      const steps = { confirmed: 'confirm', shipped: 'ship', delivered: 'deliver' } as const;
      return take(steps[body.state], member, params.id, body.trackingNo);
    },
    getOrder: ({ member, params }) => byId(readableBy(member), params.id),
    listOrders: ({ member, query }) =>
      pageOf(
        readableBy(member).filter(
          ({ state }) => !query.state.length || query.state.includes(state),
        ),
        query,
      ),
    placeOrder: ({ member, body }) => {
      const current = cart.read(member);
      if (body.fingerprint !== current.fingerprint) refuse('cart_changed', { cart: current });
      return place(member, { poRef: body.poRef ?? null, note: body.note ?? null });
    },
  };
  return { handlers, all, place, move };
}
