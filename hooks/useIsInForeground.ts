import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The iOS `inactive` state, during a system dialog or Control Centre, counts as foreground. */
export function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isInForeground;
}
