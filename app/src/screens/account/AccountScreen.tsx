import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '../../components/FormScroll';
import { ListRow } from '../../components/ListRow';
import { useMember } from '../../context/MemberContext';
import { signOut } from '../../features/signIn';
import { useAppDispatch } from '../../hooks/useStore';
import { Screen } from '../../navigation/Screen';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useMember();
  return (
    <Screen title={t('shell.tabs.account')}>
      <FormScroll>
        <ListRow icon="account" title={member.name} subtitle={member.email} />
        <ListRow icon="logout" title={t('auth.signOut')} onPress={() => dispatch(signOut())} />
      </FormScroll>
    </Screen>
  );
}
