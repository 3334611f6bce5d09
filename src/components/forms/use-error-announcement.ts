import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver and TalkBack do not announce an element with the `alert` role, as browsers do. */
export function useErrorAnnouncement(error: string | null | undefined): void {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
}
