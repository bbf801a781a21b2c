import type { MatrixRow, Quote, RfqLine } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Facts } from '../../../components/Facts';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOpen } from '../../../navigation/useOpen';
import { dotted } from '../../../utils/dotted';
import { nameOf, ownPriceLabel, quantityOf, useWording } from '../wording';

interface LineSheetProps {
  row: MatrixRow<RfqLine>;
  quotes: Quote[];
  onClose: () => void;
}

/** One line in full, with every shown quote's price below the other. */
export function LineSheet({ row, quotes, onClose }: LineSheetProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const open = useOpen();
  const { line, cells, differs } = row;
  const { productId, ownPrice, lastPaid } = line;

  function openProduct(id: string): void {
    onClose();
    open.product(id);
  }

  const offers = quotes.map((quote, index) => {
    const cell = cells[index];
    const value = (
      <View className="flex-row flex-wrap items-center gap-x-2">
        {cell && (
          <Text variant="heading" tone={quote.contending ? 'ink' : 'muted'}>
            {format.money(cell.unitPrice)}
          </Text>
        )}
        <Text variant="caption">{cell ? format.money(cell.lineTotal) : t('quotes.notQuoted')}</Text>
        {differs && cell?.best && <Badge tone="good" icon="check" label={t('quotes.bestPrice')} />}
        {!quote.contending && <Badge label={t(`quotes.states.${quote.state}`)} />}
      </View>
    );
    return { label: nameOf(quote), value };
  });

  return (
    <Sheet
      visible
      title={t('quotes.line', { number: row.rfqLineIndex + 1 })}
      action={
        productId && !line.archived
          ? { label: t('quotes.openProduct'), onPress: () => openProduct(productId) }
          : undefined
      }
      onClose={onClose}
    >
      <Text variant="strong" selectable>
        {line.name}
      </Text>
      <Facts
        rows={[
          { label: t('quotes.sku'), value: line.sku },
          { label: t('rfqs.draft.quantity'), value: quantityOf(line, wording) },
          { label: ownPriceLabel(wording), value: ownPrice && format.money(ownPrice) },
          {
            label: t('quotes.lastPaid'),
            value:
              lastPaid &&
              dotted(format.money(lastPaid.unitPrice), format.day(format.dayOf(lastPaid.at))),
          },
          { label: t('quotes.gap'), value: differs && format.money(row.spread) },
        ]}
      />
      <Facts rows={offers} />
    </Sheet>
  );
}
