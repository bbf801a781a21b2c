import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../hooks/useFormat';
import { ariaPressed } from '../../../../utils/aria';

const INDENT = 16;

interface CategoryRowProps {
  name: string;
  icon: IconName;
  chosen: boolean;
  onPress: () => void;
  depth?: number;
  /** The whole path, where the row stands outside the tree. */
  trail?: string;
  count?: number;
}

export function CategoryRow({
  name,
  icon,
  chosen,
  onPress,
  depth = 0,
  trail,
  count,
}: CategoryRowProps): ReactElement {
  const format = useFormat();
  const tone = chosen ? 'accent' : 'ink';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-xl px-2 py-1 active:opacity-70 ${chosen ? 'bg-accent-tint' : ''}`}
      {...ariaPressed(chosen)}
    >
      <View style={{ marginLeft: depth * INDENT }}>
        <Icon name={icon} tone={chosen ? 'accent' : 'muted'} />
      </View>
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {name}
        </Text>
        {trail ? <Text variant="caption">{trail}</Text> : null}
      </View>
      {count !== undefined && (
        <Text variant="caption" tone={chosen ? 'accent' : 'muted'} className="font-semibold">
          {format.integer(count)}
        </Text>
      )}
    </Pressable>
  );
}
