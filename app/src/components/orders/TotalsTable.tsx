import type { Totals } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../Text';

interface TotalsTableProps {
  totals: Totals;
  rows?: readonly (keyof Totals)[];
}

export function TotalsTable({
  totals,
  rows = ['subtotal', 'vat', 'total'],
}: TotalsTableProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="table">
      {rows.map(name => (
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
