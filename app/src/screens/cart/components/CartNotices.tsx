import type { Cart } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { droppedEditsSeen } from '../../../features/cart';
import { useErrorText } from '../../../hooks/useErrorText';
import { useOnline } from '../../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useDismissCartNoticesMutation } from '../../../services/cartApi';

/** Says why the cart is not as its owner left it. */
export function CartNotices({ notices }: Pick<Cart, 'notices'>): ReactElement {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const dropped = useAppSelector(state => state.cart.dropped);
  const hasQueuedEdits = useAppSelector(state => state.cart.edits.length > 0);
  const [dismiss, { isLoading }] = useDismissCartNoticesMutation();
  const close = { icon: 'close', label: t('kit.dismiss') } as const;
  const reasons = dropped.map(
    ({ name, refusal }) => `${name}: ${refusal ? errorText(refusal) : t('cart.lineGone')}`,
  );
  return (
    <>
      {notices.length > 0 && (
        <Notice
          tone="warning"
          trailing={
            <IconButton {...close} busy={isLoading} disabled={!online} onPress={() => dismiss()} />
          }
        >
          {notices
            .map(({ kind, rfqNumber }) => t(`cart.notices.${kind}`, { rfqNumber }))
            .join('\n')}
        </Notice>
      )}
      {dropped.length > 0 && (
        <Notice
          tone="warning"
          title={t('cart.dropped', { count: dropped.length })}
          trailing={<IconButton {...close} onPress={() => dispatch(droppedEditsSeen())} />}
        >
          {reasons.join('\n')}
        </Notice>
      )}
      {hasQueuedEdits && !online && <Notice icon="sync">{t('cart.keptOffline')}</Notice>}
    </>
  );
}
