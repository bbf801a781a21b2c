import { type Day, dayIn } from '@b2b/domain';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

let shiftMs = 0;
let lastSecond = { second: 0, instant: '' };
let lastDay = { timeZone: '', minute: 0, day: '' };

/** Lets the demo write its history on the days that it is dated. */
export function shiftClock(milliseconds: number): void {
  shiftMs = milliseconds;
}

/** The present, or a time from now, as an ISO instant. These sort as text. */
export function now(laterByMs = 0): string {
  return new Date(Date.now() + shiftMs + laterByMs).toISOString();
}

/** `now()` to the whole second, which spares most requests the formatting. */
export function thisSecond(): string {
  const second = Math.floor((Date.now() + shiftMs) / 1000);
  if (lastSecond.second !== second) {
    lastSecond = { second, instant: new Date(second * 1000).toISOString() };
  }
  return lastSecond.instant;
}

export function todayIn(timeZone: string): Day {
  // Every request asks, and midnight always falls on a whole minute.
  const minute = Math.floor((Date.now() + shiftMs) / MINUTE_MS);
  if (lastDay.minute !== minute || lastDay.timeZone !== timeZone) {
    lastDay = { timeZone, minute, day: dayIn(timeZone, new Date(minute * MINUTE_MS)) };
  }
  return lastDay.day;
}
