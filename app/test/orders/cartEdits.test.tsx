import { act, screen } from '@testing-library/react-native';
import { api } from '../../src/services/api';
import { refuse } from '../support/fake/handlers';
import type { FakeServer } from '../support/fake/server';
import { fill, pass, press, renderApp } from '../support/renderApp';
import { openCart, plus, quantityOf } from './openCart';

const sentTo = (server: FakeServer) => server.requestsTo('setCartLine').map(({ body }) => body.qty);

/** The endpoint does its work at once, but each reply waits until it is let go. */
function holdReplies(server: FakeServer, name: 'getCart' | 'setCartLine') {
  const handler = server.handlers[name]!;
  const held: (() => void)[] = [];
  server.handlers[name] = (request: unknown) => {
    const reply = handler(request as never);
    return new Promise(resolve => held.push(() => resolve(reply)));
  };
  return async () => {
    held.shift()!();
    await pass(100);
  };
}

test('taps show at once, and a late reply never undoes a newer tap', async () => {
  const { server, glove } = await openCart();
  const letGo = holdReplies(server, 'setCartLine');
  for (let taps = 0; taps < 3; taps++) await plus(glove.name);
  expect(quantityOf(glove.name)).toHaveDisplayValue('24');
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();

  await letGo();
  expect(quantityOf(glove.name)).toHaveDisplayValue('24');
  await letGo();
  expect(sentTo(server)).toEqual([12, 24]);
  expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled();
});

test('a slow read that began before a tap does not undo it', async () => {
  const { server, store, glove } = await openCart();
  await plus(glove.name);
  const letGo = holdReplies(server, 'getCart');
  act(() => void store.dispatch(api.util.invalidateTags(['Cart'])));
  await pass(100);
  await plus(glove.name);
  await letGo();
  expect(quantityOf(glove.name)).toHaveDisplayValue('18');
});

test('offline edits outlast a restart, and are sent once, in order', async () => {
  const { server, bolt, glove } = await openCart();
  server.reachable = false;
  for (const { name } of [glove, bolt, glove]) await plus(name);
  await renderApp({ server, at: 'cart' });
  await pass(1000);
  expect(quantityOf(glove.name)).toHaveDisplayValue('18');

  server.reachable = true;
  await pass(6000);
  await renderApp({ server, at: 'cart' });
  await pass(3000);
  expect(sentTo(server)).toEqual([18, 2]);
});

test('an edit outlasts a failure of the server, and a lost reply adds nothing twice', async () => {
  const { server, glove } = await openCart();
  const { setCartLine } = server.handlers;
  server.handlers.setCartLine = () => refuse('internal');
  await plus(glove.name);
  server.handlers.setCartLine = setCartLine;
  server.losesReplyOf.add('setCartLine');
  await pass(10_000);
  expect(sentTo(server)).toEqual([12, 12, 12]);
  expect(server.cart.quantities.get(glove.id)).toBe(12);
});

test('an edit is dropped with a notice if its line was ordered elsewhere meanwhile', async () => {
  const { server, glove } = await openCart();
  server.reachable = false;
  await plus(glove.name);
  server.orders.place(server.accounts.members.buyer);
  server.reachable = true;
  await pass(6000);
  expect(sentTo(server)).toEqual([]);
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
  expect(screen.getByText(/^Nitrile glove: It had already been ordered/)).toBeOnTheScreen();
});

test('a refused edit is dropped with its reason, and those behind it go on', async () => {
  const { server, bolt, glove } = await openCart();
  server.reachable = false;
  await plus(bolt.name);
  await plus(glove.name);
  bolt.archived = true;
  server.reachable = true;
  await pass(6000);
  expect([...server.cart.quantities.values()]).toEqual([1, 12]);
  expect(screen.getByText('Anchor bolt: AB-100 is no longer sold.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('a quantity that cannot be ordered is never sent, and a removal can be undone', async () => {
  const { server, glove } = await openCart();
  await fill('Quantity of Nitrile glove', '7');
  expect(screen.getByText('Must be a multiple of 6')).toBeOnTheScreen();
  await fill('Quantity of Nitrile glove', '');
  await press('Remove: Nitrile glove');
  await press('Undo');
  await pass(100);
  expect(quantityOf(glove.name)).toHaveDisplayValue('6');
  expect(sentTo(server)).toEqual([0, 6]);
});

test('a very long name does not make its toast fill the screen', async () => {
  const { glove } = await openCart();
  glove.name = 'Nitrile glove, powder-free and textured '.repeat(20).trim();
  await plus('Anchor bolt');
  await press(`Remove: ${glove.name}`);
  expect(screen.getByText('Nitrile glove, powder-free and textured… removed.')).toBeOnTheScreen();
});

test("the server's notices show until they are dismissed", async () => {
  const { server, glove } = await openCart();
  server.cart.notices.push({ kind: 'rfq_closed', rfqNumber: 'RFQ-7' });
  await plus(glove.name);
  expect(await screen.findByText(/^RFQ-7 was closed/)).toBeOnTheScreen();
  await press('Dismiss');
  await pass(100);
  expect(screen.queryByText(/^RFQ-7/)).toBeNull();
});
