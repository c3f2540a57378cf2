export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type HapticKind = 'tap' | 'snap' | 'success' | 'warning';

export interface SystemService {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  playHaptic(kind: HapticKind): void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  /** Returns the ISO 3166-1 alpha-2 code of the device's region. */
  getRegionCode(): string | null;
  getMeasurementSystem(): 'metric' | 'us' | 'uk' | null;
  getDecimalSeparator(): '.' | ',';
  /** Overrides the color scheme of system UI, such as dialogs and the keyboard. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  /** Opens url in the system browser. */
  openUrl(url: string): Promise<void>;
}
