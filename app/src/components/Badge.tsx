import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { tones, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For a table's cell: less padding, and text that wraps towards the right. */
  compact?: boolean;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  compact,
  className,
}: BadgeProps): ReactElement {
  const { colour, tint } = tones[tone];
  // The outer row keeps the badge as wide as its text in a column, and centred in a row.
  return (
    <View className={twMerge('max-w-full flex-row items-center', className)}>
      <View
        className={`shrink flex-row items-center rounded-lg py-0.5 ${compact ? 'gap-0.5 px-1.5' : 'gap-1 px-2'} ${tint}`}
      >
        {icon && <Icon name={icon} size={13} tone={colour} />}
        <Text
          tone={colour}
          className={`shrink font-bold text-[11px] ${compact ? 'text-right leading-[14px]' : 'leading-[16px]'}`}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
