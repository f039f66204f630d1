import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsContentHidden } from '../contexts/AppLockContext';

/** Has the screen reader speak `message` when it appears or changes, or once it is in view. */
export function useAnnouncement(message: string): void {
  const isHidden = useIsContentHidden();
  const announcedMessage = useRef<string>(undefined);
  useEffect(() => {
    if (isHidden || message === announcedMessage.current) return;
    announcedMessage.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, isHidden]);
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
