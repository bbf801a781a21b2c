import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, pagedQuery, query } from './bind';

/** Each keystroke makes a cache entry, so these don't stay long. */
const KEEP_SEARCH_SECONDS = 5;

const productApi = api.injectEndpoints({
  endpoints: build => ({
    searchProducts: pagedQuery(build, endpoints.searchProducts, {
      providesTags: ['Product', 'Price', 'Category'],
      keepUnusedDataFor: KEEP_SEARCH_SECONDS,
    }),
    /** One reply, for its facets or its exact SKU. */
    probeSearch: query(build, endpoints.searchProducts, { keepUnusedDataFor: KEEP_SEARCH_SECONDS }),
    getProduct: query(build, endpoints.getProduct, {
      providesTags: ['Product', 'Price', 'Category'],
    }),
    lookUpProducts: mutation(build, endpoints.lookUpProducts),
  }),
});

export const {
  useSearchProductsInfiniteQuery,
  useProbeSearchQuery,
  useLazyProbeSearchQuery,
  useGetProductQuery,
  useLookUpProductsMutation,
} = productApi;
