import type { Cart, CartLine, QuoteReference } from '@b2b/domain';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmRequest } from '../../../components/ConfirmRequest';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { rowsOf } from '../../../components/orders/lineRows';
import { QuoteHeading } from '../../../components/orders/QuoteHeading';
import { SpacedList } from '../../../components/SpacedList';
import { SectionTitle } from '../../../components/SectionTitle';
import { useOnline } from '../../../hooks/useOnline';
import { useRequestQuote } from '../../../hooks/useRequestQuote';
import { useRemoveCartQuoteMutation } from '../../../services/cartApi';
import { isEditable, type TypedQuantities } from '../useTypedQuantities';
import { CartLineCard } from './CartLineCard';
import { CartNotices } from './CartNotices';

function RemoveQuoteButton({ quote }: { quote: QuoteReference }): ReactElement {
  const { t } = useTranslation();
  const [removeQuote] = useRemoveCartQuoteMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="accent"
        label={t('cart.removeQuote')}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmRequest
          title={t('cart.removeQuoteQuestion', { quote: quote.number })}
          message={t('cart.removeQuoteHint')}
          confirmLabel={t('cart.remove')}
          send={() => removeQuote({ params: { quoteId: quote.id } }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function RequestQuoteButton({ lines }: { lines: CartLine[] }): ReactElement | null {
  const { t } = useTranslation();
  const requestQuote = useRequestQuote();
  const quotable = lines.filter(isEditable).filter(line => !line.archived);
  if (quotable.length === 0) return null;
  const ask = (): void =>
    requestQuote(
      quotable.map(line => ({ product: { ...line, id: line.productId }, qty: line.qty })),
    );
  return <Button variant="quiet" compact label={t('cart.requestQuote')} onPress={ask} />;
}

interface CartLinesProps {
  cart: Cart;
  typing: TypedQuantities;
  above: ReactNode;
  below: ReactNode;
}

export function CartLines({ cart, typing, above, below }: CartLinesProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => rowsOf(cart), [cart]);
  const { flawed } = typing;
  // In a long cart, the lines to correct would otherwise have to be hunted for.
  const [showsFlawed, setShowsFlawed] = useState(false);
  if (showsFlawed && flawed.length === 0) setShowsFlawed(false);
  const filter = {
    label: t(showsFlawed ? 'cart.showAll' : 'cart.showFlawed'),
    onPress: () => setShowsFlawed(!showsFlawed),
  };

  return (
    <View className="flex-1">
      <SpacedList
        data={showsFlawed ? rowsOf({ lines: flawed, quotes: [] }) : rows}
        extraData={typing}
        windowSize={7}
        // Android would take the focus from an input that it clips.
        removeClippedSubviews={false}
        contentContainerClassName="p-4"
        ListHeaderComponent={
          <View className="gap-3">
            <CartNotices notices={cart.notices} />
            {above}
            <SectionTitle
              title={t('orders.lines', { count: cart.lines.length })}
              trailing={<RequestQuoteButton lines={cart.lines} />}
            />
          </View>
        }
        renderItem={({ item }) =>
          'quote' in item ? (
            <QuoteHeading quote={item.quote} trailing={<RemoveQuoteButton quote={item.quote} />} />
          ) : (
            <CartLineCard line={item.line} qty={typing.qtyOf(item.line)} onType={typing.type} />
          )
        }
        ListFooterComponent={<View className="pt-2">{below}</View>}
      />
      {flawed.length > 0 && (
        <Notice tone="warning" action={filter} className="mx-4 my-2">
          {t('cart.flawed', { count: flawed.length })}
        </Notice>
      )}
    </View>
  );
}
