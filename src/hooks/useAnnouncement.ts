import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}

/** Speaks each change of `message` on iOS, which ignores `aria-live`. Use it beside that prop. */
export function useLiveAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
    previousMessage.current = message;
  }, [message]);
}
