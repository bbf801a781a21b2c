import { fieldProblem } from '@b2b/domain';
import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../support/fake/accounts';
import { refuse } from '../support/fake/handlers';
import { startFakeServer } from '../support/fake/server';
import { fill, press, renderApp } from '../support/renderApp';

async function signInAs(email: string, password = PASSWORD) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

test('a buyer signs in and sees the catalogue at their own price', async () => {
  await renderApp();
  await signInAs(' Buyer@Example.com ');
  expect(await screen.findByText('€8.50')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('empty fields are marked, and nothing is sent', async () => {
  const { server } = await renderApp();
  await press('Sign in');
  expect(await screen.findAllByText('Required')).toHaveLength(2);
  expect(server.requestsTo('logIn')).toEqual([]);
});

test('a wrong password gets the refusal and a hint', async () => {
  await renderApp();
  await signInAs('buyer@example.com', 'not the password');
  expect(await screen.findByText('No company access; ask your administrator.')).toBeOnTheScreen();
  expect(screen.getByText(/Check both/)).toBeOnTheScreen();
});

test("the server's objection stands by its field until that is changed", async () => {
  const { server } = await renderApp();
  const fields = [fieldProblem('email', { kind: 'too_long', limit: 1000 })];
  server.handlers.logIn = () => refuse('invalid_input', { fields });
  await signInAs('buyer@example.com');
  expect(await screen.findByText('Must have at most 1,000 characters')).toBeOnTheScreen();
  await fill('E-mail', 'admin@example.com');
  expect(screen.queryByText(/Must have at most/)).toBeNull();
});

test('a link opened while signed out is followed after sign-in', async () => {
  const server = startFakeServer();
  const order = server.orders.place(server.accounts.members.buyer);
  await renderApp({ server, at: `orders/${order.id}` });
  await signInAs('buyer@example.com');
  expect(await screen.findByRole('heading', { name: order.number })).toBeOnTheScreen();
});

test('an expired invite says so', async () => {
  const server = startFakeServer();
  server.handlers.previewInvite = () => refuse('invite_expired');
  await renderApp({ server, at: 'invite/old' });
  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
});

test("the app speaks the member's language", async () => {
  const server = startFakeServer();
  server.accounts.members.buyer.locale = 'de';
  await renderApp({ server, as: 'buyer' });
  expect(await screen.findByText('8,50 €')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Warenkorb' })).toBeOnTheScreen();
});
