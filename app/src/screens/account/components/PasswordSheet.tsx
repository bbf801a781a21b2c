import { endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { NewPasswordField } from '../../../forms/NewPasswordField';
import { useForm } from '../../../forms/useForm';
import { useChangePasswordMutation } from '../../../services/profileApi';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: endpoints.changePassword.body,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async body => {
      await changePassword({ body }).unwrap();
      toast(t('account.passwordChanged'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('account.changePassword')} onClose={onClose}>
      <FormText
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
        secureTextEntry
      />
      <NewPasswordField label={t('auth.newPassword')} />
      <Text tone="muted">{t('account.passwordSignsOut')}</Text>
    </FormSheet>
  );
}
