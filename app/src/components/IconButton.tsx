import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { Colour } from '../theme/colours';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const looks = {
  plain: { frame: '', tone: 'muted' },
  tinted: { frame: 'bg-accent-tint', tone: 'accent' },
  filled: { frame: 'bg-primary', tone: 'inverse' },
} as const;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof looks;
  tone?: Colour;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = looks[variant].tone,
  busy = false,
  disabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={twMerge(
        'size-11 items-center justify-center rounded-xl active:opacity-60',
        looks[variant].frame,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
    </Pressable>
  );
}
