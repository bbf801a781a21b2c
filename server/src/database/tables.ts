import type {
  Address,
  CartNotice,
  Day,
  Locale,
  Money,
  OrderState,
  QuoteReference,
  Rate,
  RfqLine,
  Role,
  SpecRow,
} from '@b2b/domain';
import type { ColumnType, Generated } from 'kysely';

type Instant = string;
/** Written as JSON text, read as its value. */
type Json<Value> = ColumnType<Value, string, string>;

interface SingleUseLink {
  id: string;
  tokenHash: string;
  expiresAt: Instant;
  usedAt: Instant | null;
}

export interface Tables {
  installation: { id: 1; supplierId: string; currency: string; timeZone: string; vatRate: Rate };
  priceLists: { id: string; name: string };
  companies: {
    id: string;
    name: string;
    vatId: string | null;
    kind: 'customer' | 'supplier';
    priceListId: string | null;
    createdAt: Instant;
  };
  addresses: Address & { companyId: string };
  members: {
    id: string;
    authUid: string;
    companyId: string;
    name: string;
    email: string;
    phone: string | null;
    role: Role;
    orderLimit: Money | null;
    active: boolean;
    locale: Locale;
    passwordHash: string;
  };
  tokens: {
    hash: string;
    kind: 'access' | 'refresh';
    memberId: string;
    signInId: string;
    generation: number;
    expiresAt: Instant;
  };
  failedTries: { key: string; count: number; lastAt: Instant };
  invites: SingleUseLink & {
    companyId: string;
    email: string;
    role: Role;
    orderLimit: Money | null;
    issuedBy: string;
  };
  resetLinks: SingleUseLink & { memberId: string; issuedBy: string | null };
  idempotencyKeys: {
    memberId: string;
    key: string;
    requestHash: string;
    reply: Json<unknown>;
    createdAt: Instant;
  };
  categories: {
    id: string;
    parentId: string | null;
    name: string;
  };
  products: {
    seq: Generated<number>;
    id: string;
    sku: string;
    skuKey: string;
    name: string;
    brand: string;
    categoryId: string | null;
    unit: string;
    packSize: number;
    listPrice: Money;
    vatRate: Rate;
    onHand: number;
    reserved: number;
    lowStockAt: number;
    archived: boolean;
    /** The first image, kept here so that a list needs no join. */
    coverImageId: string | null;
    specs: Json<SpecRow[]>;
    description: string;
  };
  images: { id: string; productId: string; position: number; thumbnail: Buffer; full: Buffer };
  priceEntries: {
    priceListId: string;
    productId: string;
    validFrom: Day;
    validTo: Day | null;
    price: Money;
  };
  rfqs: {
    seq: Generated<number>;
    id: string;
    companyId: string;
    createdBy: string;
    neededBy: Day;
    note: string | null;
    /** Expiry is derived on read. */
    state: 'open' | 'quoted' | 'accepted' | 'closed';
    createdAt: Instant;
    lineCount: number;
    quoteCount: number;
    /** The latest `validUntil` of its offered quotes, so that a list can tell expiry by itself. */
    offeredUntil: Day | null;
    acceptedQuoteId: string | null;
    acceptedBy: string | null;
    acceptedAt: Instant | null;
    acceptedOn: Day | null;
    closedBy: string | null;
    closedAt: Instant | null;
    closedReason: string | null;
    /** The lines with their prices as they stood at acceptance. */
    acceptedLines: ColumnType<RfqLine[] | null, undefined, string>;
  };
  rfqLines: {
    rfqId: string;
    position: number;
    productId: string | null;
    freeText: string | null;
    qty: number;
  };
  quotes: {
    id: string;
    rfqId: string;
    position: number;
    createdBy: string;
    label: string | null;
    note: string | null;
    lines: Json<{ rfqLineIndex: number; unitPrice: Money; vatRate: Rate | null }[]>;
    total: Money;
    leadDays: number;
    validUntil: Day;
    state: 'offered' | 'accepted' | 'declined' | 'withdrawn';
    replaces: string | null;
    withdrawnReason: string | null;
    /** The live order that this quote backs. */
    orderId: string | null;
    createdAt: Instant;
  };
  cartLines: {
    seq: Generated<number>;
    memberId: string;
    productId: string | null;
    qty: number;
    /** This and the rest are set on locked lines only. */
    quoteId: string | null;
    lockedPrice: Money | null;
    /** Null where the line follows its product's rate. */
    lockedVatRate: Rate | null;
    freeText: string | null;
  };
  cartNotices: CartNotice & { seq: Generated<number>; memberId: string };
  orders: {
    seq: Generated<number>;
    id: string;
    companyId: string;
    placedBy: string;
    approvedBy: string | null;
    state: OrderState;
    poRef: string | null;
    address: Json<Address>;
    quotes: Json<QuoteReference[]>;
    lineCount: number;
    backorderLineCount: number;
    subtotal: Money;
    vat: Money;
    total: Money;
    createdAt: Instant;
    note: string | null;
  };
  orderLines: {
    orderSeq: number;
    position: number;
    /** The order's, repeated so that a company's purchases of a product are one index range. */
    companyId: string;
    productId: string | null;
    quoteId: string | null;
    sku: string;
    name: string;
    unit: string;
    qty: number;
    backorderQty: number;
    unitPrice: Money;
    vatRate: Rate;
  };
  orderEvents: {
    seq: Generated<number>;
    orderSeq: number;
    state: OrderState;
    at: Instant;
    byMember: string;
    trackingNo: string | null;
    reason: string | null;
  };
}
