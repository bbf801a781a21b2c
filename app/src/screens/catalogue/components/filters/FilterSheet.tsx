import type { SearchReply } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { filtersCleared, hasFilters } from '../../../../features/search';
import { useOnline } from '../../../../hooks/useOnline';
import type { SearchParams } from '../../../../hooks/useProductSearch';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { BrandFilter } from './BrandFilter';
import { CategoryFilter } from './CategoryFilter';

export type Facet = 'category' | 'brand';

interface FilterSheetProps {
  /** The one whose chip was pressed stands on top. */
  first: Facet;
  params: SearchParams;
  reply: SearchReply | undefined;
  onClose: () => void;
}

/** Every choice applies at once, so the counts and the button show what it leads to. */
export function FilterSheet({ first, params, reply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const filtered = useAppSelector(state => hasFilters(state.search.filters));
  const clear = { label: t('filters.clear'), onPress: () => dispatch(filtersCleared()) };
  const sections = [
    <CategoryFilter key="category" facet={reply?.facets.categories ?? []} />,
    <BrandFilter key="brand" facet={reply?.facets.brands ?? []} params={params} />,
  ];
  return (
    <Sheet
      visible
      tall
      title={t('filters.title')}
      action={filtered ? clear : undefined}
      onClose={onClose}
      footer={
        <Button label={t('filters.showResults', { count: reply?.total ?? 0 })} onPress={onClose} />
      }
    >
      {!online && <Notice tone="warning">{t('filters.offline')}</Notice>}
      {first === 'category' ? sections : sections.reverse()}
    </Sheet>
  );
}
