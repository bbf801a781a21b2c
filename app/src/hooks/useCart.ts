import {
  type Cart,
  type CartLine,
  cartProductOf,
  emptyCart,
  type Item,
  unlockedLinesOf,
  withEdits,
} from '@b2b/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { editQueued } from '../features/cart';
import { selectSavedCart } from '../services/cartApi';
import type { RootState } from '../state';
import { useAppDispatch, useAppSelector } from './useStore';

const selectCart = createSelector(
  (state: RootState) => selectSavedCart(state).data,
  (state: RootState) => state.cart.edits,
  (state: RootState) => state.session.member,
  (saved, edits, member) =>
    member && edits.length > 0 ? withEdits(saved ?? emptyCart, edits, member) : saved,
);

const linesByProduct = lruMemoize(unlockedLinesOf);

function selectQty(state: RootState, productId: string): number {
  return linesByProduct(selectCart(state) ?? emptyCart).get(productId)?.qty ?? 0;
}

/** The cart with its queued edits applied. Undefined until it has loaded, and for staff. */
export function useCart(): Cart | undefined {
  return useAppSelector(selectCart);
}

/** Whether edits are on their way to the server. They would overwrite what is added meanwhile. */
export function useIsCartSyncing(): boolean {
  return useAppSelector(state => state.connection.online && state.cart.edits.length > 0);
}

/** The quantity of a product's unlocked line, or 0. Renders again only when that changes. */
export function useCartQty(productId: string): number {
  return useAppSelector(state => selectQty(state, productId));
}

type SetCartQty = (product: Item | (CartLine & { productId: string }), qty: number) => void;

/** Sets a product's unlocked line at once, offline too; 0 removes it. The server hears of it later. */
export function useSetCartQty(): SetCartQty {
  const dispatch = useAppDispatch();
  return useCallback(
    (source, qty) =>
      dispatch((_, getState) => {
        const product = cartProductOf(source);
        const shown = selectQty(getState(), product.productId);
        if (qty !== shown) dispatch(editQueued({ product, qty, needsLine: shown > 0 }));
      }),
    [dispatch],
  );
}
