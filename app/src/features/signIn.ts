import { endpoints, type Tokens } from '@b2b/domain';
import type { AppThunk } from '../state';
import { signedIn, signedOut } from './session';

/** The device forgets the tokens whether or not the server hears of it. */
const revokeTokens: AppThunk = (_, getState, client) => {
  const { refreshToken } = getState().tokens;
  if (refreshToken) client(endpoints.logOut, { body: { refreshToken } }).catch(() => undefined);
};

export function signIn(tokens: Tokens): AppThunk {
  return dispatch => {
    dispatch(revokeTokens);
    dispatch(signedIn(tokens));
  };
}

export function signOut(): AppThunk {
  return dispatch => {
    dispatch(revokeTokens);
    dispatch(signedOut());
  };
}
