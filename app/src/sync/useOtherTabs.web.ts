import { useEffect } from 'react';
import { KEY_PREFIX } from 'redux-persist';
import { readPersisted } from '../features/persistence';
import { tokensSlice } from '../features/tokens';
import { useAppSelector } from '../hooks/useStore';

/** Tabs share their storage, so this one starts over when another signs in or out. */
export function useOtherTabs(): void {
  const sessionId = useAppSelector(state => state.tokens.sessionId);
  useEffect(() => {
    const follow = async ({ key }: StorageEvent): Promise<void> => {
      if (key !== KEY_PREFIX + tokensSlice.name) return;
      const stored = await readPersisted(tokensSlice);
      if ((stored?.sessionId ?? null) !== sessionId) window.location.reload();
    };
    window.addEventListener('storage', follow);
    return () => window.removeEventListener('storage', follow);
  }, [sessionId]);
}
