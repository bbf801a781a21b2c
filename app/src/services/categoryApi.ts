import { endpoints } from '@b2b/domain';
import { api } from './api';
import { query } from './bind';

const categoryApi = api.injectEndpoints({
  endpoints: build => ({
    listCategories: query(build, endpoints.listCategories, { providesTags: ['Category'] }),
  }),
});

export const { useListCategoriesQuery } = categoryApi;
