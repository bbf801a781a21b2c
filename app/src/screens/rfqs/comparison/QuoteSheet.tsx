import { limits, type Quote, type Rfq, takesQuotes } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { useWithdrawQuoteMutation } from '../../../services/rfqApi';
import { closeInTurn } from '../../../utils/closeInTurn';
import { dotted } from '../../../utils/dotted';
import { ReasonSheet } from '../components/ReasonSheet';
import { nameOf, useWording } from '../wording';
import { figuresOf, type FigureValue } from './figures';
import { QuoteTotal } from './QuoteTotal';

function spelledOut({ text, tone, detail, marks = [] }: FigureValue): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text selectable tone={tone} className="shrink">
          {text}
        </Text>
        {marks.map(mark => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
}

interface QuoteSheetProps {
  rfq: Rfq;
  quote: Quote;
  onClose: () => void;
}

/** Every figure of one quote, and for staff what can be done with it. */
export function QuoteSheet({ rfq, quote, onClose }: QuoteSheetProps): ReactElement {
  const wording = useWording();
  const { t, format, isStaff } = wording;
  const navigation = useNavigation();
  const online = useOnline();
  const [withdrawQuote] = useWithdrawQuoteMutation();
  const [withdrawing, setWithdrawing] = useState(false);
  const stopWithdrawing = (): void => setWithdrawing(false);
  const isOffered = quote.state === 'offered';
  const hasRoom = rfq.quotes.length < limits.quotesPerRfq;

  function startFrom(use: 'revises' | 'alternativeTo'): void {
    onClose();
    navigation.navigate('NewQuote', { id: rfq.id, [use]: quote.id });
  }

  const actions = isStaff && takesQuotes(rfq.state) && (hasRoom || isOffered) && (
    <View className="flex-row flex-wrap gap-2">
      {hasRoom && isOffered && (
        <Button
          className="w-full"
          label={t('quotes.revise')}
          onPress={() => startFrom('revises')}
        />
      )}
      {hasRoom && (
        <Button
          compact
          variant="outlined"
          className="grow"
          label={t('quotes.alternative')}
          onPress={() => startFrom('alternativeTo')}
        />
      )}
      {isOffered && (
        <Button
          compact
          danger
          variant="outlined"
          className="grow"
          label={t('quotes.withdraw')}
          disabled={!online}
          onPress={() => setWithdrawing(true)}
        />
      )}
    </View>
  );
  const figures = figuresOf(rfq, wording).map(({ label, of }) => {
    const value = of(quote);
    return { label, value: value && spelledOut(value) };
  });

  return (
    <Sheet visible title={nameOf(quote)} footer={actions} onClose={onClose}>
      <QuoteTotal {...{ rfq, quote }} />
      <Facts
        rows={[
          ...figures,
          {
            label: t('quotes.quotedBy'),
            value: dotted(quote.createdByName, format.instant(quote.createdAt)),
          },
        ]}
      />
      {withdrawing && (
        <ReasonSheet
          title={t('quotes.withdrawTitle', { quote: quote.number })}
          consequence={t('quotes.withdrawHint')}
          confirmLabel={t('quotes.withdraw')}
          doneMessage={t('quotes.withdrawn', { number: quote.number })}
          send={body => withdrawQuote({ params: { id: quote.id }, body }).unwrap()}
          onDone={closeInTurn(stopWithdrawing, onClose)}
          onClose={stopWithdrawing}
        />
      )}
    </Sheet>
  );
}
