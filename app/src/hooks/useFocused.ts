import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Whether an input has the focus, with handlers for it that still call the caller's own. */
export function useFocused({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [focused, setFocused] = useState(false);
  return [
    focused,
    {
      onFocus: event => {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur: event => {
        setFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
