import { awaitsShipping, type OrderSummary } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { StateBadge } from '../../../components/orders/badges';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { useFormat } from '../../../hooks/useFormat';
import { addressText } from '../../../utils/addressText';
import { dotted } from '../../../utils/dotted';

interface OrderCardProps {
  order: OrderSummary;
  selected: boolean;
  onPress: () => void;
}

export function OrderCard({ order, ...card }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMember();
  const facts = dotted(
    format.day(format.dayOf(order.createdAt)),
    t('orders.lines', { count: order.lineCount }),
    role === 'admin' && order.placedByName,
    order.poRef,
  );
  const isUnshipped = awaitsShipping(order.state);
  return (
    <Card className="gap-1" {...card}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading">{order.number}</Text>
        <Text variant="price">{format.money(order.total)}</Text>
      </View>
      {role === 'staff' && (
        <View>
          <Text variant="strong" numberOfLines={2}>
            {order.companyName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {addressText(order.address)}
          </Text>
        </View>
      )}
      <Text variant="caption" numberOfLines={2}>
        {facts}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <StateBadge state={order.state} />
        {isUnshipped && order.backorderLineCount > 0 && (
          <Badge
            tone="warning"
            icon="clock-outline"
            label={t('orders.backorderLines', { count: order.backorderLineCount })}
          />
        )}
        {isUnshipped &&
          order.quotes.map(({ id, number, leadDays }) => (
            <Badge key={id} label={`${number} · ${t('orders.leadDays', { count: leadDays })}`} />
          ))}
      </View>
    </Card>
  );
}
