import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, query } from './bind';

const signInApi = api.injectEndpoints({
  endpoints: build => ({
    health: query(build, endpoints.health),
    setUp: mutation(build, endpoints.setUp),
    logIn: mutation(build, endpoints.logIn),
    previewInvite: query(build, endpoints.previewInvite, { keepUnusedDataFor: 0 }),
    acceptInvite: mutation(build, endpoints.acceptInvite),
    previewReset: query(build, endpoints.previewReset, { keepUnusedDataFor: 0 }),
    resetPassword: mutation(build, endpoints.resetPassword),
    getProfile: query(build, endpoints.getProfile, { providesTags: ['Profile'] }),
  }),
});

export const {
  useHealthQuery,
  useSetUpMutation,
  useLogInMutation,
  usePreviewInviteQuery,
  useAcceptInviteMutation,
  usePreviewResetQuery,
  useResetPasswordMutation,
  useGetProfileQuery,
} = signInApi;
