import type { Member } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { Badge } from './Badge';

interface RightsBadgesProps extends Pick<Member, 'role' | 'orderLimit'> {
  /** Why these rights don't apply, such as "Expired". */
  lapse?: string;
}

export function RightsBadges({ role, orderLimit, lapse }: RightsBadgesProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const limit = orderLimit ? t('team.limitOf', { amount: money(orderLimit) }) : t('team.noLimit');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge tone="accent" label={t(`common.roles.${role}`)} />
      {role === 'buyer' && <Badge label={limit} />}
      {lapse ? <Badge tone="bad" label={lapse} /> : null}
    </View>
  );
}
