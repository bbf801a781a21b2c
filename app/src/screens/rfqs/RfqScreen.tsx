import { limits, mayClose, mayRead, type Rfq, takesQuotes } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useMember } from '../../context/MemberContext';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useOpen } from '../../navigation/useOpen';
import { Comparison } from './comparison/Comparison';
import { AskedItems } from './components/AskedItems';
import { CloseRfqButton } from './components/CloseRfqButton';
import { RfqFacts } from './components/RfqFacts';
import { useRfq } from './useRfq';

export function RfqScreen({ route: { params } }: ScreenProps<'Rfq'>): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useNavigation();
  const open = useOpen();
  const query = useRfq(params.id);
  const [showsDetails, setShowsDetails] = useState(false);
  const showDetails = (): void => setShowsDetails(true);
  const hideDetails = (): void => setShowsDetails(false);

  function nextStepOf({ id, companyId, state, quotes, order }: Rfq): ButtonProps | undefined {
    if (order && mayRead(member, { companyId, memberId: order.placedBy })) {
      return {
        icon: 'truck-outline',
        label: t('rfqs.openOrder'),
        onPress: () => open.order(order.id),
      };
    }
    if (member.role === 'staff' && takesQuotes(state) && quotes.length < limits.quotesPerRfq) {
      return {
        icon: 'plus',
        label: t('quotes.add'),
        onPress: () => navigation.navigate('NewQuote', { id }),
      };
    }
    return undefined;
  }

  function content(rfq: Rfq): ReactElement {
    const action = nextStepOf(rfq);
    const closeButton = mayClose(rfq) && <CloseRfqButton rfq={rfq} onClosed={hideDetails} />;
    return (
      <>
        {rfq.quotes.length > 0 ? (
          <Comparison key={rfq.id} rfq={rfq} action={action} onShowDetails={showDetails} />
        ) : (
          <AskedItems rfq={rfq} footer={action ? <Button {...action} /> : closeButton} />
        )}
        <Sheet visible={showsDetails} title={rfq.number} onClose={hideDetails} footer={closeButton}>
          <RfqFacts rfq={rfq} />
        </Sheet>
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
            onPress={showDetails}
          />
        )
      }
    >
      <QueryView query={query}>{content}</QueryView>
    </Screen>
  );
}
