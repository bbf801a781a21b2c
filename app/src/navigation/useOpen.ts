import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import type { TabParams } from './routes';

interface Open {
  catalogue: () => void;
  product: (id: string) => void;
  cart: () => void;
  order: (id: string) => void;
  newRfq: () => void;
}

type Destination<Tab extends keyof TabParams> = Extract<TabParams[Tab], { screen: string }>;

/** Opens a screen of another tab. Within a tab, `useNavigation().navigate` does it. */
export function useOpen(): Open {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    function go<Tab extends keyof TabParams>(tab: Tab, to: Destination<Tab>): void {
      const tabs = container?.getRootState()?.routes.find(({ name }) => name === 'Tabs')?.state;
      const target = tabs?.routes.find(({ name }) => name === tab)?.state?.key;
      navigation.dispatch(CommonActions.navigate(tab, target ? undefined : to));
      // A stack that is already open is asked directly, so that a form in it can object.
      if (target) {
        navigation.dispatch({
          ...CommonActions.navigate(to.screen, to.params, { pop: true }),
          target,
        });
      }
    }
    return {
      catalogue: () => go('CatalogueTab', { screen: 'Catalogue' }),
      product: id => go('CatalogueTab', { screen: 'Product', params: { id } }),
      cart: () => go('CartTab', { screen: 'Cart' }),
      order: id => go('OrdersTab', { screen: 'Order', params: { id } }),
      newRfq: () => go('RfqsTab', { screen: 'NewRfq' }),
    };
  }, [navigation, container]);
}
