import { type Address, endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../context/ToastContext';
import { DeleteButton } from '../../forms/DeleteButton';
import { FormText } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useForm } from '../../forms/useForm';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
} from '../../services/companyApi';

interface AddressSheetProps {
  /** Left out to add one. */
  address?: Address;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function AddressSheet({ address, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();
  const params = address && { id: address.id };
  const form = useForm({
    schema: endpoints.createAddress.body,
    initialValues: address ?? { label: '', lines: '', postcode: '', city: '', country: '' },
    onSubmit: async body => {
      await (params ? updateAddress({ params, body }) : createAddress({ body })).unwrap();
      toast(t('account.addressSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(address ? 'account.editAddress' : 'account.addAddress')}
      onClose={onClose}
    >
      <FormText
        name="label"
        label={t('account.addressLabel')}
        hint={t('account.addressLabelHint')}
      />
      <FormText name="lines" label={t('account.street')} autoComplete="street-address" multiline />
      <View className="flex-row gap-3">
        <FormText
          name="postcode"
          label={t('account.postcode')}
          autoComplete="postal-code"
          className="flex-1"
        />
        <FormText name="city" label={t('account.city')} className="flex-[2]" />
      </View>
      <FormText
        name="country"
        label={t('account.country')}
        hint={t('account.countryHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        submits
      />
      {params && (
        <DeleteButton
          question={t('account.deleteAddress', { label: address.label })}
          message={t('account.deleteAddressHint')}
          send={() => deleteAddress({ params }).unwrap()}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
