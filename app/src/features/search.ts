import { foldText, type ProductSort } from '@b2b/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const RECENT_KEPT = 8;

export type FilterFlag = 'inStock' | 'contract' | 'bought' | 'includeArchived';

export interface Filters {
  category: { id: string; name: string } | null;
  brands: string[];
  flags: FilterFlag[];
}

const noFilters: Filters = { category: null, brands: [], flags: [] };

export function hasFilters({ category, brands, flags }: Filters): boolean {
  return category !== null || brands.length > 0 || flags.length > 0;
}

function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export const searchSlice = createSlice({
  name: 'search',
  initialState: {
    text: '',
    filters: noFilters,
    sort: 'relevance' as ProductSort,
    /** The latest first. */
    recent: [] as string[],
  },
  reducers: {
    searchTyped(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    categoryChosen({ filters }, { payload }: PayloadAction<Filters['category']>) {
      filters.category = payload && { id: payload.id, name: payload.name };
    },
    brandToggled({ filters }, { payload }: PayloadAction<string>) {
      filters.brands = toggled(filters.brands, payload);
    },
    flagToggled({ filters }, { payload }: PayloadAction<FilterFlag>) {
      filters.flags = toggled(filters.flags, payload);
    },
    filtersCleared(state) {
      state.filters = noFilters;
    },
    /** Starts afresh, with everything that these filters let through. */
    browsed(state, { payload }: PayloadAction<Partial<Filters>>) {
      state.text = '';
      state.filters = { ...noFilters, ...payload };
    },
    sortChosen(state, { payload }: PayloadAction<ProductSort>) {
      state.sort = payload;
    },
    /** A search is remembered once it has led somewhere, and not at every keystroke. */
    searchUsed(state, { payload: used }: PayloadAction<string | undefined>) {
      if (!used || used === state.recent[0]) return;
      const others = state.recent.filter(other => foldText(other) !== foldText(used));
      state.recent = [used, ...others].slice(0, RECENT_KEPT);
    },
    recentForgotten(state) {
      state.recent = [];
    },
  },
});

export const {
  searchTyped,
  categoryChosen,
  brandToggled,
  flagToggled,
  filtersCleared,
  browsed,
  sortChosen,
  searchUsed,
  recentForgotten,
} = searchSlice.actions;
