import { readSettings, writeSettings, type AppSettings } from '@/services/settings/settingsStorage';
import type { AppThunk } from './createAppStore';
import { mergeSettings } from './settingsSlice';
import { showToast } from './toastSlice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(mergeSettings(await readSettings(services.keyValueStore)));
  };
}

export function updateSettings(changes: Partial<AppSettings>): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(mergeSettings(changes));
    writeSettings(services.keyValueStore, getState().settings).catch(() =>
      dispatch(showToast("Couldn't save your settings")),
    );
  };
}
