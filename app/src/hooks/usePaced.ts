import { useEffect, useRef, useState } from 'react';

/** Follows `value` at once, but at most once in `interval` milliseconds. The last value always arrives. */
export function usePaced<Value>(value: Value, interval: number): Value {
  const [paced, setPaced] = useState(value);
  // Not state: the end of a rest is no reason to render, unless a value has been waiting.
  const resting = useRef(false);
  const latest = useRef(value);
  if (!resting.current && paced !== value) setPaced(value);
  useEffect(() => {
    latest.current = value;
  });
  useEffect(() => {
    resting.current = true;
    const timer = setTimeout(() => {
      resting.current = false;
      setPaced(latest.current);
    }, interval);
    return () => clearTimeout(timer);
  }, [paced, interval]);
  return paced;
}
