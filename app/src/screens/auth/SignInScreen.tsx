import { endpoints } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { signIn } from '../../features/signIn';
import { FormEmail, FormText } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { SubmitButton } from '../../forms/SubmitButton';
import { useForm } from '../../forms/useForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { Screen } from '../../navigation/Screen';
import { hasCode } from '../../services/apiError';
import { useHealthQuery, useLogInMutation } from '../../services/signInApi';
import { AuthPage } from './components/AuthPage';
import { PasteLinkSheet } from './components/PasteLinkSheet';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const expired = useAppSelector(state => state.session.expired);
  const { data: health } = useHealthQuery();
  const [logIn, { error }] = useLogInMutation();
  const [pasting, setPasting] = useState(false);
  const form = useForm({
    schema: endpoints.logIn.body,
    initialValues: { email: '', password: '' },
    onSubmit: async body => dispatch(signIn(await logIn({ body }).unwrap())),
  });

  return (
    <Screen title={t('auth.signIn')}>
      <AuthPage
        icon="package-variant-closed"
        heading={t('auth.welcome')}
        hint={t('auth.welcomeHint')}
      >
        {health?.needsSetup && (
          <Notice tone="warning" title={t('auth.notSetUpTitle')}>
            {t('auth.notSetUp')}
          </Notice>
        )}
        {expired && form.submitCount === 0 && <Notice>{t('auth.signedOut')}</Notice>}
        <Form form={form}>
          <FormEmail name="email" label={t('auth.email')} autoComplete="username" />
          <FormText
            name="password"
            label={t('auth.password')}
            hint={hasCode(error, 'no_access') ? t('auth.checkBoth') : undefined}
            autoComplete="current-password"
            secureTextEntry
            submits
          />
          <SubmitButton label={t('auth.signIn')} />
        </Form>
        <Button
          variant="quiet"
          icon="link-variant"
          label={t('auth.useLink')}
          onPress={() => setPasting(true)}
        />
        <Text variant="caption" className="text-center">
          {t('auth.forgotten')}
        </Text>
      </AuthPage>
      {pasting && <PasteLinkSheet onClose={() => setPasting(false)} />}
    </Screen>
  );
}
