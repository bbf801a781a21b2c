import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '../../components/FormScroll';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetOrderQuery } from '../../services/orderApi';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetOrderQuery({ params: { id: route.params.id } });
  return (
    <Screen title={query.currentData?.number ?? t('shell.tabs.orders')}>
      <QueryView query={query}>
        {({ total }) => (
          <FormScroll>
            <Text variant="display">{format.money(total)}</Text>
          </FormScroll>
        )}
      </QueryView>
    </Screen>
  );
}
