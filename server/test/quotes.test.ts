import { compareQuotes, limits } from '@b2b/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock';
import { inDays, type Person } from './support/people';
import { about, ask, because, offer, quoteForm, rfqForm } from './support/rfqs';
import { startSite, travelTo } from './support/site';

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

describe('asking for quotes', () => {
  it('shows each line with the own price and the last price paid, to staff too', async () => {
    const { id, buyer, admin } = await staff.addCustomer();
    const product = await staff.addProduct({ packSize: 6 });
    await admin.order([product, 6]);
    await staff.call('savePrice', {
      params: { id },
      body: { productId: product.id, price: '8.50', validFrom: inDays(0) },
    });
    const cancelled = await admin.order([product, 6]);
    await admin.call('cancelOrder', because(cancelled));

    const rfq = await ask(buyer, [
      [product, 12],
      ['Bracket to drawing 114', 7],
    ]);
    expect(rfq).toMatchObject({ state: 'open', quotes: [], tradeOff: { kind: 'no_quotes' } });
    expect(rfq.lines).toMatchObject([
      { sku: product.sku, packSize: 6, ownPrice: '8.50', lastPaid: { unitPrice: '10.00' } },
      { productId: null, name: 'Bracket to drawing 114', ownPrice: null, lastPaid: null },
    ]);
    expect(await staff.call('getRfq', about(rfq))).toEqual(rfq);
  });

  it('names every bad field', async () => {
    const { buyer } = await staff.addCustomer();
    const [packed, gone] = [await staff.addProduct({ packSize: 6 }), await staff.addProduct()];
    await staff.call('updateProduct', { ...about(gone), body: { archived: true } });
    const form = rfqForm(
      [
        [packed, 7],
        [gone, 1],
        [buyer.member, 1],
      ],
      inDays(-1),
    );
    expect((await buyer.refusal('createRfq', form)).details?.fields).toMatchObject([
      { path: 'neededBy', kind: 'past_date' },
      { path: 'lines.0.qty', message: 'Must be a multiple of 6' },
      { path: 'lines.1.productId', kind: 'archived' },
      { path: 'lines.2.productId', kind: 'unknown' },
    ]);
    const line = { freeText: 'Bolt', qty: 6 };
    const tooMany = Array(limits.rfqLines + 1).fill(line);
    for (const lines of [[], [{ qty: 1 }], [{ ...line, productId: packed.id }], tooMany]) {
      const body = { neededBy: inDays(0), lines };
      expect((await buyer.refusal('createRfq', { body })).status).toBe(422);
    }
    expect((await buyer.call('listRfqs')).total).toBe(0);
  });

  it('makes one RFQ and one quote of a double tap', async () => {
    const { buyer } = await staff.addCustomer();
    const asking = { ...rfqForm(), idempotencyKey: 'rfq' };
    const [rfq, twin] = await Promise.all([1, 2].map(() => buyer.call('createRfq', asking)));
    const quoting = { ...quoteForm(rfq, ['5']), idempotencyKey: 'quote' };
    await Promise.all([1, 2].map(() => staff.call('createQuote', quoting)));
    expect(twin).toEqual(rfq);
    expect((await buyer.call('listRfqs')).items).toMatchObject([{ quoteCount: 1 }]);
  });

  it('hides an RFQ from colleagues and from other companies', async () => {
    const { buyer, admin } = await staff.addCustomer();
    const rfq = await ask(buyer);
    const quote = await offer(staff, rfq, ['5']);
    for (const outsider of [await admin.invite('buyer'), (await staff.addCustomer()).admin]) {
      expect((await outsider.refusal('getRfq', about(rfq))).status).toBe(404);
      expect((await outsider.refusal('closeRfq', because(rfq))).status).toBe(404);
      expect((await outsider.refusal('acceptQuote', about(quote))).status).toBe(404);
      expect((await outsider.call('listRfqs')).total).toBe(0);
    }
    expect((await staff.refusal('acceptQuote', about(quote))).status).toBe(403);
    expect((await admin.refusal('createQuote', quoteForm(rfq, ['1']))).status).toBe(403);
    expect((await admin.refusal('withdrawQuote', because(quote))).status).toBe(403);
  });
});

describe('quoting', () => {
  it('compares totals as numbers, and gives a reply that compares to itself', async () => {
    const { buyer } = await staff.addCustomer();
    const asked = await ask(buyer, [[await staff.addProduct(), 100]]);
    await offer(staff, asked, ['10'], { leadDays: 3, label: 'Express' });
    await offer(staff, asked, ['9'], { leadDays: 13 });
    const rfq = await buyer.call('getRfq', about(asked));
    expect(rfq.state).toBe('quoted');
    expect(rfq.quotes).toMatchObject([
      { number: 'Q1', total: '1000.00', lowest: false, fastest: true, saving: '0.00' },
      { number: 'Q2', total: '900.00', vat: '225.00', lowest: true, daysLate: 3, saving: '100.00' },
    ]);
    expect({ ...rfq, ...compareQuotes(rfq, inDays(0)) }).toEqual(rfq);
  });

  it('never marks a partial, expired or withdrawn quote lowest', async () => {
    const { buyer } = await staff.addCustomer();
    const rfq = await ask(buyer, [
      ['Bolt', 1],
      ['Nut', 1],
    ]);
    await offer(staff, rfq, ['1', null]);
    await offer(staff, rfq, ['2', '2'], { validUntil: inDays(0) });
    await staff.call('withdrawQuote', because(await offer(staff, rfq, ['3', '3']), 'A typo'));
    await offer(staff, rfq, ['4', '4']);
    await travelTo(Date.now() + 2 * DAY_MS, buyer);
    expect((await buyer.call('getRfq', about(rfq))).quotes).toMatchObject([
      { state: 'offered', complete: false, lowest: false, total: '1.00' },
      { state: 'expired', lowest: false },
      { state: 'withdrawn', lowest: false, withdrawnReason: 'A typo' },
      { state: 'offered', lowest: true },
    ]);
  });

  it('lets just one of two revisions replace a quote', async () => {
    const { buyer } = await staff.addCustomer();
    const colleague = await staff.invite('staff');
    const rfq = await ask(buyer);
    const { id: replaces } = await offer(staff, rfq, ['10']);
    await Promise.allSettled([staff, colleague].map(one => offer(one, rfq, ['8'], { replaces })));
    expect((await buyer.call('getRfq', about(rfq))).quotes).toMatchObject([
      { state: 'withdrawn', replacedByNumber: 'Q2' },
      { state: 'offered', revision: { ofNumber: 'Q1', totalChange: '-2.00' } },
    ]);
    const elsewhere = quoteForm(await ask(buyer), ['1'], { replaces });
    expect((await staff.refusal('createQuote', elsewhere)).status).toBe(422);
  });

  it('refuses bad lines, a past date and a quote past the limit', async () => {
    const rfq = await ask((await staff.addCustomer()).buyer);
    const lines = [0, 0, 1].map(rfqLineIndex => ({ rfqLineIndex, unitPrice: '1' }));
    const bad = quoteForm(rfq, [], { lines, validUntil: inDays(-1) });
    expect((await staff.refusal('createQuote', bad)).details?.fields).toMatchObject([
      { path: 'validUntil', kind: 'past_date' },
      { path: 'lines.1.rfqLineIndex', kind: 'repeated' },
      { path: 'lines.2.rfqLineIndex', kind: 'unknown' },
    ]);
    for (let made = 0; made < limits.quotesPerRfq; made++) await offer(staff, rfq, ['1']);
    expect(await staff.refusal('createQuote', quoteForm(rfq, ['1']))).toMatchObject({
      status: 422,
      code: 'too_many_quotes',
    });
  });
});
