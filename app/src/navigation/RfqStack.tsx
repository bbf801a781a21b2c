import type { ReactElement } from 'react';
import { NewRfqScreen } from '../screens/rfqs/NewRfqScreen';
import { RfqScreen } from '../screens/rfqs/RfqScreen';
import { RfqsScreen } from '../screens/rfqs/RfqsScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { RfqParams } from './routes';

const Stack = createSplitNavigator<RfqParams>();

export function RfqStack(): ReactElement {
  return (
    <Stack.Navigator listWidth={290}>
      <Stack.Screen name="Rfqs" component={RfqsScreen} />
      <Stack.Screen name="NewRfq" component={NewRfqScreen} />
      <Stack.Screen name="Rfq" component={RfqScreen} />
    </Stack.Navigator>
  );
}
