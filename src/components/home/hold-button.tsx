import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Platform, Pressable, View } from 'react-native';

import { useHold } from '@/hooks/use-hold';

/** How far a shaking finger may leave the button without ending the hold. */
const RETENTION_OFFSET = 60;

interface HoldButtonProps {
  label: string;
  onPressIn: () => void;
  onHoldComplete: () => void;
  /** Activation by a screen reader, switch control or key press, none of which holds. */
  onActivate: () => void;
  children: (holdStartedAt: number | null) => ReactNode;
}

/** Browsers give `detail` 0 to a click that no pointer made. */
function isPointerlessClick({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail === 0;
}

export function HoldButton({
  label,
  onPressIn,
  onHoldComplete,
  onActivate,
  children,
}: HoldButtonProps): ReactElement {
  const gesture = useRef<'none' | 'started' | 'completed'>('none');
  const { startedAt, startHold, stopHold } = useHold(() => {
    gesture.current = 'completed';
    onHoldComplete();
  });

  function handlePressIn(): void {
    gesture.current = 'started';
    startHold();
    onPressIn();
  }

  function handlePress(event: GestureResponderEvent): void {
    const isShortKeyPress = gesture.current === 'started' && isPointerlessClick(event);
    if (gesture.current === 'none' || isShortKeyPress) onActivate();
    gesture.current = 'none';
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      onPressIn={handlePressIn}
      onPressOut={stopHold}
      onPress={handlePress}
      pressRetentionOffset={RETENTION_OFFSET}
      // In a browser, a long-press handler keeps the context menu from ending the hold.
      {...Platform.select({ web: { delayPressIn: 0, onLongPress: () => undefined } })}
      className="select-none rounded-full web:touch-none web:outline-offset-4 web:outline-content"
    >
      <View style={{ pointerEvents: 'none' }}>{children(startedAt)}</View>
    </Pressable>
  );
}
