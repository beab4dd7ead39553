import type { ReactElement } from 'react';

import type { IllustrationColor } from '@/lib/theme/illustration-colors';

import { Group, Shape, Stroke, type Transform } from './shapes';

/** The outlines stay open at the wrist, so that no line crosses the arm. */
const GESTURES = {
  open: {
    outline:
      'M-3.3 1.5C-3.5-1-5-2.5-6.2-4.5L-8.4-8.6C-9.2-10.4-7.2-11.4-6.2-9.9L-4.3-7.3-4.4-15.6a1.15 1.15 0 0 1 2.3-.1V-17a1.15 1.15 0 0 1 2.3 0v1a1.12 1.12 0 0 1 2.25 .1v2a1.05 1.05 0 0 1 2.1 .1L4.6-6C4.6-3 3.4-1 3.3 1.5',
    creases: 'M-2.1-15.6v6M.2-16v6.2M2.45-13.9v4.6',
  },
  fist: {
    outline:
      'M-3.3 1.5C-3.5-1-6.4-3-6.4-6Q-6.4-8.5-4.6-8.5V-10a1.2 1.2 0 0 1 2.4-.4 1.2 1.2 0 0 1 2.4 0 1.2 1.2 0 0 1 2.4 .4 1.15 1.15 0 0 1 2.3 .6V-5C4.8-3 3.4-1 3.3 1.5',
    creases: 'M-2.2-10.4v3M.2-10.4v3M2.6-10v2.8M-4.6-8.5v3',
  },
  pointing: {
    outline:
      'M-3.3 1.5C-3.5-1-5.5-2-7-4L-9.4-7C-10.4-8.6-8.6-9.9-7.4-8.7L-4.5-6.4V-17a1.2 1.2 0 0 1 2.4 0v6a1.2 1.2 0 0 1 2.4 .2 1.2 1.2 0 0 1 2.3 .6 1.15 1.15 0 0 1 2.3 .8V-5C4.8-3 3.4-1 3.3 1.5',
    creases: 'M-2.1-11v2.6M.3-10.8v2.6M2.6-10.2v2.4M-4.5-8v2.4',
  },
  /** An open hand, seen from its edge. */
  edge: {
    outline:
      'M-3.3 1.5C-3.4-1-4.6-3-4.8-5.5L-5-9.5C-4.8-11-3-11-2.7-9.5L-2-7.5-1.5-15.8C-1.2-17.6 1-17.6 1.4-15.8L3-8.5C3.5-5 3.3-1 3.3 1.5',
    creases: 'M-2-7.5l.3 2',
  },
};

export type Gesture = keyof typeof GESTURES;

interface HandProps extends Transform {
  skin: IllustrationColor;
  gesture?: Gesture;
  isShaded?: boolean;
}

/** About 18 long. The wrist is at the origin, the fingers point up and the thumb is on the left. */
export function Hand({ skin, gesture = 'open', isShaded, ...transform }: HandProps): ReactElement {
  const { outline, creases } = GESTURES[gesture];
  return (
    <Group {...transform}>
      <Shape d={outline} color={skin} outlineWidth={0.45} isShaded={isShaded} />
      <Stroke d={creases} color="ink" opacity={0.3} width={0.35} />
    </Group>
  );
}

/** A hand with its forearm, which reaches into a close-up from outside the canvas. */
export function ReachingHand({
  skin,
  gesture,
  ...transform
}: Omit<HandProps, 'isShaded'>): ReactElement {
  return (
    <Group {...transform}>
      <Shape
        d="M-3.3 1C-3.6 10-6 20-6 30V60H6V30C6 20 3.6 10 3.3 1"
        color={skin}
        outlineWidth={0.45}
      />
      <Hand skin={skin} gesture={gesture} />
    </Group>
  );
}
