import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TabIcon } from '../components/TabIcon';
import { Text } from '../components/Text';
import { useMember } from '../context/MemberContext';
import { shadows } from '../theme/shadows';
import { type Tab, tabsFor } from './tabs';

const LARGEST_BADGE = 99;

interface TabButtonProps {
  tab: Tab;
  focused: boolean;
  onPress: () => void;
}

function TabButton({ tab, focused, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { useBadge = () => 0 } = tab;
  const number = useBadge();
  const label = t(`shell.tabs.${tab.label}`);
  return (
    <Pressable
      role="tab"
      aria-selected={focused}
      aria-label={number > 0 ? t('shell.tabWithBadge', { label, number }) : label}
      onPress={onPress}
      className="max-w-[130px] flex-1 items-center gap-0.5 pb-2 pt-2.5 active:opacity-60"
    >
      <View>
        <TabIcon name={tab.icon} focused={focused} />
        {number > 0 && (
          <View className="absolute -top-1 left-8 min-w-[18px] items-center rounded-full bg-danger px-1">
            <Text
              tone="inverse"
              maxFontSizeMultiplier={1}
              className="font-bold text-[11px] leading-[18px]"
            >
              {number > LARGEST_BADGE ? `${LARGEST_BADGE}+` : number}
            </Text>
          </View>
        )}
      </View>
      <Text
        tone={focused ? 'accent' : 'muted'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="text-center font-bold text-[11px] leading-[16px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = tabsFor(useMember().role);
  const clearance = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="tablist"
      className="flex-row justify-center bg-card"
      style={[shadows.bar, clearance]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          tab={tabs[index]}
          focused={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (index !== state.index) navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}
