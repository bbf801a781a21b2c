import { endpoints } from '@b2b/domain';
import { hasChanges } from '../database/queries';
import { route } from '../http/route';
import { readProfile } from './caller';
import { readCompany } from './companies';
import { acceptInvite } from './invites';
import { openLink } from './links';
import { readMember } from './members';
import { changePassword, logIn } from './passwords';
import { resetPassword } from './resetLinks';
import { isSetUp, setUp } from './setup';
import { endSignIn, renewSignIn } from './signIns';

export const signInRoutes = [
  route(endpoints.health, async ({ db }) => ({ needsSetup: !(await isSetUp(db)) })),

  route(endpoints.setUp, ({ db, settings, body, request }) =>
    setUp(db, settings.setupToken, body, request.ip),
  ),

  route(endpoints.logIn, ({ db, body, request }) => logIn(db, body, request.ip)),

  route(endpoints.refresh, ({ db, body }) => db.transact(tx => renewSignIn(tx, body.refreshToken))),

  route(endpoints.logOut, ({ db, body }) => db.transact(tx => endSignIn(tx, body.refreshToken))),

  route(endpoints.previewInvite, async ({ db, body, request }) => {
    const { companyId, role, email } = await openLink(db, 'invites', body.token, request.ip);
    return { companyName: (await readCompany(db, companyId)).name, role, email };
  }),

  route(endpoints.acceptInvite, ({ db, body, request }) => acceptInvite(db, body, request.ip)),

  route(endpoints.previewReset, async ({ db, body, request }) => {
    const { memberId } = await openLink(db, 'resetLinks', body.token, request.ip);
    const { name, email } = await readMember(db, memberId);
    return { name, email };
  }),

  route(endpoints.resetPassword, ({ db, body, request }) => resetPassword(db, body, request.ip)),

  route(endpoints.getProfile, ({ db, caller }) => readProfile(db, caller.id)),

  route(endpoints.updateProfile, ({ db, caller, body }) =>
    db.transact(async tx => {
      if (hasChanges(body)) {
        await tx.query.updateTable('members').set(body).where('id', '=', caller.id).execute();
      }
      return readProfile(tx, caller.id);
    }),
  ),

  route(endpoints.changePassword, ({ db, caller, body, request }) =>
    changePassword(db, caller, body, request.ip),
  ),
];
