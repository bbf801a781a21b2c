import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 40;

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/**
 * Whether a press is the second half of a double tap. That half lands on whatever the first one
 * brought up, such as "Place order" where "Reorder" was, so all callers share the last tap.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event) return false;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isSoon = timestamp - last.timestamp < DOUBLE_TAP_MS;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_POINTS;
  last = { pageX, pageY, timestamp };
  return isSoon && isNear;
}
