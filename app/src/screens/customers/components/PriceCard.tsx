import type { PriceEntry } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/tones';

const statusTones: Record<PriceEntry['status'], Tone> = {
  upcoming: 'accent',
  current: 'good',
  superseded: 'warning',
  ended: 'neutral',
};

interface PriceCardProps {
  entry: PriceEntry;
  onPress: () => void;
}

export function PriceCard({ entry, onPress }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { day, money } = useFormat();
  const { sku, name, price, listPrice, validFrom, validTo, status } = entry;
  return (
    <Card onPress={onPress} className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" className="normal-case">
            {sku}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="price">{money(price)}</Text>
          <Text variant="caption">{t('customers.list', { amount: money(listPrice) })}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Badge tone={statusTones[status]} label={t(`customers.statuses.${status}`)} />
        <Text variant="caption">
          {t(validTo ? 'customers.fromTo' : 'customers.from', {
            from: day(validFrom),
            to: validTo && day(validTo),
          })}
        </Text>
      </View>
    </Card>
  );
}
