import type { Address } from '@b2b/domain';

export function addressText({ lines, postcode, city, country }: Address): string {
  return [lines.replace(/\s*\n\s*/g, ', '), `${postcode} ${city}`.trim(), country].join(', ');
}
