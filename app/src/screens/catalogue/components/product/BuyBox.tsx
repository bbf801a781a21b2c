import {
  backordersOf,
  largestQuantity,
  lineTotalOf,
  type Problem,
  quantityProblem,
  roundUpToPack,
} from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Stepper } from '../../../../components/Stepper';
import { Text } from '../../../../components/Text';
import { useCartQty, useSetCartQty } from '../../../../hooks/useCart';
import { useErrorText } from '../../../../hooks/useErrorText';
import { useFormat } from '../../../../hooks/useFormat';
import { useRequestQuote } from '../../../../hooks/useRequestQuote';
import { useOpen } from '../../../../navigation/useOpen';
import { QuantityProblem } from '../QuantityProblem';
import type { ProductViewProps } from './ProductViewProps';

/** The quantity, what it costs, and the two things to do with it. */
export function BuyBox({ item, product }: ProductViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { problemText } = useErrorText();
  const open = useOpen();
  const requestQuote = useRequestQuote();
  const setCartQty = useSetCartQty();
  const inCart = useCartQty(item.id);
  const { packSize, unit } = item;
  const [qty, setQty] = useState(packSize);

  const room = largestQuantity(packSize) - inCart;
  const ownProblem = quantityProblem(qty, packSize);
  const overflow: Problem | null = qty > room ? { kind: 'too_large', limit: room } : null;
  const problem = room > 0 ? (ownProblem ?? overflow) : ownProblem;
  const stockQty = product?.stockQty ?? (item.stockState === 'out' ? 0 : Infinity);
  const [backorder] = backordersOf([{ productId: item.id, qty, stockQty: stockQty - inCart }]);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Stepper
          live
          label={t('product.quantity')}
          value={qty}
          step={packSize}
          max={largestQuantity(packSize)}
          invalid={problem !== null}
          onChange={setQty}
        />
        <View>
          {!problem && (
            <Text variant="caption">
              {packSize > 1
                ? t('product.packs', { count: qty / packSize })
                : `${format.integer(qty)} × ${format.money(item.price)}`}
              <Text tone="ink" className="font-bold">
                {` = ${format.money(lineTotalOf(qty, item.price))}`}
              </Text>
            </Text>
          )}
          {packSize > 1 && (
            <Text variant="caption">{t('product.soldInPacks', { count: packSize })}</Text>
          )}
        </View>
      </View>
      {problem && (
        <QuantityProblem
          message={problemText(problem)}
          mended={Math.min(roundUpToPack(qty, packSize), room > 0 ? room : Infinity)}
          onMend={setQty}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('product.addToCart')}
          disabled={problem !== null || overflow !== null}
          onPress={() => setCartQty(item, inCart + qty)}
          className="grow"
        />
        <Button
          variant="outlined"
          label={t('product.requestQuote')}
          disabled={ownProblem !== null}
          onPress={() => requestQuote([{ product: item, qty }])}
          className="grow"
        />
      </View>
      {inCart > 0 && (
        <Notice tone="good" action={{ label: t('product.viewCart'), onPress: open.cart }}>
          {t('product.inCart', { amount: format.quantity(inCart, unit) })}
        </Notice>
      )}
      {!problem && backorder > 0 && (
        <Notice tone="warning">
          {t('product.backorder', { amount: format.quantity(backorder, unit) })}
        </Notice>
      )}
    </View>
  );
}
