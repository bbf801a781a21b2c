import { productSorts } from '@b2b/domain';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { ChoiceSheet } from '../../../../components/ChoiceSheet';
import { ResultCount } from '../../../../components/products/ResultCount';
import { sortChosen } from '../../../../features/search';
import type { SearchResults } from '../../../../hooks/useProductSearch';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';

const SortButton = memo((): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => state.search.sort);
  const [open, setOpen] = useState(false);
  const label = t(`search.sorts.${sort}`);
  return (
    <>
      <Button
        variant="quiet"
        compact
        icon="swap-vertical"
        label={label}
        aria-label={t('search.sortedBy', { sort: label })}
        onPress={() => setOpen(true)}
        className="max-w-[50%] gap-1"
      />
      <ChoiceSheet
        visible={open}
        label={t('search.sortBy')}
        options={productSorts.map(value => ({ value, label: t(`search.sorts.${value}`) }))}
        value={sort}
        onChange={chosen => dispatch(sortChosen(chosen))}
        onClose={() => setOpen(false)}
      />
    </>
  );
});

/** The count with any correction, and the sort. It keeps its height, so that the list never jumps. */
export const ResultsBar = memo(({ results }: { results: SearchResults }): ReactElement => {
  return (
    <View className="mb-1 min-h-11 flex-row items-center gap-2 pl-4 pr-2">
      <ResultCount results={results} />
      {results.reply.total > 0 && <SortButton />}
    </View>
  );
});
