import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SwipeAction extends Action {
  icon: IconName;
  /** For its tile, where `label` also names the row. */
  shortLabel?: string;
  danger?: boolean;
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  /** Draws the row, and places the same actions as buttons for those who do not swipe. */
  children: (buttons: ReactElement) => ReactNode;
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  // The buttons serve keyboards and screen readers, so the tiles answer to touch alone.
  const tiles = (_progress: unknown, _offset: unknown, row: SwipeableMethods): ReactElement => (
    <View aria-hidden className="flex-row gap-2 p-0.5 pl-2">
      {actions.map(({ label, shortLabel = label, icon, danger, onPress }) => (
        <View
          key={label}
          className={`w-24 items-center justify-center gap-1 rounded-2xl p-1 ${danger ? 'bg-danger' : 'bg-primary'}`}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => {
            row.close();
            onPress();
          }}
        >
          <Icon name={icon} tone="inverse" />
          <Text
            variant="caption"
            tone="inverse"
            numberOfLines={2}
            className="text-center font-bold"
          >
            {shortLabel}
          </Text>
        </View>
      ))}
    </View>
  );

  const buttons = (
    <View className="flex-row">
      {actions.map(({ label, icon, danger, onPress }) => (
        <IconButton key={label} tone={danger ? 'bad' : 'accent'} {...{ label, icon, onPress }} />
      ))}
    </View>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={tiles}>
      {children(buttons)}
    </Swipeable>
  );
}
