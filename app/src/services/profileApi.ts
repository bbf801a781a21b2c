import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation } from './bind';

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    updateProfile: mutation(build, endpoints.updateProfile, {
      invalidatesTags: ['Profile', 'Member'],
    }),
    changePassword: mutation(build, endpoints.changePassword),
  }),
});

export const { useUpdateProfileMutation, useChangePasswordMutation } = profileApi;
