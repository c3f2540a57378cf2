import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { flushSaves, startAutosave } from '@/store/autosave';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { startApp } from '@/store/startApp';

/** Runs start-up, applies the appearance setting to system UI, and runs autosave. */
export function useAppLifecycle(): { isReady: boolean } {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void dispatch(startApp()).finally(() => setIsReady(true));
  }, [dispatch]);

  useEffect(() => {
    if (!isReady) return;
    // Icons are blank and have no width until their font has loaded.
    void Ionicons.loadFont().finally(() => system.hideSplashScreen());
  }, [isReady, system]);

  useEffect(() => {
    system.setAppearance(appearance);
  }, [appearance, system]);

  useEffect(() => startAutosave(store), [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void dispatch(flushSaves());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return { isReady };
}
