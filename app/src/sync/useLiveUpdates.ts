import { type LiveChannel, liveChannels } from '@b2b/domain';
import { Socket } from 'phoenix';
import { useEffect } from 'react';
import { useOnline } from '../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { api, type Tag } from '../services/api';
import { serverUrl } from '../services/serverUrl';
import type { AppThunk } from '../state';

const staleAfter: Record<LiveChannel, Tag[]> = { orders: ['Order', 'Cart'], rfqs: ['Rfq', 'Cart'] };

/** Events come in bursts, above all for staff, who hear of every company. */
const GATHER_MS = 150;

function backOff(tries: number): number {
  return Math.min(tries * 1_000, 10_000);
}

function listen(companyId: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    const stale = new Set<Tag>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refetch = (tags: Tag[]): void => {
      tags.forEach(tag => stale.add(tag));
      timer ??= setTimeout(() => {
        dispatch(api.util.invalidateTags([...stale]));
        stale.clear();
        timer = undefined;
      }, GATHER_MS);
    };

    const socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/socket`, {
      authToken: () => getState().tokens.accessToken ?? '',
      reconnectAfterMs: backOff,
    });
    // A socket never says why it closed. A request finds out, and renews an old token on its way.
    const closeListener = socket.onClose(() => refetch(['Profile']));

    for (const name of Object.keys(liveChannels) as LiveChannel[]) {
      const { event, payload } = liveChannels[name];
      const channel = socket.channel(`${name}:${companyId}`);
      channel.on(event, (message: unknown) => {
        if (payload.safeParse(message).success) refetch(staleAfter[name]);
      });
      // This also runs at every rejoin, which is how missed events are made up for.
      channel.join().receive('ok', () => refetch(staleAfter[name]));
    }
    socket.connect();

    return () => {
      socket.off([closeListener]);
      socket.disconnect();
      clearTimeout(timer);
    };
  };
}

/** Refetches orders and RFQs when the server says that one has changed. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const sessionId = useAppSelector(state => state.session.id);
  const companyId = useAppSelector(state => state.session.member?.companyId);
  useEffect(() => {
    if (online && companyId) return dispatch(listen(companyId));
  }, [dispatch, online, sessionId, companyId]);
}
