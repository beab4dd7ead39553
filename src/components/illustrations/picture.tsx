import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { Disc, Shape } from './parts/shapes';

const WIDTH = 320;
const HEIGHT = 240;

/**
 * Frames a scene that is drawn on a 320×240 canvas, and fits it into its parent. It is decorative,
 * and is never mirrored in a right-to-left layout: that would swap a patient's left and right.
 */
export function Picture({ children }: { children: ReactNode }): ReactElement {
  const clipId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect width={WIDTH} height={HEIGHT} rx={22} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Shape d={`M0 0H${WIDTH}V${HEIGHT}H0Z`} color="backdrop" />
          <Disc x={WIDTH / 2} y={124} radius={106} color="halo" />
          {children}
        </G>
      </Svg>
    </View>
  );
}
