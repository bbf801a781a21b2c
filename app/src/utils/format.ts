import { type Day, dayIn, type Locale, type Money, type Rate, rateToPercent } from '@b2b/domain';
import { readPercent, writeNumber } from './numbers';

export interface Format {
  /** Every digit that the server sent: "€1,234.50", "0,0044 €". */
  money: (amount: Money) => string;
  integer: (count: number) => string;
  /** "1,200 pc", or the bare number where a product has no unit. */
  quantity: (count: number, unit: string) => string;
  /** An exact decimal string, without a currency. */
  decimal: (exact: string) => string;
  /** "0.19" as "19%". */
  percent: (rate: Rate) => string;
  /** "17 Jan 2027" */
  day: (day: Day) => string;
  /** "17 Jan", with the year only if it is not this one. */
  shortDay: (day: Day) => string;
  /** The date and time at the supplier's. */
  instant: (instant: string) => string;
  /** The supplier's calendar day at an instant. */
  dayOf: (instant: string) => Day;
  today: () => Day;
  /** For a calendar that the platform draws. */
  dateLocale: string;
  readPercent: (typed: string) => string | null;
}

const dateLocales: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' };

function createFormat(language: Locale, currency: string, timeZone: string): Format {
  // Intl only places the sign and symbol: it would take the amount as a float.
  const wholeUnits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const symbols = new Intl.NumberFormat(language, { style: 'currency', currency, ...wholeUnits });
  const [positive, negative] = [symbols.format(1), symbols.format(-1)];
  const percentage = new Intl.NumberFormat(language, { style: 'percent' }).format(0.01);

  const dates = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(dateLocales[language], { day: 'numeric', month: 'short', ...options });
  const shortDays = dates({ timeZone: 'UTC' });
  const days = dates({ timeZone: 'UTC', year: 'numeric' });
  const instants = dates({ timeZone, year: 'numeric', hour: '2-digit', minute: '2-digit' });
  const today = (): Day => dayIn(timeZone, new Date());

  return {
    money: amount =>
      (amount.startsWith('-') ? negative : positive).replace(
        '1',
        writeNumber(amount.replace('-', ''), language),
      ),
    integer: count => writeNumber(String(count), language),
    quantity: (count, unit) => `${writeNumber(String(count), language)} ${unit}`.trim(),
    decimal: exact => writeNumber(exact, language),
    percent: rate => percentage.replace('1', writeNumber(rateToPercent(rate), language)),
    day: day => days.format(new Date(day)),
    shortDay: day => (day.startsWith(today().slice(0, 4)) ? shortDays : days).format(new Date(day)),
    instant: instant => instants.format(new Date(instant)),
    dayOf: instant => dayIn(timeZone, new Date(instant)),
    today,
    dateLocale: dateLocales[language],
    readPercent: typed => readPercent(typed, language),
  };
}

const formats = new Map<string, Format>();

/** Intl objects are slow to make, so each combination is made once. */
export function formatFor(language: Locale, currency: string, timeZone: string): Format {
  const key = [language, currency, timeZone].join();
  const format = formats.get(key) ?? createFormat(language, currency, timeZone);
  formats.set(key, format);
  return format;
}
