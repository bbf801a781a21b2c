import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { RightsBadges } from '../../../components/RightsBadges';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const [editing, setEditing] = useState(false);
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{member.companyName}</Text>
          <Text variant="title">{member.name}</Text>
          <Text variant="caption">{member.email}</Text>
          {member.phone ? <Text variant="caption">{member.phone}</Text> : null}
        </View>
        <IconButton
          icon="pencil"
          variant="tinted"
          label={t('account.editProfile')}
          onPress={() => setEditing(true)}
        />
      </View>
      <RightsBadges {...member} />
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
