import type { ReactElement } from 'react';

import {
  ADULT_PATIENT,
  CHILD_PATIENT,
  INFANT_PATIENT,
} from '@/components/illustrations/parts/characters';
import { buildLimbPath } from '@/components/illustrations/parts/geometry';
import { Head } from '@/components/illustrations/parts/head';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Group, Shape } from '@/components/illustrations/parts/shapes';

export type AgeGroup = 'adult' | 'child' | 'infant';

export const SUPINE: Pose = {
  view: 'side',
  hip: [75, -13],
  shoulder: [25, -14],
  headTilt: -8,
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
        expression="eyesClosed"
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
        expression="eyesClosed"
      />
    </Group>
  );
}
