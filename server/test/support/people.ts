import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { addDays, dayIn, type EndpointName, endpoints, type Role } from '@b2b/domain';
import { ApiClient, ApiError, type ClientRequest } from '../../src/client/apiClient';

export const PASSWORD = 'copper kettle 81 sails';
export const SETUP_TOKEN = 'the-set-up-token';
const TIME_ZONE = 'Europe/Berlin';

/** A day in the supplier's time zone, counted from today. */
export const inDays = (days: number) => addDays(dayIn(TIME_ZONE, new Date()), days);

const unique = () => randomUUID().slice(0, 8);

/** A client that also holds every reply to its schema, with no field left over. */
export class Person extends ApiClient {
  addressId = '';

  get member() {
    return this.tokens!.member;
  }

  override async call<Name extends EndpointName>(name: Name, request?: ClientRequest<Name>) {
    const reply = await super.call(name, request);
    deepStrictEqual(reply, endpoints[name].reply.parse(reply));
    return reply;
  }

  /** The error reply, with its status, of a call that must fail. */
  async refusal<Name extends EndpointName>(name: Name, request?: ClientRequest<Name>) {
    const outcome = await this.call(name, request).catch(error => error);
    if (outcome instanceof ApiError) return { status: outcome.status, ...outcome.reply };
    throw outcome instanceof Error ? outcome : new Error(`${name} was not refused`);
  }

  async signIn() {
    this.tokens = await this.call('logIn', {
      body: { email: this.member.email, password: PASSWORD },
    });
  }

  async invite(
    role: Role,
    fields: { orderLimit?: string | null; companyId?: string; name?: string } = {},
  ) {
    const { name = `${role} ${unique()}`, orderLimit = null, companyId } = fields;
    const body = { email: `${role}-${unique()}@example.com`, role, orderLimit, companyId };
    const { token } = await this.call('createInvite', { body });
    const tokens = await this.call('acceptInvite', { body: { token, password: PASSWORD, name } });
    return Object.assign(new Person(this.serverUrl, tokens), { addressId: this.addressId });
  }

  /** As staff: a customer with an address, an admin and a buyer who has no limit. */
  async addCustomer(name = `Customer ${unique()}`) {
    const { id } = await this.call('createCompany', { body: { name } });
    const admin = await this.invite('admin', { companyId: id });
    const body = {
      label: 'Yard',
      lines: '4 Mill Lane',
      city: 'Bremen',
      postcode: '28195',
      country: 'DE',
    };
    admin.addressId = (await admin.call('createAddress', { body })).id;
    return { id, name, admin, buyer: await admin.invite('buyer') };
  }

  /** As staff. */
  addProduct(fields: Partial<ClientRequest<'createProduct'>['body']> = {}) {
    const sku = `P-${unique()}`;
    const defaults = { sku, name: `Part ${sku}`, listPrice: '10.00', stockQty: 1000 };
    return this.call('createProduct', { body: { ...defaults, ...fields } });
  }

  setLine(productId: string, qty: number) {
    return this.call('setCartLine', { params: { productId }, body: { qty } });
  }

  /** Orders these lines with whatever else is in the cart. */
  async order(...lines: [product: { id: string }, qty: number][]) {
    for (const [product, qty] of lines) await this.setLine(product.id, qty);
    const { fingerprint } = await this.call('getCart');
    return this.call('placeOrder', { body: { addressId: this.addressId, fingerprint } });
  }
}

export const supplierForm = {
  token: SETUP_TOKEN,
  companyName: 'Nordhafen Supplies',
  name: 'Sam Staff',
  email: 'staff@example.com',
  password: PASSWORD,
  currency: 'EUR',
  timeZone: TIME_ZONE,
  vatRate: '0.25',
};

/** Sets up an empty installation, and gives its first staff member. */
export async function setUpSupplier(serverUrl: () => string) {
  return new Person(serverUrl, await new Person(serverUrl).call('setUp', { body: supplierForm }));
}
