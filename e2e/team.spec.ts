import { expectAccessible } from './support/accessibility';
import { fillIn, radio, shownLink } from './support/admin';
import { expect, test } from './support/fixtures';
import { button, seen, signIn, tab } from './support/screen';

test('check 12: Deactivation', async ({ page, openAs, customer, otherDevice: buyersPage }) => {
  const buyer = await customer.admin.invite('buyer', { name: 'Bea Buyer' });
  // Without the live channel, the app hears of it only through the buyer's own next action.
  await buyersPage.routeWebSocket(/socket/, () => undefined);
  await buyersPage.goto('/app/account');
  await signIn(buyersPage, buyer.member.email);
  await expect(seen(buyersPage, 'Bea Buyer')).toBeVisible();

  await openAs(customer.admin, 'account/team');
  await button(page, /^Bea Buyer/).click();
  await button(page, 'Deactivate').click();
  await expectAccessible(page, 'deactivate');
  await button(page, 'Deactivate').click();
  await expect(button(page, /^Bea Buyer/)).toContainText('Deactivated');

  await button(buyersPage, 'Addresses').click();
  await expect(buyersPage).toHaveURL('/app/sign-in');
  await expect(seen(buyersPage, /^You have been signed out/)).toBeVisible();

  await button(page, /^Bea Buyer/).click();
  await button(page, 'Reactivate').click();
  await expect(seen(page, 'Bea Buyer can sign in again')).toBeVisible();
  await signIn(buyersPage, buyer.member.email);
  await expect(tab(buyersPage, 'Cart')).toBeVisible();
});

test('someone who joins is listed on the way back to the tab', async ({
  page,
  openAs,
  customer: { admin },
}) => {
  await openAs(admin, 'account/team');
  await expect(button(page, /\(you\)/)).toBeVisible();
  await tab(page, 'Cart').click();
  await admin.invite('buyer', { name: 'Nora New' });
  await tab(page, 'Account').click();
  await expect(button(page, /^Nora New/)).toBeVisible();
});

test('an admin invites, revokes, sets a limit and issues a reset link', async ({
  page,
  openAs,
  customer: { admin, buyer },
}) => {
  await page.context().grantPermissions(['clipboard-read']);
  await openAs(admin, 'account/team');
  await button(page, 'Invite').click();
  await fillIn(page, { 'E-mail': 'new@example.com' });
  await radio(page, 'Up to an amount').click();
  await fillIn(page, { 'Limit per order': '250' });
  await expectAccessible(page, 'invite');
  await button(page, 'Create invite').click();
  const link = await shownLink(page);
  await button(page, 'Copy link').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(link);
  await expectAccessible(page, 'invite-link');
  await button(page, 'Done').click();
  await expect(seen(page, 'Limit €250.00')).toBeVisible();

  const buyersCard = button(page, new RegExp(`^${buyer.member.name}`));
  await buyersCard.click();
  await expectAccessible(page, 'member');
  await button(page, 'Change role or limit').click();
  await radio(page, 'Up to an amount').click();
  await fillIn(page, { 'Limit per order': '0' });
  await button(page, 'Save').click();
  await expect(buyersCard).toContainText('Limit €0.00');

  await buyersCard.click();
  await button(page, 'Issue a password reset link').click();
  const token = (await shownLink(page)).split('/').at(-1)!;
  expect((await admin.call('previewReset', { body: { token } })).email).toBe(buyer.member.email);
  await button(page, 'Done').click();
  await expect(buyersCard).toContainText(`Reset link issued by ${admin.member.name}`);
  await expectAccessible(page, 'team');

  await button(page, 'Revoke the invite for new@example.com').click();
  await button(page, 'Revoke').click();
  await expect(seen(page, 'new@example.com')).toBeHidden();
  await page.goto(link);
  await expect(seen(page, 'This link is not valid. Ask for a new one.')).toBeVisible();
});
