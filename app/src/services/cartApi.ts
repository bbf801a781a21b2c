import { type Cart, endpoints } from '@b2b/domain';
import type { AppThunk } from '../state';
import { api } from './api';
import { mutation, query } from './bind';
import { onReply } from './onReply';

/** Shows the cart that a write answered with. A read that was under way is older, so it goes first. */
export function keepCart(cart: Cart): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sessionId = getState().session.id;
    const reading = dispatch(cartApi.util.getRunningQueryThunk('getCart', undefined));
    await reading;
    if (getState().session.id !== sessionId) return;
    dispatch(
      cartApi.util.upsertQueryEntries([{ endpointName: 'getCart', arg: undefined, value: cart }]),
    );
    // That read may have been made for some other change, which this cart could lack.
    if (reading) dispatch(api.util.invalidateTags(['Cart']));
  };
}

const keepsReply = onReply(keepCart);

export const cartApi = api.injectEndpoints({
  endpoints: build => ({
    getCart: query(build, endpoints.getCart, { providesTags: ['Cart'] }),
    setCartLine: mutation(build, endpoints.setCartLine),
    addCartLines: mutation(build, endpoints.addCartLines, keepsReply),
    removeCartQuote: mutation(build, endpoints.removeCartQuote, {
      ...keepsReply,
      invalidatesTags: ['Rfq'],
    }),
    dismissCartNotices: mutation(build, endpoints.dismissCartNotices, keepsReply),
  }),
});

export const selectSavedCart = cartApi.endpoints.getCart.select();

export const {
  useGetCartQuery,
  useAddCartLinesMutation,
  useRemoveCartQuoteMutation,
  useDismissCartNoticesMutation,
} = cartApi;
