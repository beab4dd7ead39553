import type { ReactElement, ReactNode } from 'react';

import { VOLUNTEER } from '@/components/illustrations/parts/characters';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Phone } from '@/components/illustrations/parts/phone';
import { Ground } from '@/components/illustrations/parts/scenery';
import { Disc, Group, Stroke } from '@/components/illustrations/parts/shapes';
import { Handset, SoundWaves } from '@/components/illustrations/parts/symbols';

import { type AgeGroup, LyingPatient } from './lying-patient';

const KNEELING: Pose = {
  view: 'side',
  isFlipped: true,
  hip: [82, -48],
  shoulder: [46, -82],
  headTilt: 14,
  arms: [
    { elbow: [54, -56], wrist: [66, -36] },
    { elbow: [48, -53], wrist: [40, -28], handAngle: 140 },
  ],
  legs: [
    { knee: [72, -14], ankle: [110, -21] },
    { knee: [78, -11], ankle: [116, -19] },
  ],
};

const CALLING: Pose = {
  ...KNEELING,
  hip: [90, -44],
  shoulder: [70, -89],
  headTilt: 8,
  arms: [
    { elbow: [72, -62], wrist: [76, -38] },
    { elbow: [54, -66], wrist: [29, -72], gesture: 'fist', isHandFlipped: true },
  ],
};

const LISTENING: Pose = {
  ...KNEELING,
  hip: [81, -50],
  shoulder: [32, -60],
  headTilt: 2,
  arms: [
    { elbow: [36, -36], wrist: [33, -12], gesture: 'edge', handAngle: 180 },
    { elbow: [48, -38], wrist: [40, -13], gesture: 'edge', handAngle: 180 },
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
      <Ground y={180} />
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
      <SoundWaves x={20} y={-80} angle={116} scale={0.65} />
    </Stage>
  );
}

export function SpeakerCallScene({ ageGroup }: SceneProps): ReactElement {
  return (
    <Stage ageGroup={ageGroup}>
      <Person character={VOLUNTEER} pose={CALLING} expression="openMouthed">
        <Phone x={18} y={-87} angle={-10} scale={0.19}>
          <Disc y={-24} radius={38} color="success" />
          <Handset y={-24} scale={2.2} />
        </Phone>
      </Person>
      <LyingPatient ageGroup={ageGroup} />
      <SoundWaves x={6} y={-87} angle={170} scale={0.65} />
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
