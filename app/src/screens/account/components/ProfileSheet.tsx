import { endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import { useUpdateProfileMutation } from '../../../services/profileApi';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { name, phone } = useMember();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    schema: endpoints.updateProfile.body,
    initialValues: { name, phone: phone ?? '' },
    onSubmit: async body => {
      await updateProfile({ body }).unwrap();
      toast(t('account.profileSaved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('account.editProfile')} onClose={onClose}>
      <FormText name="name" label={t('account.name')} autoComplete="name" />
      <FormText
        name="phone"
        label={t('account.phone')}
        inputMode="tel"
        autoComplete="tel"
        submits
      />
    </FormSheet>
  );
}
