import type { SystemService } from '@/services/system/SystemService';

/** Accepts every confirmation, reports a British locale and has no other effect. */
export const fakeSystemService: SystemService = {
  requestConfirmation: async () => true,
  playHaptic: () => {},
  keepScreenAwake: () => () => {},
  getRegionCode: () => 'GB',
  getMeasurementSystem: () => 'uk',
  getDecimalSeparator: () => '.',
  setAppearance: () => {},
  hideSplashScreen: () => {},
  openUrl: async () => {},
};
