import type { FoundItem } from '@b2b/domain';
import { type ReactElement, type RefObject, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, Platform, View } from 'react-native';
import { Notice } from '../../../../components/Notice';
import { PagedList } from '../../../../components/PagedList';
import { SimilarHeading } from '../../../../components/products/SimilarHeading';
import { SkeletonList } from '../../../../components/SkeletonList';
import type { ProductSearch, SearchParams } from '../../../../hooks/useProductSearch';
import { useSettled } from '../../../../hooks/useSettled';
import { useSelection } from '../../../../navigation/pane';
import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';

/** A browser takes any scrolling for a drag, and would blur the search box. */
const keyboardDismissMode = Platform.OS === 'web' ? 'none' : 'on-drag';

const PAUSE_MS = 600;
/** In points, with the gap below it. */
const LOWEST_ROW = 120;

interface ResultListProps {
  ref: RefObject<FlatList<FoundItem> | null>;
  search: ProductSearch;
  /** The row that the arrow keys are on. */
  activeId: string | undefined;
  header: ReactElement | null;
  onOpen: (item: FoundItem) => void;
  onAdd: () => void;
}

export function ResultList({
  ref,
  search: { query, results, failure },
  activeId,
  header,
  ...handlers
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const openId = useSelection().id;
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity });
  const onlySimilar = results?.firstSimilar === 0 && results.rows.length > 0;

  // The next keystroke is about to replace new results, so only those in view are drawn at first.
  const shownParams = results?.params;
  const [scrolled, setScrolled] = useState<SearchParams>();
  const paused = useSettled(shownParams, PAUSE_MS);
  const whole = paused || scrolled === shownParams || activeId !== undefined;
  const drawn = whole ? Infinity : Math.ceil(height / LOWEST_ROW) + 1;
  const data = useMemo(
    () => results && { pages: [{ items: results.rows.slice(0, drawn) }] },
    [results, drawn],
  );

  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ref, shownParams]);

  return (
    <View className="flex-1" onLayout={event => setSize(event.nativeEvent.layout)}>
      {results && failure !== undefined && (
        <Notice tone="warning" className="mx-4 mb-2">
          {t('search.offline')}
        </Notice>
      )}
      <PagedList
        ref={ref}
        query={{ ...query, currentData: data, hasNextPage: whole && query.hasNextPage }}
        skeleton={<SkeletonList withImage className="p-0" />}
        empty={results ? <NoMatch results={results} /> : <View />}
        ListHeaderComponent={onlySimilar ? <NoMatch results={results} /> : header}
        contentContainerClassName="grow px-4 pb-24"
        keyboardDismissMode={keyboardDismissMode}
        // By place and not by product, so that a new reply refills the cards instead of rebuilding them.
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={8}
        windowSize={7}
        // Android would take the focus from an input that it clips.
        removeClippedSubviews={false}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(shownParams)}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        renderItem={(item, index) => (
          <>
            {index === results?.firstSimilar && <SimilarHeading />}
            <ResultRow
              item={item}
              words={results?.words ?? ''}
              selected={item.id === (activeId ?? openId)}
              listWidth={width}
              {...handlers}
            />
          </>
        )}
      />
    </View>
  );
}
