import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers say a message when it appears. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
