import type { Money, Quote, QuoteLine } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { dotted } from '../../../utils/dotted';
import { knownPricesOf, nameOf, quantityOf, type Wording } from '../wording';
import { CellText, ItemCell, QuoteCell, Row, toneFor } from './cells';
import { fittedSize, type Geometry } from './geometry';
import type { PlacedLine } from './placeLines';

const TICK_SIZE = 14;
const CAPTION = 'text-[11px] leading-[16px]';

interface PriceCellProps {
  item: string;
  quote: Quote;
  cell: QuoteLine | undefined;
  earlier: Money | null | undefined;
  /** A price that all quotes share is nobody's best. */
  differs: boolean;
  geometry: Geometry;
  wording: Wording;
}

const PriceCell = memo(function PriceCellView({
  item,
  quote,
  cell,
  earlier,
  differs,
  geometry,
  wording: { t, format },
}: PriceCellProps): ReactElement {
  const isBest = differs && cell?.best;
  const price = cell && format.money(cell.unitPrice);
  const total = cell ? format.money(cell.lineTotal) : t('quotes.notQuoted');
  const change = earlier
    ? t('quotes.was', { price: format.money(earlier) })
    : earlier === null && t('quotes.added');
  const spoken = [
    price ? t('quotes.cell', { price, total }) : total,
    isBest && t('quotes.bestPrice'),
    change,
  ];
  const unitPrice = price ? (
    <CellText
      tone={toneFor(quote, isBest ? 'good' : 'ink')}
      className="font-bold leading-[17px]"
      style={{ fontSize: fittedSize(price, 14, geometry, TICK_SIZE) }}
    >
      {price}
    </CellText>
  ) : null;
  return (
    <QuoteCell
      accessible
      aria-label={`${item}, ${nameOf(quote)}: ${spoken.filter(Boolean).join(', ')}`}
      className="items-end px-2 pt-1.5"
      {...{ quote, geometry }}
    >
      {isBest ? (
        <View className="flex-row items-center gap-0.5">
          <Icon name="check-bold" size={TICK_SIZE} tone="good" />
          {unitPrice}
        </View>
      ) : (
        unitPrice
      )}
      <CellText
        tone={toneFor(quote, cell ? 'muted' : 'warning')}
        className="text-right leading-[16px]"
        style={{ fontSize: fittedSize(total, 12, geometry) }}
      >
        {total}
      </CellText>
      {change ? (
        <CellText numberOfLines={1} tone={toneFor(quote, 'accent')} className={CAPTION}>
          {change}
        </CellText>
      ) : null}
    </QuoteCell>
  );
});

interface ItemProps {
  row: PlacedLine;
  isStriped: boolean;
  geometry: Geometry;
  wording: Wording;
  onOpenLine: (rfqLineIndex: number) => void;
}

const Item = memo(function ItemView({
  row,
  wording,
  onOpenLine,
  ...cell
}: ItemProps): ReactElement {
  const { line } = row;
  return (
    <ItemCell
      {...cell}
      className="pt-1.5"
      aria-label={dotted(line.name, quantityOf(line, wording), ...knownPricesOf(line, wording))}
      onPress={() => onOpenLine(row.rfqLineIndex)}
    >
      <CellText
        numberOfLines={row.nameLines}
        className="font-semibold leading-[16px]"
        style={{ fontSize: row.nameSize }}
      >
        {line.name}
      </CellText>
      {row.captions.map(caption => (
        <CellText key={caption} numberOfLines={1} tone="muted" className={CAPTION}>
          {caption}
        </CellText>
      ))}
      {row.gap ? (
        <CellText numberOfLines={1} tone="accent" className={`font-bold ${CAPTION}`}>
          Δ {row.gap}
        </CellText>
      ) : null}
    </ItemCell>
  );
});

interface LineRowProps extends Omit<ItemProps, 'isStriped'> {
  quotes: Quote[];
  position: number;
  /** Only the quotes from `from` up to before `to` are drawn. */
  from: number;
  to: number;
}

export const LineRow = memo(function LineRowView({
  quotes,
  position,
  from,
  to,
  ...item
}: LineRowProps): ReactElement {
  const { row, geometry, wording } = item;
  const isStriped = position % 2 === 1;
  return (
    <Row {...{ position, isStriped }} style={{ height: row.height }}>
      <Item {...item} isStriped={isStriped} />
      {from > 0 && <View style={{ width: from * geometry.quoteWidth }} />}
      {quotes.slice(from, to).map((quote, index) => (
        <PriceCell
          key={quote.id}
          item={row.line.name}
          cell={row.cells[from + index]}
          earlier={row.earlier[from + index]}
          differs={row.differs}
          {...{ quote, geometry, wording }}
        />
      ))}
    </Row>
  );
});
