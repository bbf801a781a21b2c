import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { type EndpointName, limits } from '@b2b/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { buildExamples, type Example, send } from '../guards/examples';
import { type Person, setUpSupplier } from '../support/people';
import { offer } from '../support/rfqs';
import { emptyDatabase } from './support/databases';
import { ServerProcess } from './support/ServerProcess';

const letters = (count: number) => 'x'.repeat(count);
/** As many items as fit in one request. */
const flood = Array(300_000).fill({});

async function cappedSite() {
  const cap = { NODE_OPTIONS: '--max-old-space-size=128' };
  const server = await ServerProcess.start({ ...(await emptyDatabase()), ...cap });
  const staff = await setUpSupplier(server.serverUrl);
  return { staff, ...(await buildExamples(staff)) };
}

it('refuses input past each limit, naming it, within a small heap', async () => {
  const { staff, owner, examples, rfq } = await cappedSite();
  const body = (name: EndpointName, fields: object) => ({
    body: { ...examples[name].body, ...fields },
  });
  const rfqLine = { freeText: 'Jig', qty: 1 };
  const create = { width: 7100, height: 7100, channels: 3, background: 'white' } as const;
  const tooDeep = `sku,name,listPrice,category\nA,B,1,${[...'abcdefghi'].join(' > ')}`;
  for (let count = 1; count < limits.quotesPerRfq; count++) await offer(staff, rfq, ['1']);

  const cases: [Person, EndpointName, Example, status: number, named: string][] = [
    [owner, 'searchProducts', { query: { q: letters(301) } }, 422, '300'],
    [owner, 'searchProducts', { query: { pageSize: 101 } }, 422, '100'],
    [owner, 'searchProducts', { query: { pageSize: 100, page: 101 } }, 422, '10000'],
    [staff, 'createProduct', body('createProduct', { sku: letters(65) }), 422, '64'],
    [staff, 'createProduct', body('createProduct', { name: letters(1001) }), 422, '1000'],
    [staff, 'createProduct', body('createProduct', { brand: letters(201) }), 422, '200'],
    [staff, 'createProduct', body('createProduct', { description: letters(10_001) }), 422, '10000'],
    [
      staff,
      'createProduct',
      body('createProduct', { listPrice: '9'.repeat(900_000) }),
      422,
      '99,999,999.9999',
    ],
    [staff, 'createProduct', body('createProduct', { specs: flood }), 422, 'specs'],
    [
      staff,
      'createProduct',
      body('createProduct', { description: letters(limits.jsonBytes) }),
      413,
      '1 MB',
    ],
    [owner, 'addCartLines', { body: { lines: flood } }, 422, 'lines'],
    [owner, 'lookUpProducts', { body: { text: 'A 1\n'.repeat(150_000) } }, 422, '500'],
    [owner, 'createRfq', body('createRfq', { lines: Array(501).fill(rfqLine) }), 422, '500'],
    [owner, 'createRfq', body('createRfq', { lines: flood }), 422, 'lines'],
    [staff, 'createQuote', {}, 422, '20'],
    [staff, 'importProducts', { file: tooDeep }, 422, 'at most 8'],
    [
      staff,
      'addProductImage',
      { file: await sharp({ create }).png().toBuffer() },
      422,
      '50 megapixels',
    ],
  ];
  for (const [person, name, change, status, named] of cases) {
    const reply = await send(person, name, { ...examples[name], ...change });
    expect(reply, name).toEqual({ status, text: expect.stringContaining(named) });
  }
});

it('refuses the line after a full cart', async () => {
  const { staff, customer } = await cappedSite();
  const rows = Array.from({ length: limits.cartLines + 1 }, (_, n) => `L-${n},Pin,1`);
  await staff.call('importProducts', {
    body: {},
    file: ['sku,name,listPrice', ...rows].join('\n'),
  });
  const lines = [];
  for (let page = 1; page <= 11; page++) {
    const { items } = await staff.call('searchProducts', {
      query: { q: 'pin', page, pageSize: 100 },
    });
    lines.push(...items.map(({ id }) => ({ productId: id, qty: 1 })));
  }
  const last = lines.pop()!;
  await customer.buyer.call('addCartLines', { body: { lines } });
  await expect(customer.buyer.setLine(last.productId, 1)).rejects.toThrow('at most 1000 lines');
  expect((await customer.buyer.order()).lineCount).toBe(limits.cartLines);
});

it.each([
  ['a CSV file', () => '/products/import', 50],
  ['an image', (id: string) => `/products/${id}/images`, 10],
])('refuses %s that is too large before it has been sent', async (_, pathFor, megabytes) => {
  const { staff, examples } = await cappedSite();
  const headers = {
    authorization: `Bearer ${staff.tokens!.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': 2 ** 31,
  };
  const upload = request(staff.serverUrl() + pathFor(examples.getProduct.params!.id), {
    method: 'POST',
    headers,
  });
  upload.flushHeaders();
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  expect(await json(response)).toMatchObject({ code: 'body_too_large', details: { megabytes } });
  upload.destroy();
});
