import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressCard } from '../../../components/addresses/AddressCard';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonList } from '../../../components/SkeletonList';
import { useListAddressesQuery } from '../../../services/companyApi';

export function CustomerAddresses({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const addresses = useListAddressesQuery({ query: { companyId } });
  return (
    <View className="gap-2.5">
      <SectionTitle title={t('account.addresses')} />
      <QueryView query={addresses} skeleton={<SkeletonList rows={1} className="p-0" />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice title={t('account.noAddresses')}>{t('account.noAddressesReadOnly')}</Notice>
          ) : (
            items.map(address => <AddressCard key={address.id} address={address} />)
          )
        }
      </QueryView>
    </View>
  );
}
