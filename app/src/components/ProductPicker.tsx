import { type FoundItem, limits } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const keys = useSearchKeys({ text, onChangeText: setText, rows, onChoose: onPick });
  const typed = text.trim();

  function content(): ReactElement {
    if (failure) return <LoadFailure error={failure} onRetry={query.refetch} />;
    if (!results) return <SkeletonList withImage rows={4} className="p-0" />;
    if (rows.length === 0) return <EmptyState icon="magnify-close" title={t('search.noMatch')} />;
    const unseen = results.reply.total - results.firstSimilar;
    return (
      <View className="gap-2.5">
        <ResultCount results={results} />
        {rows.map((item, index) => (
          <View key={item.id}>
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
      header={
        <SearchBox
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
