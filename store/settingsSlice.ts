import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppSettings } from '@/services/settings/settingsStorage';

export const settingsSlice = createSlice({
  name: 'settings',
  // createAppStore preloads the defaults for the device's locale.
  initialState: {} as AppSettings,
  reducers: {
    mergeSettings: (state, action: PayloadAction<Partial<AppSettings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { mergeSettings } = settingsSlice.actions;
