import type { RfqSummary } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { dotted } from '../../../utils/dotted';
import { useWording, type Wording } from '../wording';
import { RfqStateBadge } from './RfqStateBadge';

function progressOf({ order, accepted, neededBy }: RfqSummary, { t, format }: Wording): string {
  if (order) return t('rfqs.orderedAs', { number: order.number });
  if (accepted) return t('rfqs.acceptedOn', { day: format.shortDay(accepted.on) });
  return t('rfqs.neededOn', { day: format.shortDay(neededBy) });
}

interface RfqCardProps {
  rfq: RfqSummary;
  selected: boolean;
  onPress: () => void;
}

export function RfqCard({ rfq, ...card }: RfqCardProps): ReactElement {
  const wording = useWording();
  const { t, isStaff } = wording;
  const isOwn = rfq.createdBy === useMember().id;
  const { quoteCount, lineCount } = rfq;
  const quotes = quoteCount > 0 ? t('rfqs.quoteCount', { count: quoteCount }) : t('rfqs.noQuotes');
  return (
    <Card {...card} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading">{rfq.number}</Text>
        <RfqStateBadge state={rfq.state} />
      </View>
      {!isOwn && (
        <Text variant="caption" tone="accent" numberOfLines={1} className="font-semibold">
          {isStaff ? rfq.companyName : rfq.createdByName}
        </Text>
      )}
      <Text numberOfLines={2}>
        {rfq.firstItem}
        {lineCount > 1 && (
          <Text variant="caption"> {t('rfqs.andMore', { count: lineCount - 1 })}</Text>
        )}
      </Text>
      <Text variant="caption">{dotted(quotes, progressOf(rfq, wording))}</Text>
      {rfq.awaitingOrder && <Badge tone="warning" label={t('rfqs.awaitingOrder')} />}
      {isStaff && rfq.unanswered && quoteCount > 0 && (
        <Badge tone="warning" label={t('rfqs.unanswered')} />
      )}
    </Card>
  );
}
