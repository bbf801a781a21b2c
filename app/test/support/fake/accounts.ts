import type { Profile, Role, Tokens } from '@b2b/domain';
import { type Handlers, newId, pageOf, refuse } from './handlers';

export const PASSWORD = 'copper kettle 81 sails';

export function fakeAccounts() {
  const supplier = {
    id: newId(),
    name: 'Nordhafen Supplies',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    vatRate: '0.25',
  };
  const customer = { id: newId(), name: 'Weser Works' };
  const profile = (name: string, role: Role, company: typeof customer): Profile => ({
    id: newId(),
    companyId: company.id,
    companyName: company.name,
    name,
    email: `${name.toLowerCase()}@example.com`,
    phone: null,
    role,
    orderLimit: role === 'buyer' ? '100.00' : null,
    active: true,
    locale: 'en',
    supplier,
  });
  const members = {
    admin: profile('Admin', 'admin', customer),
    buyer: profile('Buyer', 'buyer', customer),
    staff: profile('Staff', 'staff', supplier),
    /** A buyer of another company, which has no contract prices. */
    outsider: profile('Outsider', 'buyer', { id: newId(), name: 'Elbe Builders' }),
  };
  const addresses = [
    {
      id: newId(),
      label: 'Yard',
      lines: '4 Mill Lane',
      city: 'Bremen',
      postcode: '28195',
      country: 'DE',
    },
  ];
  const accessTokens = new Map<string, Profile>();
  const refreshTokens = new Map<string, Profile>();

  function issueTokens(member: Profile | undefined): Tokens {
    if (!member?.active) refuse('not_signed_in');
    const [accessToken, refreshToken] = [newId(), newId()];
    accessTokens.set(accessToken, member);
    refreshTokens.set(refreshToken, member);
    return { accessToken, refreshToken, member: structuredClone(member) };
  }

  const handlers: Handlers = {
    health: () => ({ needsSetup: false }),
    logIn: ({ body }) => {
      const member = Object.values(members).find(({ email }) => email === body.email);
      if (!member?.active || body.password !== PASSWORD) refuse('no_access');
      return issueTokens(member);
    },
    refresh: ({ body }) => issueTokens(refreshTokens.get(body.refreshToken)),
    logOut: ({ body }) => {
      refreshTokens.delete(body.refreshToken);
      return {};
    },
    getProfile: ({ member }) => member,
    listAddresses: ({ query }) => pageOf(addresses, query),
  };
  return { handlers, members, addresses, accessTokens, refreshTokens, issueTokens };
}

export type FakeAccounts = ReturnType<typeof fakeAccounts>;
