import { type Cart, endpoints, type Order } from '@b2b/domain';
import type { AppThunk } from '../state';
import { api, type Tag } from './api';
import { mutation, pagedQuery, query } from './bind';
import { keepCart } from './cartApi';
import { onReply } from './onReply';

function keepOrder(order: Order): AppThunk {
  const arg = { params: { id: order.id } };
  return dispatch =>
    dispatch(orderApi.util.upsertQueryEntries([{ endpointName: 'getOrder', arg, value: order }]));
}

/** An order's state also decides what is in stock, and whether its quote is free again. */
const movedWithOrder: Tag[] = ['Order', 'Product', 'Rfq', 'Cart'];
const changesOrder = { invalidatesTags: movedWithOrder, ...onReply(keepOrder) };

export const orderApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: pagedQuery(build, endpoints.listOrders, { providesTags: ['Order'] }),
    getOrder: query(build, endpoints.getOrder, { providesTags: ['Order'] }),
    placeOrder: mutation(build, endpoints.placeOrder, changesOrder),
    approveOrder: mutation(build, endpoints.approveOrder, changesOrder),
    rejectOrder: mutation(build, endpoints.rejectOrder, changesOrder),
    cancelOrder: mutation(build, endpoints.cancelOrder, changesOrder),
    advanceOrder: mutation(build, endpoints.advanceOrder, changesOrder),
    reorder: mutation(
      build,
      endpoints.reorder,
      onReply(({ cart }: { cart: Cart }) => keepCart(cart)),
    ),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useApproveOrderMutation,
  useRejectOrderMutation,
  useCancelOrderMutation,
  useAdvanceOrderMutation,
  useReorderMutation,
} = orderApi;
