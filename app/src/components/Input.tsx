import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useColours, useScheme } from '../context/ThemeContext';
import { tabularFigures } from '../theme/fonts';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the theme. It is 16 points because Safari zooms in on anything smaller. */
export function Input({ className, style, ...props }: InputProps): ReactElement {
  const colours = useColours();
  return (
    <TextInput
      placeholderTextColor={colours.muted}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      className={twMerge('min-w-0 self-stretch p-0 font-semibold text-[16px] text-ink', className)}
      style={[tabularFigures, style]}
      {...props}
    />
  );
}
