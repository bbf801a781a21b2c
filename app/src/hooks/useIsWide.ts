import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 768;

/** Whether the window has room for the tablet layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
