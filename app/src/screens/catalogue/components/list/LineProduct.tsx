import type { FoundItem } from '@b2b/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { ProductImage } from '../../../../components/ProductImage';
import { StockBadge } from '../../../../components/products/badges';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../hooks/useFormat';
import { imageUrl } from '../../../../services/imageUrl';

interface LineProductProps {
  item: FoundItem;
  /** Makes it a candidate. */
  onChoose?: (item: FoundItem) => void;
}

export function LineProduct({ item, onChoose }: LineProductProps): ReactElement {
  const format = useFormat();
  const content = (
    <>
      <ProductImage uri={imageUrl(item.thumbnailUrl)} size={44} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className="max-w-full">
            {item.sku}
          </Text>
          <Text variant="caption" tone="accent" className="font-bold">
            {format.money(item.price)}
          </Text>
          <StockBadge state={item.stockState} />
        </View>
      </View>
    </>
  );
  if (!onChoose) return <View className="flex-row items-center gap-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onChoose(item)}
      className="flex-row items-center gap-3 rounded-xl border border-line p-2 active:opacity-70"
    >
      {content}
      <Icon name="radiobox-blank" tone="accent" />
    </Pressable>
  );
}
