import { beforeAll, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock';
import { PASSWORD, Person, supplierForm } from './support/people';
import { startEmptySite, startSite, travelTo } from './support/site';

let staff: Person;
let guest: Person;
beforeAll(async () => {
  ({ staff, guest } = await startSite());
});

const logIn = (person: Person, password = PASSWORD) =>
  guest.call('logIn', { body: { email: person.member.email, password } });
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  guest.call('refresh', { body: { refreshToken } });
const holding = (tokens: Person['tokens']) => new Person(guest.serverUrl, tokens);

it('sets up once, and only with the printed token', async () => {
  const site = await startEmptySite();
  expect(site.server.setupUrl).toBe(`${site.server.url}/app/setup/${supplierForm.token}`);
  expect(await site.guest.call('health')).toEqual({ needsSetup: true });
  expect(
    (await site.guest.refusal('setUp', { body: { ...supplierForm, token: 'guess' } })).status,
  ).toBe(404);
  const misfilled = { ...supplierForm, timeZone: 'Berlin', vatRate: '25', password: 'short' };
  expect((await site.guest.refusal('setUp', { body: misfilled })).details?.fields).toMatchObject([
    { path: 'password', kind: 'too_short', limit: 10 },
    { path: 'timeZone', kind: 'time_zone' },
    { path: 'vatRate', kind: 'vat_rate' },
  ]);

  const outcomes = await Promise.allSettled(
    ['a', 'b'].map(name =>
      site.guest.call('setUp', { body: { ...supplierForm, email: `${name}@example.com` } }),
    ),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409 } },
  ]);
  await site.restart();
  expect(site.server.setupUrl).toBeNull();
});

describe('signing in', () => {
  it('ignores the case of the address and the spaces around it', async () => {
    const { member } = await guest.call('logIn', {
      body: { email: ' Staff@Example.COM ', password: PASSWORD },
    });
    expect(member).toMatchObject({ role: 'staff', supplier: { currency: 'EUR', vatRate: '0.25' } });
  });

  it('gives one answer to a stranger, a wrong password and a deactivated member', async () => {
    const { admin, buyer } = await staff.addCustomer();
    await admin.call('updateMember', { params: { id: buyer.member.id }, body: { active: false } });
    for (const [email, password] of [
      ['nobody@example.com', PASSWORD],
      [admin.member.email, 'not the password'],
      [buyer.member.email, PASSWORD],
    ]) {
      expect(await guest.refusal('logIn', { body: { email, password } })).toEqual({
        status: 403,
        code: 'no_access',
        message: 'No company access; ask your administrator.',
      });
    }
  });

  it('pauses after ten failures, even ones made at once, and then lets the member in', async () => {
    const { buyer } = await staff.addCustomer();
    await Promise.all(Array.from({ length: 12 }, () => logIn(buyer)));
    const guesses = Array.from({ length: 14 }, () =>
      logIn(buyer, 'a guess').catch(error => error.status),
    );
    const checked = (await Promise.all(guesses)).filter(status => status === 403);
    // A second server process may have one more under way.
    expect([10, 11]).toContain(checked.length);
    await expect(logIn(buyer)).rejects.toThrow('429');
    await travelTo(Date.now() + 6 * MINUTE_MS);
    expect((await logIn(buyer)).member.id).toBe(buyer.member.id);
  });

  it('stores neither passwords nor tokens as given', async () => {
    const site = await startSite();
    const { query } = site.server.db;
    const stored = JSON.stringify([
      await query.selectFrom('members').selectAll().execute(),
      await query.selectFrom('tokens').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    const { accessToken, refreshToken } = site.staff.tokens!;
    for (const secret of [PASSWORD, accessToken, refreshToken])
      expect(stored).not.toContain(secret);
  });
});

describe('tokens', () => {
  it('expire, and do not stand in for each other', async () => {
    const tokens = await logIn(staff);
    await expect(refresh({ refreshToken: tokens.accessToken })).rejects.toThrow('401');
    await expect(
      holding({ ...tokens, accessToken: tokens.refreshToken }).call('getProfile'),
    ).rejects.toThrow('401');
    await travelTo(Date.now() + 16 * MINUTE_MS);
    await expect(holding(tokens).call('getProfile')).rejects.toThrow('401');
    const renewed = await refresh(tokens);
    expect((await holding(renewed).call('getProfile')).id).toBe(staff.member.id);
    await travelTo(Date.now() + 61 * DAY_MS);
    await expect(refresh(renewed)).rejects.toThrow('401');
  });

  it('survive a lost reply and simultaneous refreshes, and retire once a later one is used', async () => {
    const first = await logIn(staff);
    const renewals = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    for (const tokens of renewals) await holding(tokens).call('getProfile');
    await refresh(renewals[1]);
    await expect(refresh(first)).rejects.toThrow('401');
  });

  it('end with signing out, on that device only', async () => {
    const [phone, tablet] = [await logIn(staff), await logIn(staff)];
    await guest.call('logOut', { body: phone });
    await expect(holding(phone).call('getProfile')).rejects.toThrow('401');
    await expect(refresh(phone)).rejects.toThrow('401');
    await holding(tablet).call('getProfile');
  });
});

describe('passwords', () => {
  const password = 'seven green lighthouses';

  it('change with the current one, ending the other sign-ins', async () => {
    const { buyer } = await staff.addCustomer();
    const elsewhere = await logIn(buyer);
    const wrong = await buyer.refusal('changePassword', {
      body: { currentPassword: 'no', password },
    });
    expect(wrong.details?.fields).toMatchObject([{ path: 'currentPassword' }]);
    await buyer.call('changePassword', { body: { currentPassword: PASSWORD, password } });
    await buyer.call('getProfile');
    await expect(refresh(elsewhere)).rejects.toThrow('401');
    await logIn(buyer, password);
  });

  it('keep a reset that lands while the old one is being changed', async () => {
    // A rate limit keeps the site to one process, whose next write the test can hold back.
    const site = await startSite({ RATE_LIMIT_PER_MINUTE: '1000' });
    const { admin, buyer } = await site.staff.addCustomer();
    const { token } = await admin.call('createResetLink', { params: { id: buyer.member.id } });
    const { db } = site.server;
    vi.spyOn(db, 'transact').mockImplementationOnce(async work => {
      await site.guest.call('resetPassword', { body: { token, password } });
      return db.transact(work);
    });
    const body = { currentPassword: PASSWORD, password: 'known to somebody else' };
    expect((await buyer.refusal('changePassword', { body })).status).toBe(422);
    await site.guest.call('logIn', { body: { email: buyer.member.email, password } });
  });

  it('reset by a link that works once and ends every sign-in', async () => {
    const { admin, buyer } = await staff.addCustomer();
    const { token } = await admin.call('createResetLink', { params: { id: buyer.member.id } });
    const listed = (await admin.call('listMembers')).items.find(({ id }) => id === buyer.member.id);
    expect(listed?.resetLink?.issuedByName).toBe(admin.member.name);
    expect((await guest.call('previewReset', { body: { token } })).email).toBe(buyer.member.email);

    await guest.call('resetPassword', { body: { token, password } });
    await expect(buyer.call('getProfile')).rejects.toThrow('401');
    await logIn(buyer, password);
    await expect(guest.call('resetPassword', { body: { token, password } })).rejects.toThrow('410');
  });

  it('reset links last a day, and staff issue none for buyers', async () => {
    const { admin, buyer } = await staff.addCustomer();
    expect(
      (await staff.refusal('createResetLink', { params: { id: buyer.member.id } })).status,
    ).toBe(403);
    const { token } = await staff.call('createResetLink', { params: { id: admin.member.id } });
    await travelTo(Date.now() + DAY_MS + 1000);
    expect((await guest.refusal('resetPassword', { body: { token, password } })).code).toBe(
      'link_expired',
    );
  });
});
