import { describe, expect, it } from 'vitest';
import { version } from '../../../package.json';
import { supplierForm } from '../support/people';
import { about } from '../support/rfqs';
import { command } from './support/commands';
import { availableKinds, emptyDatabase, type Environment, visit } from './support/databases';
import { backupOf, releases, unpackDatabase } from './support/fixtures';
import { AWKWARD_TEXT } from './support/sampleBusiness';
import { serveOn } from './support/serving';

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
    unpackDatabase(release, environment);
    await expectSampleBusiness(environment);
    await serveOn(fresh);
    expect(await schemaOf(environment)).toEqual(await schemaOf(fresh));
  });

  it.each(availableKinds)('has a backup that restores into %s', async kind => {
    const environment = await emptyDatabase(kind);
    const outcome = await command(environment, 'restore', backupOf(release));
    expect(outcome).toMatchObject({ code: 0, errors: '' });
    await expectSampleBusiness(environment);
  });
});
