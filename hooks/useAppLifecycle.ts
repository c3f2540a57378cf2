import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { startAutosave } from '@/store/autosave';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { startApp } from '@/store/startApp';
import { useSaveOnBackground } from './useSaveOnBackground';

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
  useSaveOnBackground();

  return { isReady };
}
