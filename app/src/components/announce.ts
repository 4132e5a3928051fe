import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads a message out on iOS, which has no live regions. Android and browsers follow `aria-live`. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
