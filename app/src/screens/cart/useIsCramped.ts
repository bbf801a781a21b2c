import { useWindowDimensions } from 'react-native';
import { useIsTyping } from '../../hooks/useIsTyping';

const ROOMY_HEIGHT = 600;

/** Whether the keyboard, a low window or large text leaves no room to pin the whole summary. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const isTyping = useIsTyping();
  return isTyping || height / fontScale < ROOMY_HEIGHT;
}
