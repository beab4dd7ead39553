import type { ReactElement } from 'react';

import { VOLUNTEER } from '@/components/illustrations/parts/characters';
import { ReachingHand } from '@/components/illustrations/parts/hand';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Ground } from '@/components/illustrations/parts/scenery';
import { Group } from '@/components/illustrations/parts/shapes';
import { Arrow, Target } from '@/components/illustrations/parts/symbols';

import { AdultTorso } from './bare-torsos';
import { type AgeGroup, LyingPatient } from './lying-patient';
import { TwoThumbHold } from './two-thumb-hold';

const COMPRESSING: Pose = {
  view: 'front',
  hip: [40, -42],
  shoulder: [40, -84],
  neckLength: 9,
  arms: [
    { elbow: [31, -56], wrist: [38, -29], handAngle: 78, isHandFlipped: true },
    { elbow: [48, -57], wrist: [41, -32], handAngle: 98, gesture: 'fist' },
  ],
  legs: [{ knee: [27, -10] }, { knee: [53, -10] }],
};

const COMPRESSING_ONE_HANDED: Pose = {
  ...COMPRESSING,
  hip: [52, -34],
  shoulder: [49, -78],
  headTilt: -10,
  arms: [
    { elbow: [33, -50], wrist: [33, -24] },
    { elbow: [76, -52], wrist: [66, -32], gesture: 'fist' },
  ],
  legs: [{ knee: [42, -10] }, { knee: [64, -10] }],
};

const GIVING_BREATHS: Pose = {
  view: 'side',
  isFlipped: true,
  hip: [66, -72],
  shoulder: [25, -44],
  headTilt: 34,
  neckLength: 17,
  arms: [
    { elbow: [48, -32], wrist: [54, -14], handAngle: 0 },
    { elbow: [50, -34], wrist: [60, -14], handAngle: 0 },
  ],
  legs: [{ knee: [84, -26] }, { knee: [88, -26] }],
};

/** Brings each patient's mouth to the rescuer's. An infant's nose is covered too. */
const BREATHS_PATIENT_OFFSETS = {
  adult: { x: -1.5, y: -0.5 },
  child: { x: 0, y: -5 },
  infant: { x: 1, y: -3.5 },
};

export function HandPositionScene(): ReactElement {
  return (
    <Group x={156} y={106}>
      <AdultTorso />
      <Target y={54} scale={1.4} />
      <ReachingHand skin={VOLUNTEER.skin} x={10} y={51} angle={-104} scale={3.2} />
      <ReachingHand
        skin={VOLUNTEER.skin}
        gesture="fist"
        x={10}
        y={58}
        angle={-74}
        scale={3.2}
        isFlipped
      />
    </Group>
  );
}

export function CompressionsScene({ ageGroup }: { ageGroup: 'adult' | 'child' }): ReactElement {
  const isAdult = ageGroup === 'adult';
  return (
    <>
      <Ground y={196} />
      <Group x={isAdult ? 76 : 68} y={224} scale={1.62}>
        <Person
          character={VOLUNTEER}
          pose={isAdult ? COMPRESSING : COMPRESSING_ONE_HANDED}
          expression="lookingDown"
        >
          <LyingPatient ageGroup={ageGroup} />
        </Person>
      </Group>
      <Arrow from={[84, 100]} to={[84, 150]} />
    </>
  );
}

export function InfantCompressionsScene(): ReactElement {
  return <TwoThumbHold x={160} y={150} scale={1.25} />;
}

export function BreathsScene({ ageGroup }: { ageGroup: AgeGroup }): ReactElement {
  return (
    <>
      <Ground y={184} />
      <Group x={148} y={222} scale={3.4}>
        <Person character={VOLUNTEER} pose={GIVING_BREATHS} expression="openMouthed" />
        <Group {...BREATHS_PATIENT_OFFSETS[ageGroup]}>
          <LyingPatient ageGroup={ageGroup} />
        </Group>
      </Group>
      <Arrow from={[173, 142]} via={[172, 182]} to={[232, 176]} />
    </>
  );
}
