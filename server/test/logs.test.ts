import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { StorageUnavailable } from '../src/database/errors';
import { PASSWORD, SETUP_TOKEN } from './support/people';
import { startSite } from './support/site';
import { openBare } from './support/sockets';
import { postgresUrl } from './support/storage';

/** PostgreSQL's error then quotes the whole row that it refused. */
const refuseNewMembers = postgresUrl
  ? sql`alter table members add check (false) not valid`
  : sql`create trigger broken before insert on members begin select raise(abort, 'broken'); end`;

it('logs failures, and never a password, a token or a link', async () => {
  let log = '';
  vi.spyOn(process.stdout, 'write').mockImplementation(line => Boolean((log += line)));
  // A rate limit keeps the site to this one process.
  const { server, staff, guest } = await startSite({
    LOG_LEVEL: 'debug',
    RATE_LIMIT_PER_MINUTE: '1000',
  });
  const { admin, buyer } = await staff.addCustomer();
  const invite = await admin.call('createInvite', {
    body: { email: 'kim@example.com', role: 'admin' },
  });
  const reset = await admin.call('createResetLink', { params: { id: buyer.member.id } });
  const { accessToken, refreshToken } = buyer.tokens!;

  await openBare(buyer);
  for (const url of [invite.url, reset.url, `${invite.url}%zz`, `${server.url}/${reset.token}`]) {
    await fetch(url);
  }
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":"${PASSWORD}"`,
  });

  await server.db.transact(tx => refuseNewMembers.execute(tx.query));
  const failures = [
    await guest.refusal('acceptInvite', { body: { ...invite, password: PASSWORD } }),
  ];
  vi.spyOn(server.db, 'transact').mockRejectedValue(new StorageUnavailable(new Error('disk full')));
  failures.push(
    await guest.refusal('resetPassword', { body: { ...reset, password: PASSWORD } }),
    await guest.refusal('refresh', { body: { refreshToken } }),
    await buyer.refusal('changePassword', {
      body: { currentPassword: PASSWORD, password: PASSWORD },
    }),
  );
  vi.restoreAllMocks();

  expect(failures.map(({ status }) => status)).toEqual([500, 503, 503, 503]);
  expect(log.match(/"route":"[^"]+"/g)).toHaveLength(failures.length);
  expect(log).toContain('disk full');
  const tokens = [SETUP_TOKEN, invite.token, reset.token, accessToken, refreshToken];
  for (const secret of [PASSWORD, '$argon2', btoa(accessToken).slice(0, 40), ...tokens]) {
    expect(log).not.toContain(secret);
  }
});
