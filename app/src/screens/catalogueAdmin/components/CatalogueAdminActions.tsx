import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CatalogueAdminActions(): ReactElement {
  return <View />;
}
