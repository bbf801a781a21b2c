import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { cartSlice } from './features/cart';
import { connectionSlice } from './features/connection';
import { offlineCopiesSlice } from './features/offlineCopies';
import { pastedListSlice } from './features/pastedList';
import { perSession, persisted } from './features/persistence';
import { preferencesSlice } from './features/preferences';
import { rfqDraftSlice } from './features/rfqDraft';
import { searchSlice } from './features/search';
import { sessionSlice } from './features/session';
import { tokensSlice } from './features/tokens';
import { api } from './services/api';
import type { Client } from './services/client';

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

export const reducer = combineReducers(
  Object.fromEntries(
    Object.entries(slices).map(([name, slice]) => [name, perSession(slice as typeof api.reducer)]),
  ) as unknown as typeof slices,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Client, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Client, UnknownAction>;
