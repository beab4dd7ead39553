import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wind from 'lucide-react-native/icons/wind';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { movePoint } from '@/components/illustrations/parts/geometry';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { COMPRESSIONS_PER_CYCLE, type MetronomeState } from '@/stores/metronome';

const PULSE_DURATION_MS = 420;

/** One dot per compression, clockwise from the top, in a view box of 100. */
const DOT_CENTERS = Array.from({ length: COMPRESSIONS_PER_CYCLE }, (_, index) =>
  movePoint([50, 50], (360 * index) / COMPRESSIONS_PER_CYCLE - 90, 47.5),
);

type BeatDialProps = Omit<MetronomeState, 'isMuted'>;

/** Jumps to 1 on each compression and falls back to 0. */
function usePulse(compressionCount: number): Animated.Value {
  const [pulse] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (compressionCount === 0) return;
    pulse.setValue(1);
    Animated.timing(pulse, {
      toValue: 0,
      duration: PULSE_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => pulse.setValue(0);
  }, [compressionCount, pulse]);
  return pulse;
}

function DotRing({ mode, compressionCount }: BeatDialProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      {DOT_CENTERS.map(([x, y], index) => {
        const isActive =
          mode === 'continuous' ? index === compressionCount - 1 : index < compressionCount;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isActive ? 2.4 : 1}
            fill={isActive ? colors.primary : colors.control}
          />
        );
      })}
    </Svg>
  );
}

/** Hidden from screen readers: the sound and the haptics carry the beat. */
export function BeatDial(props: BeatDialProps): ReactElement {
  const { mode, phase, compressionCount } = props;
  const { colors, prefersReducedMotion } = useTheme();
  const { width, height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const pulse = usePulse(compressionCount);
  const size = Math.min(0.8 * width, (isShort ? 0.29 : 0.38) * height);
  const discSize = 0.78 * size;
  const isCompressing = phase === 'compressions';
  const contentColor = isCompressing ? 'onPrimary' : 'primary';
  const pulseStyle = prefersReducedMotion
    ? { opacity: pulse.interpolate({ inputRange: [0, 1], outputRange: [1, 0.65] }) }
    : { transform: [{ scale: pulse.interpolate({ inputRange: [0, 1], outputRange: [1, 0.8] }) }] };
  const discStyle = {
    width: discSize,
    height: discSize,
    borderRadius: discSize / 2,
    backgroundColor: isCompressing ? colors.primary : colors.subtle,
  };

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <DotRing {...props} />
      <Animated.View style={[discStyle, pulseStyle]}>
        <View className="flex-1 items-center justify-center">
          {isCompressing && mode === 'withBreaths' ? (
            <Text variant="figure" color={contentColor} allowFontScaling={false} size={0.36 * size}>
              {compressionCount}
            </Text>
          ) : (
            <Icon
              as={phase === 'breaths' ? Wind : HeartPulse}
              color={contentColor}
              size={0.36 * size}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
