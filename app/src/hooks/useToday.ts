import type { Day } from '@b2b/domain';
import { useEffect, useState } from 'react';
import { useFormat } from './useFormat';

const MINUTE_MS = 60_000;

/** The supplier's date, which turns at their midnight. */
export function useToday(): Day {
  const format = useFormat();
  const [today, setToday] = useState(format.today);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Midnight falls on a whole minute in every zone, and a long timer would not survive sleep.
    const look = (): void => {
      setToday(format.today());
      timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    look();
    return () => clearTimeout(timer);
  }, [format]);
  return today;
}
