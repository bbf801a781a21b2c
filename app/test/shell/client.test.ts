import { endpoints } from '@b2b/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signedIn } from '../../src/features/session';
import { signOut } from '../../src/features/signIn';
import { toApiError } from '../../src/services/apiError';
import type { AppStore } from '../../src/store';
import { refuse } from '../support/fake/handlers';
import { startStore } from '../support/renderApp';

const getCart = (store: AppStore) => store.dispatch((_, __, client) => client(endpoints.getCart));
const failureOf = (call: Promise<unknown>) => call.then(() => null, toApiError);

test('requests that are refused together share one refresh', async () => {
  const { store, server } = await startStore({ as: 'buyer' });
  server.accounts.accessTokens.clear();
  await Promise.all([getCart(store), getCart(store), getCart(store)]);
  expect(server.requestsTo('refresh')).toHaveLength(1);
  expect(server.requestsTo('getCart')).toHaveLength(3);
});

test('a refresh that is lost or fails on the server signs nobody out', async () => {
  const { store, server } = await startStore({ as: 'buyer' });
  server.accounts.accessTokens.clear();
  server.losesReplyOf.add('refresh');
  expect(await failureOf(getCart(store))).toMatchObject({ code: 'offline' });
  server.handlers.refresh = () => refuse('internal');
  expect(await failureOf(getCart(store))).toMatchObject({ code: 'internal' });
  expect(store.getState().session.member).not.toBeNull();
});

test('a refused refresh signs out', async () => {
  const { store, server } = await startStore({ as: 'buyer' });
  server.accounts.members.buyer.active = false;
  await failureOf(getCart(store));
  expect(store.getState().session).toMatchObject({ member: null, expired: true });
});

test('a tab whose refresh token was retired takes the one that another tab stored', async () => {
  const { store: first, server } = await startStore({ as: 'buyer' });
  const { store: second } = await startStore({ server });
  server.accounts.accessTokens.clear();
  await getCart(second);
  server.accounts.refreshTokens.delete(first.getState().tokens.refreshToken!);
  expect(await failureOf(getCart(first))).toBeNull();
});

test('a reply to the previous member never reaches the next one', async () => {
  const { store, server } = await startStore({ as: 'buyer' });
  const { issueTokens, members } = server.accounts;
  server.handlers.getCart = ({ member }) => {
    store.dispatch(signedIn(issueTokens(members.outsider)));
    return server.cart.read(member);
  };
  expect(await failureOf(getCart(store))).toMatchObject({ code: 'cancelled' });
});

test('signing out revokes the tokens and takes them off the device at once', async () => {
  const { store, server } = await startStore({ as: 'buyer' });
  const { refreshToken } = store.getState().tokens;
  expect(await AsyncStorage.getItem('persist:tokens')).toContain(refreshToken);
  store.dispatch(signOut());
  expect(await AsyncStorage.getItem('persist:tokens')).not.toContain(refreshToken);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.accounts.refreshTokens.size).toBe(0);
});
