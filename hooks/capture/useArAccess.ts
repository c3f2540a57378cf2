import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { allowInstallPrompt, requestArAccess, type ArAccess } from '@/services/capture/arAccess';

interface ArAccessControls {
  /** Null during the first check and during a retry. */
  access: ArAccess | null;
  retryAccess: () => void;
  openSettings: () => void;
}

/** Checks access on mount and, until it is granted, on each return to the foreground. */
export function useArAccess(): ArAccessControls {
  const { ar, cameraPermission } = useServices();
  const isInForeground = useIsInForeground();
  const [access, setAccess] = useState<ArAccess | null>(null);
  // Android's permission dialog backgrounds the app, which would start a concurrent check.
  const isCheckingRef = useRef(false);

  function checkAccess(): void {
    if (isCheckingRef.current || access === 'granted') return;
    isCheckingRef.current = true;
    void requestArAccess(ar, cameraPermission)
      .then(setAccess, () => setAccess('checkFailed'))
      .finally(() => {
        isCheckingRef.current = false;
      });
  }

  const handleForeground = useEffectEvent(checkAccess);
  useEffect(() => {
    if (isInForeground) handleForeground();
  }, [isInForeground]);

  return {
    access,
    retryAccess() {
      setAccess(null);
      allowInstallPrompt(ar);
      checkAccess();
    },
    openSettings: () => void cameraPermission.openSettings().then(checkAccess),
  };
}
