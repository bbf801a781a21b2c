import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetProductQuery } from '../../services/productApi';
import { ProductForm } from './components/ProductForm';

export function EditProductScreen({ route: { params } }: ScreenProps<'EditProduct'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetProductQuery({ params });
  return (
    <Screen title={t('catalogueAdmin.editProduct')}>
      <QueryView query={query}>
        {product => <ProductForm key={product.id} product={product} />}
      </QueryView>
    </Screen>
  );
}
