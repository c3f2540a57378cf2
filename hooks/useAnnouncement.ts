import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces message to screen readers when it changes. The role `alert` is silent on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
