import type { ReactElement } from 'react';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { ProductScreen } from '../screens/catalogue/ProductScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { CatalogueParams } from './routes';

const Stack = createSplitNavigator<CatalogueParams>();

export function CatalogueStack(): ReactElement {
  return (
    <Stack.Navigator listWidth={420}>
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Product" component={ProductScreen} />
    </Stack.Navigator>
  );
}
