import type { Tokens } from '@b2b/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session';

export interface TokensState {
  sessionId: string | null;
  accessToken: string | null;
  refreshToken: string | null;
}

const initialState: TokensState = { sessionId: null, accessToken: null, refreshToken: null };

/** Stored apart from the profile, so that a browser tab never saves old tokens over newer ones. */
export const tokensSlice = createSlice({
  name: 'tokens',
  initialState,
  reducers: {
    tokensRenewed(state, { payload }: PayloadAction<Tokens>) {
      state.accessToken = payload.accessToken;
      state.refreshToken = payload.refreshToken;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (_, { payload: { sessionId, accessToken, refreshToken } }) => ({
      sessionId,
      accessToken,
      refreshToken,
    })),
});

export const { tokensRenewed } = tokensSlice.actions;
