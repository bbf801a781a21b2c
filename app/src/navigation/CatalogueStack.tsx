import type { ReactElement } from 'react';
import { useMember } from '../context/MemberContext';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { NoProductOpen } from '../screens/catalogue/components/NoProductOpen';
import { FindListScreen } from '../screens/catalogue/FindListScreen';
import { ProductScreen } from '../screens/catalogue/ProductScreen';
import { CategoriesScreen } from '../screens/catalogueAdmin/CategoriesScreen';
import { EditProductScreen } from '../screens/catalogueAdmin/EditProductScreen';
import { NewProductScreen } from '../screens/catalogueAdmin/NewProductScreen';
import { createSplitNavigator } from './createSplitNavigator';
import type { CatalogueParams } from './routes';

const Stack = createSplitNavigator<CatalogueParams>();

export function CatalogueStack(): ReactElement {
  const { role } = useMember();
  return (
    <Stack.Navigator listWidth={420} placeholder={<NoProductOpen />}>
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Product" component={ProductScreen} />
      <Stack.Screen name="FindList" component={FindListScreen} />
      {role === 'staff' && (
        <>
          <Stack.Screen name="NewProduct" component={NewProductScreen} />
          <Stack.Screen name="EditProduct" component={EditProductScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
