import {
  type Cart,
  needsApproval,
  type Profile,
  type Quote,
  type Rfq,
  totalsOf,
} from '@b2b/domain';
import type { IconName } from '../../../components/Icon';
import { timeliness, type Wording } from '../wording';

interface Consequence {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}

const NAMED_LINES = 5;

/** The limit applies to the whole order, so what is already in the cart counts too. */
function approvalOf(
  rfq: Rfq,
  quote: Quote,
  member: Profile,
  cart: Cart | undefined,
  { t, format }: Wording,
): Consequence | false {
  if (member.role !== 'buyer' || member.orderLimit === null) return false;
  const { total } = totalsOf([
    ...(cart?.lines.filter(line => line.quoteId !== quote.id) ?? []),
    ...quote.lines.map(line => ({
      ...line,
      vatRate: line.vatRate ?? rfq.lines[line.rfqLineIndex].vatRate,
    })),
  ]);
  if (!needsApproval(member, total))
    return { icon: 'shield-check-outline', text: t('quotes.accept.noApproval') };
  const reason = needsApproval(member, quote.totalWithVat) ? 'approval' : 'approvalWithCart';
  const text = t(`quotes.accept.${reason}`, { limit: format.money(member.orderLimit) });
  return { icon: 'shield-alert-outline', text, isWarning: true };
}

function uncoveredOf(rfq: Rfq, quote: Quote, { t }: Wording): Consequence | false {
  if (quote.complete) return false;
  const priced = new Set(quote.lines.map(line => line.rfqLineIndex));
  const names = rfq.lines.filter((_, index) => !priced.has(index)).map(line => line.name);
  const rest = names.length - NAMED_LINES;
  const listed = [
    `${t('quotes.accept.uncovered', { count: names.length })}:`,
    ...names.slice(0, NAMED_LINES).map(name => `• ${name}`),
    ...(rest > 0 ? [t('rfqs.andMore', { count: rest })] : []),
  ];
  return { icon: 'playlist-remove', text: listed.join('\n'), isWarning: true };
}

/** What accepting a quote brings about, with the drawbacks first. */
export function consequencesOf(
  rfq: Rfq,
  quote: Quote,
  member: Profile,
  cart: Cart | undefined,
  wording: Wording,
): Consequence[] {
  const { t, format } = wording;
  const declined = rfq.quotes
    .filter(other => other.state === 'offered' && other.id !== quote.id)
    .map(other => other.number);
  const isOffered = quote.state === 'offered';
  const all: (Consequence | false | null)[] = [
    uncoveredOf(rfq, quote, wording),
    isOffered && {
      icon: 'truck-outline',
      text: t('quotes.accept.arrives', {
        day: format.shortDay(quote.arrivesOn),
        when: timeliness(quote.daysLate, wording),
      }),
      isWarning: quote.late,
    },
    approvalOf(rfq, quote, member, cart, wording),
    declined.length > 0 && {
      icon: 'close-circle-outline',
      text: t('quotes.accept.declines', { quotes: declined.join(', '), count: declined.length }),
    },
    { icon: 'lock-outline', text: t('quotes.accept.locks', { count: quote.linesCovered }) },
  ];
  return all.filter(item => item !== false && item !== null);
}
