import type { ReactElement } from 'react';

import type { IllustrationColor } from '@/lib/theme/illustration-colors';

import { measureAngle, movePoint, type Point } from './geometry';
import { Disc, Group, Shape, Stroke, type Transform } from './shapes';

interface SymbolProps extends Transform {
  color?: IllustrationColor;
}

interface ArrowProps {
  from: Point;
  to: Point;
  /** The control point that bends the arrow. */
  via?: Point;
}

export function Arrow({ from, to, via = from }: ArrowProps): ReactElement {
  const tipAngle = measureAngle(via, to);
  const d = `M${from}Q${via} ${to}M${movePoint(to, tipAngle - 140, 11)}L${to} ${movePoint(to, tipAngle + 140, 11)}`;
  return (
    <>
      <Stroke d={d} color="paper" width={7} />
      <Stroke d={d} color="route" width={4} />
    </>
  );
}

export function Heart({ color = 'paper', ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape
        d="M0-4.5C-3-10-10-8-10-2-10 3-4 7 0 10 4 7 10 3 10-2 10-8 3-10 0-4.5Z"
        color={color}
      />
    </Group>
  );
}

/** The tip is at the origin. */
export function Pin({ color = 'route', ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape d="M-2-1C-9-9-18-18-18-29a18 18 0 0 1 36 0C18-18 9-9 2-1Q0 1-2-1Z" color={color} />
      <Heart y={-29} scale={0.9} />
    </Group>
  );
}

/** Arcs that spread to the right of the origin. */
export function SoundWaves({ color = 'route', ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <Stroke d="M6-6q4 6 0 12M14-11q7 11 0 22M22-16q10 16 0 32" color={color} width={3} />
    </Group>
  );
}

export function Handset({ color = 'paper', ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape
        d="M-7-10q2-1 3 1l2 4q.5 1.5-1 2.5L-4.5-1Q-2.5 3 1 4.5L2.5 3Q3.5 1.5 5 2l4 2q2 1 1 3-2 4-6 3C-3 8-8 3-10-4q-1-4 3-6Z"
        color={color}
      />
    </Group>
  );
}

export function CheckMark(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Disc radius={10} color="success" />
      <Stroke d="M-4.5 0-1 3.5 4.5-3" color="paper" width={2.4} />
    </Group>
  );
}

/** Marks the spot to press or strike. */
export function Target(transform: Transform): ReactElement {
  const ring = 'M0-20a20 20 0 1 0 .1 0';
  return (
    <Group {...transform}>
      <Disc radius={20} color="route" opacity={0.25} />
      <Stroke d={ring} color="paper" width={6} />
      <Stroke d={ring} color="route" width={3} />
    </Group>
  );
}
