import { type Cart, emptyCart } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FormScroll } from '../../components/FormScroll';
import { TotalsTable } from '../../components/orders/TotalsTable';
import { QueryView } from '../../components/QueryView';
import { useCart } from '../../hooks/useCart';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppSelector } from '../../hooks/useStore';
import { Screen } from '../../navigation/Screen';
import { useOpen } from '../../navigation/useOpen';
import { useGetCartQuery } from '../../services/cartApi';
import { useListAddressesQuery } from '../../services/companyApi';
import { CartLines } from './components/CartLines';
import { CartNotices } from './components/CartNotices';
import { Checkout } from './components/Checkout';
import { CartSummary, PlaceOrderButton } from './components/checkoutParts';
import { OrderDetailFields } from './components/OrderDetailFields';
import { useIsCramped } from './useIsCramped';
import { useTypedQuantities } from './useTypedQuantities';

/** Past this many lines a phone shows the order's details first, where they can still be found. */
const SHORT_CART = 15;

function EmptyCart({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const open = useOpen();
  const isUnanswered = useAppSelector(state => state.cart.unanswered !== null);
  return (
    <FormScroll footer={isUnanswered && <PlaceOrderButton />}>
      <CartNotices notices={cart.notices} />
      <EmptyState
        icon="cart-outline"
        title={t('cart.empty')}
        hint={t('cart.emptyHint')}
        actions={[{ label: t('cart.browse'), onPress: open.catalogue }]}
      />
    </FormScroll>
  );
}

function FilledCart({ cart }: { cart: Cart }): ReactElement {
  const wide = useIsWide();
  const typing = useTypedQuantities(cart);
  const isCramped = useIsCramped();
  const hasAddresses = Boolean(useListAddressesQuery().data?.items.length);
  const summary = <CartSummary cart={cart} />;
  const details = (
    <View className="gap-4">
      <OrderDetailFields />
      {isCramped && summary}
    </View>
  );
  const isShort = cart.lines.length <= SHORT_CART;
  return (
    <View className={`flex-1 ${wide ? 'flex-row' : 'flex-col'}`}>
      <CartLines
        cart={cart}
        typing={typing}
        above={!wide && !isShort && details}
        below={!wide && isShort && details}
      />
      <View className={`border-line bg-card ${wide ? 'w-[360px] border-l' : 'w-full border-l-0'}`}>
        {wide && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-4">
            {details}
          </ScrollView>
        )}
        <View className="gap-2 border-t border-line px-4 py-3">
          {isCramped ? <TotalsTable totals={cart} rows={['total']} /> : summary}
          <PlaceOrderButton disabled={typing.flawed.length > 0 || !hasAddresses} />
        </View>
      </View>
    </View>
  );
}

export function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetCartQuery();
  const cart = useCart();
  // The form starts afresh with each order.
  const [lastOrderId, setLastOrderId] = useState<string>();
  return (
    <Screen title={t('shell.tabs.cart')}>
      <Checkout key={lastOrderId} cart={cart ?? emptyCart} onPlaced={setLastOrderId}>
        <QueryView query={{ ...query, currentData: cart }}>
          {shown =>
            shown.lines.length > 0 ? <FilledCart cart={shown} /> : <EmptyCart cart={shown} />
          }
        </QueryView>
      </Checkout>
    </Screen>
  );
}
