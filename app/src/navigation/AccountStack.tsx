import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useMember } from '../context/MemberContext';
import { useOnline } from '../hooks/useOnline';
import { useAppDispatch } from '../hooks/useStore';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AddressesScreen } from '../screens/account/AddressesScreen';
import { CustomerScreen } from '../screens/customers/CustomerScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { PriceListScreen } from '../screens/customers/PriceListScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { api } from '../services/api';
import { createSplitNavigator } from './createSplitNavigator';
import type { AccountParams } from './routes';

const Stack = createSplitNavigator<AccountParams>();

export function AccountStack(): ReactElement {
  const { role } = useMember();
  const online = useOnline();
  const dispatch = useAppDispatch();
  // No live event says that someone has joined, and a tab keeps its screens while it is left.
  useFocusEffect(
    useCallback(() => {
      if (online) dispatch(api.util.invalidateTags(['Invite', 'Member']));
    }, [online, dispatch]),
  );
  return (
    <Stack.Navigator>
      <Stack.Screen name="Account" component={AccountScreen} />
      {role !== 'staff' && <Stack.Screen name="Addresses" component={AddressesScreen} />}
      {role !== 'buyer' && <Stack.Screen name="Team" component={TeamScreen} />}
      {role === 'staff' && (
        <>
          <Stack.Screen name="Customers" component={CustomersScreen} />
          <Stack.Screen name="Customer" component={CustomerScreen} />
          <Stack.Screen name="PriceList" component={PriceListScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
