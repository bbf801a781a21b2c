import type { Page } from '@playwright/test';
import type { Person } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectStored, plus, quantity } from './support/ordering';
import { button, field, seen } from './support/screen';

const box = (page: Page) => field(page, 'Search products');
const cards = (page: Page) => page.getByTestId('product').filter({ visible: true });
const card = (page: Page, text: string) => cards(page).filter({ hasText: text });

function importRange(staff: Person) {
  const washers = Array.from(
    { length: 60 },
    (_, at) => `WA-${100 + at};Washer ${100 + at};Ferro;Fasteners > Washers;0.05;1;900`,
  );
  const file = [
    'sku;name;brand;category;listPrice;packSize;stockQty',
    'HB-0840;Hex bolt M8 x 40;Norvik;Fasteners > Bolts;0.24;100;5000',
    'HB-08400;Hex bolt M8 x 400;Stahlmann;Fasteners > Bolts;2.10;10;0',
    'BC-600;Bolt cutter;Stahlmann;Tools;39.00;1;50',
    'CD-18;Cordless drill 18V;Norvik;Tools;129.00;1;50',
    ...washers,
  ].join('\n');
  return staff.call('importProducts', { body: {}, file });
}

async function backToList(page: Page, wide: boolean) {
  if (!wide) await button(page, 'Back').click();
}

test('check 1: Empty catalogue', async ({ page, openAs, staff, customer }) => {
  await openAs(staff, 'catalogue');
  await expect(seen(page, /^The catalogue is empty/)).toBeVisible();
  await button(page, 'Add product').click();
  await field(page, 'SKU').fill('AB-100');
  await field(page, 'Name').fill('Anchor bolt');
  await field(page, 'List price').fill('10.00');
  await button(page, 'Save').click();
  await expect(seen(page, 'Product saved')).toBeVisible();

  await openAs(customer.buyer, 'catalogue');
  await box(page).fill('ab-1');
  await expect(seen(page, '1 result for ab-1')).toBeVisible();
  await expect(cards(page)).toHaveText([/Anchor bolt.*AB-100/]);
  await expect(page.getByTestId('match')).toHaveText(['AB-1']);
});

test('check 2: Contract price', async ({ page, openAs, staff, customer }) => {
  const { id, sku } = await staff.addProduct({ listPrice: '10.00' });
  const file = `sku,price\n${sku},8.50`;
  await staff.call('importPrices', { params: { id: customer.id }, body: {}, file });

  await openAs(customer.buyer, 'catalogue');
  await expect(cards(page)).toHaveText([/€8\.50.*Contract/]);
  await openAs((await staff.addCustomer()).buyer, `catalogue/${id}`);
  await expect(seen(page, '€10.00').last()).toBeVisible();
  await expect(seen(page, 'List price').last()).toBeVisible();
  await expect(page.getByText('8.50')).toHaveCount(0);
});

test('check 3: Pack size', async ({ page, openAs, staff, customer }) => {
  const { id } = await staff.addProduct({ packSize: 6, specs: { Size: 'L' } });
  await openAs(customer.buyer, `catalogue/${id}`);
  await field(page, 'Quantity').fill('7');
  await expect(seen(page, 'Must be a multiple of 6')).toBeVisible();
  await expect(button(page, 'Add to cart')).toBeDisabled();
  await expectAccessible(page, 'product');

  await button(page, 'Use 12').click();
  await button(page, 'Add to cart').click();
  await expect.poll(() => customer.buyer.call('getCart')).toMatchObject({ lines: [{ qty: 12 }] });
});

test('a long list scrolls on with every row in its place', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  const rows = Array.from({ length: 150 }, (_, at) => `P-${at},Part ${at},1.00`);
  await staff.call('importProducts', { body: {}, file: ['sku,name,price', ...rows].join('\n') });
  await openAs(customer.buyer, 'catalogue');
  await expect(card(page, 'Part 1').first()).toBeVisible();

  // Scrolls by a step, and gives each drawn row's number and its distance from the list's start.
  const scrollOn = (step: number) =>
    cards(page).evaluateAll((drawn, by) => {
      let list = drawn[0];
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement!;
      list.scrollTop += by;
      return drawn
        .filter(row => row.isConnected)
        .map(row => ({
          number: Number(/Part (\d+)/.exec(row.textContent!)![1]),
          top: row.getBoundingClientRect().top + list.scrollTop,
        }));
    }, step);
  let [reached, worstShift] = [0, 0];
  await expect
    .poll(
      async () => {
        const [first, second, ...rest] = await scrollOn(280);
        for (const { number, top } of rest) {
          const place = first.top + number * (second.top - first.top);
          worstShift = Math.max(worstShift, Math.abs(top - place));
          reached = number;
        }
        return reached;
      },
      { intervals: [50], timeout: 40_000 },
    )
    .toBeGreaterThan(110);
  expect(worstShift).toBeLessThan(30);
});

test.describe('with a range of products', () => {
  test.beforeEach(async ({ openAs, staff, customer }) => {
    await importRange(staff);
    await openAs(customer.buyer, 'catalogue');
  });

  test('a slip is corrected, and the results narrow and sort', async ({ page }) => {
    await box(page).pressSequentially('blot');
    await expect(seen(page, 'Corrected from “blot”')).toBeVisible();
    await expect(seen(page, '3 results for bolt')).toBeVisible();
    await button(page, 'Add to cart: Hex bolt M8 x 40').click();
    await expect(page.getByTestId('cart-pill')).toContainText('€24.00');
    await expectAccessible(page, 'search');

    await button(page, 'Sort by: Best match').click();
    await page.getByRole('radio', { name: 'Highest price' }).click();
    await expect(cards(page)).toHaveText([/BC-600/, /HB-08400/, /HB-0840 /]);

    await button(page, 'Category').click();
    await button(page, 'Fasteners 2').click();
    await expect(button(page, 'Bolts 2')).toBeVisible();
    await field(page, 'Find a brand').fill('stahl');
    await expect(page.getByRole('checkbox')).toHaveText([/Stahlmann1/]);
    await page.getByRole('checkbox').click();
    await expectAccessible(page, 'filters');
    await button(page, 'Show 1 product').click();
    await expect(cards(page)).toHaveText([/HB-08400/]);

    await button(page, 'In stock').click();
    await expect(seen(page, 'No products match.')).toBeVisible();
    await button(page, 'Clear filters').click();
    await expect(cards(page)).toHaveCount(3);

    await box(page).fill('cordless drill for concrete');
    await expect(seen(page, 'Similar products')).toBeVisible();
    await expect(cards(page)).toHaveText([/CD-18/]);
  });

  test('keys and a scanner open products, and the list keeps its place', async ({ page, wide }) => {
    await expect(cards(page).first()).toBeVisible();
    await page.keyboard.type('hb-0840\n');
    await expect(page).toHaveTitle(/HB-0840\b/);
    await backToList(page, wide);
    await page.keyboard.type('cd-18\n');
    await expect(page).toHaveTitle(/CD-18/);
    await backToList(page, wide);

    await box(page).press('Escape');
    await expect(button(page, 'Search again for hb-0840')).toBeVisible();
    await box(page).fill('washer');
    await expect(seen(page, '60 results for washer')).toBeVisible();
    // This row is on the second page.
    await expect(async () => {
      await box(page).press('ArrowDown');
      expect(await page.locator('[aria-current=true]').allTextContents()).toContainEqual(
        expect.stringContaining('WA-130'),
      );
    }).toPass({ intervals: [0] });
    await box(page).press('Enter');
    await expect(page).toHaveTitle(/WA-130/);
    await backToList(page, wide);
    await expect(box(page)).toHaveValue('washer');
    await expect(card(page, 'WA-130')).toBeInViewport();
  });

  test('offline, the last page, its products and its cart steps still work', async ({
    page,
    server,
    customer,
  }) => {
    await box(page).fill('hex');
    await expectStored(page, 'hex');
    await server.stop();
    await box(page).fill('drill');
    await expect(seen(page, /^This search needs a connection/)).toBeVisible();

    await button(page, 'Add to cart: Hex bolt M8 x 40').click();
    await plus(page, 'Hex bolt M8 x 40').click();
    await expect(quantity(page, 'Hex bolt M8 x 40')).toHaveValue('200');
    await card(page, 'HB-0840 ').getByText('€0.24').click();
    await expect(seen(page, 'Sold in packs of 100')).toBeVisible();
    await expect(seen(page, /^The description and specifications load/)).toBeVisible();

    await server.start();
    await expect
      .poll(() => customer.buyer.call('getCart'))
      .toMatchObject({ lines: [{ qty: 200 }] });
  });

  test('a pasted list goes to the cart, and what is left to an RFQ', async ({ page, customer }) => {
    await button(page, 'Find a whole list').click();
    await field(page, 'SKUs and quantities').fill('HB-0840\t150\nCD-1; 2\nzirconia ferrule; 5');
    await button(page, 'Find products').click();
    await expect(seen(page, 'Must be a multiple of 100')).toBeVisible();
    await expect(button(page, 'Add to cart (0)')).toBeDisabled();
    await expectAccessible(page, 'list');

    await button(page, 'Use 200').click();
    await page.getByTestId('list-line').getByRole('button', { name: 'Cordless drill' }).click();
    await button(page, 'Add to cart (2)').click();
    await expect(page.getByTestId('list-line')).toHaveText([/zirconia ferrule/]);
    const { lines } = await customer.buyer.call('getCart');
    expect(lines.map(({ sku, qty }) => `${sku} ${qty}`).sort()).toEqual(['CD-18 2', 'HB-0840 200']);

    await button(page, 'Request quote (1)').click();
    await expect(page).toHaveURL('/app/rfqs/new');
    await expect(quantity(page, 'zirconia ferrule')).toHaveValue('5');
  });
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false });

  test('every filter chip is in sight', async ({ page, openAs, staff, customer }) => {
    await importRange(staff);
    await openAs(customer.buyer, 'catalogue');
    await expect(button(page, 'Bought before')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page, 'catalogue-with-a-mouse');
  });
});
