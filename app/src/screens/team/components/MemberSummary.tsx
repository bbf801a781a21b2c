import type { TeamMember } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RightsBadges } from '../../../components/RightsBadges';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';

/** What stands below a member's name, in the list and in their sheet. */
export function MemberSummary({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useFormat();
  const { email, phone, active, resetLink } = member;
  return (
    <View className="gap-1.5">
      <Text variant="caption">{phone ? `${email} · ${phone}` : email}</Text>
      <RightsBadges {...member} lapse={active ? undefined : t('team.deactivated')} />
      {resetLink && (
        <Text variant="caption" tone="warning">
          {t(resetLink.issuedByName ? 'team.resetLinkBy' : 'team.resetLinkByServer', {
            name: resetLink.issuedByName,
            time: instant(resetLink.expiresAt),
          })}
        </Text>
      )}
    </View>
  );
}
