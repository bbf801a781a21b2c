import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as de from '../../src/locales/de';
import { startFakeServer } from '../support/fake/server';
import { pass, press, renderApp } from '../support/renderApp';

// Each fixture is what a release left on a buyer's device. Every later release has to open it.
const fixtures = readdirSync(join(__dirname, '../fixtures')).filter(name => name.endsWith('.json'));

async function putOnDevice(fixture: string, change = (json: string) => json) {
  const stored = JSON.parse(change(readFileSync(join(__dirname, '../fixtures', fixture), 'utf8')));
  for (const [key, slice] of Object.entries<object>(stored)) {
    const fields = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
    await AsyncStorage.setItem(key, JSON.stringify(Object.fromEntries(fields)));
  }
  return stored;
}

test.each(fixtures)('%s keeps its session, settings, copies and unsent work', async fixture => {
  const stored = await putOnDevice(fixture);
  const server = startFakeServer();
  server.reachable = false;
  const { store } = await renderApp({ server, at: 'cart' });
  await pass(1000);
  expect(store.getState().preferences).toMatchObject({ theme: 'dark', language: 'de' });
  expect(screen.getByLabelText('Menge von Anchor bolt')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Menge von Nitrile glove')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Bestellreferenz')).toHaveDisplayValue('PO-4711');
  expect(store.getState().rfqDraft.lines).toEqual([{ freeText: 'Brass hinge', qty: 40 }]);

  await press('Katalog', 'tab');
  expect(await screen.findByText('bolt')).toBeOnTheScreen();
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

test('a saved search in a shape that this release does not know is passed over', async () => {
  await putOnDevice(fixtures[0], json => json.replaceAll('"similar"', '"alike"'));
  const server = startFakeServer();
  await renderApp({ server, at: `catalogue/${server.catalogue.products[0].id}` });
  await pass(1000);
  expect(screen.queryByText(de.shell.crashTitle)).toBeNull();
});
