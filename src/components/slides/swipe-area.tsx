import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

const MIN_DRAG_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 48;
/** The content moves by this fraction of the finger's distance. */
const DRAG_RATIO = 0.4;

interface SwipeAreaProps {
  /** `offset` is 1 for the next step in reading order, and -1 for the previous one. */
  onSwipe: (offset: 1 | -1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const { direction, prefersReducedMotion } = useTheme();
  const [translateX] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // A drag that is mostly vertical belongs to the scroll view.
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderMove(_, { dx }) {
          if (!prefersReducedMotion) translateX.setValue(dx * DRAG_RATIO);
        },
        onPanResponderRelease(_, { dx }) {
          translateX.setValue(0);
          const forwardDistance = direction === 'rtl' ? dx : -dx;
          if (Math.abs(dx) >= MIN_SWIPE_DISTANCE) onSwipe(forwardDistance > 0 ? 1 : -1);
        },
        onPanResponderTerminate: () => translateX.setValue(0),
      }),
    [direction, onSwipe, prefersReducedMotion, translateX],
  );

  // In a browser, a horizontal drag selects text or moves through the history.
  return (
    <Animated.View
      style={{ flexGrow: 1, transform: [{ translateX }] }}
      {...Platform.select({ native: panHandlers })}
    >
      {children}
    </Animated.View>
  );
}
