import { endpoints } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { signIn } from '../../features/signIn';
import { FormEmail, FormText } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { NewPasswordField } from '../../forms/NewPasswordField';
import { FormPercent } from '../../forms/numberFields';
import { useForm } from '../../forms/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useHealthQuery, useSetUpMutation } from '../../services/signInApi';
import { AuthPage } from './components/AuthPage';
import { DeadLink, LinkActions } from './components/linkParts';
import { setUpDefaults } from './setUpDefaults';

function SetUpForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLanguage();
  const [setUp] = useSetUpMutation();
  const [defaults] = useState(setUpDefaults);
  const form = useForm({
    schema: endpoints.setUp.body,
    initialValues: { companyName: '', name: '', email: '', password: '', ...defaults },
    toInput: values => ({ ...values, token, locale }),
    onSubmit: async body => dispatch(signIn(await setUp({ body }).unwrap())),
  });

  return (
    <AuthPage icon="storefront" heading={t('auth.setUpTitle')} hint={t('auth.setUpHint')}>
      <Form form={form}>
        <FormText name="companyName" label={t('auth.companyName')} />
        <View className="flex-row gap-3">
          <FormText
            name="currency"
            label={t('auth.currency')}
            hint={t('auth.currencyHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-1"
          />
          <FormPercent name="vatRate" label={t('auth.vatRate')} className="flex-1" />
        </View>
        <FormText
          name="timeZone"
          label={t('auth.timeZone')}
          hint={t('auth.timeZoneHint')}
          autoCorrect={false}
        />
        <SectionTitle title={t('auth.yourAccount')} />
        <FormText name="name" label={t('auth.yourName')} autoComplete="name" />
        <FormEmail name="email" label={t('auth.email')} autoComplete="username" />
        <NewPasswordField label={t('auth.password')} />
        <LinkActions label={t('auth.finishSetUp')} />
      </Form>
    </AuthPage>
  );
}

export function SetUpScreen({ route }: ScreenProps<'SetUp'>): ReactElement {
  const { t } = useTranslation();
  const { data: health } = useHealthQuery();
  return (
    <Screen title={t('auth.setUp')}>
      {health?.needsSetup === false ? (
        <DeadLink title={t('errors.already_set_up')} />
      ) : (
        <SetUpForm token={route.params.token} />
      )}
    </Screen>
  );
}
