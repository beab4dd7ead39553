import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '../parts/characters';
import { ReachingHand } from '../parts/hand';
import { Person, type Pose } from '../parts/person';
import { Ground } from '../parts/scenery';
import { Disc, Group, Shape, Stroke } from '../parts/shapes';
import { Arrow } from '../parts/symbols';
import { type AgeGroup, BareTorso, InfantFromAbove, LyingPatient } from './patients';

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
  hip: [48, -38],
  shoulder: [46, -78],
  arms: [
    { elbow: [30.5, -50], wrist: [31, -23], gesture: 'fist' },
    { elbow: [72, -52], wrist: [63, -36], gesture: 'fist' },
  ],
  legs: [{ knee: [38, -10] }, { knee: [60, -10] }],
};

const GIVING_BREATHS: Pose = {
  view: 'front',
  hip: [12, -16],
  shoulder: [9, -48],
  neckLength: -20,
  arms: [
    { elbow: [-28, -32], wrist: [-16, -24], handAngle: -12, gesture: 'edge', isHandFlipped: true },
    {
      elbow: [48, -34],
      wrist: [29, -23],
      handAngle: 184,
      gesture: 'pointing',
      isHandFlipped: true,
    },
  ],
  legs: [{ knee: [4, -11] }, { knee: [24, -11] }],
};

export function HandPositionScene(): ReactElement {
  return (
    <Group x={160} y={100}>
      <BareTorso character={ADULT_PATIENT} side="front" />
      <Disc y={54} radius={27} color="route" opacity={0.35} />
      <ReachingHand skin={VOLUNTEER.skin} x={8} y={52} angle={-108} scale={3} />
      <ReachingHand
        skin={VOLUNTEER.skin}
        gesture="fist"
        x={8}
        y={58}
        angle={-74}
        scale={3}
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
      <Group x={isAdult ? 76 : 68} y={222} scale={1.65}>
        <Person character={VOLUNTEER} pose={isAdult ? COMPRESSING : COMPRESSING_ONE_HANDED}>
          <LyingPatient ageGroup={ageGroup} />
        </Person>
      </Group>
      <Arrow from={[84, 100]} to={[84, 150]} color="route" />
    </>
  );
}

function EncirclingHand(): ReactElement {
  return (
    <>
      <Shape
        d="M30-13C42-16 54-6 58 12 60 24 60 34 64 44L112 130 78 146 40 58C26 48 18 34 10 22 4 14 1 8 1 1 1-7 11-8 13 0 15 8 22 14 29 15Z"
        color={VOLUNTEER.skin}
        outlineWidth={1}
      />
      <Stroke d="M31-4q10-1 16 6M31 5q7 0 12 6" color="ink" opacity={0.3} width={1} />
      <Stroke d="M6.5-1 7 2" color="skinMedium" width={6} />
    </>
  );
}

export function InfantCompressionsScene(): ReactElement {
  return (
    <Group x={160} y={128} scale={1.05}>
      <InfantFromAbove />
      <Disc radius={18} color="route" opacity={0.35} />
      <EncirclingHand />
      <Group isFlipped>
        <EncirclingHand />
      </Group>
    </Group>
  );
}

export function BreathsScene({ ageGroup }: { ageGroup: AgeGroup }): ReactElement {
  return (
    <>
      <Ground y={186} />
      <Group x={118} y={218} scale={2.8}>
        <Person character={VOLUNTEER} pose={GIVING_BREATHS} expression="unconscious">
          <LyingPatient ageGroup={ageGroup} />
        </Person>
      </Group>
    </>
  );
}
