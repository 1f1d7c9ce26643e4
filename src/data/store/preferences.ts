import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from 'i18n';

export interface Preferences {
  language: Language | 'system';
  theme: 'dark' | 'light' | 'system';
  isScoreSpoken: boolean;
}

const initialState: Preferences = {language: 'system', theme: 'system', isScoreSpoken: false};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {updatePreferences} = preferencesSlice.actions;
