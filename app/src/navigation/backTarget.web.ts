import { findFocusedRoute } from '@react-navigation/native';
import { linking } from './linking';

/** The screen that the browser's Back leads to: the address changes before the app hears of it. */
export function backTarget(): string | undefined {
  const state = linking.getStateFromPath?.(window.location.pathname, linking.config);
  return state && findFocusedRoute(state)?.name;
}
