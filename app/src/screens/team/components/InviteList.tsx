import type { Invite } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ConfirmRequest } from '../../../components/ConfirmRequest';
import { QueryView } from '../../../components/QueryView';
import { RightsBadges } from '../../../components/RightsBadges';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwipeRow } from '../../../components/SwipeRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useOnline } from '../../../hooks/useOnline';
import { useListInvitesQuery, useRevokeInviteMutation } from '../../../services/teamApi';

function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useFormat();
  const [revokeInvite] = useRevokeInviteMutation();
  const [asking, setAsking] = useState(false);
  const { id, email, expired, issuedByName, expiresAt } = invite;
  return (
    <>
      <SwipeRow
        actions={[
          {
            danger: true,
            icon: 'trash-can-outline',
            label: t('team.revokeFor', { email }),
            shortLabel: t('team.revoke'),
            onPress: () => setAsking(true),
          },
        ]}
      >
        {button => (
          <Card className="flex-row items-center gap-2">
            <View className="flex-1 gap-1.5">
              <Text variant="heading">{email}</Text>
              <RightsBadges {...invite} lapse={expired ? t('team.expired') : undefined} />
              <Text variant="caption">
                {t('team.invitedBy', { name: issuedByName, time: instant(expiresAt) })}
              </Text>
            </View>
            {button}
          </Card>
        )}
      </SwipeRow>
      {asking && (
        <ConfirmRequest
          title={t('team.revokeTitle')}
          message={t('team.revokeHint', { email })}
          confirmLabel={t('team.revoke')}
          send={() => revokeInvite({ params: { id } }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The invites that nobody has used. Draws nothing while there are none. */
export function InviteList({ companyId }: { companyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const invites = useListInvitesQuery(
    { query: { companyId } },
    { refetchOnMountOrArgChange: true },
  );
  // The members above already say that they are not available offline.
  if (!useOnline() && !invites.currentData) return null;
  return (
    <QueryView query={invites} skeleton={null}>
      {({ items }) =>
        items.length > 0 && (
          <View className="gap-2.5">
            <SectionTitle title={t('team.invites')} />
            {items.map(invite => (
              <InviteCard key={invite.id} invite={invite} />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
