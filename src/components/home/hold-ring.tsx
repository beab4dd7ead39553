import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { HOLD_DURATION_MS } from '@/hooks/use-hold';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme/colors';

const STROKE_WIDTH = 10;
const FRAME_INTERVAL_MS = 16;
const REDUCED_MOTION_INTERVAL_MS = 500;

interface HoldRingProps {
  size: number;
  color: ColorToken;
  startedAt: number;
}

/** Fills clockwise from the top while the button is held. */
export function HoldRing({ size, color, startedAt }: HoldRingProps): ReactElement {
  const { colors, prefersReducedMotion } = useTheme();
  const now = useNow(prefersReducedMotion ? REDUCED_MOTION_INTERVAL_MS : FRAME_INTERVAL_MS);
  const progress = Math.min(1, (now - startedAt) / HOLD_DURATION_MS);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
      <Svg width={size} height={size}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
    </View>
  );
}
