import {
  type FoundItem,
  type LookupLine,
  type Problem,
  quantityProblem,
  roundUpToPack,
} from '@b2b/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Numbered as it was pasted, whatever is removed above it. */
export interface ListLine extends LookupLine {
  number: number;
  /** The quantity that was read from its text, if any. */
  pastedQty: number | null;
}

export function qtyProblemOf({ qty, product }: ListLine): Problem | null {
  return qty === null ? { kind: 'required' } : quantityProblem(qty, product?.packSize ?? 1);
}

export function isReady(line: ListLine): line is ListLine & { product: FoundItem; qty: number } {
  return line.product !== null && qtyProblemOf(line) === null;
}

export function isOffPack(line: ListLine): boolean {
  return qtyProblemOf(line)?.kind === 'pack_multiple';
}

/** The quantity that mends a line's own. */
export function orderableQtyOf({ qty, product }: ListLine): number {
  return roundUpToPack(qty ?? 1, product?.packSize ?? 1);
}

const initialState = { text: '', lines: [] as ListLine[] };

/** Kept here so that a look at a product, or at another tab, loses none of the buyer's choices. */
export const pastedListSlice = createSlice({
  name: 'pastedList',
  initialState,
  reducers: {
    listTyped(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    listResolved(state, { payload }: PayloadAction<LookupLine[]>) {
      state.lines = payload.map((line, index) => ({
        ...line,
        number: index + 1,
        pastedQty: line.qtyGiven ? line.qty : null,
      }));
    },
    lineProductChosen(state, { payload }: PayloadAction<{ number: number; product: FoundItem }>) {
      const line = state.lines.find(({ number }) => number === payload.number);
      if (!line) return;
      line.product = payload.product;
      if (!line.qtyGiven) line.qty = payload.product.packSize;
    },
    lineQtySet(state, { payload }: PayloadAction<{ number: number; qty: number }>) {
      const line = state.lines.find(({ number }) => number === payload.number);
      if (line) Object.assign(line, { qty: payload.qty, qtyGiven: true });
    },
    linesRoundedUp(state) {
      for (const line of state.lines.filter(isOffPack)) line.qty = orderableQtyOf(line);
    },
    linesRemoved(state, { payload }: PayloadAction<number[]>) {
      const removed = new Set(payload);
      state.lines = state.lines.filter(({ number }) => !removed.has(number));
      if (state.lines.length === 0) state.text = '';
    },
    listDiscarded: () => initialState,
  },
});

export const {
  listTyped,
  listResolved,
  lineProductChosen,
  lineQtySet,
  linesRoundedUp,
  linesRemoved,
  listDiscarded,
} = pastedListSlice.actions;
