import { type Cart, lineTotalOf, needsApproval, type Profile, totalsOf } from '@b2b/domain';
import type { FakeCatalogue } from './catalogue';
import { byId, type Handlers } from './handlers';

export function fakeCart(catalogue: FakeCatalogue) {
  /** By product id. */
  const quantities = new Map<string, number>();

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
      notices: [],
      ...totals,
      needsApproval: needsApproval(member, totals.total),
      fingerprint: `${totals.total}/${lines.map(line => line.backorderQty)}`,
    };
  }

  const handlers: Handlers = {
    getCart: ({ member }) => read(member),
    setCartLine: ({ member, params, body }) => {
      if (body.qty === 0) quantities.delete(params.productId);
      else quantities.set(params.productId, body.qty);
      return read(member);
    },
  };
  return { handlers, quantities, read };
}

export type FakeCart = ReturnType<typeof fakeCart>;
