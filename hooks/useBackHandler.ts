import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While isEnabled, Android Back calls onBack, unless another handler was enabled later. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

/** A useBackHandler that applies only while the caller's screen is focused. */
export function useScreenBackHandler(isEnabled: boolean, onBack: () => void): void {
  useBackHandler(useIsFocused() && isEnabled, onBack);
}
