import { useToast } from '../context/ToastContext';
import { useErrorText } from './useErrorText';

/** Runs a step that has no form to show its failure, and shows that in a toast. */
export function useAttempt(): (step: () => Promise<unknown>) => Promise<unknown> {
  const toast = useToast();
  const { errorText } = useErrorText();
  return step => step().catch(error => toast(errorText(error), { tone: 'bad' }));
}
