import type { Locale } from '@b2b/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../context/ThemeContext';
import { signedIn } from './session';

interface PreferencesState {
  theme: ThemePreference;
  language: Locale;
}

function initialState(): PreferencesState {
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return { theme: 'system', language: deviceLocale.startsWith('de') ? 'de' : 'en' };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Locale>) {
      state.language = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, { payload }) => {
      state.language = payload.member.locale;
    }),
});

export const { themeChosen, languageChosen } = preferencesSlice.actions;
