import type { Company } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonList } from '../../../components/SkeletonList';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { useListMembersQuery } from '../../../services/teamApi';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { MemberSummary } from './MemberSummary';

export function MemberList({ company }: { company: Pick<Company, 'id' | 'name'> }): ReactElement {
  const { t } = useTranslation();
  const me = useMember();
  const members = useListMembersQuery(
    { query: { companyId: company.id } },
    { refetchOnMountOrArgChange: true },
  );
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = members.currentData?.items.find(({ id }) => id === openId);
  return (
    <View className="gap-2.5">
      <SectionTitle
        title={t('team.members')}
        trailing={
          <Button
            compact
            icon="account-plus"
            label={t('team.invite')}
            onPress={() => setInviting(true)}
          />
        }
      />
      <QueryView query={members} skeleton={<SkeletonList rows={2} className="p-0" />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice title={t('team.noMembers')}>{t('team.noMembersHint')}</Notice>
          ) : (
            items.map(member => (
              <Card
                key={member.id}
                onPress={() => setOpenId(member.id)}
                className="flex-row items-center gap-2"
              >
                <View className="flex-1">
                  <Text variant="heading">
                    {member.id === me.id ? t('team.you', { name: member.name }) : member.name}
                  </Text>
                  <MemberSummary member={member} />
                </View>
                <Icon name="chevron-right" />
              </Card>
            ))
          )
        }
      </QueryView>
      {inviting && <InviteSheet company={company} onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </View>
  );
}
