import { limits, mayClose, type Rfq, takesQuotes } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useOnline } from '../../hooks/useOnline';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useCloseRfqMutation } from '../../services/rfqApi';
import { Comparison } from './comparison/Comparison';
import { AskedItems } from './components/AskedItems';
import { ReasonSheet } from './components/ReasonSheet';
import { RfqFacts } from './components/RfqFacts';
import { useRfq } from './useRfq';
import { useWording } from './wording';

export function RfqScreen({ route: { params } }: ScreenProps<'Rfq'>): ReactElement {
  const { t, isStaff } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const query = useRfq(params.id);
  const [closeRfq] = useCloseRfqMutation();
  const [sheet, setSheet] = useState<'details' | 'close'>();
  const closeSheet = (): void => setSheet(undefined);

  function content(rfq: Rfq): ReactElement {
    const takesQuote = isStaff && takesQuotes(rfq.state) && rfq.quotes.length < limits.quotesPerRfq;
    const addQuote: ButtonProps | undefined = takesQuote
      ? {
          icon: 'plus',
          label: t('quotes.add'),
          onPress: () => navigation.navigate('NewQuote', { id: rfq.id }),
        }
      : undefined;
    const closeButton = mayClose(rfq) && (
      <Button
        danger
        variant="outlined"
        label={t('rfqs.close')}
        disabled={!online}
        onPress={() => setSheet('close')}
      />
    );
    return (
      <>
        {rfq.quotes.length > 0 ? (
          <Comparison
            key={rfq.id}
            rfq={rfq}
            addQuote={addQuote}
            onShowDetails={() => setSheet('details')}
          />
        ) : (
          <AskedItems rfq={rfq} footer={addQuote ? <Button {...addQuote} /> : closeButton} />
        )}
        <Sheet
          visible={sheet === 'details'}
          title={rfq.number}
          onClose={closeSheet}
          footer={closeButton}
        >
          <RfqFacts rfq={rfq} />
        </Sheet>
        {sheet === 'close' && (
          <ReasonSheet
            title={t('rfqs.close')}
            consequence={t('rfqs.closeHint')}
            confirmLabel={t('rfqs.close')}
            doneMessage={t('rfqs.closed', { number: rfq.number })}
            send={body => closeRfq({ params: { id: rfq.id }, body }).unwrap()}
            onClose={closeSheet}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={query.currentData?.number ?? t('rfqs.rfq')}
      trailing={
        query.currentData && (
          <IconButton
            tone="inverse"
            icon="information-outline"
            label={t('rfqs.details')}
            onPress={() => setSheet('details')}
          />
        )
      }
    >
      <QueryView query={query}>{content}</QueryView>
    </Screen>
  );
}
