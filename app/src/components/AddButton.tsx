import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/shadows';
import type { Action } from './Button';
import { IconButton } from './IconButton';

/** Floats over the bottom right of its parent. A list below it needs `pb-24` to scroll clear. */
export function AddButton(props: Action & { disabled?: boolean }): ReactElement {
  return (
    <View className="absolute bottom-4 right-4 rounded-full bg-card" style={shadows.floating}>
      <IconButton icon="plus" variant="filled" className="size-14 rounded-full" {...props} />
    </View>
  );
}
