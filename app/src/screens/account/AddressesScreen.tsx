import type { Address } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { AddressCard } from '../../components/addresses/AddressCard';
import { AddressSheet } from '../../components/addresses/AddressSheet';
import { EmptyState } from '../../components/EmptyState';
import { FormScroll } from '../../components/FormScroll';
import { QueryView } from '../../components/QueryView';
import { useMember } from '../../context/MemberContext';
import { Screen } from '../../navigation/Screen';
import { useListAddressesQuery } from '../../services/companyApi';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMember().role === 'admin';
  const addresses = useListAddressesQuery();
  const [sheet, setSheet] = useState<{ address?: Address }>();
  return (
    <Screen title={t('account.addresses')}>
      <QueryView query={addresses}>
        {({ items }) => (
          <FormScroll className="gap-2.5 pb-24">
            {items.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                onPress={mayEdit ? () => setSheet({ address }) : undefined}
              />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon="map-marker"
                title={t('account.noAddresses')}
                hint={t(mayEdit ? 'account.noAddressesHint' : 'account.noAddressesReadOnly')}
              />
            )}
          </FormScroll>
        )}
      </QueryView>
      {mayEdit && <AddButton label={t('account.addAddress')} onPress={() => setSheet({})} />}
      {sheet && <AddressSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
