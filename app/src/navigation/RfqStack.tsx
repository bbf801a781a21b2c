import type { ReactElement } from 'react';
import { useMember } from '../context/MemberContext';
import { NewQuoteScreen } from '../screens/rfqs/NewQuoteScreen';
import { NewRfqScreen } from '../screens/rfqs/NewRfqScreen';
import { RfqScreen } from '../screens/rfqs/RfqScreen';
import { RfqsScreen } from '../screens/rfqs/RfqsScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { RfqParams } from './routes';

const Stack = createSplitNavigator<RfqParams>();

export function RfqStack(): ReactElement {
  const isStaff = useMember().role === 'staff';
  return (
    <Stack.Navigator listWidth={290}>
      <Stack.Screen name="Rfqs" component={RfqsScreen} />
      <Stack.Screen name="Rfq" component={RfqScreen} />
      {isStaff ? (
        <Stack.Screen name="NewQuote" component={NewQuoteScreen} />
      ) : (
        <Stack.Screen name="NewRfq" component={NewRfqScreen} />
      )}
    </Stack.Navigator>
  );
}
