import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, pagedQuery } from './bind';

// An RFQ shows the customer's own price beside each line.
const changed = ['Price', 'Rfq'] as const;

const priceApi = api.injectEndpoints({
  endpoints: build => ({
    listPrices: pagedQuery(build, endpoints.listPrices, { providesTags: ['Price'] }),
    savePrice: mutation(build, endpoints.savePrice, { invalidatesTags: changed }),
    deletePrice: mutation(build, endpoints.deletePrice, { invalidatesTags: changed }),
    importPrices: mutation(build, endpoints.importPrices, {
      invalidatesTags: (_report, _error, { query }) => (query?.dryRun ? [] : changed),
    }),
  }),
});

export const {
  useListPricesInfiniteQuery,
  useSavePriceMutation,
  useDeletePriceMutation,
  useImportPricesMutation,
} = priceApi;
