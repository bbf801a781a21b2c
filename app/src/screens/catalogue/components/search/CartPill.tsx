import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { useCart } from '../../../../hooks/useCart';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpen } from '../../../../navigation/useOpen';
import { shadows } from '../../../../theme/shadows';

/** In a lower window, as on a phone on its side, the pill would cover the results. */
const LOWEST_WINDOW = 500;

export const CartPill = memo((): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const cart = useCart();
  const { height } = useWindowDimensions();
  if (!cart?.lines.length || height < LOWEST_WINDOW) return null;
  return (
    <View
      testID="cart-pill"
      style={shadows.floating}
      className="absolute inset-x-4 bottom-2.5 flex-row items-center gap-2 rounded-[28px] border border-line bg-card py-2 pl-5 pr-2.5"
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {t('search.subtotal', { count: cart.lines.length })}
        </Text>
        <Text variant="title">{format.money(cart.subtotal)}</Text>
      </View>
      <Button
        compact
        icon="chevron-right"
        label={t('shell.tabs.cart')}
        aria-label={t('search.openCart')}
        onPress={open.cart}
        className="flex-row-reverse gap-1 rounded-[20px] pl-4"
      />
    </View>
  );
});
