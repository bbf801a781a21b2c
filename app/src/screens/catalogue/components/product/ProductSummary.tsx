import { compareMoney } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import {
  ArchivedBadge,
  PriceSourceBadge,
  StockBadge,
} from '../../../../components/products/badges';
import { Text } from '../../../../components/Text';
import { browsed, type Filters } from '../../../../features/search';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useAppDispatch } from '../../../../hooks/useStore';
import { dotted } from '../../../../utils/dotted';
import type { ProductViewProps } from './ProductViewProps';

/** A long name is set smaller and cut off, so that the price stays near. */
export const isLongName = (name: string): boolean => name.length > 70;

/** Each category leads back to the list, which then shows all that is in it. */
function CategoryPath({ path }: { path: NonNullable<Filters['category']>[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const wide = useIsWide();
  return (
    <View className="-my-3 min-h-11 flex-row items-center gap-x-0.5">
      {path.map((category, index) => (
        <Fragment key={category.id}>
          {index > 0 && <Icon name="chevron-right" size={14} />}
          <Pressable
            role="button"
            aria-label={t('product.browse', { name: category.name })}
            className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
            onPress={() => {
              dispatch(browsed({ category }));
              if (!wide) navigation.navigate('Catalogue');
            }}
          >
            <Text variant="label" tone="accent" numberOfLines={1}>
              {category.name}
            </Text>
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}

export function ProductSummary({ item, product }: ProductViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const listPrice = product && compareMoney(item.price, product.listPrice) < 0 && product.listPrice;
  const hasPath = product ? product.categoryPath.length > 0 : item.categoryId !== null;
  return (
    <View className="gap-2">
      {hasPath && <CategoryPath path={product?.categoryPath ?? []} />}
      <Text
        selectable
        role="heading"
        aria-level={2}
        variant={isLongName(item.name) ? 'heading' : 'display'}
        numberOfLines={isLongName(item.name) ? 4 : undefined}
      >
        {item.name}
      </Text>
      <Text variant="label">{dotted(item.sku, item.brand)}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="display" tone="accent" className="text-[30px] leading-[38px]">
          {format.money(item.price)}
        </Text>
        <Text variant="caption">
          {item.unit && `/ ${item.unit} `}
          {t('product.exclVat')}
        </Text>
        <PriceSourceBadge source={item.priceSource} />
        {listPrice && (
          <Text
            variant="caption"
            aria-label={t('product.insteadOf', { price: format.money(listPrice) })}
            className="line-through"
          >
            {format.money(listPrice)}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {item.archived && <ArchivedBadge />}
        <StockBadge state={item.stockState} />
        {product && (
          <Text variant="caption">
            {t('product.available', { amount: format.quantity(product.stockQty, item.unit) })}
          </Text>
        )}
      </View>
    </View>
  );
}
