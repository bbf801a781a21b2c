import { emailField } from '@b2b/domain';
import { issueResetLink } from '../accounts/resetLinks';
import { LATEST_VERSION, readVersion } from '../database/migrate';
import { withDatabase } from '../database/open';
import { appUrlOf, type Settings, StartupError } from '../settings';

export async function printResetLink(settings: Settings, email: string): Promise<void> {
  const { token, expiresAt } = await withDatabase(settings, 'visitor', async db => {
    if ((await readVersion(db)) !== LATEST_VERSION) {
      throw new StartupError('Start this release of the server on the database first.');
    }
    const member = await db.query
      .selectFrom('members')
      .select(['id', 'active'])
      .where('email', '=', emailField.safeParse(email).data ?? email)
      .executeTakeFirst();
    if (!member) throw new StartupError(`No member has the address ${email}.`);
    if (!member.active) throw new StartupError(`${email} is deactivated, and cannot sign in.`);
    return db.transact(tx => issueResetLink(tx, member.id, null));
  });
  console.log(`This link sets a new password for ${email}, once, until ${expiresAt}:`);
  console.log(appUrlOf(settings, `reset/${token}`));
}
