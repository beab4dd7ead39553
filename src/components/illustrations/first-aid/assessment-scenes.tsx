import type { ReactElement, ReactNode } from 'react';

import { VOLUNTEER } from '../parts/characters';
import { Person, type Pose } from '../parts/person';
import { Phone } from '../parts/phone';
import { Ground } from '../parts/scenery';
import { Disc, Group, Stroke } from '../parts/shapes';
import { Handset, SoundWaves } from '../parts/symbols';
import { type AgeGroup, LyingPatient } from './patients';

const KNEELING: Pose = {
  view: 'side',
  isFlipped: true,
  hip: [76, -48],
  shoulder: [40, -82],
  headTilt: 14,
  arms: [
    { elbow: [42, -54], wrist: [54, -34] },
    { elbow: [36, -54], wrist: [28, -30], handAngle: 130 },
  ],
  legs: [
    { knee: [62, -14], ankle: [102, -21] },
    { knee: [68, -11], ankle: [108, -19] },
  ],
};

const CALLING: Pose = {
  ...KNEELING,
  shoulder: [62, -95],
  headTilt: 4,
  arms: [
    { elbow: [46, -72], wrist: [21, -76], gesture: 'edge', isHandFlipped: true },
    { elbow: [66, -66], wrist: [60, -41] },
  ],
};

const LISTENING: Pose = {
  ...KNEELING,
  hip: [79, -50],
  shoulder: [30, -62],
  headTilt: 2,
  arms: [
    { elbow: [30, -36], wrist: [22, -14], handAngle: 180 },
    { elbow: [48, -42], wrist: [38, -18], handAngle: 170 },
  ],
};

const CAMERAS = {
  adult: { x: 44, y: 214, scale: 1.5 },
  child: { x: 76, y: 214, scale: 1.5 },
  infant: { x: 88, y: 214, scale: 1.5 },
};

interface SceneProps {
  ageGroup: AgeGroup;
}

function Stage({ ageGroup, children }: SceneProps & { children: ReactNode }): ReactElement {
  return (
    <>
      <Ground y={190} />
      <Group {...CAMERAS[ageGroup]}>{children}</Group>
    </>
  );
}

export function CheckResponseScene({ ageGroup }: SceneProps): ReactElement {
  return (
    <Stage ageGroup={ageGroup}>
      <Person character={VOLUNTEER} pose={KNEELING} expression="openMouthed">
        <LyingPatient ageGroup={ageGroup} />
      </Person>
      <SoundWaves x={12} y={-80} angle={112} scale={0.65} />
    </Stage>
  );
}

export function SpeakerCallScene({ ageGroup }: SceneProps): ReactElement {
  return (
    <Stage ageGroup={ageGroup}>
      <Person character={VOLUNTEER} pose={CALLING} expression="openMouthed" />
      <LyingPatient ageGroup={ageGroup} />
      <Phone x={8} y={-96} angle={-8} scale={0.19}>
        <Disc radius={38} color="success" />
        <Handset scale={2.2} />
      </Phone>
      <SoundWaves x={-3} y={-95} angle={172} scale={0.65} />
    </Stage>
  );
}

export function CheckBreathingScene({ ageGroup }: SceneProps): ReactElement {
  return (
    <Stage ageGroup={ageGroup}>
      <Person character={VOLUNTEER} pose={LISTENING} />
      <LyingPatient ageGroup={ageGroup} />
      <Stroke d="M2-34q-3-3 0-6t0-6M9-34q-3-3 0-6t0-6" color="route" width={1.8} />
    </Stage>
  );
}
