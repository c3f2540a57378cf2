import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Alert, Appearance } from 'react-native';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import { createRandomId } from './createRandomId';
import type { Confirmation, HapticKind, SystemService } from './SystemService';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  snap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Each call has its own tag, so that releasing one wake lock does not release another. */
function keepScreenAwake(): () => void {
  const tag = createRandomId();
  void ignoreFailure(activateKeepAwakeAsync(tag));
  return () => void ignoreFailure(deactivateKeepAwake(tag));
}

/** The splash screen stays visible from this call until hideSplashScreen. */
export function createDeviceSystemService(): SystemService {
  void ignoreFailure(SplashScreen.preventAutoHideAsync());

  return {
    requestConfirmation,
    playHaptic: (kind) => void ignoreFailure(HAPTIC_PLAYERS[kind]()),
    keepScreenAwake,
    getRegionCode: () => getLocales()[0].regionCode,
    getMeasurementSystem: () => getLocales()[0].measurementSystem,
    getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    hideSplashScreen: () => SplashScreen.hide(),
    async openUrl(url) {
      await openURL(url);
    },
  };
}
