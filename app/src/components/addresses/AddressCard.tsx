import type { Address } from '@b2b/domain';
import type { ReactElement } from 'react';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface AddressCardProps {
  address: Address;
  onPress?: () => void;
}

export function AddressCard({ address, onPress }: AddressCardProps): ReactElement {
  const { label, lines, postcode, city, country } = address;
  const town = `${postcode} ${city}`.trim();
  return (
    <Card className="p-0">
      <ListRow
        icon="map-marker"
        title={label}
        subtitle={`${lines}\n${town}, ${country}`}
        onPress={onPress}
      />
    </Card>
  );
}
