import { cartProductOf } from '@b2b/domain';
import { act, screen } from '@testing-library/react-native';
import { editQueued } from '../../src/features/cart';
import { refuse } from '../support/fake/handlers';
import { fill, pass, press, renderApp } from '../support/renderApp';

async function paste(text: string) {
  const app = await renderApp({ as: 'buyer', at: 'catalogue/list' });
  await fill('SKUs and quantities', text);
  await press('Find products');
  return app;
}

test('only ready lines go to the cart, once, and the others stay', async () => {
  const { server } = await paste('AB-100; 3\nGL-6; 7\nGL-6; many\nZZ-9; 2');
  expect(await screen.findByText('The quantity could not be read.')).toBeOnTheScreen();
  await press('Round up to packs (1)');

  server.losesReplyOf.add('addCartLines');
  await press('Add to cart (2)');
  expect(screen.getAllByTestId('list-line')).toHaveLength(4);
  await pass(3000);
  await press('Add to cart (2)');
  expect([...server.cart.quantities.values()]).toEqual([3, 12]);
  expect(screen.getAllByText(/^Line \d$/).map(line => line.props.children)).toEqual([
    'Line 3',
    'Line 4',
  ]);
});

test('a lone candidate still has to be chosen, and brings its pack size', async () => {
  await paste('GL');
  expect(await screen.findByRole('button', { name: 'Add to cart (0)' })).toBeDisabled();
  await press(/Nitrile glove/);
  expect(screen.getByLabelText('Quantity in line 1')).toHaveDisplayValue('6');
  expect(screen.getByRole('button', { name: 'Add to cart (1)' })).toBeEnabled();
});

test('an unknown line can be searched for, or asked for as free text', async () => {
  const { store } = await paste('glove; 12\nZZ-9; 2');
  await press('Search: line 1');
  await pass(100);
  await press(/Nitrile glove/);
  await press('Request quote (2)');
  expect(store.getState().rfqDraft.lines).toMatchObject([
    { product: { sku: 'GL-6' }, qty: 12 },
    { freeText: 'ZZ-9', qty: 2 },
  ]);
});

test('free text loses its quantity, and nothing else', async () => {
  const asked = {
    'ZZ-1; Zirconia ferrule; 5': { freeText: 'ZZ-1, Zirconia ferrule', qty: 5 },
    'ZZ-2\t1,200 pcs\t0,35': { freeText: 'ZZ-2, 0,35', qty: 1200 },
    'ZZ-3,Shim 0.5 mm,8': { freeText: 'ZZ-3, Shim 0.5 mm', qty: 8 },
    '12 x brass hinge': { freeText: 'brass hinge', qty: 12 },
    'Oak dowel 40': { freeText: 'Oak dowel', qty: 40 },
    'Copper pipe': { freeText: 'Copper pipe', qty: 1 },
  };
  const { store } = await paste(Object.keys(asked).join('\n'));
  await press('Request quote (6)');
  expect(store.getState().rfqDraft.lines).toEqual(Object.values(asked));
});

test('a corrected quantity leaves a number that may be part of the name', async () => {
  const { store } = await paste('Hex nut DIN 934\nZZ-9; 2');
  await fill('Quantity in line 1', '50');
  await fill('Quantity in line 2', '3');
  await press('Request quote (2)');
  expect(store.getState().rfqDraft.lines).toEqual([
    { freeText: 'Hex nut DIN 934', qty: 50 },
    { freeText: 'ZZ-9', qty: 3 },
  ]);
});

test('a list waits for a queued cart edit, which would overwrite what it adds', async () => {
  const { server, store } = await paste('AB-100; 3');
  const { setCartLine } = server.handlers;
  server.handlers.setCartLine = () => refuse('internal');
  const product = cartProductOf(server.catalogue.products[0]);
  act(() => void store.dispatch(editQueued({ product, qty: 2, needsLine: false })));
  await press('Add to cart (1)');
  expect(server.requestsTo('addCartLines')).toEqual([]);

  server.handlers.setCartLine = setCartLine;
  await pass(3000);
  await press('Add to cart (1)');
  expect(server.cart.quantities.get(product.productId)).toBe(5);
});

test('a list past the limit is not sent', async () => {
  const { server } = await paste('AB-100; 1\n'.repeat(501));
  expect(screen.getByText(/more than 500 lines/)).toBeOnTheScreen();
  expect(server.requestsTo('lookUpProducts')).toEqual([]);
});
