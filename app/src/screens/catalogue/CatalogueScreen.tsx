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
import { useSearchProductsInfiniteQuery } from '../../services/productApi';

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const selection = useSelection();
  return (
    <Screen title={t('shell.tabs.catalogue')}>
      <PagedList
        query={useSearchProductsInfiniteQuery()}
        empty={<EmptyState icon="magnify" title={t('kit.nothingFound')} />}
        renderItem={({ id, name, price }) => (
          <Card
            selected={id === selection.id}
            onPress={() => navigation.navigate('Product', { id })}
          >
            <Text variant="heading">{name}</Text>
            <Text variant="price">{format.money(price)}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
