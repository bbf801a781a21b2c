import { useMember } from '../context/MemberContext';
import { type Format, formatFor } from '../utils/format';
import { useLanguage } from './useLanguage';

/** Numbers and dates in the member's language and the supplier's currency and time zone. */
export function useFormat(): Format {
  const { currency, timeZone } = useMember().supplier;
  return formatFor(useLanguage(), currency, timeZone);
}
