import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Facts } from '../../../../components/Facts';
import { FormScroll } from '../../../../components/FormScroll';
import { KeyValueTable } from '../../../../components/KeyValueTable';
import { Notice } from '../../../../components/Notice';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { useMember } from '../../../../context/MemberContext';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useOnline } from '../../../../hooks/useOnline';
import { ProductAdminActions } from '../../../catalogueAdmin/components/ProductAdminActions';
import { BuyBox } from './BuyBox';
import { Gallery } from './Gallery';
import { isLongName, ProductSummary } from './ProductSummary';
import type { ProductViewProps } from './ProductViewProps';

/** From this width of its pane, the gallery stands beside the summary. */
const TWO_COLUMNS_FROM = 600;

export function ProductDetail({ item, product }: ProductViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const isStaff = useMember().role === 'staff';
  const wide = useIsWide();
  const [width, setWidth] = useState<number>();
  const twoColumns = width === undefined ? wide : width >= TWO_COLUMNS_FROM;
  const images = product?.imageUrls ?? (item.thumbnailUrl ? [item.thumbnailUrl] : []);
  const terms = [
    { label: t('product.sku'), value: item.sku },
    { label: t('product.brand'), value: item.brand },
    { label: t('product.unit'), value: item.unit },
    { label: t('product.packSize'), value: format.integer(item.packSize) },
    { label: t('product.vat'), value: format.percent(item.vatRate) },
    { label: t('product.fullName'), value: isLongName(item.name) ? item.name : '' },
  ];

  return (
    <View className="flex-1" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <FormScroll className={twoColumns ? 'max-w-[960px] px-6 pt-5' : undefined}>
        <View className={twoColumns ? 'flex-row items-start gap-6' : 'gap-3'}>
          <View className={twoColumns ? 'w-[38%]' : undefined}>
            <Gallery paths={images} square={twoColumns} />
          </View>
          <View className={twoColumns ? 'flex-1 gap-3' : 'gap-3'}>
            <ProductSummary item={item} product={product} />
            {isStaff ? (
              product && <ProductAdminActions product={product} />
            ) : (
              <BuyBox item={item} product={product} />
            )}
          </View>
        </View>
        {!product && !online && (
          <Notice icon="cloud-off-outline">{t('product.restOffline')}</Notice>
        )}
        {product?.description ? (
          <>
            <SectionTitle title={t('product.description')} className="mt-2" />
            <Text selectable>{product.description}</Text>
          </>
        ) : null}
        {product?.specRows.length ? (
          <>
            <SectionTitle title={t('product.specifications')} className="mt-2" />
            <KeyValueTable
              rows={product.specRows.map(({ name, value }) => ({ label: name, value }))}
            />
          </>
        ) : null}
        <SectionTitle title={t('product.ordering')} className="mt-2" />
        <Facts rows={terms} />
      </FormScroll>
    </View>
  );
}
