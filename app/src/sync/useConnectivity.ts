import { endpoints } from '@b2b/domain';
import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { serverFound, serverLost } from '../features/connection';
import { useOnline } from '../hooks/useOnline';
import { useAppDispatch } from '../hooks/useStore';
import { api } from '../services/api';
import { serverUrl } from '../services/serverUrl';
import type { AppThunk } from '../state';

const PROBE_EVERY_MS = 2_000;
const PROBE_TIMEOUT_MS = 10_000;

// Left alone, NetInfo would ask a Google host.
NetInfo.configure({
  reachabilityUrl: serverUrl + endpoints.health.path,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.ok,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/** Any failed call can take the app offline, but only this brings it back. */
const probeServer: AppThunk<Promise<void>> = async (dispatch, getState, client) => {
  const wasOnline = getState().connection.online;
  try {
    await client(endpoints.health, {}, { timeout: PROBE_TIMEOUT_MS });
  } catch {
    // A probe from the outage may time out after a later one has found the server.
    if (wasOnline) dispatch(serverLost());
    return;
  }
  if (getState().connection.online) return;
  dispatch(serverFound());
  dispatch(api.internalActions.onOnline());
};

/** Keeps `useOnline` true to life, and refetches on reconnect and on foreground. */
export function useConnectivity(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();

  // The server has the last word: it may well be on a network without internet.
  useEffect(() => NetInfo.addEventListener(() => void dispatch(probeServer)), [dispatch]);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(() => dispatch(probeServer), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, online]);

  useEffect(
    () =>
      setupListeners(dispatch, (_, { onFocus, onFocusLost }) => {
        const listener = AppState.addEventListener('change', state =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        return () => listener.remove();
      }),
    [dispatch],
  );
}
