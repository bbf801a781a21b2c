import { endpoints } from '@b2b/domain';
import { api } from './api';
import { mutation, pagedQuery, query } from './bind';
import { keepCart } from './cartApi';
import { onReply } from './onReply';

const rfqApi = api.injectEndpoints({
  endpoints: build => ({
    listRfqs: pagedQuery(build, endpoints.listRfqs, { providesTags: ['Rfq'] }),
    countAwaitingRfqs: query(build, endpoints.countAwaitingRfqs, { providesTags: ['Rfq'] }),
    getRfq: query(build, endpoints.getRfq, { providesTags: ['Rfq'] }),
    createRfq: mutation(build, endpoints.createRfq, { invalidatesTags: ['Rfq'] }),
    closeRfq: mutation(build, endpoints.closeRfq, { invalidatesTags: ['Rfq', 'Cart'] }),
    createQuote: mutation(build, endpoints.createQuote, { invalidatesTags: ['Rfq'] }),
    withdrawQuote: mutation(build, endpoints.withdrawQuote, { invalidatesTags: ['Rfq'] }),
    acceptQuote: mutation(build, endpoints.acceptQuote, {
      ...onReply(keepCart),
      invalidatesTags: ['Rfq'],
    }),
  }),
});

export const {
  useListRfqsInfiniteQuery,
  useCountAwaitingRfqsQuery,
  useGetRfqQuery,
  useCreateRfqMutation,
  useCloseRfqMutation,
  useCreateQuoteMutation,
  useWithdrawQuoteMutation,
  useAcceptQuoteMutation,
} = rfqApi;
