import { type Order, type OrderAction, orderActionsFor, orderTransitions } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useMember } from '../../../context/MemberContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOnline } from '../../../hooks/useOnline';
import { useAdvanceOrderMutation, useApproveOrderMutation } from '../../../services/orderApi';
import { useReorder } from '../useReorder';
import { EndOrderSheet, ShipSheet } from './stepSheets';

const endsOrder = (action?: OrderAction): action is 'reject' | 'cancel' =>
  action === 'reject' || action === 'cancel';

/** What this member may do with the order now, pinned below it. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();
  const online = useOnline();
  const attempt = useAttempt();
  const reorder = useReorder(order);
  const [approve, approving] = useApproveOrderMutation();
  const [advance, advancing] = useAdvanceOrderMutation();
  const [asked, setAsked] = useState<OrderAction>();

  const actions = orderActionsFor(order.state, role);
  const mayReorder = role !== 'staff' && !actions.includes('approve');
  const close = (): void => setAsked(undefined);

  async function take(action: OrderAction): Promise<void> {
    if (endsOrder(action) || action === 'ship') return setAsked(action);
    const params = { id: order.id };
    await (
      action === 'approve'
        ? approve({ params, body: {} })
        : advance({ params, body: { state: orderTransitions[action].to } })
    ).unwrap();
  }

  return (
    <>
      {(actions.length > 0 || mayReorder) && (
        <View className="border-t border-line bg-card">
          <View className="w-full max-w-[680px] flex-row-reverse flex-wrap gap-2 self-center px-4 py-3">
            {mayReorder && (
              <Button
                icon="repeat"
                label={t('orders.reorder')}
                disabled={!online}
                className="grow"
                {...reorder}
              />
            )}
            {actions.map(action => (
              <Button
                key={action}
                label={t(`orders.actions.${action}`)}
                variant={endsOrder(action) ? 'outlined' : 'filled'}
                danger={endsOrder(action)}
                compact={endsOrder(action)}
                busy={!endsOrder(action) && (approving.isLoading || advancing.isLoading)}
                disabled={!online}
                onPress={() => attempt(() => take(action))}
                className="grow"
              />
            ))}
          </View>
        </View>
      )}
      {endsOrder(asked) && <EndOrderSheet order={order} action={asked} onClose={close} />}
      {asked === 'ship' && <ShipSheet order={order} onClose={close} />}
    </>
  );
}
