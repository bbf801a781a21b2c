import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface KeyValueTableProps {
  rows: readonly { label: string; value: string | ReactElement }[];
}

export function KeyValueTable({ rows }: KeyValueTableProps): ReactElement {
  return (
    <View role="table" className="overflow-hidden rounded-2xl border border-line bg-card">
      {rows.map(({ label, value }, index) => (
        <View
          key={index}
          role="row"
          className={`flex-row border-line ${index > 0 ? 'border-t' : ''} ${index % 2 ? 'bg-raised/50' : ''}`}
        >
          <View
            role="rowheader"
            className="w-2/5 max-w-[220px] justify-center border-r border-line px-3.5 py-2"
          >
            <Text variant="label">{label}</Text>
          </View>
          <View role="cell" className="flex-1 justify-center px-3 py-2">
            {typeof value === 'string' ? <Text selectable>{value}</Text> : value}
          </View>
        </View>
      ))}
    </View>
  );
}
