import { limits, type PriceEntry } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ImportSheet } from '../../components/import/ImportSheet';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { SectionTitle } from '../../components/SectionTitle';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetCompanyQuery } from '../../services/companyApi';
import { useImportPricesMutation, useListPricesInfiniteQuery } from '../../services/priceApi';
import { PriceCard } from './components/PriceCard';
import { PriceSheet } from './components/PriceSheet';

const idOf = ({ productId, validFrom }: PriceEntry): string => `${productId} ${validFrom}`;

export function PriceListScreen({ route: { params } }: ScreenProps<'PriceList'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [sheet, setSheet] = useState<{ entry?: PriceEntry }>();
  const [importing, setImporting] = useState(false);
  const q = text.trim();
  const { currentData: company } = useGetCompanyQuery({ params });
  const prices = useListPricesInfiniteQuery({ params, query: { q } });
  const [importPrices] = useImportPricesMutation();
  return (
    <Screen title={t('customers.priceList')}>
      <View className="gap-3 px-4 pt-4">
        <SectionTitle
          title={company?.name ?? t('customers.customer')}
          trailing={
            <Button
              compact
              variant="outlined"
              label={t('catalogueAdmin.import')}
              onPress={() => setImporting(true)}
            />
          }
        />
        <SearchBox
          value={text}
          onChangeText={setText}
          placeholder={t('customers.findPrice')}
          maxLength={limits.shortTextLength}
        />
      </View>
      <PagedList
        keepsRows
        query={prices}
        idOf={idOf}
        contentContainerClassName="grow p-4 pb-24"
        renderItem={entry => <PriceCard entry={entry} onPress={() => setSheet({ entry })} />}
        empty={
          q ? (
            <EmptyState icon="magnify-close" title={t('kit.nothingFound')} />
          ) : (
            <EmptyState
              icon="tag-multiple"
              title={t('customers.noPrices')}
              hint={t('customers.noPricesHint')}
            />
          )
        }
      />
      <AddButton label={t('customers.addPrice')} onPress={() => setSheet({})} />
      {sheet && <PriceSheet {...sheet} companyId={params.id} onClose={() => setSheet(undefined)} />}
      {importing && (
        <ImportSheet
          subject="prices"
          send={request => importPrices({ ...request, params }).unwrap()}
          onClose={() => setImporting(false)}
        />
      )}
    </Screen>
  );
}
