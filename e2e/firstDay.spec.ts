import type { Page } from '@playwright/test';
import { inDays, PASSWORD, SETUP_TOKEN } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { fillIn, radio, shownLink, upload } from './support/admin';
import { expect, test } from './support/fixtures';
import { expectTotal, latestStep } from './support/ordering';
import { button, field, seen, tab } from './support/screen';

const PRODUCTS = `sku,name,price,stock,category
AB-100,Anchor bolt,10.00,500,Fixings > Bolts
GL-6,Nitrile glove,5.00,80,Safety`;

async function invite(page: Page, email: string) {
  await fillIn(page, { 'E-mail': email });
  await button(page, 'Create invite').click();
  const link = await shownLink(page);
  await button(page, 'Done').click();
  return link;
}

async function join(page: Page, link: string, name: string) {
  await page.goto(link);
  await fillIn(page, { 'Your name': name, Password: PASSWORD });
  await button(page, 'Accept invite').click();
  await expect(page).toHaveURL('/app/catalogue');
}

test('from an empty installation to two orders, through the screens alone', async ({
  page: staff,
  otherDevice: customer,
}) => {
  test.slow();

  await test.step('staff set up, and import the catalogue', async () => {
    await staff.goto(`/app/setup/${SETUP_TOKEN}`);
    await fillIn(staff, { 'Company name': 'Nordhafen Supplies', 'Standard VAT rate': '20' });
    await fillIn(staff, { 'Your name': 'Sam', 'E-mail': 'sam@example.com', Password: PASSWORD });
    await button(staff, 'Finish set-up').click();
    await button(staff, 'Import').click();
    await upload(staff, 'Choose file', 'products.csv', Buffer.from(PRODUCTS));
    await expect(seen(staff, '2 new, 0 changed, 0 unchanged')).toBeVisible();
    await expectAccessible(staff, 'import-preview');
    await button(staff, 'Start import').click();
    await button(staff, 'Done').click();
  });

  const adminsLink = await test.step('staff add a customer with a contract price', async () => {
    await tab(staff, 'Account').click();
    await button(staff, 'Customers').click();
    await expect(seen(staff, 'No customers yet')).toBeVisible();
    await expectAccessible(staff, 'customers');
    await button(staff, 'Add customer').click();
    await fillIn(staff, { 'Company name': 'Weser Works', 'VAT ID': 'DE123456789' });
    await button(staff, 'Save').click();
    await button(staff, 'Invite').click();
    const link = await invite(staff, 'ada@example.com');
    await expectAccessible(staff, 'customer');
    await button(staff, /^Price list/).click();
    await button(staff, 'Add price').click();
    await button(staff, /^Product: /).click();
    await button(staff, /Anchor bolt/).click();
    await fillIn(staff, { 'Contract price': '8.50' });
    await button(staff, 'Save').click();
    await expect(button(staff, /^Anchor bolt/)).toContainText('Current');
    return link;
  });

  const buyersLink = await test.step('its admin adds an address and invites a buyer', async () => {
    await join(customer, adminsLink, 'Ada');
    await tab(customer, 'Account').click();
    await button(customer, 'Addresses').click();
    await button(customer, 'Add address').click();
    await fillIn(customer, { Label: 'Yard', 'Street and number': '4 Mill Lane' });
    await fillIn(customer, { Postcode: '28195', City: 'Bremen', Country: 'DE' });
    await button(customer, 'Save').click();
    await expect(button(customer, /^Yard/)).toBeVisible();
    await tab(customer, 'Account').click();
    await button(customer, 'Team').click();
    await button(customer, 'Invite').click();
    await radio(customer, 'No limit').click();
    return invite(customer, 'bea@example.com');
  });

  await test.step('the buyer orders at their own price, and asks for quotes', async () => {
    await join(customer, buyersLink, 'Bea');
    await field(customer, 'Search products').fill('ab-1');
    await expect(seen(customer, '€8.50')).toBeVisible();
    await seen(customer, 'Anchor bolt').click();
    await field(customer, 'Quantity').fill('10');
    await button(customer, 'Add to cart').click();
    await tab(customer, /^Cart/).click();
    await expectTotal(customer, 'Total', '€102.00');
    await button(customer, 'Place order').click();
    await expect(latestStep(customer)).toContainText('Submitted');

    await tab(customer, 'Catalogue').click();
    await button(customer, 'Request quote').click();
    await field(customer, 'Quantity of Anchor bolt').fill('100');
    await fillIn(customer, { 'Needed by': inDays(20) });
    await button(customer, 'Send RFQ').click();
  });

  await test.step('staff give two quotes', async () => {
    await tab(staff, /^RFQ inbox/).click();
    await button(staff, /Weser Works/).click();
    for (const [price, days] of [
      ['8.00', '2'],
      ['7.00', '9'],
    ]) {
      await button(staff, 'Add quote').click();
      await fillIn(staff, { 'Unit price of Anchor bolt': price, 'Lead time in days': days });
      await fillIn(staff, { 'Valid until': inDays(10) });
      await button(staff, 'Send quote').click();
    }
  });

  await test.step('the buyer accepts the lower one, and orders it', async () => {
    await button(customer, /^Accept Q2/).click();
    await button(customer, 'Accept and go to cart').click();
    await expectTotal(customer, 'Total', '€840.00');
    await button(customer, 'Place order').click();
    await expect(latestStep(customer)).toContainText('Submitted');
    await tab(staff, /^Fulfilment/).click();
    await expect(button(staff, /€102\.00/)).toBeVisible();
    await expect(button(staff, /€840\.00/)).toBeVisible();
  });
});
