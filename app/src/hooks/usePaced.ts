import { useEffect, useState } from 'react';

/** Follows `value` at once, but at most once in `interval` milliseconds. The last value always arrives. */
export function usePaced<Value>(value: Value, interval: number): Value {
  const [paced, setPaced] = useState({ value, resting: false });
  if (!paced.resting && paced.value !== value) setPaced({ value, resting: true });
  useEffect(() => {
    if (!paced.resting) return;
    const timer = setTimeout(() => setPaced({ ...paced, resting: false }), interval);
    return () => clearTimeout(timer);
  }, [paced, interval]);
  return paced.value;
}
