import { Platform } from 'react-native';

type AriaProps = Record<string, boolean | undefined>;

// Phones call any marked button "selected"; ARIA forbids that on a button and has two words for it.

/** For a button that switches something on and off. */
export function ariaPressed(pressed: boolean | undefined): AriaProps {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: pressed };
}

/** For the row of a list whose detail is open. */
export function ariaCurrent(current: boolean): AriaProps {
  return current ? { [Platform.OS === 'web' ? 'aria-current' : 'aria-selected']: true } : {};
}
