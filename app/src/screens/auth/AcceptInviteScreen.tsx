import { endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../features/signIn';
import { FormText } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { NewPasswordField } from '../../forms/NewPasswordField';
import { useForm } from '../../forms/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useAcceptInviteMutation, usePreviewInviteQuery } from '../../services/signInApi';
import { AuthPage } from './components/AuthPage';
import { LinkActions, LinkPreview } from './components/linkParts';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { token } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLanguage();
  const preview = usePreviewInviteQuery({ body: { token } });
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useForm({
    schema: endpoints.acceptInvite.body,
    initialValues: { name: '', password: '' },
    toInput: values => ({ ...values, token, locale }),
    onSubmit: async body => dispatch(signIn(await acceptInvite({ body }).unwrap())),
  });

  return (
    <Screen title={t('auth.acceptInvite')}>
      <LinkPreview query={preview}>
        {({ companyName, role, email }) => (
          <AuthPage
            icon="account-plus"
            heading={t('auth.join', { company: companyName })}
            hint={t('auth.invitedAs', { role: t(`common.roles.${role}`), email })}
          >
            <Form form={form}>
              <FormText name="name" label={t('auth.yourName')} autoComplete="name" />
              <NewPasswordField label={t('auth.password')} />
              <LinkActions label={t('auth.acceptInvite')} />
            </Form>
          </AuthPage>
        )}
      </LinkPreview>
    </Screen>
  );
}
