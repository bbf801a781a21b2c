import type { Invite } from '@b2b/domain';
import type { FakeAccounts } from './accounts';
import { byId, type Handlers, newId, pageOf } from './handlers';

export function fakeTeam({ members }: FakeAccounts) {
  const invites: Invite[] = [];
  const expiresAt = '2030-01-08T09:00:00.000Z';

  const handlers: Handlers = {
    updateProfile: ({ member, body }) => Object.assign(member, body),
    listMembers: ({ query }) => {
      const team = Object.values(members).filter(({ companyId }) => companyId === query.companyId);
      return pageOf(
        team.map(member => ({ ...member, resetLink: null })),
        query,
      );
    },
    updateMember: ({ params, body }) =>
      Object.assign(byId(Object.values(members), params.id), body),
    listInvites: ({ query }) => pageOf(invites, query),
    createInvite: ({
      member,
      body: { companyId = member.companyId, orderLimit = null, ...body },
    }) => {
      const issued = { id: newId(), expiresAt, issuedByName: member.name, expired: false };
      invites.push({ ...body, ...issued, companyId, orderLimit });
      return { ...issued, token: 'token', url: 'https://shop.example/app/invite/token' };
    },
    getCompany: ({ params: { id } }) => ({
      id,
      name: members.admin.companyName,
      vatId: null,
      kind: 'customer',
      createdAt: '2026-01-01T09:00:00.000Z',
    }),
  };
  return { handlers, invites };
}
