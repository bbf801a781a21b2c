import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

/** Whether a phone's keyboard is up. */
export function useIsTyping(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
