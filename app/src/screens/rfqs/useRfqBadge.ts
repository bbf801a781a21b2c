import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { api } from '../../services/api';
import { useCountAwaitingRfqsQuery } from '../../services/rfqApi';

/** The RFQs that wait for this member. The tab is always there, so it also watches for midnight. */
export function useRfqBadge(): number {
  const dispatch = useAppDispatch();
  const today = useToday();
  const lastDay = useRef(today);
  useEffect(() => {
    // Lapsing sends no event.
    if (lastDay.current !== today) dispatch(api.util.invalidateTags(['Rfq']));
    lastDay.current = today;
  }, [dispatch, today]);
  return useCountAwaitingRfqsQuery().data?.count ?? 0;
}
