import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CustomersScreen } from '../screens/account/CustomersScreen';
import { TeamScreen } from '../screens/account/TeamScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { AccountParams } from './routes';

const Stack = createSplitNavigator<AccountParams>();

export function AccountStack(): ReactElement {
  return (
    <Stack.Navigator>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Customers" component={CustomersScreen} />
    </Stack.Navigator>
  );
}
