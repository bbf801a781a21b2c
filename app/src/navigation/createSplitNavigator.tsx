import {
  createNavigatorFactory,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type StackActionHelpers,
  StackActions,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigation,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
  NativeStackView,
} from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { useIsWide } from '../hooks/useIsWide';
import { ScreenFrame } from './ScreenFrame';
import { splitRouter } from './splitRouter';
import { SplitView } from './SplitView';

type State = StackNavigationState<ParamListBase>;

interface SplitNavigatorProps {
  /** The first screen is the list. The others stack up beside it, or on a phone over it. */
  children: ReactNode;
  listWidth?: number;
  /** Fills the detail pane while nothing is selected. */
  placeholder?: ReactNode;
}

function NothingSelected(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="gesture-tap"
      title={t('shell.nothingSelected')}
      hint={t('shell.nothingSelectedHint')}
    />
  );
}

function SplitNavigator({
  children,
  listWidth = 380,
  placeholder = <NothingSelected />,
}: SplitNavigatorProps): ReactElement {
  const wide = useIsWide();
  const { render, descriptors, ...stack } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(splitRouter, {
    children,
    screenOptions: { headerShown: false, animation: wide ? 'none' : 'default' },
  });
  const { state, navigation, describe } = stack;
  const hasDetail = state.index > 0;

  // Pressing the open tab leads back to its list.
  const tab = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(
    () =>
      tab.addListener('tabPress', () => {
        if (hasDetail && tab.isFocused()) navigation.dispatch(StackActions.popToTop());
      }),
    [tab, navigation, hasDetail],
  );

  // The list is drawn in its own pane, so the placeholder takes its place in the stack.
  const listKey = state.routes[0].key;
  const emptyPane = <ScreenFrame title="">{wide && placeholder}</ScreenFrame>;
  const stacked = {
    ...descriptors,
    [listKey]: { ...descriptors[listKey], render: () => emptyPane },
  };

  return render(
    <SplitView
      listWidth={listWidth}
      hasDetail={hasDetail}
      list={descriptors[listKey].render()}
      detail={<NativeStackView {...{ state, navigation, describe }} descriptors={stacked} />}
    />,
  );
}

interface SplitTypes<Params extends ParamListBase> extends NavigatorTypeBagBase {
  ParamList: Params;
  NavigatorID: undefined;
  State: StackNavigationState<Params>;
  ScreenOptions: NativeStackNavigationOptions;
  EventMap: NativeStackNavigationEventMap;
  NavigationList: { [Name in keyof Params]: NativeStackNavigationProp<Params, Name> };
  Navigator: typeof SplitNavigator;
}

export function createSplitNavigator<Params extends ParamListBase>(): TypedNavigator<
  SplitTypes<Params>,
  undefined
> {
  return createNavigatorFactory(SplitNavigator)();
}
