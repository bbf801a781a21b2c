import {
  type Cart,
  type CartNotice,
  lineTotalOf,
  needsApproval,
  type Profile,
  totalsOf,
} from '@b2b/domain';
import type { FakeCatalogue } from './catalogue';
import { byId, type Handlers, refuse } from './handlers';

export function fakeCart(catalogue: FakeCatalogue) {
  /** By product id. */
  const quantities = new Map<string, number>();

  const notices: CartNotice[] = [];

  function read(member: Profile): Cart {
    const lines = [...quantities].map(([productId, qty]) => {
      const product = byId(catalogue.pricedFor(member), productId);
      const backorderQty = Math.max(0, qty - product.stockQty);
      return {
        ...product,
        productId,
        qty,
        unitPrice: product.price,
        lineTotal: lineTotalOf(qty, product.price),
        backorder: backorderQty > 0,
        backorderQty,
        quoteId: null,
      };
    });
    const totals = totalsOf(lines);
    return {
      lines,
      quotes: [],
      notices,
      ...totals,
      needsApproval: needsApproval(member, totals.total),
      fingerprint: `${totals.total}/${lines.map(line => line.backorderQty)}`,
    };
  }

  const handlers: Handlers = {
    getCart: ({ member }) => read(member),
    addCartLines: ({ member, body }) => {
      for (const { productId, qty } of body.lines) {
        quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
      }
      return read(member);
    },
    dismissCartNotices: ({ member }) => {
      notices.length = 0;
      return read(member);
    },
    setCartLine: ({ member, params, body }) => {
      const { sku, archived } = byId(catalogue.products, params.productId);
      if (archived && body.qty > 0) refuse('product_archived', { sku });
      if (body.qty === 0) quantities.delete(params.productId);
      else quantities.set(params.productId, body.qty);
      return read(member);
    },
  };
  return { handlers, quantities, notices, read };
}

export type FakeCart = ReturnType<typeof fakeCart>;
