import { unlockedLinesOf } from '@b2b/domain';
import type { Middleware } from '@reduxjs/toolkit';
import { editDropped, editSaved } from '../features/cart';
import { api } from '../services/api';
import { isRefusal, toApiError } from '../services/apiError';
import { cartApi, keepCart, selectSavedCart } from '../services/cartApi';
import type { AppDispatch, AppThunk, RootState } from '../state';

const RETRY_MS = 2_000;

function hasWork({ cart, connection, tokens }: RootState): boolean {
  return cart.edits.length > 0 && !cart.isPlacing && connection.online && tokens.sessionId !== null;
}

const readCartAfresh: AppThunk<Promise<void>> = async dispatch => {
  await dispatch(cartApi.util.getRunningQueryThunk('getCart', undefined));
  const afresh = { forceRefetch: true, subscribe: false };
  await dispatch(cartApi.endpoints.getCart.initiate(undefined, afresh)).unwrap();
};

/** Throws where the edit has to be tried again. It names a quantity, so a repeat changes nothing. */
const sendOldestEdit: AppThunk<Promise<void>> = async (dispatch, getState) => {
  const [edit] = getState().cart.edits;
  const { product, qty, needsLine } = edit;
  const saved = selectSavedCart(getState()).data;
  if (needsLine && saved && !unlockedLinesOf(saved).has(product.productId)) {
    dispatch(qty === 0 ? editSaved(edit) : editDropped({ edit, refusal: null }));
    return;
  }
  const request = { params: { productId: product.productId }, body: { qty } };
  try {
    const sending = dispatch(cartApi.endpoints.setCartLine.initiate(request, { track: false }));
    await dispatch(keepCart(await sending.unwrap()));
    dispatch(editSaved(edit));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    dispatch(editDropped({ edit, refusal: toApiError(error) }));
    dispatch(api.util.invalidateTags(['Cart', 'Product']));
  }
};

/** Sends the queued cart edits in order, one at a time, whenever the server can be reached. */
export const replayCartEdits: Middleware<object, RootState, AppDispatch> = ({
  dispatch,
  getState,
}) => {
  let isBusy = false;
  // While edits waited, an order may have emptied the cart that they were made on.
  let mayBeOutdated = true;

  async function replay(): Promise<void> {
    isBusy = true;
    while (hasWork(getState())) {
      const mustRead = mayBeOutdated;
      mayBeOutdated = false;
      try {
        await dispatch(mustRead ? readCartAfresh : sendOldestEdit);
      } catch {
        mayBeOutdated = true;
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
      }
    }
    isBusy = false;
  }

  return next => action => {
    const before = getState().cart;
    const result = next(action);
    const { cart, connection } = getState();
    if (!connection.online || cart.isPlacing !== before.isPlacing) mayBeOutdated = true;
    if (!isBusy && hasWork(getState())) void replay();
    return result;
  };
};
