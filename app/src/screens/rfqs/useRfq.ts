import { compareQuotes, type Day, daysBetween, type Rfq } from '@b2b/domain';
import { useMemo } from 'react';
import type { QueryResult } from '../../components/QueryView';
import { useToday } from '../../hooks/useToday';
import { useGetRfqQuery } from '../../services/rfqApi';

function asOf(today: Day, rfq: Rfq): Rfq {
  const isBehind =
    !rfq.accepted &&
    rfq.quotes.some(quote => daysBetween(today, quote.validUntil) < quote.daysLeft);
  return isBehind ? { ...rfq, ...compareQuotes(rfq, today) } : rfq;
}

/** An RFQ whose quotes lapse at the supplier's midnight, also while the server is out of reach. */
export function useRfq(id: string): QueryResult<Rfq> {
  const { currentData: reply, error, isFetching, refetch } = useGetRfqQuery({ params: { id } });
  const today = useToday();
  const currentData = useMemo(() => reply && asOf(today, reply), [reply, today]);
  return { currentData, error, isFetching, refetch };
}
