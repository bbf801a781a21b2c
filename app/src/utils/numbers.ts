import type { Locale } from '@b2b/domain';

const marks: Record<Locale, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  de: { decimal: ',', group: '.' },
};

/** "-1234.5" as "-1,234.5" or "-1.234,5", digit for digit. */
export function writeNumber(exact: string, language: Locale, { grouped = true } = {}): string {
  const { decimal, group } = marks[language];
  const [whole, fraction] = exact.split('.');
  const digits = grouped ? whole.replace(/\B(?=(\d{3})+$)/g, group) : whole;
  return fraction ? digits + decimal + fraction : digits;
}

function withoutGroups(digits: string, group: string): string | null {
  const grouped = new RegExp(`^[1-9]\\d{0,2}([${group}\\s]\\d{3})+$`);
  return /^\d*$/.test(digits) || grouped.test(digits) ? digits.replace(/\D/g, '') : null;
}

/**
 * Typed text as a decimal string, or null if it is none or could be read two ways. The other
 * language's decimal mark is taken where it cannot be a thousands mark, since a phone's keypad may
 * offer no other: in German, "8.50" is 8.50 and "1.234" is refused.
 */
export function readDecimal(typed: string, language: Locale): string | null {
  const { decimal, group } = marks[language];
  const text = typed.trim();
  if (!/\d/.test(text)) return null;
  const hasLoneGroupMark = !text.includes(decimal) && text.split(group).length === 2;
  if (hasLoneGroupMark && withoutGroups(text, group) !== null) return null;
  const [grouped, fraction = '', ...rest] = text.split(hasLoneGroupMark ? group : decimal);
  const whole = withoutGroups(grouped, group);
  if (whole === null || rest.length > 0 || !/^\d*$/.test(fraction)) return null;
  return (whole || '0') + (fraction && `.${fraction}`);
}

/** Typed text as a whole number, with or without thousands marks, or null. */
export function readInteger(typed: string, language: Locale): number | null {
  const digits = withoutGroups(typed.trim(), marks[language].group);
  return digits && Number.isSafeInteger(Number(digits)) ? Number(digits) : null;
}

/** Like `readDecimal`, with or without a percent sign. */
export function readPercent(typed: string, language: Locale): string | null {
  return readDecimal(typed.replace(/%\s*$/, ''), language);
}
