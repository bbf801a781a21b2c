import type { Product } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProductAdminActions({ product }: { product: Product }): ReactElement {
  return <View key={product.id} />;
}
