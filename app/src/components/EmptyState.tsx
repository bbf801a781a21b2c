import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/tones';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The first is filled and the others are outlined. */
  actions?: readonly ButtonProps[];
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'accent',
  actions = [],
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-10">
      <View className={`size-20 items-center justify-center rounded-full ${tones[tone].tint}`}>
        <Icon name={icon} size={40} tone={tones[tone].colour} />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="max-w-full text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" className="w-full max-w-[420px] text-center">
          {hint}
        </Text>
      ) : null}
      <View className="max-w-full gap-2">
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'filled' : 'outlined'} {...action} />
        ))}
      </View>
    </View>
  );
}
