import { type MatrixRow, type Quote, type Rfq, type RfqLine } from '@b2b/domain';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { figuresOf } from '../comparison/figures';
import { useWording } from '../wording';
import { ItemCell, Row } from './cells';
import { FigureRow } from './FigureRow';
import { geometryFor } from './geometry';
import { HeaderRow } from './HeaderRow';
import { LineRow } from './LineRow';
import { Pager } from './Pager';
import { placeLines } from './placeLines';
import { QuoteActions } from './QuoteActions';
import { Pinned, Scroller } from './Scroller';
import type { ScrollerHandle } from './ScrollerProps';

/** Rows are added and dropped in steps of this many points, not at every frame. */
const SCROLL_STEP = 100;
/** What is drawn beyond each edge, so that a fling meets no blank. */
const SPARE_POINTS = 900;
const SPARE_QUOTES = 2;
/** The header and the bottom row cover at least this much. */
const FIXED_HEIGHT = 140;

interface MatrixProps {
  rfq: Rfq;
  quotes: Quote[];
  rows: MatrixRow<RfqLine>[];
  showsGaps: boolean;
  /** When one of these changes, the matrix goes back to its first line or its first quote. */
  lineOrder: string;
  quoteOrder: string;
  onAccept: (quote: Quote) => void;
  onOpenQuote: (quote: Quote) => void;
  onOpenLine: (rfqLineIndex: number) => void;
}

function SizedMatrix({
  rfq,
  quotes,
  rows,
  showsGaps,
  lineOrder,
  quoteOrder,
  onAccept,
  onOpenQuote,
  onOpenLine,
  width,
  height,
}: MatrixProps & Pick<LayoutRectangle, 'width' | 'height'>): ReactElement {
  const wording = useWording();
  const { fontScale } = useWindowDimensions();
  const scroller = useRef<ScrollerHandle>(null);
  const firstSeen = useRef(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const [figuresHeight, setFiguresHeight] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const [scrolledQuotes, setScrolledQuotes] = useState(0);
  // The first paint has only what can be seen.
  const hasSpare = useDeferredValue(true, false);

  const geometry = useMemo(() => {
    const totals = quotes.map(quote => wording.format.money(quote.total));
    return geometryFor(width, totals, fontScale);
  }, [width, quotes, fontScale, wording]);
  const figures = useMemo(
    () =>
      figuresOf(rfq, wording).filter(
        figure => (isExpanded || !figure.isSecondary) && quotes.some(figure.of),
      ),
    [rfq, quotes, isExpanded, wording],
  );
  const lines = useMemo(
    () => placeLines(rows, quotes, showsGaps, geometry, wording),
    [rows, quotes, showsGaps, geometry, wording],
  );

  useEffect(() => void scroller.current?.scrollDownTo(0), [lineOrder, isExpanded]);
  // When the device turns, the same quote stays first.
  useEffect(() => void scroller.current?.showQuote(firstSeen.current), [geometry.quoteWidth]);
  useEffect(() => void scroller.current?.showQuote(0), [quoteOrder]);
  const toggle = useCallback(() => setIsExpanded(expanded => !expanded), []);
  const onScrollAcross = useCallback(
    (x: number) => {
      firstSeen.current = Math.round(x / geometry.quoteWidth);
      setScrolledQuotes(firstSeen.current);
    },
    [geometry],
  );

  const first = Math.max(0, Math.min(scrolledQuotes, quotes.length - geometry.perPage));
  const [sparePoints, spareQuotes] = hasSpare ? [SPARE_POINTS, SPARE_QUOTES] : [0, 0];
  const top = scrolled - figuresHeight;
  const linesHeight =
    lines.length > 0 ? lines[lines.length - 1].top + lines[lines.length - 1].height : 0;
  const start = Math.max(
    0,
    lines.findLastIndex(line => line.top <= top - sparePoints),
  );
  const drawn = lines
    .slice(start)
    .filter(line => line.top < top + height - FIXED_HEIGHT + sparePoints);
  const rowCount = figures.length + lines.length + 2;

  return (
    <Scroller
      ref={scroller}
      label={wording.t('quotes.comparison')}
      quoteCount={quotes.length}
      {...{ geometry, rowCount, onScrollAcross }}
      onScrollDown={y => setScrolled(Math.floor(y / SCROLL_STEP) * SCROLL_STEP)}
      header={
        <HeaderRow {...{ rfq, quotes, geometry, isExpanded, onOpenQuote }} onToggle={toggle} />
      }
      footer={
        <Row position={rowCount} className="border-t-2 bg-card">
          <ItemCell role="cell" geometry={geometry}>
            <Pager
              {...{ first, geometry }}
              count={quotes.length}
              onShow={index => scroller.current?.showQuote(index)}
            />
          </ItemCell>
          <QuoteActions {...{ rfq, quotes, geometry, onAccept, onOpenQuote }} />
        </Row>
      }
    >
      <View onLayout={event => setFiguresHeight(event.nativeEvent.layout.height)}>
        {figures.map((figure, index) => (
          <FigureRow key={figure.label} position={index + 2} {...{ figure, quotes, geometry }} />
        ))}
      </View>
      <View style={{ height: linesHeight, paddingTop: drawn[0]?.top }}>
        {drawn.map((row, index) => (
          <LineRow
            key={row.rfqLineIndex}
            position={figures.length + start + index + 2}
            from={Math.max(0, first - spareQuotes)}
            to={Math.min(quotes.length, first + geometry.perPage + spareQuotes)}
            {...{ row, quotes, geometry, wording, onOpenLine }}
          />
        ))}
      </View>
      {lines.length === 0 && (
        <View className="flex-row">
          <Pinned>
            <Text tone="muted" className="p-6 text-center" style={{ width }}>
              {wording.t('quotes.noDifferences')}
            </Text>
          </Pinned>
        </View>
      )}
    </Scroller>
  );
}

/** Items down and quotes across, in whatever room its parent leaves. */
export function Matrix(props: MatrixProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View className="mx-2 min-h-[280px] flex-1 overflow-hidden rounded-2xl border border-line bg-card">
      <View
        testID="matrix"
        className="absolute inset-0 -right-px"
        // A browser gives a covered screen no size at all.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        {size && <SizedMatrix {...props} width={size.width} height={size.height} />}
      </View>
    </View>
  );
}
