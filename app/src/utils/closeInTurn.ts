import { Platform } from 'react-native';

/** Several frames, by when iOS has taken down a modal that has no animation. */
const DISMISSAL_MS = 100;

/**
 * Closes a sheet, and then the one that it was opened from. Asked to dismiss a modal that is still
 * covered, iOS dismisses only the cover, and the emptied modal then swallows every touch.
 */
export function closeInTurn(closeUpper: () => void, closeLower: () => void): () => void {
  return () => {
    closeUpper();
    if (Platform.OS === 'ios') setTimeout(closeLower, DISMISSAL_MS);
    else closeLower();
  };
}
