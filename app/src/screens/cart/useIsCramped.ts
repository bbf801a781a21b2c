import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 600;

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

/** Whether the keyboard, a low window or large text leaves no room to pin the whole summary. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return isTyping || height / fontScale < ROOMY_HEIGHT;
}
