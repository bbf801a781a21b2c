import { endpoints } from '@b2b/domain';
import { api } from './api';
import { pagedQuery, query } from './bind';

const orderApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: pagedQuery(build, endpoints.listOrders, { providesTags: ['Order'] }),
    getOrder: query(build, endpoints.getOrder, { providesTags: ['Order'] }),
  }),
});

export const { useListOrdersInfiniteQuery, useGetOrderQuery } = orderApi;
