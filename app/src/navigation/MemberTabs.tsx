import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { MemberProvider, useMember } from '../context/MemberContext';
import { Layer } from './Layer';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { tabsFor } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

/** A browser would otherwise let the keyboard wander into the tabs behind the open one. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <Layer hidden={!useIsFocused()}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </Layer>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const renderScene = ({ children }: { children: ReactNode }): ReactElement => (
  <TabScene>{children}</TabScene>
);

function TabsByRole(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScene}
      tabBar={renderTabBar}
    >
      {tabsFor(useMember().role).map(({ name, stack }) => (
        <Tabs.Screen key={name} name={name} component={stack} />
      ))}
    </Tabs.Navigator>
  );
}

export function MemberTabs(): ReactElement {
  return (
    <MemberProvider>
      <TabsByRole />
    </MemberProvider>
  );
}
