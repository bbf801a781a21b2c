import {
  combineReducers,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { cartSlice } from './features/cart';
import { connectionSlice } from './features/connection';
import { offlineCopiesSlice } from './features/offlineCopies';
import { pastedListSlice } from './features/pastedList';
import { perSession, persisted } from './features/persistence';
import { preferencesSlice } from './features/preferences';
import { rfqDraftSlice } from './features/rfqDraft';
import { searchSlice } from './features/search';
import { changesSession, sessionSlice } from './features/session';
import { tokensSlice } from './features/tokens';
import { api } from './services/api';
import { type Client, createClient } from './services/client';
import { copyForOffline } from './sync/copyForOffline';
import { replayCartEdits } from './sync/replayCartEdits';

/** Every slice is emptied at sign-in and sign-out, unless it says that it outlives the session. */
const slices = {
  api: api.reducer,
  cart: persisted(cartSlice, ['edits', 'dropped', 'details', 'unanswered']),
  connection: connectionSlice.reducer,
  offlineCopies: persisted(offlineCopiesSlice, ['copies']),
  pastedList: pastedListSlice.reducer,
  preferences: persisted(preferencesSlice, ['theme', 'language'], { outlivesSession: true }),
  rfqDraft: persisted(rfqDraftSlice, ['lines', 'neededBy', 'note', 'idempotencyKey']),
  search: persisted(searchSlice, ['recent']),
  session: persisted(sessionSlice, ['id', 'member']),
  tokens: persisted(tokensSlice, ['sessionId', 'accessToken', 'refreshToken']),
};

const reducer = combineReducers(
  Object.fromEntries(
    Object.entries(slices).map(([name, slice]) => [name, perSession(slice as typeof api.reducer)]),
  ) as unknown as typeof slices,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Client, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Client, UnknownAction>;

export interface AppStore extends Omit<Store<RootState>, 'dispatch'> {
  dispatch: AppDispatch;
  persistor: Persistor;
}

export function createAppStore(): AppStore {
  const client = createClient({
    getState: (): RootState => store.getState(),
    dispatch: action => store.dispatch(action),
  });

  const followSession: Middleware<object, RootState> = () => next => action => {
    const { refreshToken } = store.getState().tokens;
    const result = next(action);
    if (changesSession(action)) store.dispatch(api.util.resetApiState());
    // Other tabs, and the next start, must never find tokens or prices that are gone from here.
    if (store.getState().tokens.refreshToken !== refreshToken) void persistor.flush();
    return result;
  };

  const store: Omit<AppStore, 'persistor'> = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: client },
        // Both checks walk the whole cache at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, followSession, copyForOffline, replayCartEdits),
  });
  const persistor = persistStore(store);
  return { ...store, persistor };
}
