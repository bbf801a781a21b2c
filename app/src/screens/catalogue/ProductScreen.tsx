import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure, StaleNotice } from '../../components/QueryView';
import { SkeletonList } from '../../components/SkeletonList';
import { useAppStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { isRefusal } from '../../services/apiError';
import { useGetProductQuery } from '../../services/productApi';
import { ProductDetail } from './components/product/ProductDetail';
import { selectSavedRow } from './savedRow';

/** Opens at once with what the product's row knows, which is also all there may be offline. */
export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const store = useAppStore();
  const row = useMemo(() => selectSavedRow(store.getState(), id), [store, id]);
  const query = useGetProductQuery({ params: { id } }, { refetchOnMountOrArgChange: true });
  const failure = query.isFetching ? undefined : query.error;
  const item = isRefusal(failure) ? undefined : (query.currentData ?? row);

  function content(): ReactNode {
    if (!item && failure) return <LoadFailure error={failure} onRetry={query.refetch} />;
    if (!item) return <SkeletonList withImage rows={2} />;
    return (
      <>
        <StaleNotice error={failure} onRetry={query.refetch} />
        <ProductDetail key={id} item={item} product={query.currentData} />
      </>
    );
  }

  return <Screen title={item?.sku ?? t('product.title')}>{content()}</Screen>;
}
