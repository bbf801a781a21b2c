import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { isSecondTap } from '../utils/isSecondTap';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const frames = {
  filled: { normal: 'bg-primary', danger: 'bg-danger' },
  outlined: { normal: 'border border-accent', danger: 'border border-bad' },
  quiet: { normal: 'px-2', danger: 'px-2' },
};

/** A button that another component draws for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action, Pick<PressableProps, 'aria-label' | 'className'> {
  variant?: keyof typeof frames;
  icon?: IconName;
  danger?: boolean;
  /** Shows a spinner and ignores presses, so that nothing is sent twice. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  danger,
  busy = false,
  disabled = false,
  compact,
  className,
  ...props
}: ButtonProps): ReactElement {
  const plainTone = danger ? 'bad' : 'accent';
  const tone = variant === 'filled' ? 'inverse' : plainTone;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={event => isSecondTap(event) || onPress()}
      className={twMerge(
        'min-w-11 flex-row items-center justify-center gap-2 rounded-xl py-1.5 active:opacity-70',
        compact ? 'min-h-11 px-3' : 'min-h-12 px-5',
        frames[variant][danger ? 'danger' : 'normal'],
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        tone={tone}
        className={twMerge(
          'shrink text-center font-bold',
          variant === 'quiet' ? 'text-[14px]' : 'text-[13px] uppercase tracking-[0.7px]',
          'leading-[18px]',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
