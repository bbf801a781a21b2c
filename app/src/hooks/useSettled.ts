import { useEffect, useState } from 'react';

/** Whether `value` has stayed the same for `delay` milliseconds. Undefined never settles. */
export function useSettled(value: object | undefined, delay: number): boolean {
  const [settled, setSettled] = useState<object>();
  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return value !== undefined && value === settled;
}
