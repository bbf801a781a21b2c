import { endpoints } from '@b2b/domain';
import { api } from './api';
import { pagedQuery, query } from './bind';

const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    searchProducts: pagedQuery(build, endpoints.searchProducts, { providesTags: ['Product'] }),
    getProduct: query(build, endpoints.getProduct, { providesTags: ['Product'] }),
  }),
});

export const { useSearchProductsInfiniteQuery, useGetProductQuery } = catalogueApi;
