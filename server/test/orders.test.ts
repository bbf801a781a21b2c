import { beforeAll, describe, expect, it } from 'vitest';
import type { Person } from './support/people';
import { ask, offer } from './support/rfqs';
import { startSite } from './support/site';

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

const stockOf = async ({ id }: { id: string }) => {
  const { onHand, stockQty } = await staff.call('getProduct', { params: { id } });
  return { onHand, stockQty };
};
const advance = (id: string, state: 'confirmed' | 'shipped' | 'delivered', trackingNo?: string) =>
  staff.call('advanceOrder', { params: { id }, body: { state, trackingNo } });
const edit = ({ id }: { id: string }, body: object) =>
  staff.call('updateProduct', { params: { id }, body });

describe('placing an order', () => {
  it('copies the cart, takes the stock and empties the cart', async () => {
    const { buyer } = await staff.addCustomer();
    const taxed = await staff.addProduct({ stockQty: 10 });
    const exempt = await staff.addProduct({ listPrice: '5', vatRate: '0' });
    const order = await buyer.order([taxed, 3], [exempt, 1]);
    expect(order).toMatchObject({
      state: 'submitted',
      subtotal: '35.00',
      vat: '7.50',
      total: '42.50',
    });
    expect(order.events).toMatchObject([{ state: 'submitted', byName: buyer.member.name }]);
    expect(await stockOf(taxed)).toEqual({ onHand: 10, stockQty: 7 });
    expect((await buyer.call('getCart')).lines).toEqual([]);

    await edit(taxed, { name: 'Renamed', listPrice: '99' });
    expect(await buyer.call('getOrder', { params: { id: order.id } })).toEqual(order);
  });

  it('makes one order of a double tap and a retry', async () => {
    const { buyer } = await staff.addCustomer();
    const { fingerprint } = await buyer.setLine((await staff.addProduct()).id, 2);
    const request = { body: { addressId: buyer.addressId, fingerprint }, idempotencyKey: 'tap' };
    const [first, second] = await Promise.all([1, 2].map(() => buyer.call('placeOrder', request)));
    expect(second).toEqual(first);
    expect(await buyer.call('placeOrder', request)).toEqual(first);
    expect((await buyer.call('listOrders')).total).toBe(1);

    const other = { ...request, body: { ...request.body, poRef: 'PO-2' } };
    expect(await buyer.refusal('placeOrder', other)).toMatchObject({
      status: 422,
      code: 'idempotency_key_reused',
    });
  });

  it.each([
    ['price', { listPrice: '11' }],
    ['VAT rate', { vatRate: '0.07' }],
    ['pack size', { packSize: 2 }],
    ['backorder', { onHand: 5 }],
    ['archiving', { archived: true }],
  ])('asks again when the %s changed', async (_, change) => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct();
    const { fingerprint } = await buyer.setLine(product.id, 6);
    await edit(product, change);
    const refusal = await buyer.refusal('placeOrder', {
      body: { addressId: buyer.addressId, fingerprint },
    });
    expect(refusal).toMatchObject({ status: 409, code: 'cart_changed' });
    expect(refusal.details?.cart).toEqual(await buyer.call('getCart'));
  });

  it('does not ask about stock that still covers the line', async () => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct();
    const { fingerprint } = await buyer.setLine(product.id, 6);
    await edit(product, { onHand: 6 });
    const order = await buyer.call('placeOrder', {
      body: { addressId: buyer.addressId, fingerprint },
    });
    expect(order.backorderLineCount).toBe(0);
  });

  it('does not ask about lines that only changed places', async () => {
    const { buyer } = await staff.addCustomer();
    const [first, second] = [await staff.addProduct(), await staff.addProduct()];
    await buyer.setLine(first.id, 1);
    const { fingerprint } = await buyer.setLine(second.id, 2);
    await buyer.setLine(first.id, 0);
    expect(await buyer.setLine(first.id, 1)).toMatchObject({ fingerprint });
  });

  it('refuses an empty cart, an archived line, a broken pack and a foreign address', async () => {
    const [{ buyer }, other] = [await staff.addCustomer(), await staff.addCustomer()];
    const product = await staff.addProduct();
    await expect(buyer.order()).rejects.toThrow('cart_empty');
    const { fingerprint } = await buyer.setLine(product.id, 7);
    const foreign = { body: { addressId: other.buyer.addressId, fingerprint } };
    expect((await buyer.refusal('placeOrder', foreign)).status).toBe(422);
    await edit(product, { packSize: 6 });
    await expect(buyer.order()).rejects.toThrow('Must be a multiple of 6');
    await edit(product, { archived: true });
    await expect(buyer.order()).rejects.toThrow('product_archived');
    expect((await buyer.setLine(product.id, 0)).lines).toEqual([]);
  });

  it('counts backorders below zero, and shows customers zero', async () => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct({ stockQty: 4 });
    const { lines } = await buyer.order([product, 10]);
    expect(lines).toMatchObject([{ backorder: true, backorderQty: 6 }]);
    expect((await stockOf(product)).stockQty).toBe(-6);
    expect(await buyer.call('getProduct', { params: product })).toMatchObject({
      stockQty: 0,
      stockState: 'out',
    });
  });

  it('gives the last of the stock to one of two buyers', async () => {
    const { admin, buyer } = await staff.addCustomer();
    const product = await staff.addProduct({ stockQty: 5 });
    const carts = [await admin.setLine(product.id, 5), await buyer.setLine(product.id, 5)];
    const outcomes = await Promise.allSettled(
      [admin, buyer].map((person, index) =>
        person.call('placeOrder', {
          body: { addressId: admin.addressId, fingerprint: carts[index].fingerprint },
        }),
      ),
    );
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await stockOf(product)).stockQty).toBe(0);
  });
});

describe('approval', () => {
  async function pendingOrder() {
    const { admin } = await staff.addCustomer();
    const buyer = await admin.invite('buyer', { orderLimit: '100' });
    const product = await staff.addProduct({ stockQty: 20 });
    const order = await buyer.order([product, 12]);
    return { admin, buyer, product, order, about: { params: { id: order.id }, body: {} } };
  }

  it('holds an order over the limit, at its prices, until an admin approves', async () => {
    const { admin, buyer, product, order, about } = await pendingOrder();
    expect(order).toMatchObject({ state: 'pending_approval', total: '150.00' });
    expect((await buyer.refusal('approveOrder', about)).status).toBe(403);
    await edit(product, { listPrice: '20', onHand: 10 });

    const approved = await admin.call('approveOrder', about);
    expect(approved).toMatchObject({
      state: 'submitted',
      total: '150.00',
      approvedBy: admin.member.id,
    });
    expect(approved.lines[0].backorderQty).toBe(2);
    expect(approved.events[1]).toMatchObject({ state: 'submitted', byName: admin.member.name });
    expect((await stockOf(product)).stockQty).toBe(-2);
  });

  it('passes a total equal to the limit', async () => {
    const { buyer, product } = await pendingOrder();
    expect(await buyer.order([product, 8])).toMatchObject({ state: 'submitted', total: '100.00' });
  });

  it('lets one of two racing decisions win, and names the state to the other', async () => {
    const { admin, about } = await pendingOrder();
    const outcomes = await Promise.allSettled([
      admin.call('approveOrder', about),
      admin.call('rejectOrder', about),
    ]);
    const { state, events } = await admin.call('getOrder', { params: about.params });
    expect(events).toHaveLength(2);
    expect(outcomes.filter(outcome => outcome.status === 'rejected')).toMatchObject([
      { reason: { status: 409, reply: { details: { state } } } },
    ]);
  });

  it('is needed again for a reorder', async () => {
    const { admin, buyer, about } = await pendingOrder();
    await admin.call('approveOrder', about);
    expect((await buyer.call('reorder', { params: about.params })).cart.needsApproval).toBe(true);
    expect((await buyer.order()).state).toBe('pending_approval');
  });
});

describe('fulfilment', () => {
  it('needs a tracking number to ship, and takes the goods off the shelf', async () => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct({ stockQty: 10 });
    const { id } = await buyer.order([product, 4]);
    await expect(advance(id, 'delivered')).rejects.toThrow('409');
    await advance(id, 'confirmed');
    await edit(product, { onHand: 30 });
    expect(await stockOf(product)).toEqual({ onHand: 30, stockQty: 26 });
    await expect(advance(id, 'shipped', ' ')).rejects.toThrow('trackingNo: Required');
    await advance(id, 'shipped', 'JD0146');
    expect(await stockOf(product)).toEqual({ onHand: 26, stockQty: 26 });
    expect((await buyer.refusal('cancelOrder', { params: { id }, body: {} })).status).toBe(409);
    expect(
      (await advance(id, 'delivered')).events.map(event => [event.state, event.trackingNo]),
    ).toEqual([
      ['submitted', null],
      ['confirmed', null],
      ['shipped', 'JD0146'],
      ['delivered', null],
    ]);
  });

  it('leaves the shelf empty, and only open backorders, when more ships than was counted', async () => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct({ stockQty: 2 });
    const { id } = await buyer.order([product, 6]);
    await buyer.order([product, 1]);
    await advance(id, 'confirmed');
    await advance(id, 'shipped', 'JD0147');
    expect(await stockOf(product)).toEqual({ onHand: 0, stockQty: -1 });
  });

  it('gives the stock back on cancelling', async () => {
    const { buyer } = await staff.addCustomer();
    const product = await staff.addProduct({ stockQty: 10 });
    const { id } = await buyer.order([product, 4]);
    await advance(id, 'confirmed');
    const { events } = await buyer.call('cancelOrder', {
      params: { id },
      body: { reason: 'Twice' },
    });
    expect(events.at(-1)).toMatchObject({ state: 'cancelled', reason: 'Twice' });
    expect(await stockOf(product)).toEqual({ onHand: 10, stockQty: 10 });
  });
});

it("reorders what is still sold, at today's prices and packs", async () => {
  const { buyer } = await staff.addCustomer();
  const [dearer, repacked, gone] = [
    await staff.addProduct(),
    await staff.addProduct(),
    await staff.addProduct(),
  ];
  const { id } = await buyer.order([dearer, 2], [repacked, 7], [gone, 1]);
  await edit(dearer, { listPrice: '11' });
  await edit(repacked, { packSize: 6 });
  await edit(gone, { archived: true });
  await buyer.setLine(dearer.id, 1);

  const request = { params: { id }, idempotencyKey: 'again' };
  await buyer.call('reorder', request);
  const { cart, skipped, adjusted } = await buyer.call('reorder', request);
  expect(cart.lines).toMatchObject([{ qty: 3, unitPrice: '11.00' }, { qty: 12 }]);
  expect(cart).toEqual(await buyer.call('getCart'));
  expect(skipped).toEqual([{ sku: gone.sku, name: gone.name }]);
  expect(adjusted).toMatchObject([{ sku: repacked.sku, qty: 12 }]);
});

it('reorders a product that was both quoted and not as one line', async () => {
  const { buyer } = await staff.addCustomer();
  const product = await staff.addProduct();
  const rfq = await ask(buyer, [
    [product, 4],
    ['Bracket', 1],
    ['Hinge', 1],
  ]);
  const quote = await offer(staff, rfq, ['7', '1', '1']);
  await buyer.call('acceptQuote', { params: { id: quote.id } });
  const order = await buyer.order([product, 4]);
  await edit(product, { packSize: 10 });
  expect(await buyer.call('reorder', { params: { id: order.id } })).toMatchObject({
    cart: { lines: [{ qty: 10 }] },
    adjusted: [{ qty: 10 }],
    skipped: [{ name: 'Bracket' }, { name: 'Hinge' }],
  });
});

it("lists a buyer's own orders, and the company's for an admin", async () => {
  const [{ admin, buyer }, other] = [await staff.addCustomer(), await staff.addCustomer()];
  const product = await staff.addProduct();
  const [byBuyer, byAdmin] = [await buyer.order([product, 1]), await admin.order([product, 1])];
  await other.buyer.order([product, 1]);
  await advance(byBuyer.id, 'confirmed');
  const listed = async (person: Person, query = {}) =>
    (await person.call('listOrders', { query })).items.map(order => order.id);

  expect(await listed(buyer, { scope: 'all' })).toEqual([byBuyer.id]);
  expect(await listed(admin)).toEqual([byAdmin.id, byBuyer.id]);
  expect(await listed(admin, { sort: 'oldest' })).toEqual([byBuyer.id, byAdmin.id]);
  expect(await listed(admin, { scope: 'mine' })).toEqual([byAdmin.id]);
  expect(await listed(admin, { state: ['confirmed', 'shipped'] })).toEqual([byBuyer.id]);
  expect(await admin.call('listOrders', { query: { pageSize: 1, page: 2 } })).toMatchObject({
    total: 2,
    items: [{ id: byBuyer.id }],
  });
  expect((await buyer.refusal('getOrder', { params: byAdmin })).status).toBe(404);
  expect((await other.admin.refusal('getOrder', { params: byAdmin })).status).toBe(404);
});
