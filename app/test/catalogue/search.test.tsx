import { fireEvent, screen } from '@testing-library/react-native';
import { searchSlice, searchUsed } from '../../src/features/search';
import { refuse } from '../support/fake/handlers';
import { type FakeServer, startFakeServer } from '../support/fake/server';
import { fill, pass, press, renderApp } from '../support/renderApp';

const BOX = 'Search products';

async function type(text: string) {
  await fill(BOX, text);
  await pass(100);
}

function delaySearches(server: FakeServer, delays: Record<string, number>) {
  const answer = server.handlers.searchProducts!;
  server.handlers.searchProducts = async request => {
    await new Promise(resolve => setTimeout(() => resolve(null), delays[request.query.q] ?? 0));
    return answer(request);
  };
}

test('rows stay while a reply is on its way, and a slow one never replaces a newer one', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await screen.findByText('Nitrile glove');
  delaySearches(server, { anchor: 2000 });
  await type('anchor');
  expect(screen.getAllByTestId('product')).toHaveLength(2);

  await type('glove');
  await pass(3000);
  expect(server.requestsTo('searchProducts').map(({ query }) => query.q)).toContain('anchor');
  expect(screen.getByTestId('product')).toHaveTextContent(/Nitrile glove/);
  expect(screen.getByTestId('match')).toHaveTextContent('glove');
});

test('a repeated search shows the price of now', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await type('anchor');
  await type('glove');
  server.catalogue.contractPrices['AB-100'] = '7.00';
  await type('anchor');
  expect(await screen.findByText('€7.00')).toBeOnTheScreen();
});

test('Enter before the reply opens the exact SKU, unless typing has gone on', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  delaySearches(server, { 'ab-100': 500, 'gl-6': 500 });
  await fill(BOX, 'ab-100');
  fireEvent(screen.getByLabelText(BOX), 'submitEditing');
  await fill(BOX, 'gl-6');
  await pass(1000);
  expect(server.requestsTo('getProduct')).toEqual([]);

  fireEvent(screen.getByLabelText(BOX), 'submitEditing');
  await pass(1000);
  expect(await screen.findByText('Sold in packs of 6')).toBeOnTheScreen();
});

test('a card adds in pack steps, and says so when it rounds a typed number', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await press('Add to cart: Nitrile glove');
  await press('Increase: Quantity of Nitrile glove');
  expect(screen.getByTestId('cart-pill')).toHaveTextContent(/€60\.00/);

  await fill('Quantity of Nitrile glove', '20');
  fireEvent(screen.getByLabelText('Quantity of Nitrile glove'), 'blur');
  await pass(2000);
  expect(screen.getByText('Must be a multiple of 6, so the cart now has 24.')).toBeOnTheScreen();
  expect([...server.cart.quantities.values()]).toEqual([24]);
});

test('no match offers a quote for the typed text', async () => {
  const { store } = await renderApp({ as: 'buyer' });
  await type('zirconia ferrule');
  expect(await screen.findByText('No products match.')).toBeOnTheScreen();
  await press('Request quote');
  expect(store.getState().rfqDraft.lines).toEqual([{ freeText: 'zirconia ferrule', qty: 1 }]);
});

test('a failed search shows no rows of an earlier one, and can be retried', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await screen.findByText('Nitrile glove');
  const answer = server.handlers.searchProducts;
  server.handlers.searchProducts = () => refuse('internal');
  await type('glove');
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByTestId('product')).toBeNull();
  expect(screen.queryByTestId('result-count')).toBeNull();

  server.handlers.searchProducts = answer;
  await press('Retry');
  expect(await screen.findByTestId('product')).toHaveTextContent(/Nitrile glove/);
});

test('after a restart offline, a saved row opens with what it knows', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await pass(2000);
  server.reachable = false;
  await renderApp({ server });
  fireEvent.press(await screen.findByText('Nitrile glove'));
  await press('Add to cart');
  expect(screen.getByText('6 pc in your cart')).toBeOnTheScreen();
});

test('staff can include archived products, and have no cart', async () => {
  const server = startFakeServer();
  await renderApp({ as: 'staff', server });
  await press('Archived');
  expect(server.requestsTo('searchProducts').at(-1)?.query.includeArchived).toBe(true);
  expect(await screen.findByText('Nitrile glove')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Add to cart/)).toBeNull();
});

test('recent searches are few, the latest first, and each there once', () => {
  const used = [...'abcdefghij'].map(letter => `bolt ${letter}`).concat('BOLT H');
  const { recent } = used
    .map(searchUsed)
    .reduce(searchSlice.reducer, searchSlice.getInitialState());
  expect(recent).toHaveLength(8);
  expect(recent.slice(0, 4)).toEqual(['BOLT H', 'bolt j', 'bolt i', 'bolt g']);
});
