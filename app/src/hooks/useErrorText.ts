import { type ErrorCode, type OrderState, orderStates, type Problem } from '@b2b/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProblemsOf, toApiError } from '../services/apiError';
import { writeNumber } from '../utils/numbers';
import { useLanguage } from './useLanguage';

interface ErrorText {
  /** For anything that a query holds or a mutation throws. */
  errorText: (error: unknown) => string;
  /** For what is wrong with one field, such as the result of `quantityProblem`. */
  problemText: (problem: Problem & { message?: string }) => string;
}

export function useErrorText(): ErrorText {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => {
    const spell = (detail: unknown): unknown => {
      if (typeof detail === 'number') return writeNumber(String(detail), language);
      if (!orderStates.includes(detail as OrderState)) return detail;
      const state = t(`common.orderStates.${detail as OrderState}`);
      return language === 'en' ? state.toLowerCase() : state;
    };

    const problemText: ErrorText['problemText'] = ({ kind, limit, message = kind }) =>
      t(`problems.${kind}`, { defaultValue: message, limit: spell(limit) });

    const errorText: ErrorText['errorText'] = error => {
      const { code, message, details = {} } = toApiError(error);
      // Outside a form there is no field to correct, so the problem itself says more.
      const [problem] = fieldProblemsOf(error);
      if (code === 'invalid_input' && problem) return problemText(problem);
      const replace = Object.fromEntries(
        Object.entries(details).map(([name, detail]) => [name, spell(detail)]),
      );
      return t(`errors.${code as ErrorCode}`, { defaultValue: message, replace });
    };
    return { errorText, problemText };
  }, [t, language]);
}
