import { emptyCart, type Order } from '@b2b/domain';
import { shallowEqual } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { hasCode, isRefusal } from '../services/apiError';
import { keepCart } from '../services/cartApi';
import { orderApi } from '../services/orderApi';
import type { AppThunk } from '../state';
import { orderPlaced, orderRefused, type OrderRequest, orderSent, orderUnanswered } from './cart';

/** A key that is refused as used has made an order already, which only its own request gets back. */
function sendUnder(key: string, [body, ...earlier]: OrderRequest[]): AppThunk<Promise<Order>> {
  return async dispatch => {
    const request = { body, idempotencyKey: key };
    try {
      const { initiate } = orderApi.endpoints.placeOrder;
      return await dispatch(initiate(request, { track: false })).unwrap();
    } catch (error) {
      if (!hasCode(error, 'idempotency_key_reused') || earlier.length === 0) throw error;
      return dispatch(sendUnder(key, earlier));
    }
  };
}

/**
 * Every try shares one idempotency key until the server has answered, whatever changes in between.
 * `saveToDisk` comes before sending, so that this also holds if the app is ended meanwhile, and
 * before the outcome is shown, so that a restart offers no Retry for what has been answered.
 */
export function placeOrder(
  request: OrderRequest,
  saveToDisk: () => Promise<unknown>,
): AppThunk<Promise<Order>> {
  return async (dispatch, getState) => {
    const { unanswered } = getState().cart;
    const key = unanswered?.key ?? uuid();
    const earlier = unanswered?.requests.filter(sent => !shallowEqual(sent, request)) ?? [];
    const requests = [request, ...earlier];
    dispatch(orderSent({ key, requests }));
    try {
      await saveToDisk();
      const order = await dispatch(sendUnder(key, requests));
      // After an earlier try, the cart may have been filled again since it was ordered.
      if (!unanswered) void dispatch(keepCart(emptyCart));
      dispatch(orderPlaced(order));
      return order;
    } catch (error) {
      dispatch(isRefusal(error) ? orderRefused() : orderUnanswered());
      throw error;
    } finally {
      await saveToDisk();
    }
  };
}
