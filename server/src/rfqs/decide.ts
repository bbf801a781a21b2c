import {
  type Cart,
  type CartNotice,
  mayAccept,
  mayClose,
  type Rfq,
  type RfqLine,
} from '@b2b/domain';
import type { Caller } from '../accounts/caller';
import { withinLimit } from '../cart/editCart';
import { readCart } from '../cart/readCart';
import { now } from '../clock';
import { idsOf, insertRows } from '../database/queries';
import type { Transaction } from '../database/types';
import { declineOffered, type HeldQuote, holdQuote, holdRfq, saveRfq, tooLate } from './changeRfq';
import type { RfqHead } from './heads';
import { readLines } from './readLines';
import { readRfq } from './readRfq';

/** Takes a quote's locked group out of the cart that holds it, and tells whose that was. */
async function takeOutOfCarts(tx: Transaction, quoteId: string): Promise<string[]> {
  const removed = await tx.query
    .deleteFrom('cartLines')
    .where('quoteId', '=', quoteId)
    .returning('memberId')
    .execute();
  return idsOf(removed, 'memberId');
}

function leaveNotice(tx: Transaction, memberIds: string[], notice: CartNotice): Promise<void> {
  const notices = memberIds.map(memberId => ({ memberId, ...notice }));
  return insertRows(tx, 'cartNotices', notices);
}

async function moveToCart(
  tx: Transaction,
  memberId: string,
  { head, quote, lines }: { head: RfqHead; quote: HeldQuote; lines: RfqLine[] },
): Promise<void> {
  const rfqNumber = head.shown.number;
  const others = (await takeOutOfCarts(tx, quote.id)).filter(holder => holder !== memberId);
  await leaveNotice(tx, others, { kind: 'quote_moved', rfqNumber });
  // If the group has come back, the notice of its leaving is no longer true.
  await tx.query
    .deleteFrom('cartNotices')
    .where('memberId', '=', memberId)
    .where('rfqNumber', '=', rfqNumber)
    .execute();
  const group = quote.lines.map(({ rfqLineIndex, unitPrice, vatRate }) => {
    const { productId, freeText, qty } = lines[rfqLineIndex];
    const lock = { quoteId: quote.id, lockedPrice: unitPrice, lockedVatRate: vatRate };
    return { memberId, productId, freeText, qty, ...lock };
  });
  await insertRows(tx, 'cartLines', group);
}

export async function acceptQuote(tx: Transaction, caller: Caller, id: string): Promise<Cart> {
  tx.lock('members', [caller.id]);
  const { head, quote } = await holdQuote(tx, caller, id);
  if (!mayAccept(head.shown, quote, caller.role)) throw tooLate(head, quote);

  const lines = await readLines(tx, head, caller.today);
  let decision = {};
  if (quote.state === 'offered') {
    await tx.query.updateTable('quotes').set({ state: 'accepted' }).where('id', '=', id).execute();
    await declineOffered(tx, caller, quote.rfqId);
    decision = {
      state: 'accepted',
      acceptedQuoteId: id,
      acceptedBy: caller.id,
      acceptedAt: now(),
      acceptedOn: caller.today,
      acceptedLines: JSON.stringify(lines),
    };
  }
  await moveToCart(tx, caller.id, { head, quote, lines });
  await saveRfq(tx, head, decision);
  return withinLimit(await readCart(tx, caller));
}

export async function closeRfq(
  tx: Transaction,
  caller: Caller,
  id: string,
  closedReason: string | null = null,
): Promise<Rfq> {
  const head = await holdRfq(tx, caller, id);
  if (!mayClose(head.shown)) throw tooLate(head);

  const { accepted, number } = head.shown;
  if (accepted) {
    const holders = await takeOutOfCarts(tx, accepted.quoteId);
    await leaveNotice(tx, holders, { kind: 'rfq_closed', rfqNumber: number });
  }
  await declineOffered(tx, caller, id);
  await saveRfq(tx, head, { state: 'closed', closedBy: caller.id, closedAt: now(), closedReason });
  return readRfq(tx, caller, id);
}
