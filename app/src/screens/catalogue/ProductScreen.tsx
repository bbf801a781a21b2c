import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '../../components/FormScroll';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetProductQuery } from '../../services/productApi';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetProductQuery({ params: { id: route.params.id } });
  return (
    <Screen title={query.currentData?.sku ?? t('shell.tabs.catalogue')}>
      <QueryView query={query}>
        {({ price }) => (
          <FormScroll>
            <Text variant="display">{format.money(price)}</Text>
          </FormScroll>
        )}
      </QueryView>
    </Screen>
  );
}
