import type { ReactElement } from 'react';

import {
  ADULT_PATIENT,
  CHILD_PATIENT,
  INFANT_PATIENT,
} from '@/components/illustrations/parts/characters';
import { buildLimbPath } from '@/components/illustrations/parts/geometry';
import { Head } from '@/components/illustrations/parts/head';
import { Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';

// These patients are seen from above. From the front, their right is the viewer's left.

/** The breastbone runs from the origin to y = 72. */
export function AdultTorso(): ReactElement {
  const { skin } = ADULT_PATIENT;
  return (
    <>
      <Shape
        d="M-15-30C-14-14-20-10-52-2-72 2-78 18-82 38L-112 150H-88L-56 52C-54 90-47 110-50 150H50C47 110 54 90 56 52L88 150H112L82 38C78 18 72 2 52-2 20-10 14-14 15-30Z"
        color={skin}
        outlineWidth={1}
      />
      <Stroke
        d="M-8 4Q-22-1-44 4M8 4Q22-1 44 4M-46 62Q-30 72-14 64M46 62Q30 72 14 64M-26 104Q-10 94 0 78 10 94 26 104M0 14V68"
        color="shade"
        width={2}
      />
      <Stroke d="M-31 53h.1M31 53h.1" color="skinMedium" width={5} />
      <Head character={ADULT_PATIENT} view="front" expression="eyesClosed" y={-50} scale={2.4} />
    </>
  );
}

/** The origin is at the base of the neck. */
export function ChildTorso({ side }: { side: 'front' | 'back' }): ReactElement {
  const { skin, hair, shirt } = CHILD_PATIENT;
  const head = { y: -38, scale: 2.3 };
  return (
    <>
      <Shape
        d="M-10-14C-10-4-14-2-30 2-44 5-47 16-49 30L-58 80-62 140H-48L-42 82-32 40C-31 70-33 90-33 120H33C33 90 31 70 32 40L42 82 48 140H62L58 80 49 30C47 16 44 5 30 2 14-2 10-4 10-14Z"
        color={skin}
        outlineWidth={1}
      />
      <Shape d="M-34 112Q0 118 34 112L37 140H-37Z" color={shirt} />
      {side === 'front' ? (
        <>
          <Stroke d="M-20 36h.1M0 96h.1" color="skinMedium" width={3.5} />
          <Head character={CHILD_PATIENT} view="front" expression="eyesClosed" {...head} />
        </>
      ) : (
        <>
          <Stroke d="M0 6V104M-20 16q2 18-8 24M20 16q-2 18 8 24" color="shade" width={2} />
          <Group {...head}>
            <Stroke d="M-11.5 1h23" color={skin} width={6.5} />
            <Shape d="M0-18C17-18 15 2 9 10Q0 15-9 10C-15 2-17-18 0-18Z" color={hair} />
          </Group>
        </>
      )}
    </>
  );
}

/** The origin is on the lower half of the breastbone. */
export function InfantTorso(): ReactElement {
  const { skin } = INFANT_PATIENT;
  const limbs = [-1, 1].flatMap((sign) => [
    buildLimbPath(
      [20 * sign, -25, 11],
      [45 * sign, -28, 9.5],
      [53 * sign, -47, 6.5],
      [55 * sign, -53, 8],
    ),
    buildLimbPath(
      [14 * sign, 56, 14],
      [30 * sign, 80, 11],
      [20 * sign, 104, 7],
      [30 * sign, 112, 6],
    ),
  ]);
  return (
    <>
      <Shape
        d={limbs.join('') + buildLimbPath([0, -12, 28], [0, 36, 30])}
        color={skin}
        outlineWidth={1}
      />
      <Shape
        d="M-30 42Q0 50 30 42L29 54Q14 58 10 74H-10Q-14 58-29 54Z"
        color="paper"
        outlineWidth={1}
      />
      <Stroke d="M-19-12h.1M19-12h.1M0 36h.1" color="skinMedium" width={3} />
      <Head character={INFANT_PATIENT} view="front" expression="eyesClosed" y={-66} scale={2.3} />
      <Stroke d="M-17-48h.1M17-48h.1" color={skin} width={21} />
      <Stroke d="M-18-51h2M16-51h2" color="skinMedium" opacity={0.4} width={9} />
    </>
  );
}
