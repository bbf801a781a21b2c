import { PASSWORD } from '../server/test/support/people';
import { expectAccessible } from './support/accessibility';
import { fillIn, radio } from './support/admin';
import { expect, test } from './support/fixtures';
import { button, seen, tab } from './support/screen';

test('a buyer changes their profile, password, language and theme', async ({
  page,
  openAs,
  customer,
}) => {
  const buyer = await customer.admin.invite('buyer', { orderLimit: '1250.00' });
  await openAs(buyer, 'account');
  await expect(seen(page, 'Limit €1,250.00')).toBeVisible();
  await expect(button(page, 'Team')).toBeHidden();

  await button(page, 'Edit profile').click();
  await fillIn(page, { Name: 'Bea Buyer', Phone: '+49 421 555' });
  await expectAccessible(page, 'profile');
  await button(page, 'Save').click();
  await expect(seen(page, 'Bea Buyer')).toBeVisible();
  await expect(seen(page, '+49 421 555')).toBeVisible();
  await expectAccessible(page, 'account');

  const password = 'a new and long password';
  await button(page, 'Change password').click();
  await fillIn(page, { 'Current password': 'a wrong one', 'New password': password });
  await button(page, 'Save').click();
  await expect(seen(page, 'Not your current password')).toBeVisible();
  await expectAccessible(page, 'password');
  await fillIn(page, { 'Current password': PASSWORD });
  await button(page, 'Save').click();
  await expect(seen(page, 'Password changed')).toBeVisible();

  await radio(page, 'Dark').click();
  await radio(page, 'Deutsch').click();
  await expect(seen(page, /^Limit 1\.250,00\s€$/)).toBeVisible();
  const body = { email: buyer.member.email, password };
  await expect.poll(async () => (await buyer.call('logIn', { body })).member.locale).toBe('de');
  await page.reload();
  await expect(tab(page, 'Konto')).toBeVisible();
  await expect(radio(page, 'Dunkel')).toBeChecked();
});

test('an admin edits and deletes an address, which a buyer can only read', async ({
  page,
  openAs,
  customer,
}) => {
  await openAs(customer.buyer, 'account/addresses');
  await expect(seen(page, 'Yard')).toBeVisible();
  await expect(button(page, /Yard|Add address/)).toHaveCount(0);

  await openAs(customer.admin, 'account/addresses');
  await button(page, /^Yard/).click();
  await fillIn(page, { City: 'Graz', Country: 'Austria' });
  await button(page, 'Save').click();
  await expect(seen(page, /^Must be a two-letter country code/)).toBeVisible();
  await expectAccessible(page, 'address');
  await fillIn(page, { Country: 'at' });
  await button(page, 'Save').click();
  await expect(button(page, /Graz, AT/)).toBeVisible();
  await expectAccessible(page, 'addresses');

  await button(page, /^Yard/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'No delivery addresses yet')).toBeVisible();
});
