import { endpoints } from '@b2b/domain';
import { api } from './api';
import { query } from './bind';

const cartApi = api.injectEndpoints({
  endpoints: build => ({
    getCart: query(build, endpoints.getCart, { providesTags: ['Cart'] }),
  }),
});

export const { useGetCartQuery } = cartApi;
