import type { Quote, Rfq, RfqLine } from '@b2b/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context/MemberContext';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../utils/format';

/** What it takes to put a figure into words for this member. */
export interface Wording {
  t: TFunction;
  format: Format;
  isStaff: boolean;
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const isStaff = useMember().role === 'staff';
  return useMemo(() => ({ t, format, isStaff }), [t, format, isStaff]);
}

/** "Q2 Standard" */
export function nameOf({ number, label }: Quote): string {
  return label ? `${number} ${label}` : number;
}

export function quantityOf({ qty, unit }: RfqLine, { t, format }: Wording): string {
  return unit ? format.quantity(qty, unit) : t('quotes.quantity', { qty });
}

/** "3 of 4 lines" */
export function coverageOf(
  { linesCovered }: Pick<Quote, 'linesCovered'>,
  rfq: Rfq,
  { t }: Wording,
): string {
  return t('quotes.covered', { covered: linesCovered, all: rfq.lines.length });
}

export function ownPriceLabel({ t, isStaff }: Wording): string {
  return t(isStaff ? 'quotes.theirPrice' : 'quotes.yourPrice');
}

/** "Your price €0.18" and "Last paid €0.17", where the line has them. */
export function knownPricesOf({ ownPrice, lastPaid }: RfqLine, wording: Wording): string[] {
  const { t, format } = wording;
  return [
    ...(ownPrice ? [`${ownPriceLabel(wording)} ${format.money(ownPrice)}`] : []),
    ...(lastPaid ? [`${t('quotes.lastPaid')} ${format.money(lastPaid.unitPrice)}`] : []),
  ];
}

/** Follows "arrives". */
export function timeliness(daysLate: number, { t, isStaff }: Wording): string {
  if (daysLate === 0) return t('quotes.verdict.inTime');
  return t(isStaff ? 'quotes.daysLate' : 'quotes.verdict.afterNeeded', { count: daysLate });
}
