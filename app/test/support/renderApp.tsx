import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import App from '../../src/App';
import { signedIn } from '../../src/features/session';
import { type AppStore, createAppStore } from '../../src/store';
import { type FakeServer, startFakeServer } from './fake/server';

interface Options {
  /** Signed out without it, unless the device remembers someone. */
  as?: keyof FakeServer['accounts']['members'];
  /** The link that opens the app, such as "orders/7". */
  at?: string;
  /** To arrange data first, or to restart the app against the same server. */
  server?: FakeServer;
}

const stores: AppStore[] = [];

// Timers of the cache and the sync would otherwise outlive their test.
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
afterEach(async () => {
  stores.splice(0).forEach(store => store.persistor.pause());
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

/** The app's store alone, read back from the device's storage. */
export async function startStore({ as, server = startFakeServer() }: Options = {}) {
  const store = createAppStore();
  stores.push(store);
  await new Promise<void>(resolve =>
    store.persistor.subscribe(() => store.persistor.getState().bootstrapped && resolve()),
  );
  if (as) store.dispatch(signedIn(server.accounts.issueTokens(server.accounts.members[as])));
  return { store, server };
}

/** Starts the whole app at a phone's width. A second call restarts it on the same storage. */
export async function renderApp(options: Options = {}) {
  if (stores.length > 0) screen.unmount();
  await stores.at(-1)?.persistor.flush();
  const started = await startStore(options);
  const link = options.at ? `b2bordering://${options.at}` : null;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App store={started.store} />);
  await pass(0);
  return started;
}

/** Lets time go by, and whatever it starts come to rest. */
export function pass(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(0);
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(0);
}

/** What a restart would find under a key just now, without the writes that still wait their turn. */
export async function storedNow(key: string) {
  const fields = Object.entries<string>(JSON.parse((await AsyncStorage.getItem(key))!));
  return Object.fromEntries(fields.map(([name, text]) => [name, JSON.parse(text)]));
}

/** The same, in the instant of the next toast. */
export function storedAtNextToast(key: string) {
  return new Promise(resolve =>
    jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockImplementationOnce(() => resolve(storedNow(key))),
  );
}
