import { endpoints, mayIssueResetLink } from '@b2b/domain';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { createInvite, listInvites, revokeInvite } from './invites';
import { listMembers, lockManagedMember, updateMember } from './members';
import { issueResetLink } from './resetLinks';

export const teamRoutes = [
  route(endpoints.listMembers, ({ db, caller, query }) => listMembers(db, caller, query)),

  route(endpoints.updateMember, ({ db, caller, params, body }) =>
    db.transact(tx => updateMember(tx, caller, params.id, body)),
  ),

  route(endpoints.createResetLink, ({ db, caller, params, appUrl }) =>
    db.transact(async tx => {
      const member = await lockManagedMember(tx, caller, params.id);
      if (!member.active || !mayIssueResetLink(caller, member)) throw new Refusal('forbidden');
      const link = await issueResetLink(tx, member.id, caller.id);
      return { ...link, url: appUrl(`reset/${link.token}`) };
    }),
  ),

  route(endpoints.listInvites, ({ db, caller, query }) => listInvites(db, caller, query)),

  route(endpoints.createInvite, async ({ db, caller, body, appUrl }) => {
    const link = await db.transact(tx => createInvite(tx, caller, body));
    return { ...link, url: appUrl(`invite/${link.token}`) };
  }),

  route(endpoints.revokeInvite, ({ db, caller, params }) =>
    db.transact(tx => revokeInvite(tx, caller, params.id)),
  ),
];
