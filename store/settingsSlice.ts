import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readSettings, writeSettings, type AppSettings } from '@/services/settings/settingsStorage';
import type { AppThunk } from './createAppStore';
import { toastShown } from './toastSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  // createAppStore preloads the defaults for the device's locale.
  initialState: {} as AppSettings,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<AppSettings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { settingsChanged } = settingsSlice.actions;

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(settingsChanged(await readSettings(services.keyValueStore)));
  };
}

export function updateSettings(changes: Partial<AppSettings>): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    writeSettings(services.keyValueStore, getState().settings).catch(() =>
      dispatch(toastShown("Couldn't save your settings")),
    );
  };
}
