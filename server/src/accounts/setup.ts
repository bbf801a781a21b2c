import type { BodyOf, Endpoints, Tokens } from '@b2b/domain';
import { onClash } from '../database/errors';
import type { Database, Queryable } from '../database/types';
import { Refusal } from '../http/refusal';
import { addCompany } from './companies';
import { addMember } from './members';
import { digest, hashPassword } from './secrets';
import { startSignIn } from './signIns';
import { linkAllowances, throttled } from './throttle';

export async function isSetUp({ query }: Queryable): Promise<boolean> {
  return (await query.selectFrom('installation').select('id').executeTakeFirst()) !== undefined;
}

export async function setUp(
  db: Database,
  setupToken: string,
  form: BodyOf<Endpoints['setUp']>,
  address: string,
): Promise<Tokens> {
  if (await isSetUp(db)) throw new Refusal('already_set_up');
  // Comparing digests tells a timing attack nothing about the token.
  const passwordHash = await throttled(db, linkAllowances(address), async () =>
    digest(form.token) === digest(setupToken) ? hashPassword(form.password) : undefined,
  );
  if (!passwordHash) throw new Refusal('link_unknown');
  const { name, email, locale, currency, timeZone, vatRate } = form;
  return db.transact(async tx => {
    const { id: companyId } = await addCompany(tx, 'supplier', { name: form.companyName });
    await tx.query
      .insertInto('installation')
      .values({ id: 1, supplierId: companyId, currency, timeZone, vatRate })
      .execute()
      .catch(onClash(() => new Refusal('already_set_up')));
    const member = { companyId, name, email, locale, passwordHash };
    return startSignIn(tx, await addMember(tx, { ...member, role: 'staff', orderLimit: null }));
  });
}
