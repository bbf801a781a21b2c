import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown in place of the hint. */
  error?: string;
  hint?: string;
  className?: string;
}

/** The classes of the box that every kind of field draws around its value. */
export function fieldFrame(state: {
  error?: string;
  focused?: boolean;
  disabled?: boolean;
}): string {
  return twMerge(
    'min-h-14 flex-row items-center rounded-xl border border-field bg-card',
    state.focused && 'border-accent',
    state.error && 'border-bad',
    state.disabled && 'bg-raised',
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1">
          <Icon name="alert-circle" size={15} tone="bad" />
          <Text variant="caption" tone="bad" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
