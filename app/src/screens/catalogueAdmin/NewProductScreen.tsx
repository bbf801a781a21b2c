import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../navigation/Screen';
import { ProductForm } from './components/ProductForm';

export function NewProductScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('catalogueAdmin.newProduct')}>
      <ProductForm />
    </Screen>
  );
}
