import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ariaCurrent } from '../utils/aria';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Inside the pressable area, so it holds controls only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  danger?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  chevron = onPress !== undefined,
  selected = false,
  danger,
  className,
}: ListRowProps): ReactElement {
  const row = twMerge(
    'min-h-14 flex-row items-center gap-3 rounded-2xl px-3 py-2',
    selected && 'bg-accent-tint',
    className,
  );
  const tint = danger ? 'bg-bad-tint' : 'bg-accent-tint';
  const content = (
    <>
      {icon && (
        <View className={`size-10 items-center justify-center rounded-xl ${tint}`}>
          <Icon name={icon} size={20} tone={danger ? 'bad' : 'accent'} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" tone={danger ? 'bad' : 'ink'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${row} active:opacity-70`}
      {...ariaCurrent(selected)}
    >
      {content}
    </Pressable>
  ) : (
    <View className={row}>{content}</View>
  );
}
