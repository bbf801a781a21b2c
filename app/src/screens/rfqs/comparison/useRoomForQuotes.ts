import { useContext, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaneContext } from '../../../navigation/pane';

const QUOTES_ON_A_TABLET = 4;
/** The narrowest window in which that many stand beside the list. */
const WIDTH_WITH_LIST = 1050;

/** Folds the list away where it would hide quotes. The header's button brings it back. */
export function useRoomForQuotes(count: number): void {
  const setFolded = useContext(PaneContext)?.setFolded;
  const isCramped = useWindowDimensions().width < WIDTH_WITH_LIST && count >= QUOTES_ON_A_TABLET;
  useLayoutEffect(() => {
    if (!isCramped || !setFolded) return undefined;
    setFolded(true);
    return () => setFolded(false);
  }, [isCramped, setFolded]);
}
