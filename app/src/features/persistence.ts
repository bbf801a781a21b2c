import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, type PersistedState, persistReducer } from 'redux-persist';
import { changesSession } from './session';

interface NamedSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

interface PersistOptions {
  /** Raise it when the stored shape changes: what an older version stored is then dropped. */
  version?: number;
  /** For settings of the device, which hold nothing of a member's. */
  outlivesSession?: boolean;
}

/** Starts afresh at every sign-in and sign-out. A persisted slice is reset inside its wrapper. */
export function perSession<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => {
    const afresh = changesSession(action) && !(state as PersistedState)?._persist;
    return reducer(afresh ? undefined : state, action);
  };
}

/** Keeps the listed fields of a slice across restarts. */
export function persisted<State extends object>(
  { name, reducer }: NamedSlice<State>,
  fields: (keyof State & string)[],
  { version = 1, outlivesSession = false }: PersistOptions = {},
): Reducer<State> {
  const config = {
    key: name,
    storage: AsyncStorage,
    whitelist: fields,
    version,
    // A slow disk must not pass for an empty one.
    timeout: 0,
    migrate: async (stored: PersistedState) =>
      stored?._persist?.version === version ? stored : undefined,
  };
  const stored = persistReducer(config, outlivesSession ? reducer : perSession(reducer));
  return stored as unknown as Reducer<State>;
}

/** What is on disk now, which another browser tab may have changed. */
export async function readPersisted<State>({
  name,
}: NamedSlice<State>): Promise<Partial<State> | undefined> {
  return getStoredState({ key: name, storage: AsyncStorage }).catch(() => undefined);
}
