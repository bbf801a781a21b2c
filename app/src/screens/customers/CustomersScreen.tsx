import { limits } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { Screen } from '../../navigation/Screen';
import { useListCompaniesInfiniteQuery } from '../../services/companyApi';
import { CustomerSheet } from './components/CustomerSheet';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const q = text.trim();
  const companies = useListCompaniesInfiniteQuery({ query: { q } });
  const open = (id: string): void => navigation.navigate('Customer', { id });
  return (
    <Screen title={t('customers.title')}>
      <SearchBox
        value={text}
        onChangeText={setText}
        placeholder={t('customers.find')}
        maxLength={limits.shortTextLength}
        className="mx-4 mt-4"
      />
      <PagedList
        keepsRows
        query={companies}
        contentContainerClassName="grow p-4 pb-24"
        renderItem={({ id, name, vatId }) => (
          <Card className="p-0">
            <ListRow
              icon="domain"
              title={name}
              subtitle={vatId ?? undefined}
              onPress={() => open(id)}
            />
          </Card>
        )}
        empty={
          q ? (
            <EmptyState icon="magnify-close" title={t('kit.nothingFound')} />
          ) : (
            <EmptyState icon="domain" title={t('customers.none')} hint={t('customers.noneHint')} />
          )
        }
      />
      <AddButton label={t('customers.add')} onPress={() => setAdding(true)} />
      {adding && <CustomerSheet onSaved={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
