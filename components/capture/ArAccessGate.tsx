import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Screen } from '@/components/ui/Screen';
import { useArAccess } from '@/hooks/capture/useArAccess';
import type { ArAccess } from '@/services/capture/arAccess';

interface Explanation {
  icon: IconName;
  title: string;
  message: string;
  /** The label of the button that can obtain access. */
  actionLabel?: string;
}

const EXPLANATIONS: Record<Exclude<ArAccess, 'granted'>, Explanation> = {
  permissionDenied: {
    icon: 'camera-outline',
    title: 'Camera access needed',
    message:
      'Cornerwise uses the camera to find the floor and measure the room. Nothing is recorded. Allow camera access in Settings.',
    actionLabel: 'Open Settings',
  },
  unsupported: {
    icon: 'cube-outline',
    title: "This device can't measure with its camera",
    message:
      "It doesn't support augmented reality. You can still draw rooms and type their lengths.",
  },
  checkFailed: {
    icon: 'cube-outline',
    title: "Couldn't start camera measuring",
    message:
      "This device didn't confirm that it supports augmented reality. You can still draw rooms and type their lengths.",
    actionLabel: 'Try again',
  },
  installRequired: {
    icon: 'download-outline',
    title: 'Google Play Services for AR is needed',
    message:
      'Measuring with the camera needs this free download or update. After that it works offline.',
    actionLabel: 'Install',
  },
};

interface ArAccessGateProps {
  /** Shown above the explanation. */
  header?: ReactNode;
  onStartManualDrawing: () => void;
  children: ReactElement;
}

/** Renders children once AR is usable, and otherwise explains why it is not. */
export function ArAccessGate({
  header,
  onStartManualDrawing,
  children,
}: ArAccessGateProps): ReactElement {
  const { access, retryAccess, openSettings } = useArAccess();
  if (access === 'granted') return children;

  if (access === null) {
    return (
      <Screen>
        {header}
        <LoadingIndicator label="Starting the camera" />
      </Screen>
    );
  }

  const { actionLabel, ...explanation } = EXPLANATIONS[access];
  return (
    <Screen>
      {header}
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...explanation}>
          {actionLabel !== undefined && (
            <Button
              label={actionLabel}
              onPress={access === 'permissionDenied' ? openSettings : retryAccess}
            />
          )}
          <Button
            label="Draw by hand"
            variant={actionLabel ? 'tinted' : 'filled'}
            onPress={onStartManualDrawing}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
