import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { refuse } from '../support/fake/handlers';
import { startFakeServer } from '../support/fake/server';
import { fill, press, renderApp } from '../support/renderApp';

test('a buyer is invited only once a limit, or no limit, is stated', async () => {
  const { server } = await renderApp({ as: 'admin', at: 'account/team' });
  await press('Invite');
  await fill('E-mail', 'new@example.com');
  await press('Create invite');
  expect(await screen.findByText('Required')).toBeOnTheScreen();
  await press('Up to an amount', 'radio');
  await press('Create invite');
  expect(server.requestsTo('createInvite')).toEqual([]);

  await press('No limit', 'radio');
  await press('Create invite');
  expect(server.requestsTo('createInvite')).toMatchObject([
    { body: { role: 'buyer', orderLimit: null } },
  ]);
});

test('the link goes to the share sheet, and to a mail in which names stay text', async () => {
  const server = startFakeServer();
  server.accounts.members.admin.companyName = 'A&bcc=b@example.com\r\n#1';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderApp({ server, as: 'admin', at: 'account/team' });
  await press('Invite');
  await fill('E-mail', 'a+b@example.com');
  await press('Admin', 'radio');
  await press('Create invite');
  await press('Share or copy');
  expect(share).toHaveBeenCalledWith({ message: 'https://shop.example/app/invite/token' });

  await press('Open in mail app');
  const [recipient, search] = jest.mocked(Linking.openURL).mock.calls[0][0].split('?');
  const parts = search.split('&').map(part => part.split('=').map(decodeURIComponent));
  expect(recipient).toBe('mailto:a%2Bb@example.com');
  expect(parts).toEqual([
    ['subject', 'Your invite to A&bcc=b@example.com #1'],
    ['body', expect.stringContaining('\r\nhttps://shop.example/app/invite/token\r\n')],
  ]);
});

test('invites past the first page are listed, and an expired one is marked', async () => {
  const server = startFakeServer();
  const { companyId } = server.accounts.members.admin;
  const shared = { companyId, role: 'admin', orderLimit: null, issuedByName: 'Admin' } as const;
  for (let number = 1; number <= 101; number++) {
    const own = { id: String(number), email: `${number}@example.com`, expired: number === 101 };
    server.team.invites.push({ ...shared, ...own, expiresAt: '2026-01-01T09:00:00.000Z' });
  }
  await renderApp({ server, as: 'admin', at: 'account/team' });
  expect(await screen.findByText('101@example.com')).toBeOnTheScreen();
  expect(screen.getAllByText('Expired')).toHaveLength(1);
});

test('the last admin is told why they cannot step down', async () => {
  const { server } = await renderApp({ as: 'admin', at: 'account/team' });
  server.handlers.updateMember = () => refuse('last_manager');
  await press(/^Admin \(you\)/);
  await press('Change role or limit');
  await press('Buyer', 'radio');
  await press('No limit', 'radio');
  await press('Save');
  expect(await screen.findByText(/must keep at least one active/)).toBeOnTheScreen();
});

test('an admin who steps down loses Team', async () => {
  await renderApp({ as: 'admin', at: 'account/team' });
  await press(/^Admin \(you\)/);
  await press('Change role or limit');
  await press('Buyer', 'radio');
  await press('Up to an amount', 'radio');
  await fill('Limit per order', '75');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.getByText('Limit €75.00')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
});

test("staff can deactivate a customer's buyer, and do nothing else to them", async () => {
  const server = startFakeServer();
  const { companyId } = server.accounts.members.buyer;
  await renderApp({ server, as: 'staff', at: `account/customers/${companyId}` });
  await press(/^Buyer/);
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /role or limit|reset link/ })).toBeNull();
});
