import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, now } from '../../src/clock';
import { insertRows } from '../../src/database/queries';
import { purgeExpired, startHousekeeping } from '../../src/housekeeping';
import { startSite, travelTo } from '../support/site';

it('purges what has expired, however much, and nothing else', async () => {
  const { server, staff } = await startSite();
  const { db } = server;
  const members = [staff.member.id, (await staff.invite('staff')).member.id];
  const ages = Array.from({ length: 1300 }, (_, index) => (index % 3 ? 'old' : 'young'));
  const dated = (age: string, keptMs: number) => now((age === 'old' ? -1 : 1) * MINUTE_MS - keptMs);
  await db.transact(async tx => {
    const tries = ages.map((age, index) => ({
      key: `${index} ${age}`,
      lastAt: dated(age, DAY_MS),
    }));
    await insertRows(
      tx,
      'failedTries',
      tries.map(row => ({ ...row, count: 1 })),
    );
    const keys = ages.map((age, index) => ({
      memberId: members[index % 2],
      key: `${index} ${age}`,
      requestHash: '',
      reply: '{}',
      createdAt: dated(age, 30 * DAY_MS),
    }));
    await insertRows(tx, 'idempotencyKeys', keys);
  });
  await purgeExpired(db);
  for (const table of ['failedTries', 'idempotencyKeys'] as const) {
    const kept = await db.query.selectFrom(table).select('key').execute();
    expect(kept.map(({ key }) => key.split(' ')[1])).toEqual(ages.filter(age => age === 'young'));
  }
});

it('starts by purging expired tokens, and keeps the sign-ins', async () => {
  const { server, staff } = await startSite();
  await travelTo(Date.now() + DAY_MS);
  const errors: unknown[] = [];
  const stop = startHousekeeping(server.db, error => errors.push(error));
  const tokens = server.db.query.selectFrom('tokens').select('kind');
  await expect.poll(() => tokens.execute(), { timeout: 10_000 }).toEqual([{ kind: 'refresh' }]);
  await stop();
  expect(errors).toEqual([]);
  const { refreshToken } = staff.tokens!;
  expect((await staff.call('refresh', { body: { refreshToken } })).member.id).toBe(staff.member.id);
});
