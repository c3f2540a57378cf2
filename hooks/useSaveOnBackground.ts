import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { flushSaves } from '@/store/autosave';
import { useAppDispatch } from '@/store/hooks';

/**
 * Calls commitEdit and saves at once when the app leaves the foreground, after which the system may
 * kill it. Android's photo picker is another app, so opening it counts.
 */
export function useSaveOnBackground(commitEdit?: () => void): void {
  const dispatch = useAppDispatch();
  const handleBackground = useEffectEvent(() => {
    commitEdit?.();
    void dispatch(flushSaves());
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
