import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { tones, type Tone } from '../theme/tones';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Partial<Record<Tone, IconName>> = {
  good: 'check-circle',
  warning: 'alert',
  bad: 'alert-circle',
};

interface NoticeProps {
  /** Text, with nested Text for emphasis. */
  children: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  trailing?: ReactNode;
  /** Two lines of it fit the header's height. */
  compact?: boolean;
  className?: string;
}

export function Notice({
  children,
  title,
  tone = 'accent',
  icon = icons[tone],
  action,
  trailing,
  compact,
  className,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={twMerge(
        'flex-row items-center gap-2.5 overflow-hidden rounded-2xl border border-line bg-card pl-4',
        trailing ? 'pr-1' : 'pr-3',
        className,
      )}
    >
      <View className={`absolute inset-y-0 left-0 w-[5px] ${tones[tone].edge}`} />
      {icon && <Icon name={icon} size={20} tone={tones[tone].colour} />}
      <View className={`flex-1 ${compact ? 'py-1' : 'py-3'}`}>
        {title ? <Text variant="heading">{title}</Text> : null}
        <Text className="text-[14px] leading-[20px]">{children}</Text>
      </View>
      {action && <Button variant="quiet" compact className="max-w-[40%]" {...action} />}
      {trailing}
    </View>
  );
}
