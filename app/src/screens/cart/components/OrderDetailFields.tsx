import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressSheet } from '../../../components/addresses/AddressSheet';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useMember } from '../../../context/MemberContext';
import { FormSelect, FormText } from '../../../forms/fields';
import { useListAddressesQuery } from '../../../services/companyApi';
import { addressText } from '../../../utils/addressText';

function NoAddress(): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  if (useMember().role !== 'admin')
    return <Notice tone="warning">{t('cart.askForAddress')}</Notice>;
  return (
    <>
      <Notice
        tone="warning"
        action={{ label: t('cart.addAddress'), onPress: () => setAdding(true) }}
      >
        {t('cart.noAddress')}
      </Notice>
      {adding && <AddressSheet onClose={() => setAdding(false)} />}
    </>
  );
}

export function OrderDetailFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SectionTitle title={t('cart.details')} />
      <QueryView query={useListAddressesQuery()} skeleton={<Skeleton className="h-20" />}>
        {({ items }) =>
          items.length === 0 ? (
            <NoAddress />
          ) : (
            <FormSelect
              name="addressId"
              label={t('orders.address')}
              options={items.map(address => ({
                value: address.id,
                label: address.label,
                detail: addressText(address),
              }))}
            />
          )
        }
      </QueryView>
      <FormText name="poRef" label={t('orders.poRef')} autoCorrect={false} />
      <FormText name="note" label={t('orders.note')} multiline />
    </View>
  );
}
