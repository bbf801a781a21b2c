import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, seen, tab } from './support/screen';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

test('addresses survive a reload, and Back retraces the way', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  const { id, number } = await customer.buyer.order([await staff.addProduct(), 1]);
  await openAs(customer.buyer, 'cart');
  await tab(page, 'Orders').click();
  await expect(page).toHaveURL('/app/orders');
  await button(page, new RegExp(number)).click();
  await expect(page).toHaveURL(`/app/orders/${id}`);
  await expectAccessible(page, 'detail');

  await tab(page, 'Account').click();
  await tab(page, 'Orders').click();
  await expect(page).toHaveURL(`/app/orders/${id}`);
  await page.goBack();
  await expect(page).toHaveURL('/app/account');
  await page.goBack();
  await expect(page).toHaveURL(`/app/orders/${id}`);
  await page.goBack();
  await expect(page).toHaveURL('/app/orders');
  await page.goBack();
  await expect(page).toHaveURL('/app/cart');
  await expect(tab(page, 'Cart')).toHaveAttribute('aria-selected', 'true');

  await page.goto(`/app/orders/${id}`);
  await expect(page).toHaveTitle(new RegExp(number));
  await tab(page, 'Orders').click();
  await expect(page).toHaveURL('/app/orders');
  await page.goto('/app/no-such-screen');
  await expect(page).toHaveURL('/app/catalogue');
});

test('selection and scroll position survive turning and folding', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  const product = await staff.addProduct();
  const numbers: string[] = [];
  while (numbers.length < 30) numbers.unshift((await customer.buyer.order([product, 1])).number);
  await openAs(customer.buyer, 'orders');
  const row = (index: number) => button(page, new RegExp(numbers[index]));
  // The last rows are on the second page.
  await expect(async () => {
    await button(page, /-\d+/).last().scrollIntoViewIfNeeded();
    await expect(row(28)).toBeVisible({ timeout: 500 });
  }).toPass();
  await row(28).click();
  await expect(page).toHaveURL(/orders\/.+/);
  const address = page.url();

  await page.setViewportSize(PHONE);
  await expect(row(28)).toBeHidden();
  await page.setViewportSize(TABLET);
  await button(page, 'Hide list').click();
  await expect(row(28)).toBeHidden();
  await button(page, 'Show list').click();
  await expect(row(28)).toBeInViewport();
  await expect(page).toHaveURL(address);

  await row(27).click();
  await expect(page).not.toHaveURL(address);
  await page.setViewportSize(PHONE);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/orders');
  await expect(row(27)).toBeInViewport();
  await expect(row(0)).not.toBeInViewport();
});

test('a server that is down counts as offline until it is back', async ({
  page,
  server,
  openAs,
  staff,
  customer,
}) => {
  const order = await customer.buyer.order([await staff.addProduct(), 1]);
  await openAs(customer.buyer, 'account');
  await expect(seen(page, 'Online')).toBeVisible();

  await server.stop();
  await tab(page, 'Orders').click();
  await expect(seen(page, /^Offline\. /)).toBeVisible();
  await expect(seen(page, 'Not available offline')).toBeVisible();
  await expectAccessible(page, 'offline');

  await server.start();
  await expect(seen(page, order.number)).toBeVisible();
  await expect(seen(page, /^Offline/)).toHaveCount(0);
});

test('Back to another tab leaves no sheet over it', async ({
  page,
  openAs,
  customer: { buyer },
}) => {
  await openAs(buyer, 'orders');
  await tab(page, 'Catalogue').click();
  await button(page, 'Brand').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/app/orders');
  await expect(page.getByRole('dialog')).toBeHidden();
});
