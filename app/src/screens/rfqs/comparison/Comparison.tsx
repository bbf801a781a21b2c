import { matrixRows, type Quote, type Rfq, sortQuotes } from '@b2b/domain';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import type { ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { dotted } from '../../../utils/dotted';
import { RfqStateBadge } from '../components/RfqStateBadge';
import { Matrix } from '../matrix/Matrix';
import { useWording } from '../wording';
import { AcceptSheet } from './AcceptSheet';
import { LineSheet } from './LineSheet';
import { QuoteSheet } from './QuoteSheet';
import { type Arrangement, Toolbar } from './Toolbar';
import { useRoomForQuotes } from './useRoomForQuotes';
import { Verdict } from './Verdict';

/** A sheet holds an id and not a copy, so that it follows live changes. */
type OpenSheet = { accept?: string; quote?: string; line?: number };

interface ComparisonProps {
  rfq: Rfq;
  /** What to do next with the RFQ as a whole. */
  action?: ButtonProps;
  onShowDetails: () => void;
}

export function Comparison({ rfq, action, onShowDetails }: ComparisonProps): ReactElement {
  const { t, format, isStaff } = useWording();
  const wide = useIsWide();
  const [sheet, setSheet] = useState<OpenSheet>({});
  const [arrangement, setArrangement] = useState<Arrangement>({
    sort: 'total',
    hiddenIds: [],
    differencesOnly: false,
    biggestGapsFirst: false,
  });
  const { sort, hiddenIds } = arrangement;
  useRoomForQuotes(rfq.quotes.length);

  const sorted = useMemo(() => sortQuotes(rfq.quotes, sort), [rfq.quotes, sort]);
  const quotes = useMemo(
    () => sorted.filter(({ id }) => !hiddenIds.includes(id)),
    [sorted, hiddenIds],
  );
  const differencesOnly = arrangement.differencesOnly && quotes.length > 1;
  const biggestGapsFirst = arrangement.biggestGapsFirst && quotes.length > 1;
  const rows = useMemo(
    () => matrixRows(rfq.lines, quotes, { differencesOnly, biggestGapsFirst }),
    [rfq.lines, quotes, differencesOnly, biggestGapsFirst],
  );

  const onAccept = useCallback(({ id }: Quote) => setSheet({ accept: id }), []);
  const onOpenQuote = useCallback(({ id }: Quote) => setSheet({ quote: id }), []);
  const onOpenLine = useCallback((line: number) => setSheet({ line }), []);
  const onClose = (): void => setSheet({});
  const accepting = sorted.find(({ id }) => id === sheet.accept);
  const opened = sorted.find(({ id }) => id === sheet.quote);
  const openedRow = rows.find(row => row.rfqLineIndex === sheet.line);

  // The page itself scrolls only where the matrix would be squeezed, as on a phone on its side.
  return (
    <ScrollView
      bounces={false}
      // It would otherwise take the first tap in a sheet below it, to close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow gap-2 py-2 ${wide ? 'px-2' : 'px-0'}`}
    >
      {(wide || isStaff) && (
        <Pressable
          role="button"
          className="-my-2 min-h-11 flex-row items-center gap-2 px-2 active:opacity-60"
          onPress={() => onShowDetails()}
        >
          <RfqStateBadge state={rfq.state} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {dotted(
              isStaff ? rfq.companyName : rfq.createdByName,
              t('rfqs.lineCount', { count: rfq.lines.length }),
              t('rfqs.neededOn', { day: format.shortDay(rfq.neededBy) }),
              rfq.note,
            )}
          </Text>
        </Pressable>
      )}
      <Verdict rfq={rfq} className="mx-2" />
      <Toolbar
        quotes={sorted}
        tradeOff={rfq.tradeOff}
        {...{ arrangement, action }}
        onChange={changes => setArrangement({ ...arrangement, ...changes })}
      />
      <Matrix
        {...{ rfq, quotes, rows, onAccept, onOpenQuote, onOpenLine }}
        showsGaps={biggestGapsFirst}
        lineOrder={`${differencesOnly} ${biggestGapsFirst}`}
        quoteOrder={sort}
      />
      {accepting && <AcceptSheet quote={accepting} {...{ rfq, onClose }} />}
      {opened && <QuoteSheet quote={opened} {...{ rfq, onClose }} />}
      {openedRow && <LineSheet row={openedRow} {...{ quotes, onClose }} />}
    </ScrollView>
  );
}
