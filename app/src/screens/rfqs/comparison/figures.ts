import { compareMoney, type Money, type Quote, type Revision, type Rfq } from '@b2b/domain';
import type { ComponentProps } from 'react';
import type { Badge } from '../../../components/Badge';
import type { TextTone } from '../../../components/Text';
import { coverageOf, type Wording } from '../wording';

export type Mark = ComponentProps<typeof Badge>;

export interface FigureValue {
  text: string;
  tone?: TextTone;
  detail?: string;
  marks?: Mark[];
  /** Running text, which wraps where a figure would shrink. */
  isProse?: boolean;
}

export interface Figure {
  label: string;
  hint?: string;
  /** Shown in the matrix only on request. */
  isSecondary?: boolean;
  of: (quote: Quote) => FigureValue | null;
}

const LAPSING_DAYS = 2;

function isNegative(amount: Money): boolean {
  return compareMoney(amount, '0') < 0;
}

function hasRivals(quote: Quote, rfq: Rfq): boolean {
  return rfq.quotes.some(other => other.contending && other !== quote);
}

function stateMarkOf({ state, replacedByNumber: number }: Quote, { t }: Wording): Mark | false {
  if (state === 'offered') return false;
  if (number) return { label: t('quotes.replacedBy', { number }) };
  const tone = (
    { accepted: 'good', declined: 'neutral', withdrawn: 'bad', expired: 'bad' } as const
  )[state];
  return { label: t(`quotes.states.${state}`), tone };
}

/** What stands under a quote's total: its state, and how it compares. */
export function standingOf(quote: Quote, rfq: Rfq, wording: Wording): Mark[] {
  const { t, format } = wording;
  const { gap } = quote;
  const marks: (Mark | false | null)[] = [
    stateMarkOf(quote, wording),
    quote.lowest &&
      hasRivals(quote, rfq) && { label: t('quotes.lowestTotal'), tone: 'good', icon: 'check' },
    gap && {
      label: `+${format.money(gap.amount)}${gap.percent ? ` (${format.decimal(gap.percent)}%)` : ''}`,
    },
    !quote.complete && {
      label: coverageOf(quote, rfq, wording),
      tone: quote.contending ? 'warning' : 'neutral',
    },
  ];
  return marks.filter(mark => mark !== false && mark !== null);
}

function leadTimeOf(quote: Quote, rfq: Rfq, { t }: Wording): FigureValue {
  const marks: Mark[] = [];
  if (quote.fastest && hasRivals(quote, rfq)) {
    marks.push({ label: t('quotes.fastest'), tone: 'accent' });
  }
  if (quote.late && quote.contending) {
    marks.push({ label: t('quotes.daysLate', { count: quote.daysLate }), tone: 'warning' });
  }
  return { text: t('quotes.days', { count: quote.leadDays }), marks };
}

function validityOf({ state, daysLeft, validUntil }: Quote, { t, format }: Wording): FigureValue {
  if (state !== 'offered') return { text: t('quotes.until', { day: format.shortDay(validUntil) }) };
  return {
    text: daysLeft === 0 ? t('quotes.lastDay') : t('quotes.daysLeft', { count: daysLeft }),
    tone: daysLeft <= LAPSING_DAYS ? 'warning' : undefined,
  };
}

function savingOf({ saving, savingLines }: Quote, rfq: Rfq, wording: Wording): FigureValue | null {
  const { t, format } = wording;
  if (saving === null) return null;
  const detail =
    savingLines < rfq.lines.length ? t('quotes.onLines', { count: savingLines }) : undefined;
  if (Number(saving) === 0) return { text: format.money(saving), tone: 'muted', detail };
  if (!isNegative(saving)) return { text: format.money(saving), tone: 'good', detail };
  const amount = format.money(saving.replace('-', ''));
  return { text: t('quotes.costsMore', { amount }), tone: 'bad', detail };
}

function changesOf(revision: Revision, { t, format }: Wording): FigureValue {
  const { totalChange, leadDaysChange, validDaysChange, lines } = revision;
  const days = (change: number): string =>
    (change > 0 ? '+' : '-') + t('quotes.days', { count: Math.abs(change) });
  const details = [
    t('quotes.since', { number: revision.ofNumber }),
    lines.length > 0 && t('quotes.pricesChanged', { count: lines.length }),
    leadDaysChange !== 0 && t('quotes.leadChange', { change: days(leadDaysChange) }),
    validDaysChange !== 0 && t('quotes.validChange', { change: days(validDaysChange) }),
  ];
  return {
    text: (isNegative(totalChange) ? '' : '+') + format.money(totalChange),
    detail: details.filter(Boolean).join('\n'),
  };
}

/** The figures below the total, in the order of the matrix. Each is only put into words here. */
export function figuresOf(rfq: Rfq, wording: Wording): Figure[] {
  const { t, format, isStaff } = wording;
  const prose = (text: string | null): FigureValue | null =>
    text ? { text, isProse: true } : null;
  const secondary: Figure[] = [
    { label: t('quotes.vat'), of: quote => ({ text: format.money(quote.vat) }) },
    { label: t('quotes.totalWithVat'), of: quote => ({ text: format.money(quote.totalWithVat) }) },
    { label: t('quotes.arrives'), of: quote => ({ text: format.day(quote.arrivesOn) }) },
    { label: t('quotes.validUntil'), of: quote => ({ text: format.day(quote.validUntil) }) },
    { label: t('quotes.linesCovered'), of: quote => ({ text: coverageOf(quote, rfq, wording) }) },
    { label: t('quotes.changes'), of: ({ revision }) => revision && changesOf(revision, wording) },
    { label: t('rfqs.note'), of: quote => prose(quote.note) },
    { label: t('quotes.states.withdrawn'), of: quote => prose(quote.withdrawnReason) },
  ];
  return [
    {
      label: t('quotes.likeForLike'),
      hint: t('quotes.sharedLines', { count: rfq.likeForLikeLines ?? 0 }),
      of: ({ likeForLike }) =>
        likeForLike && {
          text: format.money(likeForLike.total),
          marks: likeForLike.lowest ? [{ label: t('quotes.lowest'), tone: 'good' }] : [],
        },
    },
    {
      label: t('quotes.leadTime'),
      hint: t('quotes.needBy', { day: format.shortDay(rfq.neededBy) }),
      of: quote => leadTimeOf(quote, rfq, wording),
    },
    { label: t('quotes.valid'), of: quote => validityOf(quote, wording) },
    {
      label: t(isStaff ? 'quotes.customerSaves' : 'quotes.youSave'),
      of: quote => savingOf(quote, rfq, wording),
    },
    ...secondary.map(figure => ({ ...figure, isSecondary: true })),
  ];
}
