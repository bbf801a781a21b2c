import type { Order } from '@b2b/domain';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useIsCartSyncing } from '../../hooks/useCart';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useOpen } from '../../navigation/useOpen';
import { useReorderMutation } from '../../services/orderApi';
import { shortened } from '../../utils/shortened';

const NAMES_SHOWN = 3;

function firstOf(names: string[]): string {
  return [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])].join(', ');
}

/** Copies an order's available lines to the cart, and says what was left out or rounded. */
export function useReorder(order: Order): { onPress: () => void; busy: boolean } {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  const open = useOpen();
  const sendOnce = useIdempotencyKey();
  const [reorder, { isLoading }] = useReorderMutation();
  const isSyncing = useIsCartSyncing();

  async function send(): Promise<void> {
    const { skipped, adjusted } = await sendOnce(reorder, { params: { id: order.id } });
    const remarks: string[] = [];
    if (skipped.length > 0) {
      const names = firstOf(skipped.map(line => shortened(line.name)));
      remarks.push(t('orders.unavailable', { count: skipped.length, names }));
    }
    if (adjusted.length > 0) {
      const names = firstOf(
        adjusted.map(({ name, qty }) => t('orders.adjustedLine', { name: shortened(name), qty })),
      );
      remarks.push(t('orders.adjusted', { names }));
    }
    if (remarks.length > 0) toast(remarks.join(' '), { tone: 'warning' });
    else toast(t('orders.reordered'));
    if (skipped.length < order.lineCount) open.cart();
  }

  return { busy: isLoading || isSyncing, onPress: () => void attempt(send) };
}
