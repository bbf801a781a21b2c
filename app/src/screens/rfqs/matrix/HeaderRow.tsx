import type { Quote, Rfq } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { useColours } from '../../../context/ThemeContext';
import { standingOf } from '../comparison/figures';
import { nameOf, useWording } from '../wording';
import { CellText, ItemCell, leads, QuoteCell, Row, toneFor } from './cells';
import { CELL_PADDING, fittedSize, type Geometry } from './geometry';

const BAR_HEIGHT = 6;

function TotalBar({
  quote,
  share,
  width,
}: {
  quote: Quote;
  share: number;
  width: number;
}): ReactElement {
  const colours = useColours();
  const rival = quote.contending && quote.complete ? colours.accent : colours.field;
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Rect {...bar} width={width} fill={colours.field} opacity={0.25} />
      <Rect {...bar} width={width * share} fill={leads(quote) ? colours.good : rival} />
    </Svg>
  );
}

interface HeaderRowProps {
  rfq: Rfq;
  quotes: Quote[];
  geometry: Geometry;
  isExpanded: boolean;
  onToggle: () => void;
  onOpenQuote: (quote: Quote) => void;
}

export const HeaderRow = memo(function HeaderRowView({
  rfq,
  quotes,
  geometry,
  isExpanded,
  onToggle,
  onOpenQuote,
}: HeaderRowProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const highest = Math.max(...quotes.map(quote => Number(quote.total)));
  const totalSize = Math.min(
    ...quotes.map(({ total }) => fittedSize(format.money(total), 18, geometry)),
  );
  return (
    <Row position={1} className="border-b-2 bg-card">
      <ItemCell
        role="columnheader"
        geometry={geometry}
        aria-label={t('quotes.moreFigures')}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <CellText variant="label">{t('quotes.total')}</CellText>
        <CellText variant="caption" className="text-[12px] leading-[16px]">
          {t('quotes.exclVat')}
        </CellText>
        <View className="mt-1.5 flex-row items-center">
          <CellText tone="accent" className="font-bold text-[13px]">
            {t(isExpanded ? 'quotes.less' : 'quotes.more')}
          </CellText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
        </View>
      </ItemCell>
      {quotes.map(quote => {
        const total = format.money(quote.total);
        const marks = standingOf(quote, rfq, wording);
        return (
          <QuoteCell key={quote.id} role="columnheader" {...{ quote, geometry }}>
            <Pressable
              role="button"
              aria-label={[`${nameOf(quote)}: ${total}`, ...marks.map(mark => mark.label)].join(
                ', ',
              )}
              className="grow items-end gap-1 px-2 py-2 active:opacity-60"
              onPress={() => onOpenQuote(quote)}
            >
              <View className="max-w-full flex-row items-center gap-1">
                {quote.note ? <Icon name="note-text-outline" size={14} /> : null}
                <CellText
                  numberOfLines={1}
                  tone={toneFor(quote)}
                  className="shrink font-bold text-[13px] leading-[16px]"
                >
                  {nameOf(quote)}
                </CellText>
              </View>
              <CellText
                tone={toneFor(quote)}
                className="font-extrabold leading-[20px]"
                style={{ fontSize: totalSize }}
              >
                {total}
              </CellText>
              <TotalBar
                quote={quote}
                share={highest > 0 ? Number(quote.total) / highest : 0}
                width={geometry.quoteWidth - 2 * CELL_PADDING - 1}
              />
              {marks.map(mark => (
                <Badge key={mark.label} compact {...mark} />
              ))}
            </Pressable>
          </QuoteCell>
        );
      })}
    </Row>
  );
});
