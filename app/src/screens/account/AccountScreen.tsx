import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormScroll } from '../../components/FormScroll';
import { ListRow } from '../../components/ListRow';
import { useMember } from '../../context/MemberContext';
import { useSelection } from '../../navigation/pane';
import { Screen } from '../../navigation/Screen';
import { PasswordSheet } from './components/PasswordSheet';
import { Preferences } from './components/Preferences';
import { ProfileCard } from './components/ProfileCard';
import { SignOutRow } from './components/SignOutRow';

const sections = [
  { screen: 'Customers', icon: 'domain', title: 'customers.title', roles: ['staff'] },
  { screen: 'Team', icon: 'account-group', title: 'team.title', roles: ['admin', 'staff'] },
  {
    screen: 'Addresses',
    icon: 'map-marker',
    title: 'account.addresses',
    roles: ['admin', 'buyer'],
  },
] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const selection = useSelection();
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Screen title={t('shell.tabs.account')}>
      <FormScroll className="gap-3">
        <ProfileCard />
        <Card className="p-1">
          {sections
            .filter(({ roles }) => roles.some(allowed => allowed === role))
            .map(({ screen, icon, title }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(title)}
                selected={selection.name === screen}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
        </Card>
        <Preferences />
        <Card className="p-1">
          <ListRow
            icon="lock"
            title={t('account.changePassword')}
            onPress={() => setChangingPassword(true)}
          />
          <SignOutRow />
        </Card>
      </FormScroll>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
