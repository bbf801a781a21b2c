import type { FoundItem } from '@b2b/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { imageUrl } from '../../services/imageUrl';
import { dotted } from '../../utils/dotted';
import { Card } from '../Card';
import { ProductImage } from '../ProductImage';
import { Text } from '../Text';
import { ArchivedBadge, BoughtBadge, PriceSourceBadge, StockBadge } from './badges';
import { CategoryCaption } from './CategoryCaption';
import { Highlighted } from './Highlighted';

/** More than three lines hold, so that a very long name costs no more than a short one. */
const NAME_SHOWN = 200;
/** A wider corner leaves room for the price, stock and source alone. */
const ROOMY_UP_TO = 60;

interface ProductCardProps extends Pick<
  ComponentProps<typeof Card>,
  'onPress' | 'selected' | 'corner' | 'footer'
> {
  item: FoundItem;
  /** The query to highlight. */
  words?: string;
  cornerWidth?: number;
}

export function ProductCard({
  item,
  words = '',
  cornerWidth = 0,
  ...card
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const besideCorner = { marginRight: cornerWidth };
  const roomy = cornerWidth <= ROOMY_UP_TO;
  // A name such as "GZ1608D601TF" does not say what the thing is.
  const isPartNumber = /^\S+$/.test(item.name) && /\d/.test(item.name);
  const terms = [
    item.unit && `/ ${item.unit}`,
    roomy && item.packSize > 1 && t('product.packOf', { count: item.packSize }),
  ];
  return (
    <Card testID="product" className="gap-1.5" {...card}>
      <View className="flex-row gap-3">
        <ProductImage uri={imageUrl(item.thumbnailUrl)} size={60} />
        <View className="flex-1 gap-px">
          <Text variant="heading" numberOfLines={3}>
            <Highlighted text={item.name.slice(0, NAME_SHOWN)} words={words} />
          </Text>
          {isPartNumber && item.categoryId && (
            <CategoryCaption id={item.categoryId} words={words} />
          )}
          <Text variant="label" numberOfLines={1}>
            <Highlighted text={item.sku} words={words} />
            {item.brand && ' · '}
            <Highlighted text={item.brand} words={words} />
          </Text>
          <View className="flex-row items-baseline gap-1" style={besideCorner}>
            <Text variant="price" className="max-w-full">
              {format.money(item.price)}
            </Text>
            <Text variant="caption" numberOfLines={1} className="shrink">
              {dotted(...terms)}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5" style={besideCorner}>
        {item.archived && <ArchivedBadge />}
        <StockBadge state={item.stockState} />
        <PriceSourceBadge source={item.priceSource} />
        {item.bought && roomy && <BoughtBadge />}
      </View>
    </Card>
  );
}
