import type { Quote } from '@b2b/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { Text, type TextTone } from '../../../components/Text';
import { type Geometry, MAX_SCALE } from './geometry';
import { Pinned } from './Scroller';

/** Text that follows the device's size as far as the geometry does. */
export function CellText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text maxFontSizeMultiplier={MAX_SCALE} {...props} />;
}

/** A quote that is out of the running is dimmed by its colour, which keeps it readable. */
export function toneFor(quote: Quote, tone: TextTone = 'ink'): TextTone {
  return quote.contending ? tone : 'muted';
}

/** The lowest quote leads, until one is accepted. */
export function leads({ state, lowest }: Quote): boolean {
  return state === 'accepted' || (state === 'offered' && lowest);
}

interface QuoteCellProps extends ViewProps {
  quote: Quote;
  geometry: Geometry;
}

export function QuoteCell({ quote, geometry, className, ...view }: QuoteCellProps): ReactElement {
  const tint = leads(quote) ? 'bg-good-tint/50' : 'bg-transparent';
  return (
    <View
      role="cell"
      className={`border-r border-line ${tint} ${className ?? ''}`}
      style={{ width: geometry.quoteWidth }}
      {...view}
    />
  );
}

interface ItemCellProps extends Pick<
  ViewProps,
  'children' | 'className' | 'role' | 'aria-label' | 'aria-expanded'
> {
  geometry: Geometry;
  isStriped?: boolean;
  onPress?: () => void;
}

/** Opaque, since the quotes slide under it. */
export function ItemCell({
  geometry,
  isStriped,
  role = 'rowheader',
  className = 'justify-center',
  onPress,
  ...content
}: ItemCellProps): ReactElement {
  const look = `grow px-2 ${className} ${isStriped ? 'bg-raised/40' : 'bg-transparent'}`;
  return (
    <Pinned>
      <View
        role={role}
        className="border-r border-line bg-card"
        style={{ width: geometry.itemWidth }}
      >
        {onPress ? (
          <Pressable
            role="button"
            className={`${look} active:opacity-60`}
            onPress={() => onPress()}
            {...content}
          />
        ) : (
          <View className={look} {...content} />
        )}
      </View>
    </Pinned>
  );
}

interface RowProps extends ViewProps {
  /** Counts from 1, for screen readers, which never meet every row at once. */
  position: number;
  isStriped?: boolean;
}

export function Row({ position, isStriped, className, ...view }: RowProps): ReactElement {
  return (
    <View
      role="row"
      aria-rowindex={position}
      className={`flex-row border-line ${className ?? `border-b ${isStriped ? 'bg-raised/40' : 'bg-transparent'}`}`}
      {...view}
    />
  );
}
