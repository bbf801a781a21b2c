import { mayAccept, type Quote, type Rfq } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { useMember } from '../../../context/MemberContext';
import { useOnline } from '../../../hooks/useOnline';
import { nameOf } from '../wording';
import { leads, QuoteCell } from './cells';
import type { Geometry } from './geometry';

interface QuoteActionsProps {
  rfq: Rfq;
  quotes: Quote[];
  geometry: Geometry;
  onAccept: (quote: Quote) => void;
  onOpenQuote: (quote: Quote) => void;
}

/** The cells of the bottom row: Accept for customers, and the way to change a quote for staff. */
export const QuoteActions = memo(function QuoteActionsView({
  rfq,
  quotes,
  geometry,
  onAccept,
  onOpenQuote,
}: QuoteActionsProps): ReactElement[] {
  const { t } = useTranslation();
  const { role } = useMember();
  const online = useOnline();

  function actionOn(quote: Quote): ButtonProps {
    if (role === 'staff') {
      const label = t(quote.state === 'offered' ? 'quotes.change' : 'quotes.view');
      return {
        label,
        'aria-label': `${label} ${nameOf(quote)}`,
        onPress: () => onOpenQuote(quote),
      };
    }
    const isAgain = quote.state === 'accepted';
    if (isAgain && rfq.order) {
      return { label: t('quotes.ordered'), disabled: true, onPress: () => onOpenQuote(quote) };
    }
    return {
      label: t(isAgain ? 'quotes.accept.again' : 'quotes.accept.button'),
      'aria-label': t(isAgain ? 'quotes.accept.againQuote' : 'quotes.accept.quote', {
        quote: nameOf(quote),
      }),
      variant: leads(quote) ? 'filled' : 'outlined',
      disabled: !online || !mayAccept(rfq, quote, role),
      onPress: () => onAccept(quote),
    };
  }

  return quotes.map(quote => (
    <QuoteCell key={quote.id} className="justify-center px-1 py-1.5" {...{ quote, geometry }}>
      <Button compact variant="outlined" className="px-0" {...actionOn(quote)} />
    </QuoteCell>
  ));
});
