import type { OrderLine, OrderState } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tones';
import { Badge } from '../Badge';

export const stateTones: Record<OrderState, Tone> = {
  pending_approval: 'warning',
  rejected: 'bad',
  submitted: 'accent',
  confirmed: 'accent',
  shipped: 'good',
  delivered: 'good',
  cancelled: 'neutral',
};

export function StateBadge({ state }: { state: OrderState }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={stateTones[state]} label={t(`common.orderStates.${state}`)} />;
}

export function BackorderBadge({ line }: { line: OrderLine }): ReactElement | null {
  const { t } = useTranslation();
  if (!line.backorder) return null;
  const label = t('orders.backorder', { qty: line.backorderQty });
  return <Badge tone="warning" icon="clock-outline" label={label} />;
}
