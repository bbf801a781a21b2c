import { rfqStates } from '@b2b/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { ClientRequest } from '../src/client/apiClient';
import { DAY_MS } from '../src/clock';
import { inDays, type Person } from './support/people';
import { about, ask, offer, quoteForm } from './support/rfqs';
import { startSite, travelTo } from './support/site';

let [staff, buyer, admin]: Person[] = [];

beforeAll(async () => {
  ({ staff } = await startSite());
  ({ buyer, admin } = await staff.addCustomer());
  const named = (name: string, days: number) => ask(buyer, [[name, 1]], inDays(days));
  await named('later', 20);
  await named('lapsed unanswered', 1);
  await offer(staff, await named('lapsed quoted', 1), ['1'], { validUntil: inDays(1) });
  await offer(staff, await named('overdue but on offer', 1), ['1']);
  await offer(staff, await named('quote ran out', 15), ['1'], { validUntil: inDays(1) });
  await buyer.call('acceptQuote', about(await offer(staff, await named('ordered', 1), ['1'])));
  await buyer.order();
  await buyer.call('acceptQuote', about(await offer(staff, await named('unordered', 1), ['1'])));
  const closed = await named('closed', 9);
  await buyer.call('acceptQuote', about(await offer(staff, closed, ['1'])));
  await buyer.call('closeRfq', { ...about(closed), body: {} });
  await ask(admin, [['sooner', 1]], inDays(10));
});
beforeEach(() => travelTo(Date.now() + 3 * DAY_MS, staff, buyer, admin));

async function listed(person: Person, query: ClientRequest<'listRfqs'>['query']) {
  return (await person.call('listRfqs', { query })).items.map(rfq => rfq.firstItem);
}

describe('the list of RFQs', () => {
  it('filters by the state that each RFQ shows, expiry included', async () => {
    expect(await listed(buyer, { state: 'expired' })).toEqual([
      'lapsed quoted',
      'lapsed unanswered',
    ]);
    const { items } = await admin.call('listRfqs');
    for (const rfq of items) expect((await admin.call('getRfq', about(rfq))).state).toBe(rfq.state);
    for (const state of rfqStates) {
      const inState = items.filter(rfq => rfq.state === state).map(rfq => rfq.firstItem);
      expect(await listed(admin, { state })).toEqual(inState);
      expect((await listed(staff, { state })).sort()).toEqual(inState.sort());
    }
    expect(await listed(admin, { state: ['open', 'closed'], scope: 'mine' })).toEqual(['sooner']);
  });

  it('gives staff the unanswered first by needed-by date, across pages', async () => {
    const pages = [];
    for (const page of [1, 2, 3, 4, 5, 6]) pages.push(await listed(staff, { page, pageSize: 2 }));
    expect(pages).toEqual([
      ['sooner', 'quote ran out'],
      ['later', 'closed'],
      ['unordered', 'ordered'],
      ['overdue but on offer', 'lapsed quoted'],
      ['lapsed unanswered'],
      [],
    ]);
  });

  it('finds the unanswered, and those accepted but not ordered', async () => {
    const { items } = await staff.call('listRfqs');
    for (const flag of ['unanswered', 'awaitingOrder'] as const) {
      const flagged = items.filter(rfq => rfq[flag]).map(rfq => rfq.firstItem);
      expect(await listed(staff, { [flag]: true })).toEqual(flagged);
    }
    expect(await listed(staff, { awaitingOrder: true })).toEqual(['unordered']);
  });

  it('counts what waits for each side', async () => {
    expect(await staff.call('countAwaitingRfqs')).toEqual({ count: 3 });
    expect(await buyer.call('countAwaitingRfqs')).toEqual({ count: 1 });
  });

  it('takes no quote on an expired RFQ', async () => {
    const [rfq] = (await staff.call('listRfqs', { query: { state: 'expired' } })).items;
    expect((await staff.refusal('createQuote', quoteForm(rfq, ['1']))).code).toBe('rfq_expired');
  });
});
