import { describe, expect, test } from 'vitest';
import {
  type Cart,
  cartChanges,
  type CartLine,
  cartProductOf,
  emptyCart,
  lineTotalOf,
  totalsOf,
  withEdits,
} from '../src';

const buyer = { role: 'buyer', orderLimit: '100.00' } as const;

function line(productId: string, qty: number, fields: Partial<CartLine> = {}) {
  const { unitPrice = '10.00', backorderQty = 0 } = fields;
  return {
    sku: productId,
    name: productId,
    unit: 'pc',
    qty,
    unitPrice,
    priceSource: 'list' as const,
    vatRate: '0.25',
    lineTotal: lineTotalOf(qty, unitPrice),
    backorder: backorderQty > 0,
    backorderQty,
    quoteId: null,
    packSize: 1,
    archived: false,
    thumbnailUrl: null,
    ...fields,
    productId,
  };
}

const cartOf = (...lines: CartLine[]): Cart => ({ ...emptyCart, lines, ...totalsOf(lines) });
const edit = (of: ReturnType<typeof line>, qty: number) => ({ product: cartProductOf(of), qty });

describe('a cart with queued edits', () => {
  test('changes, removes and adds lines, with totals and approval to match', () => {
    const [a, b, c] = [line('a', 1), line('b', 1), line('c', 1)];
    const cart = withEdits(cartOf(a, b, c), [edit(line('d', 1), 2), edit(a, 6), edit(b, 0)], buyer);
    expect(cart.lines).toEqual([line('a', 6), c, line('d', 2)]);
    expect(cart.lines[1]).toBe(c);
    expect(cart).toMatchObject({ subtotal: '90.00', total: '112.50', needsApproval: true });
  });

  test("leaves a locked line alone, and prefers the server's price to the edit's", () => {
    const locked = line('a', 12, { quoteId: 'q', unitPrice: '7.00' });
    const edits = [edit(line('a', 1), 6)];
    expect(withEdits(cartOf(locked), edits, buyer).lines).toEqual([locked, line('a', 6)]);
    const dearer = cartOf(line('a', 1, { unitPrice: '11.00' }));
    expect(withEdits(dearer, edits, buyer).subtotal).toBe('66.00');
  });

  test.each([
    [9, 6],
    [3, 0],
  ])('with 3 in stock, %i has %i on backorder', (qty, backorderQty) => {
    const short = line('a', 5, { backorderQty: 2 });
    const { lines } = withEdits(cartOf(short), [edit(short, qty)], buyer);
    expect(lines).toEqual([line('a', qty, { backorderQty })]);
  });
});

describe('the differences between two carts', () => {
  test('name each line and what changed in it', () => {
    const seen = cartOf(line('same', 1), line('dearer', 5), line('gone', 1));
    const dearer = line('dearer', 5, { unitPrice: '11.00', backorderQty: 3 });
    const current = cartOf(line('same', 1, { name: 'Renamed' }), dearer, line('new', 1));
    expect(cartChanges(seen, current)).toMatchObject([
      {
        kind: 'changed',
        line: dearer,
        before: seen.lines[1],
        fields: ['unitPrice', 'backorderQty'],
      },
      { kind: 'added', line: { sku: 'new' } },
      { kind: 'removed', line: { sku: 'gone' } },
    ]);
  });

  test('keep apart the lines of one product, locked or not', () => {
    const locked = [line('a', 12, { quoteId: 'q' }), line('a', 24, { quoteId: 'q' })];
    const changes = cartChanges(cartOf(...locked, line('a', 6)), cartOf(line('a', 7), ...locked));
    expect(changes).toMatchObject([{ kind: 'changed', line: { qty: 7 }, fields: ['qty'] }]);
  });
});
