import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '../../components/FormScroll';
import { useMember } from '../../context/MemberContext';
import { Screen } from '../../navigation/Screen';
import { InviteList } from './components/InviteList';
import { MemberList } from './components/MemberList';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId, companyName } = useMember();
  return (
    <Screen title={t('team.title')}>
      <FormScroll>
        <MemberList company={{ id: companyId, name: companyName }} />
        <InviteList companyId={companyId} />
      </FormScroll>
    </Screen>
  );
}
