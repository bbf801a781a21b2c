import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type CategoryNode, orderStates, rfqStates } from '@b2b/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type Demo, startDemo } from '../src/demo/startDemo';
import { readSettings } from '../src/settings';
import { Person } from './support/people';

const realDataDir = join(tmpdir(), `b2b-ordering-real-${process.pid}`);
const everything = { query: { pageSize: 100 } };

let demo: Demo;
let buyer: Person, admin: Person, otherBuyer: Person, staff: Person;

beforeAll(async () => {
  demo = await startDemo(
    readSettings({
      PORT: '0',
      HOST: '0.0.0.0',
      LOG_LEVEL: 'error',
      DATA_DIR: realDataDir,
      DATABASE_URL: 'postgres://127.0.0.1:1/never-opened',
    }),
  );
  const guest = new Person(() => demo.url);
  [buyer, admin, otherBuyer, , staff] = await Promise.all(
    demo.signIns.map(
      async ({ member: { email }, password }) =>
        new Person(guest.serverUrl, await guest.call('logIn', { body: { email, password } })),
    ),
  );
}, 120_000);
afterAll(() => demo.stop());

async function readRfqs() {
  const { items } = await buyer.call('listRfqs', everything);
  return Promise.all(items.map(({ id }) => buyer.call('getRfq', { params: { id } })));
}

it('keeps to loopback and its own data, and has a sign-in for each role', () => {
  expect(demo.app.server.address()).toMatchObject({ address: '127.0.0.1' });
  expect(existsSync(realDataDir)).toBe(false);
  expect([buyer, admin, staff].map(({ member }) => member.role)).toEqual([
    'buyer',
    'admin',
    'staff',
  ]);
  expect(new Set(demo.signIns.map(signIn => signIn.password)).size).toBe(demo.signIns.length);
});

it('has about 2,000 products in a tree of three levels, in every state of stock', async () => {
  const { total, items } = await buyer.call('searchProducts', everything);
  expect(Math.abs(total - 2000)).toBeLessThan(150);
  expect(new Set(items.map(item => item.stockState)).size).toBe(3);
  const depths = (nodes: CategoryNode[]): number[] =>
    nodes.flatMap(node => (node.children.length > 0 ? depths(node.children).map(d => d + 1) : 1));
  expect(new Set(depths((await buyer.call('listCategories')).items))).toEqual(new Set([3]));
});

it('prices a product by each contract, and shows it in several pictures', async () => {
  const [{ id }] = (await buyer.call('searchProducts', { query: { q: 'HB-0840-Z' } })).items;
  const bolt = await buyer.call('getProduct', { params: { id } });
  expect(bolt).toMatchObject({ listPrice: '0.24', price: '0.18', priceSource: 'contract' });
  expect(bolt.specRows.slice(0, 2).map(row => row.value)).toEqual(['M8 × 1.25', '40 mm']);
  expect((await otherBuyer.call('getProduct', { params: { id } })).price).toBe('0.221');
  expect(bolt.imageUrls).toHaveLength(3);
  const picture = await (await fetch(demo.url + bolt.imageUrls[0])).arrayBuffer();
  expect((await sharp(picture).stats()).entropy).toBeGreaterThan(1);
});

it('refuses SVG uploads again once its pictures are drawn', async () => {
  const [{ id }] = (await staff.call('searchProducts')).items;
  const file = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const refusal = await staff.refusal('addProductImage', { params: { id }, file });
  expect(refusal.code).toBe('image_unreadable');
});

it('has past orders in every state, and one that cannot be reordered whole', async () => {
  const { items } = await admin.call('listOrders', everything);
  expect(new Set(items.map(order => order.state))).toEqual(new Set(orderStates));
  const ages = items.map(order => (Date.now() - Date.parse(order.createdAt)) / 86_400_000);
  expect(Math.min(...ages)).toBeGreaterThan(0);
  expect(Math.max(...ages)).toBeGreaterThan(90);
  const { id } = items.find(order => order.state === 'delivered')!;
  expect((await buyer.call('reorder', { params: { id } })).skipped).toHaveLength(1);
});

it('has RFQs in every state, with a revision and a long one', async () => {
  const rfqs = await readRfqs();
  expect(new Set(rfqs.map(rfq => rfq.state))).toEqual(new Set(rfqStates));
  expect(rfqs.flatMap(rfq => rfq.quotes).filter(quote => quote.replaces)).toHaveLength(1);
  expect(Math.max(...rfqs.map(rfq => rfq.lines.length))).toBeGreaterThan(40);
});

it('leads with a comparison of an express, a late, a partial and an expired quote', async () => {
  const [newest] = await readRfqs();
  expect(newest.quotes).toMatchObject([
    { state: 'offered', fastest: true, late: false },
    { state: 'offered', lowest: true, late: true },
    { state: 'offered', complete: false },
    { state: 'expired' },
  ]);
});
