import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';

export const ROWS_AT_FIRST = 8;

interface ShortListProps<Row> {
  rows: readonly Row[];
  /** A chosen row shows wherever it stands. */
  isChosen: (row: Row) => boolean;
  renderRow: (row: Row) => ReactElement;
}

/** The first few rows, and a button for the rest, so that the next section stays within reach. */
export function ShortList<Row>({ rows, isChosen, renderRow }: ShortListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const shown = rows.filter((row, index) => whole || index < ROWS_AT_FIRST || isChosen(row));
  return (
    <View>
      {shown.map(renderRow)}
      {shown.length < rows.length && (
        <Button
          variant="quiet"
          compact
          label={t('filters.showAll', { count: rows.length })}
          onPress={() => setWhole(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
