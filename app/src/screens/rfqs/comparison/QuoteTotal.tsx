import type { Quote, Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useWording } from '../wording';
import { standingOf } from './figures';

/** Heads a sheet about one quote. */
export function QuoteTotal({ rfq, quote }: { rfq: Rfq; quote: Quote }): ReactElement {
  const wording = useWording();
  return (
    <View>
      <Text variant="label">{wording.t('quotes.totalExclVat')}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="display">{wording.format.money(quote.total)}</Text>
        {standingOf(quote, rfq, wording).map(mark => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
    </View>
  );
}
