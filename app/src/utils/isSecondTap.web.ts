import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks and taps in a row itself. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
}
