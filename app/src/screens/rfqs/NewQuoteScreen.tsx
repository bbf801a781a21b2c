import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { QuoteForm } from './quoteForm/QuoteForm';
import { useRfq } from './useRfq';

export function NewQuoteScreen({ route: { params } }: ScreenProps<'NewQuote'>): ReactElement {
  const { t } = useTranslation();
  const query = useRfq(params.id);
  const earlierId = params.revises ?? params.alternativeTo;
  return (
    <Screen title={t('quotes.form.title')}>
      <QueryView query={query}>
        {rfq => (
          <QuoteForm
            key={`${rfq.id} ${earlierId}`}
            rfq={rfq}
            earlier={rfq.quotes.find(({ id }) => id === earlierId)}
            revises={params.revises !== undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
