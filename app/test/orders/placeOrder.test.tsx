import { fireEvent, screen } from '@testing-library/react-native';
import { refuse } from '../support/fake/handlers';
import { fill, pass, press, renderApp, storedAtNextToast } from '../support/renderApp';
import { openCart, plus, quantityOf } from './openCart';

test('a failed submit keeps the cart and its details, and Retry orders them', async () => {
  const { server, glove } = await openCart();
  const { placeOrder } = server.handlers;
  server.handlers.placeOrder = () => refuse('internal');
  await fill('PO reference', 'PO-1');
  await press('Place order');
  expect(await screen.findByText(/^Something went wrong on the server/)).toBeOnTheScreen();

  server.handlers.placeOrder = placeOrder;
  const { store } = await renderApp({ server, at: 'cart' });
  await pass(1000);
  expect(quantityOf(glove.name)).toHaveDisplayValue('6');
  await press('Retry');
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  expect(server.orders.all).toMatchObject([{ poRef: 'PO-1', lineCount: 2 }]);
  expect(store.getState().cart).toMatchObject({ details: { poRef: '' }, unanswered: null });
});

test('after a lost reply, no edit is replayed, and Retry finds the one order', async () => {
  const { server, glove } = await openCart();
  const { placeOrder } = server.handlers;
  server.handlers.placeOrder = request => {
    server.reachable = false;
    return placeOrder!(request);
  };
  server.losesReplyOf.add('placeOrder');
  await press('Place order');
  await plus(glove.name);
  server.reachable = true;
  await pass(6000);
  expect(server.requestsTo('setCartLine')).toEqual([]);

  await press('Retry');
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  expect(server.orders.all).toHaveLength(1);
});

test('Retry makes no second order of a cart that was filled again, and keeps that cart', async () => {
  const { server, store, bolt } = await openCart();
  server.losesReplyOf.add('placeOrder');
  await press('Place order');
  server.cart.quantities.set(bolt.id, 3);
  await pass(6000);
  await fill('PO reference', 'PO-2');
  await press('Retry');
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  expect(server.orders.all).toMatchObject([{ poRef: null, lineCount: 2 }]);
  expect(screen.getByRole('tab', { name: 'Cart (1)' })).toBeOnTheScreen();
  expect(store.getState().cart.details.poRef).toBe('PO-2');
});

test('a restart in the instant that an order is shown finds nothing to retry', async () => {
  await openCart();
  await fill('PO reference', 'PO-1');
  const stored = storedAtNextToast('persist:cart');
  await press('Place order');
  expect(await stored).toMatchObject({ unanswered: null, details: { poRef: '' } });
});

test('confirming orders only what the sheet showed', async () => {
  const { server } = await openCart();
  server.catalogue.contractPrices['AB-100'] = '9.00';
  await press('Place order');
  expect(await screen.findByText('Price: €8.50 → €9.00')).toBeOnTheScreen();

  server.catalogue.contractPrices['AB-100'] = '60.00';
  await press('Confirm and order');
  expect(await screen.findByText('Price: €9.00 → €60.00')).toBeOnTheScreen();
  expect(server.orders.all).toEqual([]);

  await press('Confirm and order');
  expect(await screen.findByText('Order SO-1001 sent for approval.')).toBeOnTheScreen();
});

test('an admin whose decision comes second is told the present state', async () => {
  const { server } = await openCart();
  const order = server.orders.place(server.accounts.members.buyer, { state: 'pending_approval' });
  await renderApp({ server, as: 'admin', at: `orders/${order.id}` });
  await pass(1000);
  order.state = 'cancelled';
  await press('Approve');
  expect(
    await screen.findByText('This order is cancelled, so that step is not possible.'),
  ).toBeOnTheScreen();
  await pass(100);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('without an address nothing can be ordered, and only an admin is offered to add one', async () => {
  const { server } = await openCart();
  server.accounts.addresses.length = 0;
  await renderApp({ server, at: 'cart' });
  expect(await screen.findByText(/Ask your administrator to add one/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();

  await renderApp({ server, as: 'admin', at: 'cart' });
  await press('Add address');
  expect(await screen.findByLabelText('Postcode')).toBeOnTheScreen();
});

test('an admin rejects an order, with a reason', async () => {
  const { server } = await openCart();
  const order = server.orders.place(server.accounts.members.buyer, { state: 'pending_approval' });
  await renderApp({ server, as: 'admin', at: `orders/${order.id}` });
  await press('Reject');
  await fill('Reason', 'Over budget');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1)!);
  expect(await screen.findByRole('button', { name: 'Reorder' })).toBeOnTheScreen();
  expect(server.requestsTo('rejectOrder')).toMatchObject([{ body: { reason: 'Over budget' } }]);
});
