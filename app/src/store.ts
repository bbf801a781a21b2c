import { configureStore, type Middleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { changesSession } from './features/session';
import { api } from './services/api';
import { createClient } from './services/client';
import { type AppDispatch, reducer, type RootState } from './state';
import { copyForOffline } from './sync/copyForOffline';
import { replayCartEdits } from './sync/replayCartEdits';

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
