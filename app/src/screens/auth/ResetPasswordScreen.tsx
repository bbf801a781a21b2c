import { endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../features/signIn';
import { Form } from '../../forms/Form';
import { NewPasswordField } from '../../forms/NewPasswordField';
import { useForm } from '../../forms/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { usePreviewResetQuery, useResetPasswordMutation } from '../../services/signInApi';
import { AuthPage } from './components/AuthPage';
import { LinkActions, LinkPreview } from './components/linkParts';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { token } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preview = usePreviewResetQuery({ body: { token } });
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    schema: endpoints.resetPassword.body,
    initialValues: { password: '' },
    toInput: values => ({ ...values, token }),
    onSubmit: async body => dispatch(signIn(await resetPassword({ body }).unwrap())),
  });

  return (
    <Screen title={t('auth.resetPassword')}>
      <LinkPreview query={preview}>
        {({ name, email }) => (
          <AuthPage
            icon="lock-reset"
            heading={t('auth.choosePassword')}
            hint={t('auth.resetFor', { name, email })}
          >
            <Form form={form}>
              <NewPasswordField label={t('auth.newPassword')} />
              <LinkActions label={t('auth.setPassword')} />
            </Form>
          </AuthPage>
        )}
      </LinkPreview>
    </Screen>
  );
}
