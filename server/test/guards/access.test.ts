import { subscribe } from 'node:diagnostics_channel';
import { type EndpointName, endpoints } from '@b2b/domain';
import type { FastifyInstance } from 'fastify';
import { beforeAll, expect, it } from 'vitest';
import { Person } from '../support/people';
import { startSite } from '../support/site';
import { buildExamples, send } from './examples';

const names = (list: string) => list.trim().split(/\s+/) as EndpointName[];

// Spelled out apart from the endpoint table, so that opening a route takes two decisions.
const mayCall = {
  guest: names(
    `health setUp logIn refresh logOut previewInvite acceptInvite previewReset resetPassword`,
  ),
  member: names(`getProfile updateProfile changePassword listAddresses listCategories getProduct
    searchProducts lookUpProducts listOrders getOrder listRfqs countAwaitingRfqs getRfq closeRfq`),
  customer: names(`getCart setCartLine addCartLines removeCartQuote dismissCartNotices placeOrder
    cancelOrder reorder createRfq acceptQuote`),
  manager: names(`listMembers updateMember createResetLink listInvites createInvite revokeInvite`),
  admin: names(`createAddress updateAddress deleteAddress approveOrder rejectOrder`),
  staff: names(`listCompanies getCompany createCompany updateCompany createCategory updateCategory
    deleteCategory createProduct updateProduct addProductImage deleteProductImage importProducts
    importPrices listPrices savePrice deletePrice advanceOrder createQuote withdrawQuote`),
};
const allowedFor = {
  buyer: [...mayCall.member, ...mayCall.customer],
  admin: [...mayCall.member, ...mayCall.customer, ...mayCall.manager, ...mayCall.admin],
  staff: [...mayCall.member, ...mayCall.manager, ...mayCall.staff],
};
const otherRoutes = [
  '/',
  '/app',
  '/app/*',
  '/app/assets/*',
  '/images/:id',
  '/images/:id/thumbnail',
  '/openapi.json',
  '/socket/websocket',
];

const everyName = Object.keys(endpoints) as EndpointName[];
const closedNames = everyName.filter(name => !mayCall.guest.includes(name));
const registered = new Set<string>();
subscribe('fastify.initialization', message => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registered.add(`${method} ${url}`);
  });
});

let staff: Person;
beforeAll(async () => {
  ({ staff } = await startSite());
});

it('knows every route that the server has', () => {
  const known = Object.values(endpoints).map(({ method, path }) => `${method} ${path}`);
  expect([...registered].sort()).toEqual(
    [...known, ...otherRoutes.map(path => `GET ${path}`)].sort(),
  );
  expect(Object.values(mayCall).flat().sort()).toEqual(everyName.toSorted());
});

it('turns away a guest and a deactivated member', async () => {
  const { examples, customer } = await buildExamples(staff);
  await staff.call('updateMember', {
    params: { id: customer.admin.member.id },
    body: { active: false },
  });
  for (const person of [new Person(staff.serverUrl), customer.admin]) {
    for (const name of closedNames) {
      expect([name, (await send(person, name, examples[name])).status]).toEqual([name, 401]);
    }
  }
});

it.each(['buyer', 'admin', 'staff'] as const)(
  'lets a %s into their own routes and no others',
  async role => {
    const { examples, customer, owner } = await buildExamples(staff);
    const person = { buyer: owner, admin: customer.admin, staff }[role];
    for (const name of closedNames) {
      const { status } = await send(person, name, examples[name]);
      expect(allowedFor[role].includes(name) ? [200, 409, 422] : [403], name).toContain(status);
    }
  },
);

it.each(['admin of another company', 'colleague'])(
  "shows a buyer's records to no %s",
  async who => {
    const { examples, customer, owner, order, rfq, secretPrice } = await buildExamples(staff);
    const isColleague = who === 'colleague';
    const person = isColleague ? customer.buyer : (await staff.addCustomer()).admin;
    const records = [order.id, rfq.id, rfq.number, owner.member.id];
    const secrets = isColleague ? records : [...records, customer.id, customer.name, secretPrice];
    const readRecords = async () => [
      await owner.call('getOrder', { params: { id: order.id } }),
      await owner.call('getRfq', { params: { id: rfq.id } }),
      await owner.call('getCart'),
      await customer.admin.call('listInvites'),
      await customer.admin.call('listAddresses'),
    ];
    const before = await readRecords();

    for (const name of closedNames) {
      const { status, text } = await send(person, name, examples[name]);
      const isAboutARecord = 'id' in (examples[name].params ?? {}) && name !== 'getProduct';
      if (isAboutARecord) expect([403, 404], name).toContain(status);
      expect(
        secrets.filter(secret => text.includes(secret)),
        name,
      ).toEqual([]);
    }
    expect(await readRecords()).toEqual(before);
  },
);
