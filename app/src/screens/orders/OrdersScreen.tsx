import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSelection } from '../../navigation/pane';
import { Screen } from '../../navigation/Screen';
import { useListOrdersInfiniteQuery } from '../../services/orderApi';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const selection = useSelection();
  return (
    <Screen title={t('shell.tabs.orders')}>
      <PagedList
        query={useListOrdersInfiniteQuery()}
        empty={<EmptyState icon="magnify" title={t('kit.nothingFound')} />}
        renderItem={({ id, number, total }) => (
          <Card selected={id === selection.id} onPress={() => navigation.navigate('Order', { id })}>
            <Text variant="heading">{number}</Text>
            <Text variant="price">{format.money(total)}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
