import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { version } from '../../../package.json';
import { supplierForm } from '../support/people';
import { about } from '../support/rfqs';
import { command } from './support/commands';
import { availableKinds, emptyDatabase, type Environment, visit } from './support/databases';
import { AWKWARD_TEXT } from './support/sampleBusiness';
import { serveOn } from './support/serving';

const fixtures = join(import.meta.dirname, 'fixtures');
const releases = readdirSync(fixtures);

const schemaOf = (environment: Environment) =>
  visit(environment, ({ query }) => query.introspection.getTables());

async function expectSampleBusiness(environment: Environment) {
  const server = await serveOn(environment);
  const staff = await server.signIn(supplierForm.email);
  const [summary] = (await staff.call('listOrders')).items;
  const order = await staff.call('getOrder', about(summary));
  expect(order).toMatchObject({ number: 'ORD-1001', total: '149.38', note: AWKWARD_TEXT });
  const rfq = await staff.call('getRfq', { params: { id: order.quotes[0].rfqId } });
  expect(rfq.quotes.map(quote => quote.state)).toEqual(['withdrawn', 'accepted']);

  const members = await staff.call('listMembers', { query: { companyId: order.companyId } });
  const buyer = await server.signIn(members.items.find(({ role }) => role === 'buyer')!.email);
  const { items } = await buyer.call('searchProducts', { query: { q: 'hex fixings' } });
  expect(items).toMatchObject([{ sku: '0042', price: '8.50' }]);
  expect((await fetch(server.url + items[0].thumbnailUrl)).status).toBe(200);
  buyer.addressId = order.address.id;
  expect(await buyer.order()).toMatchObject({ number: 'ORD-1002', subtotal: '42.50' });
}

it('has a fixture of this release', () => {
  expect(releases).toContain(version);
});

describe.each(releases)('release %s', release => {
  it('has a database that opens, with the tables of a new one', async () => {
    const [environment, fresh] = [await emptyDatabase(), await emptyDatabase()];
    const stored = gunzipSync(readFileSync(join(fixtures, release, 'ordering.sqlite.gz')));
    writeFileSync(join(environment.DATA_DIR, 'ordering.sqlite'), stored);
    await expectSampleBusiness(environment);
    await serveOn(fresh);
    expect(await schemaOf(environment)).toEqual(await schemaOf(fresh));
  });

  it.each(availableKinds)('has a backup that restores into %s', async kind => {
    const environment = await emptyDatabase(kind);
    const outcome = await command(environment, 'restore', join(fixtures, release, 'backup.gz'));
    expect(outcome).toMatchObject({ code: 0, errors: '' });
    await expectSampleBusiness(environment);
  });
});
