import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { Person } from '../support/people';
import { about } from '../support/rfqs';
import { command } from './support/commands';
import { availableKinds, contentsOf, emptyDatabase, markAsNewer } from './support/databases';
import { serveOn, serveSampleBusiness } from './support/serving';

const failure = (words: string, code = 1) => ({
  code,
  output: '',
  errors: expect.stringContaining(words),
});

describe('the command line', () => {
  it('lists its commands', async () => {
    const { code, output } = await command({}, '--help');
    expect(code).toBe(0);
    for (const name of ['serve', 'demo', 'backup <file>', 'restore <file>', 'reset-link <email>']) {
      expect(output).toContain(name);
    }
  });

  it.each([
    [[], 'Name a command'],
    [['constructor'], 'no command "constructor"'],
    [['serve', '--port=80'], 'no option "port"'],
    [['serve', 'now'], 'Expected: b2b-ordering serve'],
    [['backup'], 'Expected: b2b-ordering backup <file>'],
  ])('explains what is wrong with %j', async (args, words) => {
    expect(await command({}, ...args)).toEqual(failure(words, 2));
  });
});

describe('a start is refused', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'orders.example.com'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['LOG_LEVEL', 'loud'],
  ])('for a bad %s', async (name, value) => {
    expect(await command({ [name]: value }, 'serve')).toEqual(failure(name));
  });

  it('on a folder or a port that another server has', async () => {
    const environment = await emptyDatabase();
    const PORT = new URL((await serveOn(environment)).url).port;
    expect(await command(environment, 'serve')).toEqual(failure('Another server is using'));
    expect(await command({ ...(await emptyDatabase()), PORT }, 'serve')).toEqual(failure('PORT'));
  });

  it('on a folder that cannot be made', async () => {
    const file = join((await emptyDatabase()).DATA_DIR, 'a file');
    writeFileSync(file, '');
    expect(await command({ DATA_DIR: join(file, 'data') }, 'serve')).toEqual(failure('DATA_DIR'));
  });

  it('on a damaged file, which stays as it is', async () => {
    const environment = await emptyDatabase();
    const file = join(environment.DATA_DIR, 'ordering.sqlite');
    const rubbish = 'Not a database. '.repeat(500);
    writeFileSync(file, rubbish);
    expect(await command(environment, 'serve')).toEqual(failure('restore a backup'));
    expect(readFileSync(file, 'utf8')).toBe(rubbish);
  });

  it.each(availableKinds)('on %s from a newer release, which stays as it is', async kind => {
    const { environment, server } = await serveSampleBusiness(kind);
    await server.stop();
    await markAsNewer(environment);
    const stored = async () =>
      kind === 'SQLite'
        ? readFileSync(join(environment.DATA_DIR, 'ordering.sqlite'), 'base64')
        : contentsOf(environment);
    const before = await stored();
    expect(await command(environment, 'serve')).toEqual(failure('newer release'));
    expect(await stored()).toEqual(before);
  });
});

describe.each(availableKinds)('reset-link on %s', kind => {
  it('lets an active member back in, while the server runs', async () => {
    const { environment, server, staff, buyer } = await serveSampleBusiness(kind);
    const linkFor = (email: string) =>
      command({ ...environment, PUBLIC_URL: 'https://orders.example.com' }, 'reset-link', email);
    await staff.call('updateMember', { ...about(buyer.member), body: { active: false } });
    expect(await linkFor(buyer.member.email)).toEqual(failure('deactivated'));
    expect(await linkFor('nobody@example.com')).toEqual(failure('No member'));

    const { output } = await linkFor(staff.member.email.toUpperCase());
    const [, token] = output.split('\nhttps://orders.example.com/app/reset/');
    const body = { token, password: 'a new long password' };
    const { member } = await new Person(server.serverUrl).call('resetPassword', { body });
    expect(member.id).toBe(staff.member.id);
  });
});
