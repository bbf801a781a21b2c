import type { Rate } from '@b2b/domain';

/** Only a first guess, which the form shows for correcting. */
const byTimeZone: Partial<Record<string, [currency: string, vatRate: Rate]>> = {
  'Europe/Amsterdam': ['EUR', '0.21'],
  'Europe/Berlin': ['EUR', '0.19'],
  'Europe/Copenhagen': ['DKK', '0.25'],
  'Europe/Dublin': ['EUR', '0.23'],
  'Europe/London': ['GBP', '0.20'],
  'Europe/Oslo': ['NOK', '0.25'],
  'Europe/Paris': ['EUR', '0.20'],
  'Europe/Stockholm': ['SEK', '0.25'],
  'Europe/Vienna': ['EUR', '0.20'],
  'Europe/Zurich': ['CHF', '0.081'],
};

/** Elsewhere the rate is left empty, since a wrong one would go onto every order. */
export function setUpDefaults(): { currency: string; timeZone: string; vatRate: Rate | null } {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const [currency, vatRate] = byTimeZone[timeZone] ?? ['EUR', null];
  return { currency, timeZone, vatRate };
}
