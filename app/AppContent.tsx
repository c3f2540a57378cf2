import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SaveFailureBanner } from '@/components/projects/SaveFailureBanner';
import { OverlayHost } from '@/components/ui/Overlay';
import { Toast } from '@/components/ui/Toast';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { flushSaves } from '@/store/autosave';
import { useAppDispatch } from '@/store/hooks';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function AppContent(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors, isDark, statusBarStyle } = useAppTheme();
  const { isReady } = useAppLifecycle();
  if (!isReady) return null;

  const saveProjects = (): void => void dispatch(flushSaves());
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.screenBackground },
  };
  return (
    <>
      <StatusBar style={statusBarStyle} />
      <ErrorBoundary onError={saveProjects}>
        <NavigationContainer theme={navigationTheme} onStateChange={saveProjects}>
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
        </NavigationContainer>
      </ErrorBoundary>
      <SaveFailureBanner />
      <Toast />
    </>
  );
}
