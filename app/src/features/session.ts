import type { Profile, Tokens } from '@b2b/domain';
import { createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Differs for every sign-in, also of the same member. */
  id: string | null;
  member: Profile | null;
  /** The server ended the last session; the member did not. */
  expired: boolean;
}

const initialState: SessionState = { id: null, member: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: {
      prepare: (tokens: Tokens) => ({ payload: { ...tokens, sessionId: nanoid() } }),
      reducer: (_, { payload }: PayloadAction<Tokens & { sessionId: string }>) => ({
        id: payload.sessionId,
        member: payload.member,
        expired: false,
      }),
    },
    signedOut: () => initialState,
    sessionExpired: () => ({ ...initialState, expired: true }),
    profileLoaded(state, { payload }: PayloadAction<Profile>) {
      if (state.member?.id === payload.id) state.member = payload;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, profileLoaded } = sessionSlice.actions;
export const changesSession = isAnyOf(signedIn, signedOut, sessionExpired);
