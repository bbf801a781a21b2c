import type { Cart, CartLine } from './api/cart';
import type { Item } from './api/products';
import { needsApproval } from './orderStates';
import { quantityProblem } from './quantity';
import { lineTotalOf, totalsOf } from './totals';

/** Enough of a product to draw its line before the server has priced it. */
type CartProduct = Pick<
  CartLine,
  'sku' | 'name' | 'unit' | 'packSize' | 'unitPrice' | 'priceSource' | 'vatRate' | 'thumbnailUrl'
> & { productId: string; outOfStock: boolean };

/** Sets a product's unlocked line; 0 removes it. */
export interface CartEdit {
  product: CartProduct;
  qty: number;
}

export const emptyCart: Cart = {
  lines: [],
  quotes: [],
  notices: [],
  ...totalsOf([]),
  needsApproval: false,
  fingerprint: '',
};

export function cartProductOf(source: Item | (CartLine & { productId: string })): CartProduct {
  const { sku, name, unit, packSize, priceSource, vatRate, thumbnailUrl } = source;
  const shared = { sku, name, unit, packSize, priceSource, vatRate, thumbnailUrl };
  if ('unitPrice' in source) {
    const { productId, unitPrice, qty, backorderQty } = source;
    return { ...shared, productId, unitPrice, outOfStock: backorderQty === qty };
  }
  const outOfStock = source.stockState === 'out';
  return { ...shared, productId: source.id, unitPrice: source.price, outOfStock };
}

/** By product id. Only these lines can be edited. */
export function unlockedLinesOf({ lines }: Cart): Map<string, CartLine> {
  return new Map(
    lines.flatMap(line => (line.productId && !line.quoteId ? [[line.productId, line]] : [])),
  );
}

/** Whether the line can be ordered as it stands. */
export function isOrderable({ archived, qty, packSize }: CartLine): boolean {
  return !archived && quantityProblem(qty, packSize) === null;
}

/** A cart tells how much is in stock only where that falls short, so elsewhere it is taken to cover. */
function editedLine(
  { product: { outOfStock, ...product }, qty }: CartEdit,
  line?: CartLine,
): CartLine {
  const base = line ?? { ...product, quoteId: null, archived: false };
  const inStock = line?.backorder ? line.qty - line.backorderQty : Infinity;
  const backorderQty = !line && outOfStock ? qty : Math.max(0, qty - inStock);
  const lineTotal = lineTotalOf(qty, base.unitPrice);
  return { ...base, qty, lineTotal, backorderQty, backorder: backorderQty > 0 };
}

/** What the cart will be once the edits, at most one per product, have reached the server. */
export function withEdits(
  cart: Cart,
  edits: readonly CartEdit[],
  placer: Parameters<typeof needsApproval>[0],
): Cart {
  if (edits.length === 0) return cart;
  const unlocked = unlockedLinesOf(cart);
  const replaced = new Map<CartLine, CartLine>();
  const added: CartLine[] = [];
  for (const edit of edits) {
    const line = unlocked.get(edit.product.productId);
    if (line) replaced.set(line, editedLine(edit, line));
    else added.push(editedLine(edit));
  }
  const lines = [...cart.lines.map(line => replaced.get(line) ?? line), ...added].filter(
    line => line.qty > 0,
  );
  const totals = totalsOf(lines);
  return {
    ...cart,
    ...totals,
    lines,
    needsApproval: lines.length > 0 && needsApproval(placer, totals.total),
  };
}

/** What a buyer must have seen of a line before ordering it. */
export const comparedFields = [
  'qty',
  'unitPrice',
  'vatRate',
  'packSize',
  'backorderQty',
  'archived',
] as const;
export type ComparedField = (typeof comparedFields)[number];

export type CartChange =
  | { kind: 'added' | 'removed'; line: CartLine }
  | { kind: 'changed'; line: CartLine; before: CartLine; fields: ComparedField[] };

/** Each line with a key of its own. A quote may hold a product, or a free text, twice. */
export function keyedLines<Line extends Pick<CartLine, 'quoteId' | 'productId' | 'name'>>(
  lines: readonly Line[],
): Map<string, Line> {
  const counts = new Map<string, number>();
  return new Map(
    lines.map(line => {
      const subject = `${line.quoteId}/${line.productId ?? line.name}`;
      const count = (counts.get(subject) ?? 0) + 1;
      counts.set(subject, count);
      return [`${subject}/${count}`, line];
    }),
  );
}

/** The differences that a buyer has to confirm: those that change a cart's fingerprint. */
export function cartChanges(seen: Cart, current: Cart): CartChange[] {
  const unmatched = keyedLines(seen.lines);
  const changes: CartChange[] = [];
  for (const [key, line] of keyedLines(current.lines)) {
    const before = unmatched.get(key);
    unmatched.delete(key);
    const fields = comparedFields.filter(field => before?.[field] !== line[field]);
    if (!before) changes.push({ kind: 'added', line });
    else if (fields.length > 0) changes.push({ kind: 'changed', line, before, fields });
  }
  for (const line of unmatched.values()) changes.push({ kind: 'removed', line });
  return changes;
}
