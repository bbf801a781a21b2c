import type { Locale } from '@b2b/domain';
import { useAppSelector } from './useStore';

export function useLanguage(): Locale {
  return useAppSelector(state => state.preferences.language);
}
