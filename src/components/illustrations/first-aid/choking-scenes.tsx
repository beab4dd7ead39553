import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '../parts/characters';
import { ReachingHand } from '../parts/hand';
import { Person, type Pose } from '../parts/person';
import { STANDING_SIDEWAYS } from '../parts/poses';
import { Disc, Group, Stroke } from '../parts/shapes';
import { Arrow } from '../parts/symbols';
import { LyingPatient } from './patients';

const COUGHING: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [14, -140],
  headTilt: 4,
  arms: [
    { elbow: [18, -112], wrist: [22, -88] },
    { elbow: [30, -117], wrist: [29, -138], handAngle: -125 },
  ],
};

const ENCOURAGING: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [4, -142],
  arms: [
    { elbow: [24, -122], wrist: [48, -130], handAngle: -50, gesture: 'edge' },
    STANDING_SIDEWAYS.arms[1],
  ],
};

const BENT_FORWARD: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [42, -120],
  arms: [
    { elbow: [38, -92], wrist: [20, -72] },
    { elbow: [32, -93], wrist: [12, -75] },
  ],
};

const STRIKING: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [14, -141],
  headTilt: 4,
  arms: [
    { elbow: [36, -116], wrist: [60, -104] },
    { elbow: [38, -129], wrist: [61, -141], handAngle: -38, gesture: 'edge' },
  ],
};

const LEANING_FORWARD: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [20, -138],
  arms: [
    { elbow: [42, -120], wrist: [62, -106] },
    { elbow: [44, -123], wrist: [38, -141], handAngle: -150 },
  ],
};

const THRUSTING: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [14, -138],
  headTilt: -14,
  arms: [
    { elbow: [24, -116], wrist: [42, -108], gesture: 'fist' },
    { elbow: [20, -111], wrist: [44, -105], gesture: 'fist', handAngle: -10 },
  ],
  legs: [STANDING_SIDEWAYS.legs[0], { knee: [-12, -52], ankle: [-26, -11] }],
};

export function CoughScene(): ReactElement {
  return (
    <Group x={84} y={342} scale={1.65}>
      <Person character={VOLUNTEER} pose={ENCOURAGING} />
      <Group x={58}>
        <Person character={ADULT_PATIENT} pose={COUGHING} expression="openMouthed" />
        <Stroke d="M40-153l12-2M40-148l14 4M38-143l9 8" color="route" width={2.2} />
      </Group>
    </Group>
  );
}

export function BackBlowsScene(): ReactElement {
  return (
    <>
      <Group x={84} y={342} scale={1.65}>
        <Person character={VOLUNTEER} pose={STRIKING}>
          <Group x={36}>
            <Person character={ADULT_PATIENT} pose={BENT_FORWARD} expression="openMouthed" />
          </Group>
        </Person>
      </Group>
      <Arrow from={[172, 46]} via={[186, 60]} to={[190, 86]} color="route" />
    </>
  );
}

export function AbdominalThrustsScene(): ReactElement {
  return (
    <>
      <Group x={104} y={342} scale={1.65}>
        <Person character={VOLUNTEER} pose={THRUSTING}>
          <Group x={28}>
            <Person character={ADULT_PATIENT} pose={LEANING_FORWARD} expression="openMouthed" />
          </Group>
        </Person>
      </Group>
      <Arrow from={[240, 204]} via={[212, 204]} to={[200, 184]} color="route" />
    </>
  );
}

export function InfantChestThrustsScene(): ReactElement {
  return (
    <Group x={84} y={186} scale={2.8} angle={-12}>
      <LyingPatient ageGroup="infant" />
    </Group>
  );
}

export function NoFingerSweepScene(): ReactElement {
  return (
    <>
      <Group x={84} y={728} scale={3.8}>
        <Person character={ADULT_PATIENT} pose={STANDING_SIDEWAYS} expression="openMouthed" />
      </Group>
      <ReachingHand
        skin={VOLUNTEER.skin}
        gesture="pointing"
        x={244}
        y={150}
        angle={-84}
        scale={4.2}
        isFlipped
      />
      <Stroke d="M179 101a52 52 0 1 1 74 74 52 52 0 1 1-74-74l74 74" color="guide" width={8} />
    </>
  );
}
