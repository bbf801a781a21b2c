import { type FoundItem, limits } from '@b2b/domain';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, type TextInput, View } from 'react-native';
import { useProductSearch } from '../hooks/useProductSearch';
import { useSearchKeys } from '../hooks/useSearchKeys';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProductCard } from './products/ProductCard';
import { ResultCount } from './products/ResultCount';
import { SimilarHeading } from './products/SimilarHeading';
import { LoadFailure } from './QueryView';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { SkeletonList } from './SkeletonList';
import { Text } from './Text';

interface ProductPickerProps {
  visible: boolean;
  title: string;
  /** The caller closes the sheet, or leaves it open for the next product. */
  onPick: (item: FoundItem) => void;
  onClose: () => void;
  /** Offers the typed text itself, for something that the catalogue lacks. */
  onFreeText?: (text: string) => void;
  initialText?: string;
}

const firstRows = { pageSize: 12 };
/** In points: how much stays in view above the row that an arrow key marks. */
const ABOVE_MARKED = 60;

function OpenPicker({
  onPick,
  onFreeText,
  initialText = '',
  ...sheet
}: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { query, results, failure, slow } = useProductSearch(text, firstRows);
  const rows = results?.rows ?? [];
  const keys = useSearchKeys({ text, onChangeText: setText, rows, onChoose: onPick, onMove });
  const typed = text.trim();
  const box = useRef<TextInput>(null);
  const body = useRef<ScrollView>(null);
  const list = useRef<View>(null);
  const rowViews = useRef<(View | null)[]>([]);

  function onMove(index: number): void {
    if (!list.current) return;
    rowViews.current[index]?.measureLayout(list.current, (_, top) =>
      body.current?.scrollTo({ y: Math.max(0, top - ABOVE_MARKED), animated: false }),
    );
  }

  function content(): ReactElement {
    if (failure) return <LoadFailure error={failure} onRetry={query.refetch} />;
    if (!results) return <SkeletonList withImage rows={4} className="p-0" />;
    if (rows.length === 0) return <EmptyState icon="magnify-close" title={t('search.noMatch')} />;
    const unseen = results.reply.total - results.firstSimilar;
    return (
      <View ref={list} className="gap-2.5">
        <ResultCount results={results} />
        {rows.map((item, index) => (
          <View key={item.id} ref={view => void (rowViews.current[index] = view)}>
            {index === results.firstSimilar && <SimilarHeading />}
            <ProductCard
              item={item}
              words={results.words}
              selected={item.id === keys.activeId}
              onPress={() => onPick(item)}
            />
          </View>
        ))}
        {unseen > 0 && <Text tone="muted">{t('search.narrowDown', { count: unseen })}</Text>}
      </View>
    );
  }

  return (
    <Sheet
      {...sheet}
      tall
      bodyRef={body}
      // A sheet below this one takes the first focus back.
      onOpened={() => box.current?.focus()}
      header={
        <SearchBox
          ref={box}
          autoFocus
          busy={slow}
          placeholder={t('search.placeholder')}
          maxLength={limits.queryLength}
          {...keys.boxProps}
        />
      }
      footer={
        onFreeText &&
        typed !== '' && (
          <Button
            variant="quiet"
            icon="text-box-plus-outline"
            label={t('search.asFreeText', { typed })}
            onPress={() => onFreeText(typed)}
          />
        )
      }
    >
      {content()}
    </Sheet>
  );
}

/** A sheet that finds one product through the catalogue's search. */
export function ProductPicker(props: ProductPickerProps): ReactElement | null {
  return props.visible ? <OpenPicker {...props} /> : null;
}
