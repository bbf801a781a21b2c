import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ClientRequest } from '../../src/client/apiClient';
import { IndexFollower } from '../../src/search/IndexFollower';
import { search } from '../../src/search/query/search';
import { NO_OVERLAY } from '../../src/search/store/Overlay';
import { inDays, type Person } from '../support/people';
import { startSite, travelTo } from '../support/site';
import { plainRequest } from './shop';

let site: Awaited<ReturnType<typeof startSite>>;
let staff: Person;
let customer: Awaited<ReturnType<Person['addCustomer']>>;
let buyer: Person;
beforeEach(async () => {
  site = await startSite();
  staff = site.staff;
  customer = await staff.addCustomer();
  buyer = customer.buyer;
});

type Query = ClientRequest<'searchProducts'>['query'];
const find = (person: Person, query: Query) => person.call('searchProducts', { query });
const skus = async (person: Person, query: Query) =>
  (await find(person, query)).items.map(item => item.sku);
const edit = ({ id }: { id: string }, body: object) =>
  staff.call('updateProduct', { params: { id }, body });
const agree = (product: { id: string }, price: string, validFrom = inDays(0), validTo?: string) =>
  staff.call('savePrice', {
    params: { id: customer.id },
    body: { productId: product.id, price, validFrom, validTo },
  });

describe('own prices', () => {
  it('shows a contract price to its company alone', async () => {
    const product = await staff.addProduct({ sku: 'AB-100', listPrice: '10.00' });
    const other = (await staff.addCustomer()).buyer;
    expect((await find(buyer, { q: 'ab-1' })).items).toMatchObject([{ price: '10.00' }]);
    await agree(product, '8.50');
    expect((await find(buyer, { q: 'ab-1', contract: true })).items).toMatchObject([
      { sku: 'AB-100', price: '8.50', priceSource: 'contract' },
    ]);
    expect((await find(other, { q: 'ab-1' })).items).toMatchObject([
      { price: '10.00', priceSource: 'list' },
    ]);
    expect(await find(other, { contract: true })).toMatchObject({
      total: 0,
      filtersHideMatches: true,
    });
  });

  it("sorts by each company's own price, across pages", async () => {
    await agree(await staff.addProduct({ sku: 'A', listPrice: '10.00' }), '6.00');
    await staff.addProduct({ sku: 'B', listPrice: '8.00' });
    const other = (await staff.addCustomer()).buyer;
    const paged = async (person: Person, sort: 'price' | '-price') => [
      ...(await skus(person, { sort, pageSize: 1, page: 1 })),
      ...(await skus(person, { sort, pageSize: 1, page: 2 })),
    ];
    expect(await paged(buyer, 'price')).toEqual(['A', 'B']);
    expect(await paged(buyer, '-price')).toEqual(['B', 'A']);
    expect(await paged(other, 'price')).toEqual(['B', 'A']);
  });

  it("starts and ends a contract price at the supplier's midnight", async () => {
    await agree(await staff.addProduct({ sku: 'ENDS' }), '6.00', '2040-01-01', '2040-06-30');
    await agree(await staff.addProduct({ sku: 'STARTS' }), '7.00', '2040-07-01');
    await travelTo('2040-06-30T21:30Z', buyer);
    expect(await skus(buyer, { contract: true })).toEqual(['ENDS']);
    await travelTo('2040-06-30T22:30Z', buyer);
    expect(await skus(buyer, { contract: true })).toEqual(['STARTS']);
    expect((await find(buyer, { sort: 'price' })).items).toMatchObject([
      { sku: 'STARTS', price: '7.00' },
      { sku: 'ENDS', price: '10.00', priceSource: 'list' },
    ]);
  });
});

describe('the next search after a change', () => {
  it('has the new name and not the old one', async () => {
    const product = await staff.addProduct({ sku: 'K1', name: 'Claw hammer', brand: 'Norvik' });
    expect(await skus(buyer, { q: 'hammer' })).toEqual(['K1']);
    await edit(product, { name: 'Rubber mallet', brand: 'Stahl' });
    expect(await find(buyer, { q: 'hammer' })).toMatchObject({ total: 0, similar: [] });
    expect((await find(buyer, { q: 'mallet' })).facets.brands).toEqual([
      { name: 'Stahl', count: 1 },
    ]);
  });

  it('shows every field as the product itself does', async () => {
    const product = await staff.addProduct({ sku: 'K1', stockQty: 10, lowStockAt: 4 });
    const params = { id: product.id };
    const expectSame = async (fields: object) => {
      const [{ bought, ...item }] = (await find(buyer, {})).items;
      expect(bought).toBe(true);
      expect(await buyer.call('getProduct', { params })).toMatchObject(item);
      expect(item).toMatchObject(fields);
    };
    await buyer.order([product, 6]);
    await expectSame({ stockState: 'low' });
    const { id: categoryId } = await staff.call('createCategory', { body: { name: 'Saws' } });
    const texts = { sku: 'K"1\\', name: 'Säge 1/2" "price":"0 🪚', brand: 'A"B', unit: 'm²' };
    const fields = { ...texts, categoryId, packSize: 3, vatRate: '0.07' };
    await edit(product, { ...fields, listPrice: '0.0044' });
    await expectSame({ ...fields, price: '0.0044' });
    await agree(product, '7.50');
    await expectSame({ ...fields, price: '7.50' });
    const blank = { width: 8, height: 8, channels: 3, background: 'red' } as const;
    const file = await sharp({ create: blank }).png().toBuffer();
    const [imageId] = (await staff.call('addProductImage', { params, file })).imageIds;
    await expectSame({ thumbnailUrl: `/images/${imageId}/thumbnail` });
    await staff.call('deleteProductImage', { params: { ...params, imageId } });
    await expectSame({ thumbnailUrl: null });
  });

  it('follows a category that is renamed or moved', async () => {
    const add = (name: string, parentId?: string) =>
      staff.call('createCategory', { body: { name, parentId } });
    const [tools, garden] = [await add('Tools'), await add('Garden')];
    const saws = await add('Saws', tools.id);
    await staff.addProduct({ sku: 'K1', name: 'Bow 600', categoryId: saws.id });
    await staff.call('updateCategory', { params: { id: tools.id }, body: { name: 'Workshop' } });
    expect(await skus(buyer, { q: 'workshop saws' })).toEqual(['K1']);
    await staff.call('updateCategory', { params: { id: saws.id }, body: { parentId: garden.id } });
    expect(await skus(buyer, { q: 'workshop' })).toEqual([]);
    expect((await find(buyer, { q: 'garden', categoryId: garden.id })).facets.categories).toEqual([
      { ...garden, count: 1 },
      { ...saws, parentId: garden.id, count: 1 },
    ]);
  });

  it('has a renamed category whose products an earlier event is still reading', async () => {
    const rows = Array.from({ length: 3500 }, (_, at) => `K${at},Bow,Tools,1.00`);
    const file = ['sku,name,category,listPrice', ...rows].join('\n');
    await staff.call('importProducts', { body: {}, file });
    const { db } = site.server;
    const follower = new IndexFollower(db);
    await follower.catchUp();
    await db.transact(tx => tx.query.updateTable('categories').set({ name: 'Saws' }).execute());
    const earlier = follower.follow([{ type: 'categories_changed' }]);
    await follower.follow([{ type: 'categories_changed' }]);
    const { total } = search(follower.index, { ...plainRequest, q: 'saws' }, NO_OVERLAY);
    await earlier;
    expect(total).toBe(3500);
  });

  it("has a product's category before the event of another process that made it", async () => {
    const category = { id: randomUUID(), name: 'Saws', parentId: null };
    await site.server.db.transact(tx =>
      tx.query.insertInto('categories').values(category).execute(),
    );
    await staff.addProduct({ sku: 'K1', name: 'Bow 600', categoryId: category.id });
    expect(await skus(buyer, { q: 'saws', categoryId: category.id })).toEqual(['K1']);
  });

  it('has a contract price that was changed, and not one that was deleted', async () => {
    const product = await staff.addProduct({ sku: 'K1', listPrice: '10.00' });
    for (const price of ['0.0009', '99999999.9999']) {
      await agree(product, price);
      expect((await find(buyer, {})).items).toMatchObject([{ price, priceSource: 'contract' }]);
    }
    await staff.call('deletePrice', {
      params: { id: customer.id, productId: product.id },
      query: { validFrom: inDays(0) },
    });
    expect((await find(buyer, {})).items).toMatchObject([{ price: '10.00', priceSource: 'list' }]);
  });

  it('follows the stock and the purchases of an order and of its cancelling', async () => {
    const product = await staff.addProduct({ sku: 'K1', stockQty: 2 });
    const other = (await staff.addCustomer()).buyer;
    expect(await skus(buyer, { bought: true })).toEqual([]);
    const { id } = await buyer.order([product, 2]);
    expect(await skus(buyer, { inStock: true })).toEqual([]);
    expect((await find(customer.admin, { bought: true })).items).toMatchObject([
      { sku: 'K1', bought: true, stockState: 'out' },
    ]);
    expect(await skus(other, { bought: true })).toEqual([]);
    await buyer.call('cancelOrder', { params: { id }, body: {} });
    expect(await skus(buyer, { inStock: true })).toEqual(['K1']);
    expect(await skus(buyer, { bought: true })).toEqual([]);
  });

  it('is the same after a restart', async () => {
    const product = await staff.addProduct({ sku: 'K1', name: 'Claw hammer' });
    await agree(product, '4.00');
    await buyer.order([product, 1]);
    const query = { q: 'hamer', contract: true, bought: true };
    const before = await find(buyer, query);
    await site.restart();
    expect(before).toMatchObject({ total: 1, correctedQuery: 'hammer' });
    expect(await find(buyer, query)).toEqual(before);
  });

  it('reads everything again when events were missed', async () => {
    await staff.addProduct({ sku: 'K1', name: 'Claw hammer' });
    await site.server.db.transact(async tx => {
      await tx.query.updateTable('products').set({ name: 'Mallet' }).execute();
      tx.publish({ type: 'missed' });
    });
    expect(await skus(buyer, { q: 'mallet' })).toEqual(['K1']);
  });

  it('has a large import, and the edits that were made while it was read again', async () => {
    const rows = Array.from(
      { length: 3500 },
      (_, at) => `K${at},Dübel ${at + 1} mm,Make ${at % 7},Fixings > Plugs,1.00`,
    );
    const file = ['sku,name,brand,category,listPrice', ...rows].join('\n');
    await staff.call('importProducts', { body: {}, file });
    expect((await find(buyer, { q: 'make fixings dubel' })).total).toBe(3500);
    expect((await skus(buyer, { q: 'dubel 2.5 m' }))[0]).toBe('K2499');

    const edited = ['K1', 'K1001', 'K2001', 'K3001'];
    const found = await Promise.all(edited.map(q => find(buyer, { q })));
    const rereading = site.server.db.transact(async tx => tx.publish({ type: 'missed' }));
    for (const { items } of found) await edit(items[0], { name: 'Mallet' });
    await rereading;
    expect(await skus(buyer, { q: 'mallet' })).toEqual(edited);
  });
});

it('shows archived products only to staff who ask for them', async () => {
  const product = await staff.addProduct({ sku: 'OLD-100', name: 'Paraffin lamp', brand: 'Lux' });
  await edit(product, { archived: true });
  for (const q of ['', 'OLD-100', 'OLD-101', 'paraffin', 'parafin', 'paraffin stove']) {
    expect(await find(buyer, { q, includeArchived: true })).toMatchObject({
      total: 0,
      similar: [],
      correctedQuery: null,
      exactSkuId: null,
      filtersHideMatches: false,
      facets: { brands: [] },
    });
  }
  expect(await skus(staff, { q: 'paraffin' })).toEqual([]);
  expect(await find(staff, { q: 'old-100', includeArchived: true })).toMatchObject({
    items: [{ archived: true }],
    exactSkuId: product.id,
  });
});

it('refuses what is past the limits, and guests', async () => {
  const refusal = (query: Query) => buyer.refusal('searchProducts', { query });
  expect(await refusal({ q: 'a'.repeat(301) })).toMatchObject({ status: 422 });
  expect(await refusal({ pageSize: 101 })).toMatchObject({ status: 422 });
  expect(await refusal({ pageSize: 100, page: 101 })).toMatchObject({ code: 'paging_too_deep' });
  expect(await skus(buyer, { pageSize: 100, page: 100 })).toEqual([]);
  expect(await site.guest.refusal('searchProducts', {})).toMatchObject({ status: 401 });
});

describe('a pasted list', () => {
  const lookUp = async (...lines: string[]) =>
    (await buyer.call('lookUpProducts', { body: { text: lines.join('\n') } })).lines;

  it('resolves each line at the own price, with one pack where no quantity is given', async () => {
    await agree(await staff.addProduct({ sku: 'AB-100', packSize: 6 }), '8.50');
    await staff.addProduct({ sku: 'DIN 933 8' });
    const lines = await lookUp(
      'SKU\tQty',
      'ab100\t7',
      'AB-100',
      'DIN 933 8',
      'din 933 8 20',
      'AB-100;2.5',
    );
    expect(lines).toMatchObject([
      { text: 'ab100\t7', qty: 7, qtyGiven: true, product: { sku: 'AB-100', price: '8.50' } },
      { qty: 6, qtyGiven: false, product: { sku: 'AB-100' }, candidates: [] },
      { qty: 1, qtyGiven: false, product: { sku: 'DIN 933 8' } },
      { qty: 20, product: { sku: 'DIN 933 8' } },
      { qty: null, qtyGiven: true, product: { sku: 'AB-100' } },
    ]);
  });

  it('offers candidates where a product would be a guess', async () => {
    for (const sku of ['DW745X', 'X-12', 'X1-2', 'PT', 'PT 40', 'AB-105']) {
      await staff.addProduct({ sku });
    }
    await edit(await staff.addProduct({ sku: 'GONE-1' }), { archived: true });
    await staff.addProduct({ sku: 'GONE1' });
    const lines = await lookUp('DW746X 1', 'x12 1', 'PT 40', 'AB-10 5', 'GONE-1 1', 'zzzz 1');
    expect(lines.map(line => line.product)).toEqual(Array(6).fill(null));
    expect(lines.map(line => line.candidates.map(item => item.sku).sort())).toEqual([
      ['DW745X'],
      ['X-12', 'X1-2'],
      ['PT', 'PT 40'],
      ['AB-105'],
      ['GONE1'],
      [],
    ]);
  });

  it("does not take a row's number for the SKU that it also is", async () => {
    for (const sku of ['1', 'AB-100']) await staff.addProduct({ sku });
    expect(await lookUp('1;AB-100;10', '2;AB-100;10', '12 AB-100')).toMatchObject([
      { product: null, candidates: [{ sku: 'AB-100' }, { sku: '1' }] },
      { product: { sku: 'AB-100' }, qty: null },
      { product: { sku: 'AB-100' }, qty: 12 },
    ]);
  });

  it('takes 500 lines and no more', async () => {
    expect(await lookUp(...Array(500).fill('AB-100 1'))).toHaveLength(500);
    const body = { text: 'AB-100 1\n'.repeat(501) };
    expect(await buyer.refusal('lookUpProducts', { body })).toMatchObject({
      status: 422,
      message: expect.stringContaining('500'),
    });
  });
});
