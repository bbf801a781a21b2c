import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { latestStep, quantity } from './support/ordering';
import { button, expectToastAbove, field, seen, tab } from './support/screen';

test('check 5: Approval needed', async ({ page, staff, customer: { admin }, openAs }) => {
  const buyer = await admin.invite('buyer', { orderLimit: '100.00' });
  await buyer.setLine((await staff.addProduct()).id, 12);
  await openAs(buyer, 'cart');
  await expect(seen(page, /^Over your limit of €100\.00/)).toBeVisible();
  await button(page, 'Place order').click();
  await expect(latestStep(page)).toContainText('Pending approval');
  await expect(button(page, 'Approve')).toBeHidden();
  const [order] = (await buyer.call('listOrders')).items;
  expect(order).toMatchObject({ state: 'pending_approval', total: '150.00' });

  await openAs(admin);
  await tab(page, 'Orders (1)').click();
  await button(page, new RegExp(order.number)).click();
  await expect(button(page, 'Approve')).toBeEnabled();
  await expectAccessible(page, 'order-pending');
});

test('check 6: Approval', async ({ page, staff, customer: { admin }, openAs }) => {
  const buyer = await admin.invite('buyer', { orderLimit: '100.00' });
  const { id } = await buyer.order([await staff.addProduct(), 12]);
  await openAs(admin, `orders/${id}`);
  await button(page, 'Approve').click();
  await expect(latestStep(page)).toContainText(`SubmittedApproved by ${admin.member.name}`);
  const { events } = await admin.call('getOrder', { params: { id } });
  const clock = { timeZone: admin.member.supplier.timeZone, timeStyle: 'short' } as const;
  const time = new Date(events[1].at).toLocaleTimeString('en-GB', clock);
  await expect(latestStep(page)).toContainText(time);
  await expect(tab(page, /^Orders$/)).toBeVisible();

  await button(page, 'Cancel order').click();
  await field(page, 'Reason').fill('Ordered twice');
  await expectAccessible(page, 'order-cancel');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(latestStep(page)).toContainText(/^Cancelled.*Ordered twice$/);
});

test('check 7: Shipping', async ({ page, staff, customer: { buyer }, openAs }) => {
  const product = await staff.addProduct({ stockQty: 2 });
  const [order, later] = [await buyer.order([product, 3]), await buyer.order([product, 1])];
  await openAs(staff, 'orders');
  await expect(tab(page, 'Fulfilment (2)')).toBeVisible();
  const rows = button(page, /Weser Works/);
  await expect(rows).toContainText([order.number, later.number]);
  await expectAccessible(page, 'fulfilment');

  await rows.first().click();
  await button(page, 'Confirm order').click();
  await button(page, 'Mark as shipped').click();
  const ship = page.getByRole('dialog').getByRole('button', { name: 'Mark as shipped' });
  await ship.click();
  await expect(seen(page, 'Required')).toBeVisible();
  await expectAccessible(page, 'fulfilment-ship');
  expect((await staff.call('getOrder', { params: { id: order.id } })).state).toBe('confirmed');
  await field(page, 'Tracking number').fill('JJD0099887766');
  await ship.click();
  await expect(button(page, 'Mark as delivered')).toBeVisible();

  await openAs(buyer, `orders/${order.id}`);
  await expect(latestStep(page)).toContainText(/^Shipped.*JJD0099887766$/);
  await expect(button(page, 'Cancel order')).toBeHidden();
  await expectAccessible(page, 'order-shipped');
});

test('check 8: Reorder', async ({ page, staff, customer: { buyer }, openAs }) => {
  const bolt = await staff.addProduct({ name: 'Anchor bolt' });
  const lamp = await staff.addProduct({ name: 'Neon lamp' });
  const params = { id: (await buyer.order([bolt, 4], [lamp, 1])).id };
  for (const state of ['confirmed', 'shipped', 'delivered'] as const) {
    await staff.call('advanceOrder', { params, body: { state, trackingNo: 'T-1' } });
  }
  await staff.call('updateProduct', { params: { id: lamp.id }, body: { archived: true } });
  const today = { listPrice: '11.00', packSize: 6 };
  await staff.call('updateProduct', { params: { id: bolt.id }, body: today });

  await openAs(buyer, `orders/${params.id}`);
  await button(page, 'Reorder').click();
  await expect(seen(page, /^1 item unavailable: Neon lamp\. .*Anchor bolt to 6\.$/)).toBeVisible();
  await expectToastAbove(
    page,
    '1 item unavailable',
    page.getByRole('row', { name: /^Subtotal €66/ }),
  );
  await expect(tab(page, 'Cart (1)')).toBeVisible();
  await expect(quantity(page, 'Anchor bolt')).toHaveValue('6');
  await expect(seen(page, /^€11\.00/)).toBeVisible();
});

test('the second half of a double tap does not press what the first brought up', async ({
  page,
  staff,
  customer: { buyer },
  openAs,
}) => {
  const order = await buyer.order([await staff.addProduct({ name: 'Anchor bolt' }), 4]);
  await openAs(buyer, `orders/${order.id}`);
  await button(page, 'Reorder').click();
  await button(page, 'Place order').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await quantity(page, 'Anchor bolt').fill('5');
  await quantity(page, 'Anchor bolt').press('Enter');
  await expect.poll(async () => (await buyer.call('getCart')).lines).toMatchObject([{ qty: 5 }]);
  expect((await buyer.call('listOrders')).items).toHaveLength(1);
});

test('an open list and an open order follow the supplier live', async ({
  page,
  staff,
  customer: { admin, buyer },
  openAs,
}) => {
  const product = await staff.addProduct();
  await openAs(admin, 'orders');
  await expect(seen(page, 'No orders yet')).toBeVisible();
  const { id, number } = await buyer.order([product, 1]);
  const row = button(page, new RegExp(number));
  await expect(row).toContainText('Submitted');
  await expectAccessible(page, 'orders');
  await button(page, 'Mine').click();
  await button(page, 'Show all orders').click();
  await row.click();
  await expect(latestStep(page)).toContainText('Submitted');

  await staff.call('advanceOrder', { params: { id }, body: { state: 'confirmed' } });
  await expect(latestStep(page)).toContainText('Confirmed');
  await staff.call('advanceOrder', {
    params: { id },
    body: { state: 'shipped', trackingNo: 'T-9' },
  });
  await expect(latestStep(page)).toContainText('T-9');
});
