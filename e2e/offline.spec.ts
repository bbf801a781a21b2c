import { inDays, PASSWORD } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectStored, expectTotal, latestStep, plus, quantity } from './support/ordering';
import { button, field, seen, tab } from './support/screen';

const BANNER = 'Offline. You are seeing saved data.';
/** Everything but the app's own files, which a phone has installed. */
const isApiCall = ({ pathname }: URL) => !pathname.startsWith('/app');

test('check 11: Offline', async ({ page, context, staff, customer: { buyer }, openAs }) => {
  await buyer.setLine((await staff.addProduct()).id, 1);
  await openAs(buyer, 'cart');
  await expect(button(page, 'Place order')).toBeEnabled();
  await context.setOffline(true);
  await expect(seen(page, BANNER)).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  await expectAccessible(page, 'cart-offline');

  await context.setOffline(false);
  await expect(button(page, 'Place order')).toBeEnabled();
  await expect(seen(page, BANNER)).toBeHidden();
});

test('after a restart offline all stays readable, and edits sync exactly once', async ({
  page,
  staff,
  customer: { buyer },
  openAs,
}) => {
  const glove = await staff.addProduct({ name: 'Nitrile glove', packSize: 6 });
  const lamp = await staff.addProduct({ name: 'Neon lamp' });
  const order = await buyer.order([lamp, 1]);
  await buyer.setLine(glove.id, 6);
  await buyer.setLine(lamp.id, 1);
  await openAs(buyer, 'catalogue');
  await expect(seen(page, glove.name)).toBeVisible();
  await tab(page, 'Orders').click();
  await button(page, new RegExp(order.number)).click();
  await expectStored(page, 'getOrder');

  await page.route(isApiCall, route => route.abort());
  await page.goto('/app/cart');
  await expect(seen(page, BANNER)).toBeVisible();
  await plus(page, lamp.name).click();
  await plus(page, glove.name).click();
  await plus(page, glove.name).click();
  await expectTotal(page, 'Subtotal', '€200.00');
  await field(page, 'PO reference').fill('PO-4711');
  await expectStored(page, 'PO-4711');

  await page.goto('/app/catalogue');
  await expect(seen(page, glove.name)).toBeVisible();
  await tab(page, 'Orders').click();
  await button(page, new RegExp(order.number)).click();
  await expect(latestStep(page)).toContainText('Submitted');
  await expect(button(page, 'Reorder')).toBeDisabled();
  await tab(page, 'Cart (2)').click();
  await expect(quantity(page, glove.name)).toHaveValue('18');
  await expect(field(page, 'PO reference')).toHaveValue('PO-4711');

  await staff.call('updateProduct', { params: { id: lamp.id }, body: { archived: true } });
  const sent: unknown[] = [];
  page.on('request', request => request.method() === 'PUT' && sent.push(request.postDataJSON()));
  await page.unroute(isApiCall);
  await expect(seen(page, `Neon lamp: ${lamp.sku} is no longer sold.`)).toBeVisible();
  await expect(seen(page, 'No longer sold')).toBeVisible();
  await expectAccessible(page, 'cart-dropped-edit');
  await button(page, 'Remove: Neon lamp').click();
  await button(page, 'Place order').click();
  await expect(tab(page, /^Cart$/)).toBeVisible();
  await page.reload();
  await expect(tab(page, /^Cart$/)).toBeVisible();
  expect(sent).toEqual([{ qty: 2 }, { qty: 18 }, { qty: 0 }]);
  expect((await buyer.call('listOrders')).items[0]).toMatchObject({ subtotal: '180.00' });
  expect((await buyer.call('getCart')).lines).toEqual([]);
});

test("a contract price never shows again once another company's buyer has signed in", async ({
  page,
  staff,
  customer,
  openAs,
}) => {
  const bolt = await staff.addProduct({ name: 'Anchor bolt' });
  const body = { productId: bolt.id, price: '8.50', validFrom: inDays(0) };
  await staff.call('savePrice', { params: { id: customer.id }, body });
  await customer.buyer.order([bolt, 1]);
  await customer.buyer.setLine(bolt.id, 1);
  const outsider = (await staff.addCustomer()).buyer;
  await openAs(customer.buyer, 'catalogue');
  await expect(seen(page, '€8.50').first()).toBeVisible();
  await tab(page, 'Orders').click();
  await expectStored(page, 'listOrders');

  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await field(page, 'E-mail').fill(outsider.member.email);
  await field(page, 'Password').fill(PASSWORD);
  await page.route(/\d\/(products|cart|orders)/, route => route.abort());
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Catalogue')).toBeVisible();
  await page.route(isApiCall, route => route.abort());
  for (const address of ['catalogue', 'cart', 'orders']) {
    await page.goto(`/app/${address}`);
    await expect(seen(page, 'Not available offline')).toBeVisible();
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('8.50');

  await page.unrouteAll();
  await page.goto('/app/catalogue');
  await expect(seen(page, '€10.00')).toBeVisible();
});
