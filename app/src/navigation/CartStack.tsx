import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CartScreen } from '../screens/cart/CartScreen';
import type { CartParams } from './routes';

const Stack = createNativeStackNavigator<CartParams>();

export function CartStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Cart" component={CartScreen} />
    </Stack.Navigator>
  );
}
