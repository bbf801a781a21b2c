import { lineTotalOf, sumMoney } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { useToast } from '../../../../context/ToastContext';
import {
  isReady,
  linesRemoved,
  type ListLine,
  orderableQtyOf,
  qtyProblemOf,
} from '../../../../features/pastedList';
import type { AskedLine } from '../../../../features/rfqDraft';
import { useIsCartSyncing } from '../../../../hooks/useCart';
import { useErrorText } from '../../../../hooks/useErrorText';
import { useFormat } from '../../../../hooks/useFormat';
import { useIdempotencyKey } from '../../../../hooks/useIdempotencyKey';
import { useOnline } from '../../../../hooks/useOnline';
import { useRequestQuote } from '../../../../hooks/useRequestQuote';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useOpen } from '../../../../navigation/useOpen';
import { fieldProblemsOf } from '../../../../services/apiError';
import { useAddCartLinesMutation } from '../../../../services/cartApi';
import { freeTextOf } from '../../lineText';

function toAsked(line: ListLine): AskedLine {
  const { product } = line;
  const qty = orderableQtyOf(line);
  return product ? { product, qty } : { freeText: freeTextOf(line), qty };
}

/** Sends the lines that can go, and takes only those off the list. */
export function ListActions({ lines }: { lines: ListLine[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { errorText } = useErrorText();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const open = useOpen();
  const online = useOnline();
  const requestQuote = useRequestQuote();
  const sendOnce = useIdempotencyKey();
  const [addCartLines, { isLoading }] = useAddCartLinesMutation();
  const isSyncing = useIsCartSyncing();

  const ready = lines.filter(isReady);
  const quotable = lines.filter(line => qtyProblemOf(line) === null);
  const behind = lines.length - ready.length;
  const subtotal = sumMoney(ready.map(line => lineTotalOf(line.qty, line.product.price)));
  const takeOff = (sent: ListLine[]): void =>
    void dispatch(linesRemoved(sent.map(line => line.number)));

  async function addToCart(): Promise<void> {
    const body = { lines: ready.map(({ product, qty }) => ({ productId: product.id, qty })) };
    try {
      await sendOnce(addCartLines, { body });
    } catch (thrown) {
      const refused = ready[Number(fieldProblemsOf(thrown)[0]?.path.split('.')[1])];
      const line = refused ? `${t('pastedList.line', { number: refused.number })}: ` : '';
      return toast(line + errorText(thrown), { tone: 'bad' });
    }
    takeOff(ready);
    toast(t('pastedList.added', { count: ready.length }));
    if (behind === 0) open.cart();
  }

  function askForQuote(): void {
    takeOff(quotable);
    requestQuote(quotable.map(toAsked));
  }

  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{t('search.subtotal', { count: ready.length })}</Text>
        <Text variant="price">{format.money(subtotal)}</Text>
      </View>
      {behind > 0 && (
        <Text role="status" variant="caption">
          {t('pastedList.staysBehind', { count: behind })}
          {quotable.length > ready.length && ` ${t('pastedList.asFreeText')}`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('pastedList.addToCart', { count: ready.length })}
          busy={isLoading || isSyncing}
          disabled={ready.length === 0 || !online}
          onPress={addToCart}
          className="grow px-3"
        />
        <Button
          variant="outlined"
          label={t('pastedList.requestQuote', { count: quotable.length })}
          disabled={quotable.length === 0 || isLoading}
          onPress={askForQuote}
          className="grow px-3"
        />
      </View>
    </>
  );
}
