import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  backordersOf,
  compareMoney,
  dayIn,
  daysBetween,
  isLiveOrder,
  lineTotalOf,
  needsApproval,
  orderActionsFor,
  type OrderState,
  orderStates,
  orderTransitions,
  percentToRate,
  quantityProblem,
  rateToPercent,
  resolvePrice,
  roles,
  roundUpToPack,
  stockStateOf,
  toMoney,
  totalsOf,
} from '../src';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

/** The reference works in whole ten-thousandths and cents, with no decimal library. */
const decimal = (units: bigint, places: number) => {
  const digits = units.toString().padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};
const halfUp = (units: bigint, divisor: bigint) => (units + divisor / 2n) / divisor;
const priceUnits = fc.bigInt({ min: 0n, max: 999_999_999_999n });
const qty = fc.integer({ min: 1, max: 99_999 });

describe('money', () => {
  it.each([
    ['8.5', '8.50'],
    ['0.00440', '0.0044'],
    ['1200', '1200.00'],
    ['0', '0.00'],
  ])('spells %s as %s', (amount, spelling) => {
    expect(toMoney(amount)).toBe(spelling);
  });

  it('compares by value', () => {
    fc.assert(
      fc.property(priceUnits, priceUnits, (a, b) => {
        expect(compareMoney(decimal(a, 4), decimal(b, 4))).toBe(Math.sign(Number(a - b)));
      }),
    );
  });

  it('turns a percentage into a rate and back', () => {
    expect(percentToRate('8.1')).toBe('0.081');
    expect(rateToPercent('0.07')).toBe('7');
  });
});

describe('totals', () => {
  const totalsFor = (amounts: string[], vatRate: string) =>
    totalsOf(amounts.map(lineTotal => ({ lineTotal, vatRate })));

  it('round half up', () => {
    expect(lineTotalOf(1, '1.005')).toBe('1.01');
    expect(lineTotalOf(5000, '0.0044')).toBe('22.00');
    expect(totalsFor(['19.99'], '0.19')).toEqual({
      subtotal: '19.99',
      vat: '3.80',
      total: '23.79',
    });
  });

  it('round VAT once, not per line', () => {
    expect(totalsFor(['0.10', '0.10', '0.10'], '0.25').vat).toBe('0.08');
    const invoice = '140.80 16.16 167.64 88.74 36.75 56.50 83.34 190.31 64.21 64.46'.split(' ');
    expect(totalsFor(invoice, '0.21')).toEqual({
      subtotal: '908.91',
      vat: '190.87',
      total: '1099.78',
    });
  });

  it('agree with integer arithmetic', () => {
    const line = fc.record({ price: priceUnits, qty, rate: fc.bigInt({ min: 0n, max: 10_000n }) });
    fc.assert(
      fc.property(fc.array(line, { maxLength: 30 }), lines => {
        const cents = lines.map(l => halfUp(l.price * BigInt(l.qty), 100n));
        const subtotal = cents.reduce((sum, amount) => sum + amount, 0n);
        const vat = halfUp(
          cents.reduce((sum, amount, i) => sum + amount * lines[i].rate, 0n),
          10_000n,
        );
        const priced = lines.map(l => ({
          lineTotal: lineTotalOf(l.qty, decimal(l.price, 4)),
          vatRate: decimal(l.rate, 4),
        }));
        expect(totalsOf(priced)).toEqual({
          subtotal: decimal(subtotal, 2),
          vat: decimal(vat, 2),
          total: decimal(subtotal + vat, 2),
        });
      }),
    );
  });
});

describe('quantities', () => {
  it.each([
    [12, 6, undefined],
    [7, 6, 'pack_multiple'],
    [0, 1, 'too_small'],
    [100_000, 1, 'too_large'],
    [1.5, 1, 'whole_number'],
    [NaN, 1, 'whole_number'],
  ])('%d in packs of %d: %s', (amount, packSize, kind) => {
    expect(quantityProblem(amount, packSize)?.kind).toBe(kind);
  });

  it('round up to the nearest orderable quantity', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 200_000 }), qty, (wanted, packSize) => {
        const rounded = roundUpToPack(wanted, packSize);
        expect(quantityProblem(rounded, packSize)).toBeNull();
        expect(rounded >= wanted || rounded + packSize > 99_999).toBe(true);
        expect(rounded === packSize || rounded - packSize < wanted).toBe(true);
      }),
    );
  });
});

describe('price resolution', () => {
  const day = (offset: number) => addDays('2027-02-20', offset);
  const offset = fc.integer({ min: 0, max: 20 });

  it('takes the latest term to start among those that hold today, else the list price', () => {
    const term = fc.record({ from: offset, length: fc.option(offset) });
    const termLists = fc.uniqueArray(term, { selector: ({ from }) => from });
    fc.assert(
      fc.property(termLists, offset, (spans, today) => {
        const terms = spans.map(({ from, length }) => ({
          price: `${100 + from}.00`,
          validFrom: day(from),
          validTo: length === null ? null : day(from + length),
        }));
        const starts = spans
          .filter(({ from, length }) => from <= today && today <= from + (length ?? Infinity))
          .map(({ from }) => from);
        expect(resolvePrice('10.00', terms, day(today))).toEqual(
          starts.length > 0
            ? { price: `${100 + Math.max(...starts)}.00`, priceSource: 'contract' }
            : { price: '10.00', priceSource: 'list' },
        );
      }),
    );
  });

  it("counts days in the supplier's time zone", () => {
    expect(dayIn('Europe/Berlin', new Date('2027-06-30T22:30Z'))).toBe('2027-07-01');
    expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });
});

describe('stock', () => {
  it.each([
    [6, 0, 'in_stock'],
    [6, 1, 'low'],
    [6, 6, 'out'],
    [6, 9, 'out'],
  ])('%d on the shelf with %d reserved is %s', (onHand, reserved, state) => {
    expect(stockStateOf({ onHand, reserved, lowStockAt: 5 })).toBe(state);
  });

  it('backorders exactly what it cannot cover, however the lines are split', () => {
    fc.assert(
      fc.property(fc.array(qty), fc.integer({ min: -1000, max: 200_000 }), (amounts, stockQty) => {
        const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
        const backorders = backordersOf(amounts.map(n => ({ productId: 'p', qty: n, stockQty })));
        expect(sum(backorders)).toBe(Math.max(0, sum(amounts) - Math.max(0, stockQty)));
      }),
    );
  });
});

describe('orders', () => {
  it.each([
    ['buyer', '100.00', '100.00', false],
    ['buyer', '100.00', '100.01', true],
    ['buyer', '900.00', '1000.00', true],
    ['buyer', '0.00', '0.00', true],
    ['buyer', null, '999999.00', false],
    ['admin', '1.00', '2.00', false],
  ] as const)(
    'a %s with limit %s ordering %s needs approval: %s',
    (role, orderLimit, total, needs) => {
      expect(needsApproval({ role, orderLimit }, total)).toBe(needs);
    },
  );

  it('only move forward, never past approval without an admin, and never after ending', () => {
    const steps = fc.array(fc.tuple(fc.constantFrom(...roles), fc.nat()), { maxLength: 12 });
    fc.assert(
      fc.property(steps, tries => {
        let state: OrderState = 'pending_approval';
        for (const [role, pick] of tries) {
          const actions = orderActionsFor(state, role);
          if (actions.length === 0) continue;
          const next: OrderState = orderTransitions[actions[pick % actions.length]].to;
          expect(isLiveOrder(state) && state !== 'delivered').toBe(true);
          expect(orderStates.indexOf(next)).toBeGreaterThan(orderStates.indexOf(state));
          if (state === 'pending_approval' && next !== 'cancelled') expect(role).toBe('admin');
          if (state === 'shipped') expect(next).toBe('delivered');
          state = next;
        }
      }),
    );
  });
});
