import type { CartEdit, Order } from '@b2b/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/apiError';

interface QueuedEdit extends CartEdit {
  /** Differs for every tap, so that a reply settles only the edit that it answers. */
  id: string;
  /** It changes a line that the server had, and so must not bring that line back once it is gone. */
  needsLine: boolean;
}

interface DroppedEdit {
  productId: string;
  name: string;
  /** Null where its line had been ordered or removed in the meantime. */
  refusal: ApiError | null;
}

export interface OrderDetails {
  addressId: string | null;
  poRef: string;
  note: string;
}

export interface OrderRequest {
  addressId: string;
  fingerprint: string;
  poRef?: string | null;
  note?: string | null;
}

interface CartState {
  /** Oldest first, and at most one per product. */
  edits: QueuedEdit[];
  dropped: DroppedEdit[];
  details: OrderDetails;
  /** Every request that went out under one key, for as long as none has been answered. */
  unanswered: { key: string; requests: OrderRequest[] } | null;
  isPlacing: boolean;
}

const initialState: CartState = {
  edits: [],
  dropped: [],
  details: { addressId: null, poRef: '', note: '' },
  unanswered: null,
  isPlacing: false,
};

function indexOfEdit({ edits }: CartState, { product }: CartEdit): number {
  return edits.findIndex(edit => edit.product.productId === product.productId);
}

/** What the device holds of the cart. The cart itself is the server's, in the query cache. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    editQueued: {
      prepare: (edit: Omit<QueuedEdit, 'id'>) => ({ payload: { ...edit, id: nanoid() } }),
      reducer(state, { payload: edit }: PayloadAction<QueuedEdit>) {
        const index = indexOfEdit(state, edit);
        if (index < 0) state.edits.push(edit);
        else {
          const earlier = state.edits[index];
          state.edits[index] = { ...edit, needsLine: earlier.needsLine && earlier.qty > 0 };
        }
      },
    },
    editSaved(state, { payload: saved }: PayloadAction<QueuedEdit>) {
      const index = indexOfEdit(state, saved);
      if (state.edits[index]?.id === saved.id) state.edits.splice(index, 1);
    },
    editDropped(state, { payload }: PayloadAction<{ edit: QueuedEdit; refusal: ApiError | null }>) {
      const { edit, refusal } = payload;
      const index = indexOfEdit(state, edit);
      if (state.edits[index]?.id !== edit.id) return;
      state.edits.splice(index, 1);
      const { productId, name } = edit.product;
      const others = state.dropped.filter(dropped => dropped.productId !== productId);
      state.dropped = [...others, { productId, name, refusal }];
    },
    droppedEditsSeen(state) {
      state.dropped = [];
    },
    detailsChanged(state, { payload }: PayloadAction<OrderDetails>) {
      state.details = payload;
    },
    orderSent(state, { payload }: PayloadAction<NonNullable<CartState['unanswered']>>) {
      state.unanswered = payload;
      state.isPlacing = true;
    },
    orderUnanswered(state) {
      state.isPlacing = false;
    },
    orderRefused(state) {
      state.unanswered = null;
      state.isPlacing = false;
    },
    orderPlaced(state, { payload: order }: PayloadAction<Order>) {
      state.unanswered = null;
      state.isPlacing = false;
      // What was typed after an unanswered try is not on that order, and so stays.
      for (const field of ['poRef', 'note'] as const) {
        if (state.details[field].trim() === (order[field] ?? '')) state.details[field] = '';
      }
    },
  },
});

export const {
  editQueued,
  editSaved,
  editDropped,
  droppedEditsSeen,
  detailsChanged,
  orderSent,
  orderUnanswered,
  orderRefused,
  orderPlaced,
} = cartSlice.actions;
