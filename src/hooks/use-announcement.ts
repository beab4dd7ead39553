import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsScreenFocused } from './use-is-screen-focused';

/**
 * Reads `message` out on iOS, which has no live regions. Pair it with a `LiveRegion`.
 * A covered screen stays silent. `onlyOnChange` skips the message of the first render.
 */
export function useAnnouncement(message: string | undefined, { onlyOnChange = false } = {}): void {
  const isScreenFocused = useIsScreenFocused();
  const previousMessage = useRef(onlyOnChange ? message : undefined);

  const announceText = useEffectEvent((text: string) => {
    if (Platform.OS === 'ios' && isScreenFocused) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  });

  useEffect(() => {
    if (message && message !== previousMessage.current) announceText(message);
    previousMessage.current = message;
  }, [message]);
}
