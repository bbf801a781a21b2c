import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

/** An icon that also comes outlined, by its filled name. */
export type TabIconName = WithOutline<IconName>;

export function TabIcon({ name, focused }: { name: TabIconName; focused: boolean }): ReactElement {
  const pill = focused ? 'bg-accent-tint' : 'bg-transparent';
  return (
    <View className={`h-[30px] w-[54px] items-center justify-center rounded-xl ${pill}`}>
      <Icon name={focused ? name : `${name}-outline`} tone={focused ? 'accent' : 'muted'} />
    </View>
  );
}
