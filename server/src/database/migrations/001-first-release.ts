import { sql } from 'kysely';
import type { Queryable } from '../types';
import { createTable } from './createTable';

const id = 'uuid primary key';
const company = 'uuid references companies (id)';
const member = 'uuid references members (id)';
const optionalMember = 'uuid? references members (id)';
const product = 'uuid references products (id)';
const optionalProduct = 'uuid? references products (id)';
const order = 'bigint references orders (seq)';
const link = { id, tokenHash: 'text unique', expiresAt: 'instant', usedAt: 'instant?' } as const;

async function createAccounts(db: Queryable): Promise<void> {
  await createTable(db, 'priceLists', { id, name: 'text' });
  await createTable(db, 'companies', {
    id,
    name: 'text',
    vatId: 'text?',
    kind: 'text',
    priceListId: 'uuid? references "priceLists" (id)',
    createdAt: 'instant',
  });
  await createTable(db, 'installation', {
    id: 'integer primary key check (id = 1)',
    supplierId: company,
    currency: 'text',
    timeZone: 'text',
    vatRate: 'decimal',
  });
  await createTable(
    db,
    'addresses',
    {
      id,
      companyId: company,
      label: 'text',
      lines: 'text',
      city: 'text',
      postcode: 'text',
      country: 'text',
    },
    { indexes: [['companyId']] },
  );
  await createTable(
    db,
    'members',
    {
      id,
      authUid: 'text unique',
      companyId: company,
      name: 'text',
      email: 'text unique',
      phone: 'text?',
      role: 'text',
      orderLimit: 'decimal?',
      active: 'boolean',
      locale: 'text',
      passwordHash: 'text',
    },
    { indexes: [['companyId']] },
  );
  await createTable(
    db,
    'tokens',
    {
      hash: 'text primary key',
      kind: 'text',
      memberId: member,
      signInId: 'uuid',
      generation: 'integer',
      expiresAt: 'instant',
    },
    { indexes: [['memberId']] },
  );
  await createTable(db, 'failedTries', {
    key: 'text primary key',
    count: 'integer',
    lastAt: 'instant',
  });
  await createTable(
    db,
    'invites',
    {
      ...link,
      companyId: company,
      email: 'text',
      role: 'text',
      orderLimit: 'decimal?',
      issuedBy: member,
    },
    { indexes: [['companyId']] },
  );
  await createTable(db, 'resetLinks', {
    ...link,
    memberId: 'uuid unique references members (id)',
    issuedBy: optionalMember,
  });
  await createTable(
    db,
    'idempotencyKeys',
    { memberId: member, key: 'text', requestHash: 'text', createdAt: 'instant', reply: 'json' },
    { primary: ['memberId', 'key'] },
  );
}

async function createCatalogue(db: Queryable): Promise<void> {
  const category = 'uuid? references categories (id)';
  await createTable(
    db,
    'categories',
    { id, parentId: category, name: 'text' },
    { indexes: [['parentId']] },
  );
  await createTable(db, 'products', {
    seq: 'serial',
    id: 'uuid unique',
    sku: 'text',
    skuKey: 'text unique',
    name: 'text',
    brand: 'text',
    categoryId: category,
    unit: 'text',
    packSize: 'integer',
    listPrice: 'decimal',
    vatRate: 'decimal',
    onHand: 'bigint',
    reserved: 'bigint',
    lowStockAt: 'integer',
    archived: 'boolean',
    coverImageId: 'uuid?',
    specs: 'json',
    description: 'text',
  });
  await createTable(
    db,
    'images',
    { id, productId: product, position: 'integer', thumbnail: 'bytes', full: 'bytes' },
    { indexes: [['productId', 'position']] },
  );
  await createTable(
    db,
    'priceEntries',
    {
      priceListId: 'uuid references "priceLists" (id)',
      productId: product,
      validFrom: 'day',
      validTo: 'day?',
      price: 'decimal',
    },
    // The narrow index halves the time that a long list takes to count.
    { primary: ['priceListId', 'productId', 'validFrom'], indexes: [['priceListId']] },
  );
}

async function createOrders(db: Queryable): Promise<void> {
  await createTable(
    db,
    'orders',
    {
      seq: 'serial',
      id: 'uuid unique',
      companyId: company,
      placedBy: member,
      approvedBy: optionalMember,
      state: 'text',
      poRef: 'text?',
      address: 'json',
      quotes: 'json',
      lineCount: 'integer',
      backorderLineCount: 'integer',
      subtotal: 'decimal',
      vat: 'decimal',
      total: 'decimal',
      createdAt: 'instant',
      note: 'text?',
    },
    {
      indexes: [
        ['state', 'seq'],
        ['companyId', 'seq', 'state'],
        ['placedBy', 'seq', 'state'],
      ],
    },
  );
  await createTable(
    db,
    'orderLines',
    {
      orderSeq: order,
      position: 'integer',
      companyId: 'uuid',
      productId: optionalProduct,
      quoteId: 'uuid?',
      sku: 'text',
      name: 'text',
      unit: 'text',
      qty: 'integer',
      backorderQty: 'integer',
      unitPrice: 'decimal',
      vatRate: 'decimal',
    },
    { primary: ['orderSeq', 'position'], indexes: [['companyId', 'productId', 'orderSeq']] },
  );
  await createTable(
    db,
    'orderEvents',
    {
      seq: 'serial',
      orderSeq: order,
      state: 'text',
      at: 'instant',
      byMember: member,
      trackingNo: 'text?',
      reason: 'text?',
    },
    { indexes: [['orderSeq']] },
  );
}

async function createRfqs(db: Queryable): Promise<void> {
  const rfq = 'uuid references rfqs (id)';
  await createTable(
    db,
    'rfqs',
    {
      seq: 'serial',
      id: 'uuid unique',
      companyId: company,
      createdBy: member,
      neededBy: 'day',
      state: 'text',
      createdAt: 'instant',
      lineCount: 'integer',
      quoteCount: 'integer',
      offeredUntil: 'day?',
      acceptedQuoteId: 'uuid?',
      acceptedBy: optionalMember,
      acceptedAt: 'instant?',
      acceptedOn: 'day?',
      closedBy: optionalMember,
      closedAt: 'instant?',
      closedReason: 'text?',
      note: 'text?',
      acceptedLines: 'json?',
    },
    {
      indexes: [
        ['state', 'neededBy', 'offeredUntil', 'seq'],
        ['companyId', 'seq', 'state', 'neededBy', 'offeredUntil'],
        ['createdBy', 'seq', 'state', 'neededBy', 'offeredUntil'],
      ],
    },
  );
  await createTable(
    db,
    'rfqLines',
    {
      rfqId: rfq,
      position: 'integer',
      productId: optionalProduct,
      freeText: 'text?',
      qty: 'integer',
    },
    { primary: ['rfqId', 'position'] },
  );
  await createTable(
    db,
    'quotes',
    {
      id,
      rfqId: rfq,
      position: 'integer',
      createdBy: member,
      label: 'text?',
      note: 'text?',
      total: 'decimal',
      leadDays: 'integer',
      validUntil: 'day',
      state: 'text',
      orderId: 'uuid? references orders (id)',
      createdAt: 'instant',
      replaces: 'uuid? references quotes (id)',
      withdrawnReason: 'text?',
      lines: 'json',
    },
    { indexes: [['rfqId', 'position']] },
  );
  await sql`create index "quotes_unordered" on "quotes" ("rfqId") where "state" = 'accepted' and "orderId" is null`.execute(
    db.query,
  );
}

async function createCarts(db: Queryable): Promise<void> {
  await createTable(
    db,
    'cartLines',
    {
      seq: 'serial',
      memberId: member,
      productId: optionalProduct,
      qty: 'integer',
      quoteId: 'uuid? references quotes (id)',
      lockedPrice: 'decimal?',
      lockedVatRate: 'decimal?',
      freeText: 'text?',
    },
    { indexes: [['memberId']] },
  );
  await sql`create unique index "cartLines_unlocked" on "cartLines" ("memberId", "productId") where "quoteId" is null`.execute(
    db.query,
  );
  await sql`create index "cartLines_locked" on "cartLines" ("quoteId") where "quoteId" is not null`.execute(
    db.query,
  );
  await createTable(
    db,
    'cartNotices',
    { seq: 'serial', memberId: member, kind: 'text', rfqNumber: 'text' },
    { indexes: [['memberId']] },
  );
}

export async function firstRelease(db: Queryable): Promise<void> {
  for (const create of [createAccounts, createCatalogue, createOrders, createRfqs, createCarts]) {
    await create(db);
  }
}
