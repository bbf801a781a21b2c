import type { Quote } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import type { Figure, FigureValue } from '../comparison/figures';
import { nameOf } from '../wording';
import { CellText, ItemCell, QuoteCell, Row, toneFor } from './cells';
import { fittedSize, type Geometry } from './geometry';

const PROSE_SIZE = 12;
const NONE: FigureValue = { text: '–', tone: 'muted' };

interface FigureRowProps {
  figure: Figure;
  quotes: Quote[];
  geometry: Geometry;
  position: number;
}

export const FigureRow = memo(function FigureRowView({
  figure,
  quotes,
  geometry,
  position,
}: FigureRowProps): ReactElement {
  const isStriped = position % 2 === 1;
  return (
    <Row {...{ position, isStriped }}>
      <ItemCell {...{ geometry, isStriped }}>
        <View className="py-1.5">
          <CellText variant="label" className="tracking-[0.3px]">
            {figure.label}
          </CellText>
          {figure.hint ? (
            <CellText variant="caption" className="text-[11px] leading-[14px]">
              {figure.hint}
            </CellText>
          ) : null}
        </View>
      </ItemCell>
      {quotes.map(quote => {
        const { text, tone, detail, marks = [], isProse } = figure.of(quote) ?? NONE;
        const spoken = [text, detail, ...marks.map(mark => mark.label)].filter(Boolean).join(', ');
        return (
          <QuoteCell
            key={quote.id}
            accessible
            aria-label={`${figure.label}, ${nameOf(quote)}: ${spoken}`}
            className="items-end justify-center px-2 py-1.5"
            {...{ quote, geometry }}
          >
            <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1.5 gap-y-0.5">
              <CellText
                numberOfLines={6}
                tone={toneFor(quote, tone)}
                className={`text-right leading-[18px] ${isProse ? 'font-normal' : 'font-semibold'}`}
                style={{ fontSize: isProse ? PROSE_SIZE : fittedSize(text, 14, geometry) }}
              >
                {text}
              </CellText>
              {marks.map(mark => (
                <Badge key={mark.label} compact {...mark} />
              ))}
            </View>
            {detail ? (
              <CellText variant="caption" className="text-right text-[11px] leading-[14px]">
                {detail}
              </CellText>
            ) : null}
          </QuoteCell>
        );
      })}
    </Row>
  );
});
