import {
  addDays,
  type BodyOf,
  compareQuotes,
  dayIn,
  type Endpoints,
  type Profile,
  type Quote,
  type Rfq,
  takesQuotes,
} from '@b2b/domain';
import type { FakeAccounts } from './accounts';
import type { FakeCart } from './cart';
import type { FakeCatalogue } from './catalogue';
import { byId, type Handlers, newId, pageOf, refuse } from './handlers';

type Asked = BodyOf<Endpoints['createRfq']>;
type Terms = Partial<BodyOf<Endpoints['createQuote']>>;

export function fakeRfqs({ members }: FakeAccounts, catalogue: FakeCatalogue, cart: FakeCart) {
  const { supplier } = members.staff;
  const all: Rfq[] = [];
  const inDays = (days: number) => addDays(dayIn(supplier.timeZone, new Date()), days);
  const signedBy = (member: Profile) => ({
    by: member.id,
    byName: member.name,
    at: new Date().toISOString(),
  });
  const madeBy = (member: Profile) => ({
    id: newId(),
    createdBy: member.id,
    createdByName: member.name,
    createdAt: new Date().toISOString(),
  });
  const compared = (rfq: Rfq): Rfq => ({ ...rfq, ...compareQuotes(rfq, inDays(0)) });
  const hasOffer = (rfq: Rfq) => rfq.quotes.some(quote => quote.state === 'offered');
  const isUnanswered = (rfq: Rfq) => takesQuotes(rfq.state) && !hasOffer(rfq);
  const readBy = (member: Profile) =>
    all.filter(rfq => member.role === 'staff' || rfq.companyId === member.companyId).map(compared);

  function ask(
    lines: Partial<Asked['lines'][number]>[],
    terms: Partial<Asked> = {},
    member = members.buyer,
  ) {
    const rfq: Rfq = {
      ...madeBy(member),
      number: `RFQ-${1001 + all.length}`,
      state: 'open',
      companyId: member.companyId,
      companyName: member.companyName,
      neededBy: terms.neededBy ?? inDays(10),
      note: terms.note ?? null,
      accepted: null,
      closed: null,
      order: null,
      quotes: [],
      likeForLikeLines: null,
      tradeOff: { kind: 'no_quotes' },
      lines: lines.map(({ productId = null, freeText = null, qty = 1 }) => {
        const product = productId ? byId(catalogue.pricedFor(member), productId) : undefined;
        const text = {
          sku: '',
          name: freeText!,
          unit: '',
          packSize: 1,
          archived: false,
          thumbnailUrl: null,
          vatRate: supplier.vatRate,
        };
        const prices = {
          ownPrice: product?.price ?? null,
          ownPriceSource: product?.priceSource ?? null,
          lastPaid: null,
        };
        return { ...(product ?? text), ...prices, productId, freeText, qty };
      }),
    };
    all.unshift(rfq);
    return rfq;
  }

  /** A price for each line; null leaves one unquoted. */
  function offer(rfq: Rfq, prices: (string | null)[], terms: Terms = {}) {
    const position = rfq.quotes.length + 1;
    const lines = prices.flatMap((unitPrice, rfqLineIndex) =>
      unitPrice ? { rfqLineIndex, unitPrice } : [],
    );
    const defaults = {
      label: null,
      note: null,
      replaces: null,
      withdrawnReason: null,
      leadDays: 5,
      validUntil: inDays(7),
      lines,
    };
    const quote = {
      ...madeBy(members.staff),
      rfqId: rfq.id,
      position,
      number: `Q${position}`,
      state: 'offered',
      ...defaults,
      ...terms,
    } as Quote;
    if (terms.replaces) byId(rfq.quotes, terms.replaces).state = 'withdrawn';
    rfq.quotes.push(quote);
    rfq.state = 'quoted';
    return quote;
  }

  function findQuote(id: string) {
    const quote = byId(
      all.flatMap(rfq => rfq.quotes),
      id,
    );
    return { quote, rfq: byId(all, quote.rfqId) };
  }

  function declineOffers(rfq: Rfq) {
    for (const quote of rfq.quotes) if (quote.state === 'offered') quote.state = 'declined';
  }

  const handlers: Handlers = {
    createRfq: ({ member, body }) => ask(body.lines, body, member),
    getRfq: ({ member, params }) => byId(readBy(member), params.id),
    countAwaitingRfqs: ({ member }) => ({
      count: readBy(member).filter(member.role === 'staff' ? isUnanswered : hasOffer).length,
    }),
    listRfqs: ({ member, query }) => {
      const rows = readBy(member)
        .filter(rfq => query.state.length === 0 || query.state.includes(rfq.state))
        .map(rfq => ({
          ...rfq,
          firstItem: rfq.lines[0].name,
          lineCount: rfq.lines.length,
          quoteCount: rfq.quotes.length,
          unanswered: isUnanswered(rfq),
          awaitingOrder: rfq.state === 'accepted' && !rfq.order,
        }));
      return pageOf(rows, query);
    },
    closeRfq: ({ member, params, body }) => {
      const rfq = byId(all, params.id);
      declineOffers(rfq);
      rfq.state = 'closed';
      rfq.closed = { ...signedBy(member), reason: body.reason ?? null };
      return compared(rfq);
    },
    createQuote: ({ params, body }) => {
      const rfq = byId(all, params.id);
      const { id } = offer(rfq, [], { ...body, replaces: body.replaces ?? null });
      return byId(compared(rfq).quotes, id);
    },
    withdrawQuote: ({ params, body }) => {
      const { rfq, quote } = findQuote(params.id);
      Object.assign(quote, { state: 'withdrawn', withdrawnReason: body.reason ?? null });
      return byId(compared(rfq).quotes, quote.id);
    },
    acceptQuote: ({ member, params }) => {
      const { rfq, quote } = findQuote(params.id);
      if (quote.state === 'withdrawn') refuse('quote_withdrawn', { number: quote.number });
      if (quote.state === 'declined') refuse('rfq_accepted');
      declineOffers(rfq);
      quote.state = rfq.state = 'accepted';
      rfq.accepted ??= { ...signedBy(member), quoteId: quote.id, on: inDays(0) };
      return cart.read(member);
    },
  };
  return { handlers, all, ask, offer, inDays };
}
