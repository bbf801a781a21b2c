import type { Totals } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';

export function TotalsTable({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="table">
      {(['subtotal', 'vat', 'total'] as const).map(name => (
        <View key={name} role="row" className="flex-row items-center justify-between gap-2">
          <Text role="rowheader" variant={name === 'total' ? 'heading' : 'caption'}>
            {t(`orders.${name}`)}
          </Text>
          <Text role="cell" variant={name === 'total' ? 'title' : 'body'}>
            {format.money(totals[name])}
          </Text>
        </View>
      ))}
    </View>
  );
}
