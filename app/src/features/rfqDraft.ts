import { type Day, type Item, roundUpToPack } from '@b2b/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type AskedProduct = Pick<Item, 'id' | 'sku' | 'name' | 'unit' | 'packSize' | 'thumbnailUrl'>;
export type AskedLine = { product: AskedProduct; qty: number } | { freeText: string; qty: number };

/** A product or a text is in the draft once, so it is its line's key. */
export function keyOfLine(line: AskedLine): string {
  return 'product' in line ? line.product.id : `text:${line.freeText}`;
}

export function packSizeOf(line: AskedLine): number {
  return 'product' in line ? line.product.packSize : 1;
}

interface RfqDraft {
  lines: AskedLine[];
  neededBy: Day | null;
  note: string;
  /** Set by the first try to send, and kept until a change, so that no retry makes a second RFQ. */
  idempotencyKey: string | null;
}

const initialState: RfqDraft = { lines: [], neededBy: null, note: '', idempotencyKey: null };

function tidied(line: AskedLine): AskedLine {
  if (!('product' in line)) {
    return { freeText: line.freeText.trim(), qty: roundUpToPack(line.qty, 1) };
  }
  const { id, sku, name, unit, packSize, thumbnailUrl } = line.product;
  const product = { id, sku, name, unit, packSize, thumbnailUrl };
  return { product, qty: roundUpToPack(line.qty, packSize) };
}

export const rfqDraftSlice = createSlice({
  name: 'rfqDraft',
  initialState,
  reducers: {
    /** A line that the draft already holds takes the new quantity. */
    linesAsked(draft, { payload }: PayloadAction<AskedLine[]>) {
      const asked = new Map<string, AskedLine>();
      for (const line of payload.map(tidied)) {
        const qty = line.qty + (asked.get(keyOfLine(line))?.qty ?? 0);
        asked.set(keyOfLine(line), tidied({ ...line, qty }));
      }
      const held = draft.lines.map(line => [keyOfLine(line), line] as const);
      draft.lines = [...new Map([...held, ...asked]).values()];
      draft.idempotencyKey = null;
    },
    askedQtySet(draft, { payload }: PayloadAction<{ key: string; qty: number }>) {
      const line = draft.lines.find(held => keyOfLine(held) === payload.key);
      if (line) line.qty = payload.qty;
      draft.idempotencyKey = null;
    },
    askedLineRemoved(draft, { payload: key }: PayloadAction<string>) {
      draft.lines = draft.lines.filter(line => keyOfLine(line) !== key);
      draft.idempotencyKey = null;
    },
    termsSet(draft, { payload }: PayloadAction<Pick<RfqDraft, 'neededBy' | 'note'>>) {
      if (payload.neededBy === draft.neededBy && payload.note === draft.note) return;
      Object.assign(draft, payload, { idempotencyKey: null });
    },
    sendingTried(draft, { payload: key }: PayloadAction<string>) {
      draft.idempotencyKey = key;
    },
    draftCleared: () => initialState,
  },
});

export const { linesAsked, askedQtySet, askedLineRemoved, termsSet, sendingTried, draftCleared } =
  rfqDraftSlice.actions;
