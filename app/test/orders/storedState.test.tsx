import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import stored from '../fixtures/stored-state-0.1.json';
import { startFakeServer } from '../support/fake/server';
import { pass, press, renderApp } from '../support/renderApp';

// The fixture is what release 0.1 left on a buyer's device. Every later release has to open it.
test('a device of release 0.1 keeps its session, settings, copies and queued edits', async () => {
  for (const [key, slice] of Object.entries(stored)) {
    const fields = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
    await AsyncStorage.setItem(key, JSON.stringify(Object.fromEntries(fields)));
  }
  const server = startFakeServer();
  server.reachable = false;
  const { store } = await renderApp({ server, at: 'cart' });
  await pass(1000);
  expect(store.getState().preferences).toMatchObject({ theme: 'dark', language: 'de' });
  expect(screen.getByLabelText('Menge von Anchor bolt')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Menge von Nitrile glove')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Bestellreferenz')).toHaveDisplayValue('PO-4711');
  await press('Katalog', 'tab');
  expect(await screen.findByText(/^5,00\s€/)).toBeOnTheScreen();
  await press('Aufträge', 'tab');
  await press(/SO-1001/);
  expect(await screen.findByText('Verlauf')).toBeOnTheScreen();

  const [{ product }] = stored['persist:cart'].edits;
  server.catalogue.products[1].id = product.productId;
  server.cart.quantities.set(product.productId, 6);
  server.accounts.accessTokens.set(
    stored['persist:tokens'].accessToken,
    server.accounts.members.buyer,
  );
  server.reachable = true;
  await pass(6000);
  expect(server.cart.quantities.get(product.productId)).toBe(12);
});
