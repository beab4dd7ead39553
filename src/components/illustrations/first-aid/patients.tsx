import type { ReactElement } from 'react';

import { ADULT_PATIENT, type Character, CHILD_PATIENT, INFANT_PATIENT } from '../parts/characters';
import { buildLimbPath } from '../parts/geometry';
import { Head } from '../parts/head';
import { Person, type Pose } from '../parts/person';
import { Group, Shape, Stroke } from '../parts/shapes';

export type AgeGroup = 'adult' | 'child' | 'infant';

const SUPINE: Pose = {
  view: 'side',
  hip: [75, -12],
  shoulder: [25, -14],
  arms: [
    { elbow: [52, -10], wrist: [70, -10] },
    { elbow: [52, -3], wrist: [79, 0], gesture: 'edge' },
  ],
  legs: [
    { knee: [116, -13], ankle: [153, -9] },
    { knee: [117, -8], ankle: [156, -5], footAngle: -78 },
  ],
};

function LyingInfant(): ReactElement {
  const { skin, shirt } = INFANT_PATIENT;
  const leg = buildLimbPath([39, -9, 6.5], [51, -16, 5], [61, -5, 3.4], [66, -10, 2.6]);
  return (
    <>
      <Group x={-3} y={-3}>
        <Shape d={leg} color={skin} isShaded />
      </Group>
      <Shape d={leg} color={skin} outlineWidth={0.4} />
      <Shape d={buildLimbPath([19, -10, 9.5], [35, -10, 10])} color={shirt} outlineWidth={0.4} />
      <Head
        character={INFANT_PATIENT}
        view="side"
        expression="unconscious"
        y={-11}
        angle={-90}
        scale={0.85}
      />
      <Shape
        d={buildLimbPath([18, -8, 4], [26, -2, 3.5], [35, -1, 2.6], [38, -1, 3.2])}
        color={skin}
        outlineWidth={0.4}
      />
    </>
  );
}

/** Seen from the side, face up. The origin is on the ground under the head. */
export function LyingPatient({ ageGroup }: { ageGroup: AgeGroup }): ReactElement {
  if (ageGroup === 'infant') return <LyingInfant />;
  const isChild = ageGroup === 'child';
  return (
    <Group scale={isChild ? 0.72 : 1} x={isChild ? 2 : 0}>
      <Person
        character={isChild ? CHILD_PATIENT : ADULT_PATIENT}
        pose={SUPINE}
        expression="unconscious"
      />
    </Group>
  );
}

interface BareTorsoProps {
  character: Character;
  side: 'front' | 'back';
}

/**
 * Seen from above, with the origin at the top of the breastbone, which ends at y = 72. From the
 * front, the patient's right is the viewer's left.
 */
export function BareTorso({ character, side }: BareTorsoProps): ReactElement {
  const { skin, hair, trousers, headScale = 1 } = character;
  const head = { y: -18 - 32 * headScale, scale: 2.4 * headScale };
  return (
    <>
      <Shape
        d="M-15-30C-14-14-20-10-52-2-72 2-77 20-78 40L-90 130-92 260H-72L-64 132-52 56C-50 90-45 110-46 135L-50 190H50L46 135C45 110 50 90 52 56L64 132 72 260H92L90 130 78 40C77 20 72 2 52-2 20-10 14-14 15-30Z"
        color={skin}
        outlineWidth={1.2}
      />
      <Shape d="M-50 168Q0 178 50 168L58 260H-58Z" color={trousers} />
      {side === 'front' ? (
        <>
          <Stroke
            d="M-8 4Q-22-1-44 4M8 4Q22-1 44 4M-44 62Q-28 72-12 64M44 62Q28 72 12 64M-30 104Q-10 94 0 78 10 94 30 104M0 14V68M0 138v3"
            color="shade"
            width={2}
          />
          <Stroke d="M-30 53h.1M30 53h.1" color="skinMedium" width={5} />
          <Head character={character} view="front" expression="unconscious" {...head} />
        </>
      ) : (
        <>
          <Stroke d="M0 0V150M-22 20Q-16 50-38 62M22 20Q16 50 38 62" color="shade" width={2} />
          <Group {...head}>
            <Stroke d="M-12 1h24" color={skin} width={6} />
            <Shape d="M0-18C16-18 15 2 9 10Q0 15-9 10C-15 2-16-18 0-18Z" color={hair} />
          </Group>
        </>
      )}
    </>
  );
}

/** Seen from above, with the origin on the lower half of the breastbone. */
export function InfantFromAbove(): ReactElement {
  const { skin } = INFANT_PATIENT;
  const arm = buildLimbPath([22, -24, 10], [47, -27, 8.5], [56, -48, 6.5], [58, -54, 8]);
  const leg = buildLimbPath([14, 56, 14], [32, 80, 11], [22, 104, 7], [32, 112, 6]);
  return (
    <>
      <Shape d={arm + leg} color={skin} outlineWidth={1} />
      <Group isFlipped>
        <Shape d={arm + leg} color={skin} outlineWidth={1} />
      </Group>
      <Shape d={buildLimbPath([0, -12, 28], [0, 36, 30])} color={skin} />
      <Shape
        d="M-30 42Q0 50 30 42L29 54Q14 58 10 74H-10Q-14 58-29 54Z"
        color="paper"
        outlineWidth={1}
      />
      <Stroke d="M-15-14h.1M15-14h.1M0 36h.1" color="skinMedium" width={3} />
      <Head character={INFANT_PATIENT} view="front" expression="unconscious" y={-66} scale={2.3} />
    </>
  );
}
