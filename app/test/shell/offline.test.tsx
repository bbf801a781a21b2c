import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { copiesMade, offlineCopiesSlice } from '../../src/features/offlineCopies';
import { signIn } from '../../src/features/signIn';
import { rejoin } from '../support/fake/channel';
import { pass, renderApp } from '../support/renderApp';

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

test('the catalogue is readable after a restart offline, and refetched on reconnect', async () => {
  const { server } = await renderApp({ as: 'buyer' });
  await pass(2000);
  server.reachable = false;
  await renderApp({ server });
  expect(await screen.findByText('€8.50')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. You are seeing/)).toBeOnTheScreen();

  server.catalogue.contractPrices['AB-100'] = '7.75';
  server.reachable = true;
  await pass(3000);
  expect(await screen.findByText('€7.75')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("a contract price is gone once another company's buyer signs in, offline too", async () => {
  const { server, store } = await renderApp({ as: 'buyer' });
  await pass(2000);
  expect(await everythingStored()).toContain('8.50');

  server.reachable = false;
  act(() => store.dispatch(signIn(server.accounts.issueTokens(server.accounts.members.outsider))));
  await pass(2000);
  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  expect(await everythingStored()).not.toContain('8.50');
  expect(JSON.stringify(store.getState())).not.toContain('8.50');
});

test('an order shows up when its event arrives, or at a rejoin if that was missed', async () => {
  const { server } = await renderApp({ as: 'buyer', at: 'orders' });
  await pass(1000);
  const order = server.orders.place(server.accounts.members.buyer);
  expect(await screen.findByText(order.number)).toBeOnTheScreen();

  order.number = 'SO-2000';
  rejoin();
  expect(await screen.findByText('SO-2000')).toBeOnTheScreen();
});

test('copies are bounded in number and size, and the unfiltered list stays', () => {
  const copyOf = (cacheKey: string, characters = 100) =>
    copiesMade([{ cacheKey, characters, endpointName: 'searchProducts', reply: {} }]);
  const searches = Array.from({ length: 30 }, (_, index) => copyOf(`search ${index}`));
  const { copies } = [copyOf('all'), ...searches, copyOf('a huge reply', 2_000_000)].reduce(
    offlineCopiesSlice.reducer,
    offlineCopiesSlice.getInitialState(),
  );
  expect(copies).toHaveLength(10);
  expect(copies.slice(0, 2).map(copy => copy.cacheKey)).toEqual(['all', 'search 29']);
});
