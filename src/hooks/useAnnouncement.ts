import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Lets the screen reader finish its echo of the tap or keystroke that caused the message.
export const ANNOUNCEMENT_DELAY_MS = 600;

/**
 * Has the screen reader speak `message` on mount and whenever it changes. `aria-live` cannot do
 * this: iOS has no live regions, and React Native's `Text` ignores the prop on Android too.
 */
export function useAnnouncement(message: string | undefined, { isChangeOnly = false } = {}): void {
  const previousMessage = useRef(isChangeOnly ? message : undefined);
  useEffect(() => {
    const hasChanged = message !== previousMessage.current;
    previousMessage.current = message;
    if (!message || !hasChanged) return;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
