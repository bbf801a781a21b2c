import { inDays } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectTotal, latestStep, loseReplyOf, plus, quantity } from './support/ordering';
import { button, expectToastAbove, field, seen, tab } from './support/screen';

test('check 4: Cart total', async ({ page, staff, customer: { buyer }, openAs }) => {
  const bolt = await staff.addProduct({ name: 'Anchor bolt', vatRate: '0.25' });
  const book = await staff.addProduct({ name: 'Log book', listPrice: '5.00', vatRate: '0' });
  await buyer.setLine(bolt.id, 1);
  await buyer.setLine(book.id, 1);
  await openAs(buyer, 'cart');
  await quantity(page, 'Anchor bolt').fill('3');
  await expectTotal(page, 'Subtotal', '€35.00');
  await expectTotal(page, 'VAT', '€7.50');
  await expectTotal(page, 'Total', '€42.50');

  await field(page, 'PO reference').fill('PO-4711');
  await field(page, 'Note').fill('Ring at gate 2');
  await button(page, 'Place order').click();
  const orderTotal = page.getByTestId('order-total');
  await expectToastAbove(page, 'placed', orderTotal);
  await expect(latestStep(page)).toContainText('Submitted');
  await expect(seen(page, 'Ring at gate 2')).toBeVisible();
  const { items } = await buyer.call('listOrders');
  expect(items).toMatchObject([{ total: '42.50', poRef: 'PO-4711' }]);
  await tab(page, /^Cart$/).click();
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
});

test('pack 6 and plus tapped gives 12, beside a locked group that leaves only whole', async ({
  page,
  staff,
  customer: { admin },
  openAs,
}) => {
  const buyer = await admin.invite('buyer', { orderLimit: '100.00' });
  const glove = await staff.addProduct({ name: 'Nitrile glove', packSize: 6, stockQty: 20 });
  const asked = [
    { productId: glove.id, qty: 12 },
    { freeText: 'Printed logo', qty: 1 },
  ];
  const rfq = await buyer.call('createRfq', { body: { neededBy: inDays(9), lines: asked } });
  const lines = asked.map((_, rfqLineIndex) => ({ rfqLineIndex, unitPrice: '7.00' }));
  const quote = await staff.call('createQuote', {
    params: { id: rfq.id },
    body: { lines, leadDays: 3, validUntil: inDays(5), label: 'Express', note: 'Ships by air' },
  });
  await buyer.call('acceptQuote', { params: { id: quote.id } });
  await buyer.setLine(glove.id, 6);

  await openAs(buyer, 'cart');
  await plus(page, glove.name).click();
  await expect(quantity(page, glove.name)).toHaveValue('12');
  await expect(seen(page, 'Backorder: 4')).toBeVisible();
  await expect(seen(page, 'Quote Q1 · Express')).toBeVisible();
  await expect(seen(page, 'Fixed quantity: 12')).toBeVisible();
  await expectAccessible(page, 'cart');

  await quantity(page, glove.name).fill('13');
  await expect(seen(page, 'Must be a multiple of 6')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  await expectAccessible(page, 'cart-off-pack');
  await button(page, 'Change to 18').click();

  await button(page, 'Remove quote').click();
  await button(page, 'Remove').click();
  await expectTotal(page, 'Subtotal', '€180.00');
  await expect.poll(async () => (await buyer.call('getCart')).lines).toMatchObject([{ qty: 18 }]);
});

test('a change during checkout is shown line by line, and ordered only once confirmed', async ({
  page,
  staff,
  customer: { buyer },
  openAs,
}) => {
  const bolt = await staff.addProduct({ name: 'Anchor bolt' });
  await buyer.setLine(bolt.id, 5);
  // Joining the live channels reads the cart again, which would show the change too early.
  await page.routeWebSocket(/socket/, () => {});
  await openAs(buyer, 'cart');
  await expectTotal(page, 'Total', '€62.50');
  const body = { listPrice: '11.00', onHand: 2 };
  await staff.call('updateProduct', { params: { id: bolt.id }, body });

  await button(page, 'Place order').click();
  await expect(seen(page, 'Price: €10.00 → €11.00')).toBeVisible();
  await expect(seen(page, 'On backorder: 0 → 3')).toBeVisible();
  await expectAccessible(page, 'cart-changes');
  expect((await buyer.call('listOrders')).total).toBe(0);

  await button(page, 'Confirm and order').click();
  await expect(latestStep(page)).toContainText('Submitted');
  expect((await buyer.call('listOrders')).items).toMatchObject([{ total: '68.75' }]);
});

test('a lost reply and Retry give one order, after a restart too', async ({
  page,
  staff,
  customer: { buyer },
  openAs,
}) => {
  await buyer.setLine((await staff.addProduct()).id, 2);
  await openAs(buyer, 'cart');
  await loseReplyOf(page, 'POST', /\d\/orders$/);
  await button(page, 'Place order').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
  await expectAccessible(page, 'cart-retry');
  await button(page, 'Retry').click();
  await expect(latestStep(page)).toContainText('Submitted');
  const { items } = await buyer.call('listOrders');
  expect(items).toHaveLength(1);
  await expect(page).toHaveURL(`/app/orders/${items[0].id}`);
});
