import type { QuoteReference } from '@b2b/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../utils/dotted';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface QuoteHeadingProps {
  quote: QuoteReference;
  trailing?: ReactNode;
}

/** Stands above the locked lines of a quote. */
export function QuoteHeading({ quote, trailing }: QuoteHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { number, label, rfqNumber, leadDays, note } = quote;
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-accent-tint py-2 pl-3 pr-1">
      <Icon name="lock" size={20} tone="accent" />
      <View className="flex-1">
        <Text variant="heading">{dotted(t('orders.quote', { number }), label)}</Text>
        <Text variant="caption" tone="ink">
          {`${rfqNumber} · ${t('orders.leadDays', { count: leadDays })}`}
        </Text>
        {note ? (
          <Text variant="caption" tone="ink">
            {note}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
