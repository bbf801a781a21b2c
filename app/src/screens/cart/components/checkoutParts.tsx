import { type Cart, compareMoney } from '@b2b/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { TotalsTable } from '../../../components/orders/TotalsTable';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import type { OrderDetails } from '../../../features/cart';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useIsCartSyncing } from '../../../hooks/useCart';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { useListAddressesQuery } from '../../../services/companyApi';

export function ApprovalHint({ cart }: { cart: Cart }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderLimit } = useMember();
  if (!cart.needsApproval) return null;
  return (
    <View role="status" className="flex-row items-center gap-2 rounded-xl bg-warning-tint p-2">
      <Icon name="account-check-outline" size={18} tone="warning" />
      <Text variant="caption" tone="ink" className="flex-1">
        {orderLimit && compareMoney(orderLimit, '0') > 0
          ? t('cart.needsApproval', { limit: format.money(orderLimit) })
          : t('cart.alwaysNeedsApproval')}
      </Text>
    </View>
  );
}

/** Waits for queued edits, since only the server's own cart has a fingerprint to order with. */
export function PlaceOrderButton({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isSyncing = useIsCartSyncing();
  const isRetry = useAppSelector(({ cart }) => cart.unanswered !== null && !cart.isPlacing);
  return (
    <>
      {isRetry && <Notice tone="warning">{t('cart.unanswered')}</Notice>}
      <SubmitButton
        label={t(isRetry ? 'common.retry' : 'cart.placeOrder')}
        disabled={disabled || isSyncing}
      />
    </>
  );
}

export function CartSummary({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const { addressId } = useFormikContext<OrderDetails>().values;
  const addresses = useListAddressesQuery().data?.items ?? [];
  // Where there is a choice, it is repeated by the button: its field may be out of view.
  const chosen = addresses.length > 1 && addresses.find(({ id }) => id === addressId);
  return (
    <View className="gap-2">
      <TotalsTable totals={cart} />
      {chosen && (
        <Text variant="caption" numberOfLines={1}>
          {t('cart.deliverTo', { label: chosen.label })}
        </Text>
      )}
      <ApprovalHint cart={cart} />
    </View>
  );
}
