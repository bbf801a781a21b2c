import { PASSWORD, SETUP_TOKEN } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, field, seen, signIn, tab } from './support/screen';

test('an empty installation is set up through its link, once', async ({ page }) => {
  await page.goto('/');
  await expect(seen(page, 'This installation is not set up yet')).toBeVisible();
  await expect(page).toHaveURL('/app/sign-in');

  await page.goto(`/app/setup/${SETUP_TOKEN}`);
  await expect(field(page, 'Standard VAT rate')).toHaveValue('19');
  await field(page, 'Standard VAT rate').fill('7,5');
  await field(page, 'Company name').fill('Nordhafen Supplies');
  await field(page, 'Your name').fill('Sam');
  await field(page, 'E-mail').fill('sam@example.com');
  await field(page, 'Password').fill('short');
  await button(page, 'Finish set-up').click();
  await expect(seen(page, 'Must have at least 10 characters')).toBeVisible();
  await expectAccessible(page, 'set-up');

  await field(page, 'Password').fill(PASSWORD);
  const reply = page.waitForResponse('/setup');
  await button(page, 'Finish set-up').click();
  expect((await (await reply).json()).member.supplier.vatRate).toBe('0.075');
  await expect(tab(page, 'Catalogue admin')).toBeVisible();
  await expect(page).toHaveURL('/app/catalogue');

  await page.goto(`/app/setup/${SETUP_TOKEN}`);
  await expect(seen(page, 'This installation is already set up.')).toBeVisible();
});

test('an address opened while signed out is shown after sign-in', async ({
  page,
  staff,
  customer,
}) => {
  const order = await customer.buyer.order([await staff.addProduct(), 1]);
  await page.goto(`/app/orders/${order.id}`);
  await signIn(page, customer.buyer.member.email, 'not the password');
  await expect(seen(page, 'No company access; ask your administrator.')).toBeVisible();
  await expectAccessible(page, 'sign-in');

  await signIn(page, customer.buyer.member.email);
  await expect(page).toHaveURL(`/app/orders/${order.id}`);
  await expect(page).toHaveTitle(new RegExp(order.number));
});

test('a pasted invite leads to the catalogue, and works once', async ({ page, customer }) => {
  const body = { email: 'new@example.com', role: 'buyer', orderLimit: null } as const;
  const { url } = await customer.admin.call('createInvite', { body });
  await page.goto('/app/sign-in');
  await button(page, 'Use an invite or reset link').click();
  await field(page, 'Link').fill(`Here is your link: ${url}`);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Open link').click();

  await expect(seen(page, 'Join Weser Works')).toBeVisible();
  await expect(seen(page, 'Invited as Buyer: new@example.com')).toBeVisible();
  await expectAccessible(page, 'invite');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Accept invite').click();
  await expect(page).toHaveURL('/app/catalogue');

  await page.goto(url);
  await expect(seen(page, 'This link has already been used.')).toBeVisible();
  await button(page, 'Back to the app').click();
  await expect(page).toHaveURL('/app/catalogue');
});

test('a reset link works while someone else is signed in', async ({
  page,
  openAs,
  staff,
  customer,
}) => {
  const params = { id: customer.admin.member.id };
  const { token } = await staff.call('createResetLink', { params });
  await openAs(staff, `reset/${token}`);
  await expect(seen(page, /^You are signed in as staff@/)).toBeVisible();
  await expectAccessible(page, 'reset');
  await field(page, 'New password').fill('a new and long password');
  await button(page, 'Set password').click();
  await expect(tab(page, 'Cart')).toBeVisible();
  await expect(page).toHaveURL('/app/catalogue');
});

test('a deactivated member is returned to sign-in', async ({ page, openAs, customer }) => {
  await openAs(customer.buyer);
  await expect(tab(page, 'Orders')).toBeVisible();
  // An open app would hear of it at once, so it is closed meanwhile.
  await page.goto('/health');
  const params = { id: customer.buyer.member.id };
  await customer.admin.call('updateMember', { params, body: { active: false } });
  await page.goto('/app/');
  await expect(seen(page, /^You have been signed out/)).toBeVisible();
  await expect(page).toHaveURL('/app/sign-in');
});

test('a second browser tab follows a sign-out and a sign-in', async ({
  page,
  openAs,
  customer,
}) => {
  await openAs(customer.buyer, 'account');
  const other = await page.context().newPage();
  await other.goto('/app/orders');
  await expect(tab(other, 'Orders')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(button(other, 'Sign in')).toBeVisible();
  await signIn(page, customer.admin.member.email);
  await expect(page).toHaveURL('/app/catalogue');
  await expect(tab(other, 'Orders')).toBeVisible();
});
