import type { ReactElement } from 'react';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { OrderParams } from './routes';

const Stack = createSplitNavigator<OrderParams>();

export function OrderStack(): ReactElement {
  return (
    <Stack.Navigator>
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
    </Stack.Navigator>
  );
}
