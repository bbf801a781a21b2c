import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { type QueryResult, QueryView } from '../../../components/QueryView';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAppSelector } from '../../../hooks/useStore';
import { hasCode, isRefusal } from '../../../services/apiError';

/** A link can be the first thing that opens, so there may be nothing to go back to. */
function useWayOut(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useAppSelector(state => state.session.member !== null);
  return {
    label: t(signedIn ? 'auth.goToApp' : 'auth.goToSignIn'),
    onPress: () => navigation.reset({ index: 0, routes: [{ name: signedIn ? 'Tabs' : 'SignIn' }] }),
  };
}

export function DeadLink({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <EmptyState icon="link-off" tone="warning" title={title} hint={hint} actions={[useWayOut()]} />
  );
}

interface LinkPreviewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows what a link is for, or why it no longer works. */
export function LinkPreview<Data>({ query, children }: LinkPreviewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  if (!isRefusal(query.error)) return <QueryView query={query}>{children}</QueryView>;
  const hint = hasCode(query.error, 'invite_expired') ? t('auth.askForNewInvite') : undefined;
  return <DeadLink title={errorText(query.error)} hint={hint} />;
}

/** The end of a link's form, which signs in and so replaces whoever is signed in now. */
export function LinkActions({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const email = useAppSelector(state => state.session.member?.email);
  return (
    <>
      {email ? <Notice tone="warning">{t('auth.replacesSession', { email })}</Notice> : null}
      <SubmitButton label={label} />
      <Button variant="quiet" {...useWayOut()} />
    </>
  );
}
