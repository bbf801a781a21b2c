import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  compareMoney,
  compareQuotes,
  matrixRows,
  type Offer,
  percentOff,
  quoteSorts,
  quoteStates,
  readPastedPrices,
  sortQuotes,
  type Tender,
} from '../src';

const TODAY = '2027-01-06';
type Draft = Partial<Offer> & { prices: (string | null)[] };

/** Needed in ten days: 10 of a product that costs 5.00, and two free-text lines. */
function tender(...drafts: Draft[]): Tender {
  return {
    state: drafts.length > 0 ? 'quoted' : 'open',
    neededBy: addDays(TODAY, 10),
    accepted: null,
    lines: [
      { qty: 10, vatRate: '0.25', ownPrice: '5.00' },
      { qty: 2, vatRate: '0.07', ownPrice: null },
      { qty: 1, vatRate: '0.25', ownPrice: null },
    ],
    quotes: drafts.map(({ prices, ...terms }, index) => ({
      id: `id${index + 1}`,
      position: index + 1,
      number: `Q${index + 1}`,
      state: 'offered',
      leadDays: 5,
      validUntil: addDays(TODAY, 3),
      replaces: null,
      lines: prices.flatMap((unitPrice, rfqLineIndex) =>
        unitPrice === null ? [] : { rfqLineIndex, unitPrice },
      ),
      ...terms,
    })),
  };
}
const compare = (...drafts: Draft[]) => compareQuotes(tender(...drafts), TODAY);
const at = (price: string, leadDays = 5): Draft => ({
  prices: [price, '10.00', '40.00'],
  leadDays,
});
const partial: Draft = { prices: ['4.50', '9.00', null], leadDays: 1 };

describe("a quote's figures", () => {
  it('cover VAT, gap, arrival, validity and saving', () => {
    expect(compare(at('4.00', 13), at('5.125', 10)).quotes).toMatchObject([
      { total: '100.00', vat: '21.40', totalWithVat: '121.40', lowest: true, gap: null },
      { total: '111.25', gap: { amount: '11.25', percent: '11.3' }, fastest: true, late: false },
    ]);
    expect(compare(at('4.00', 13), at('5.125')).quotes).toMatchObject([
      { arrivesOn: '2027-01-19', daysLate: 3, daysLeft: 3, saving: '10.00', savingLines: 1 },
      { saving: '-1.25' },
    ]);
  });

  it('have no saving without an own price, and no percentage of nothing', () => {
    const free = { prices: ['0.00', '0.00', '0.00'] };
    expect(compare({ prices: [null, '1.00'] }, free, at('4.00')).quotes).toMatchObject([
      { saving: null },
      { lowest: true },
      { gap: { amount: '100.00', percent: null } },
    ]);
  });

  it('compare like for like where one is partial, and mark every tie', () => {
    const { quotes, likeForLikeLines } = compare(at('4.00'), at('4.00'), partial);
    expect(likeForLikeLines).toBe(2);
    expect(quotes).toMatchObject([
      { lowest: true, fastest: true, likeForLike: { total: '60.00', lowest: true } },
      { lowest: true, lines: [{ best: true }, { best: false }, { best: true }] },
      { fastest: false, likeForLike: { total: '63.00' }, lines: [{ best: false }, { best: true }] },
    ]);
    expect(compare(at('4.00'), at('5.00')).likeForLikeLines).toBeNull();
    expect(compare({ prices: ['1.00'] }, { prices: [null, '1.00'] }).likeForLikeLines).toBe(0);
  });

  it('show what a revision changed', () => {
    const revised = { prices: ['4.50', null, '3.00'], replaces: 'id1', leadDays: 4 };
    expect(compare({ ...partial, state: 'withdrawn' }, revised).quotes[1].revision).toEqual({
      ofNumber: 'Q1',
      totalChange: '-15.00',
      leadDaysChange: 3,
      validDaysChange: 0,
      lines: [
        { rfqLineIndex: 1, was: '9.00', is: null },
        { rfqLineIndex: 2, was: null, is: '3.00' },
      ],
    });
  });
});

describe('the trade-off', () => {
  const [Q1, Q2, Q3] = ['Q1', 'Q2', 'Q3'].map(number => ({ number }));

  it.each<[string, Draft[], object]>([
    ['no_quotes', [], {}],
    ['none_offered', [{ ...at('4.00'), validUntil: addDays(TODAY, -1) }], {}],
    ['only_partial', [{ prices: ['1.00'] }, partial], { quote: { ...Q2, linesCovered: 2 } }],
    ['only_complete', [at('4.00', 12)], { quote: { daysLate: 2 }, cheaperPartial: null }],
    ['only_complete', [at('4.00'), partial], { cheaperPartial: { ...Q2, extra: '3.00' } }],
    ['lowest_and_fastest', [at('4.00', 6), at('4.00', 2)], { quote: Q2, tiedWith: ['Q1'] }],
    [
      'lowest_in_time',
      [at('4.00'), at('5.00', 2)],
      { quote: Q1, alternative: { ...Q2, extra: '10.00', daysSooner: 3 } },
    ],
    [
      'lowest_late',
      [at('4.00', 13), at('6.00', 1), at('5.00', 10)],
      { quote: { ...Q1, daysLate: 3 }, alternative: { ...Q3, extra: '10.00' } },
    ],
    ['all_late', [at('4.00', 15), at('5.00', 11)], { alternative: { ...Q2, daysLate: 1 } }],
    ['all_late', [at('4.00', 11), at('5.00', 15)], { alternative: null }],
  ])('is %s', (kind, drafts, details) => {
    expect(compare(...drafts).tradeOff).toMatchObject({ kind, ...details });
  });
});

describe('the matrix', () => {
  const lapsed: Draft = { prices: ['1.00', '1.00', '1.00'], leadDays: 0, state: 'withdrawn' };
  const rfq = tender(lapsed, partial, at('4.50', 3), { prices: ['4.50', '10.00', '5.00'] });
  const { quotes } = compareQuotes(rfq, TODAY);

  it('sorts partial quotes after complete ones by total, and lapsed ones last', () => {
    const numbers = quoteSorts.map(by => sortQuotes(quotes, by).map(quote => quote.number));
    expect(numbers.map(String)).toEqual(['Q4,Q3,Q2,Q1', 'Q2,Q3,Q4,Q1', 'Q2,Q4,Q3,Q1']);
  });

  it('finds the lines that differ, biggest gap first', () => {
    const rows = matrixRows(rfq.lines, quotes, { differencesOnly: true, biggestGapsFirst: true });
    expect(rows).toMatchObject([
      { rfqLineIndex: 2, spread: '35.00', cells: [{}, undefined, {}, { best: true }] },
      { rfqLineIndex: 1, spread: '2.00' },
    ]);
  });
});

describe('any set of quotes', () => {
  const price = fc.constantFrom('0.00', '0.0044', '9.00', '10.00', '100.00');
  const draft = fc.record({
    prices: fc.tuple(price, fc.option(price), fc.option(price)),
    state: fc.constantFrom('offered', 'offered', 'offered', ...quoteStates.slice(2)),
    leadDays: fc.constantFrom(0, 10, 11, 30),
    validUntil: fc.integer({ min: -1, max: 4 }).map(days => addDays(TODAY, days)),
  });
  const tenders = fc.array(draft, { maxLength: 7 }).map(drafts => tender(...drafts));
  const seeded = { seed: 4, numRuns: 400 };

  it('gives the same verdicts in any order', () => {
    const shuffles = tenders.chain(rfq =>
      fc
        .shuffledSubarray([...rfq.quotes], { minLength: rfq.quotes.length })
        .map(quotes => [rfq, { ...rfq, quotes }]),
    );
    const property = fc.property(shuffles, rfqs => {
      const [inOrder, shuffled] = rfqs.map(rfq => compareQuotes(rfq, TODAY));
      shuffled.quotes.sort((a, b) => a.position - b.position);
      expect(shuffled).toEqual(inOrder);
    });
    fc.assert(property, seeded);
  });

  it('marks lowest exactly the cheapest of the complete quotes still on offer', () => {
    const property = fc.property(tenders, rfq => {
      const { quotes } = compareQuotes(rfq, TODAY);
      const eligible = quotes.filter(
        one => one.state === 'offered' && one.validUntil >= TODAY && one.lines.length === 3,
      );
      expect(quotes.filter(quote => quote.lowest)).toEqual(
        eligible.filter(one => eligible.every(other => compareMoney(one.total, other.total) <= 0)),
      );
    });
    fc.assert(property, seeded);
  });

  it("gives a later day's verdicts from an earlier day's result", () => {
    const property = fc.property(tenders, fc.nat(12), (rfq, days) => {
      const reply = { ...rfq, ...compareQuotes(rfq, TODAY) };
      const later = addDays(TODAY, days);
      expect(compareQuotes(reply, later)).toEqual(compareQuotes(rfq, later));
    });
    fc.assert(property, seeded);
  });
});

describe('the quote form', () => {
  it.each([
    ['7.90', '3', '7.66'],
    ['0.18', '5', '0.171'],
    ['1.005', '10', '0.9045'],
    ['10.00', '100', '0.00'],
  ])('takes from %s %s%% to give %s', (price, percent, reduced) => {
    expect(percentOff(price, percent)).toBe(reduced);
  });

  it('reads a pasted column row by row', () => {
    const read = (text: string) =>
      readPastedPrices(text).map(row => (row.ok ? row.value : row.kind));
    expect(read('\r\n8,5 €\r\n1.234\r\n0,0044\r\n')).toEqual([
      'empty',
      '8.50',
      '1234.00',
      '0.0044',
    ]);
    expect(read('1,234\n7')).toEqual(['ambiguous', '7.00']);
    expect(read('Price\n-1\n0.00001\n1\t234')).toEqual(Array(4).fill('unreadable'));
    expect(read(' \n')).toEqual([]);
  });
});
