import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { ILLUSTRATION_COLORS, type IllustrationColor } from '@/lib/theme/illustration-colors';

function useColor(name: IllustrationColor): string {
  return ILLUSTRATION_COLORS[useTheme().colorScheme][name];
}

export interface Transform {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
  /** Mirrors the x axis, before the rotation by `angle`. */
  isFlipped?: boolean;
}

interface GroupProps extends Transform {
  children: ReactNode;
}

export function Group({
  x = 0,
  y = 0,
  angle = 0,
  scale = 1,
  isFlipped,
  children,
}: GroupProps): ReactElement {
  const scaleX = isFlipped ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}

interface Paint {
  color: IllustrationColor;
  opacity?: number;
}

interface ShapeProps extends Paint {
  d: string;
  /** Separates the shape from one of the same color behind it. */
  outlineWidth?: number;
  isShaded?: boolean;
}

export function Shape({ d, color, opacity, outlineWidth, isShaded }: ShapeProps): ReactElement {
  const shade = useColor('shade');
  // The outline lies under the fill, which hides it where subpaths overlap.
  return (
    <>
      {outlineWidth ? (
        <Path
          d={d}
          fill="none"
          stroke={shade}
          strokeWidth={2 * outlineWidth}
          strokeLinejoin="round"
        />
      ) : null}
      <Path d={d} fill={useColor(color)} opacity={opacity} />
      {isShaded ? <Path d={d} fill={shade} /> : null}
    </>
  );
}

interface StrokeProps extends Paint {
  d: string;
  width: number;
  isDotted?: boolean;
}

export function Stroke({ d, color, opacity, width, isDotted }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useColor(color)}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.1, 2 * width] : undefined}
      opacity={opacity}
    />
  );
}

interface DiscProps extends Paint {
  x?: number;
  y?: number;
  radius: number;
}

export function Disc({ x = 0, y = 0, radius, color, opacity }: DiscProps): ReactElement {
  return <Circle cx={x} cy={y} r={radius} fill={useColor(color)} opacity={opacity} />;
}

interface BoxProps extends DiscProps {
  width: number;
  height: number;
}

/** A rounded rectangle, centred on `x` and `y`. */
export function Box({
  x = 0,
  y = 0,
  width,
  height,
  radius,
  color,
  opacity,
}: BoxProps): ReactElement {
  return (
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={radius}
      fill={useColor(color)}
      opacity={opacity}
    />
  );
}
