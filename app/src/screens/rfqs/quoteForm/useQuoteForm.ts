import { addDays, type Day, endpoints, pastDateProblems, type Quote, type Rfq } from '@b2b/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { type FormState, useForm } from '../../../forms/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { useCreateQuoteMutation } from '../../../services/rfqApi';
import { offeredLines, startingLines, type TypedLine } from './typedLines';

const USUAL_VALID_DAYS = 14;

export interface QuoteStart {
  rfq: Rfq;
  earlier: Quote | undefined;
  /** The new quote replaces the earlier one. */
  revises: boolean;
}

interface QuoteValues {
  lines: TypedLine[];
  leadDays: number | null;
  validUntil: Day | null;
  label: string;
  note: string;
}

export function useQuoteForm({ rfq, earlier, revises }: QuoteStart): FormState<QuoteValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const language = useLanguage();
  const today = useToday();
  const sendOnce = useIdempotencyKey();
  const [createQuote] = useCreateQuoteMutation();
  const revised = revises ? earlier : undefined;
  const [initialValues] = useState<QuoteValues>(() => ({
    lines: startingLines(rfq.lines, earlier, language),
    leadDays: earlier?.leadDays ?? null,
    validUntil:
      earlier && earlier.validUntil >= today
        ? earlier.validUntil
        : addDays(today, USUAL_VALID_DAYS),
    label: revised?.label ?? '',
    note: revised?.note ?? '',
  }));

  return useForm({
    schema: endpoints.createQuote.body,
    initialValues,
    toInput: values => ({ ...values, lines: offeredLines(values.lines), replaces: revised?.id }),
    extraProblems: ({ validUntil }) => pastDateProblems('validUntil', validUntil, today),
    onSubmit: async body => {
      const { number } = await sendOnce(createQuote, { params: { id: rfq.id }, body });
      toast(t('quotes.form.sent', { number }));
      navigation.dispatch(StackActions.popTo('Rfq', { id: rfq.id }));
    },
  });
}
