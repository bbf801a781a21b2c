import { mayAccept, type Quote, type Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { useCart } from '../../../hooks/useCart';
import { useErrorText } from '../../../hooks/useErrorText';
import { useOnline } from '../../../hooks/useOnline';
import { useOpen } from '../../../navigation/useOpen';
import { useAcceptQuoteMutation } from '../../../services/rfqApi';
import { dotted } from '../../../utils/dotted';
import { nameOf, useWording } from '../wording';
import { consequencesOf } from './consequences';
import { QuoteTotal } from './QuoteTotal';

interface AcceptSheetProps {
  rfq: Rfq;
  quote: Quote;
  onClose: () => void;
}

export function AcceptSheet({ rfq, quote, onClose }: AcceptSheetProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const member = useMember();
  const cart = useCart();
  const online = useOnline();
  const open = useOpen();
  const toast = useToast();
  const { errorText } = useErrorText();
  const [acceptQuote, { isLoading, error }] = useAcceptQuoteMutation();
  const isAgain = quote.state === 'accepted';
  const isGone = !mayAccept(rfq, quote, member.role);
  const { number } = quote;

  async function accept(): Promise<void> {
    const outcome = await acceptQuote({ params: { id: quote.id } });
    if (outcome.error) return;
    onClose();
    toast(t('quotes.accept.done', { number }));
    open.cart();
  }

  const problem = error ? errorText(error) : isGone && t('quotes.accept.gone', { number });
  return (
    <Sheet
      visible
      title={t(isAgain ? 'quotes.accept.againQuote' : 'quotes.accept.title', {
        quote: nameOf(quote),
      })}
      onClose={onClose}
      footer={
        <>
          {problem ? <Notice tone="bad">{problem}</Notice> : null}
          <Button
            label={t(isAgain ? 'quotes.accept.againConfirm' : 'quotes.accept.confirm')}
            busy={isLoading}
            disabled={isGone || !online}
            onPress={accept}
          />
        </>
      }
    >
      <View className="gap-1">
        <QuoteTotal {...{ rfq, quote }} />
        <Text variant="caption">
          {dotted(
            `${t('quotes.vat')} ${format.money(quote.vat)}`,
            `${t('quotes.totalWithVat')} ${format.money(quote.totalWithVat)}`,
          )}
        </Text>
      </View>
      {quote.note ? <Notice icon="note-text-outline">{quote.note}</Notice> : null}
      {!isGone &&
        consequencesOf(rfq, quote, member, cart, wording).map(({ icon, text, isWarning }) => (
          <View key={icon} className="flex-row gap-3">
            <Icon name={icon} size={20} tone={isWarning ? 'warning' : 'muted'} />
            <Text
              tone={isWarning ? 'warning' : 'ink'}
              className={`flex-1 ${isWarning ? 'font-semibold' : 'font-normal'}`}
            >
              {text}
            </Text>
          </View>
        ))}
    </Sheet>
  );
}
