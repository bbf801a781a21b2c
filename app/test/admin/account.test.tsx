import { cartProductOf } from '@b2b/domain';
import { act, screen } from '@testing-library/react-native';
import { editQueued } from '../../src/features/cart';
import { press, renderApp } from '../support/renderApp';

test('signing out asks first while a cart edit has not reached the server', async () => {
  const { server, store } = await renderApp({ as: 'buyer', at: 'account' });
  server.reachable = false;
  const product = cartProductOf(server.catalogue.products[0]);
  act(() => void store.dispatch(editQueued({ product, qty: 2, needsLine: false })));
  await press('Sign out');
  expect(store.getState().session.member).not.toBeNull();
  await press('Sign out anyway');
  expect(store.getState().session.member).toBeNull();
});

test('a language that the server could not save still applies, with a warning', async () => {
  const { server } = await renderApp({ as: 'buyer', at: 'account' });
  server.reachable = false;
  await press('Deutsch', 'radio');
  expect(await screen.findByText(/nur auf diesem Gerät/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Konto' })).toBeOnTheScreen();
});
