import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, wholeQuery } from './bind';

const teamApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: wholeQuery(build, endpoints.listMembers, { providesTags: ['Member'] }),
    // The member may be the caller, and a manager who steps down loses the invites they issued.
    updateMember: mutation(build, endpoints.updateMember, {
      invalidatesTags: ['Member', 'Profile', 'Invite'],
    }),
    createResetLink: mutation(build, endpoints.createResetLink, { invalidatesTags: ['Member'] }),
    listInvites: wholeQuery(build, endpoints.listInvites, { providesTags: ['Invite'] }),
    createInvite: mutation(build, endpoints.createInvite, { invalidatesTags: ['Invite'] }),
    revokeInvite: mutation(build, endpoints.revokeInvite, { invalidatesTags: ['Invite'] }),
  }),
});

export const {
  useListMembersQuery,
  useUpdateMemberMutation,
  useCreateResetLinkMutation,
  useListInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = teamApi;
