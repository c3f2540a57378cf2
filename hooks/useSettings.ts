import type { AppSettings } from '@/services/settings/settingsStorage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settingsThunks';

interface SettingsControls {
  settings: AppSettings;
  changeSettings: (changes: Partial<AppSettings>) => void;
}

export function useSettings(): SettingsControls {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return { settings, changeSettings: (changes) => dispatch(updateSettings(changes)) };
}
