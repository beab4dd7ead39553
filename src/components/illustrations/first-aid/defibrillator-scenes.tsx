import type { ReactElement } from 'react';

import { ADULT_PATIENT, CHILD_PATIENT, VOLUNTEER } from '../parts/characters';
import { Defibrillator, ElectrodePad } from '../parts/defibrillator';
import { ReachingHand } from '../parts/hand';
import { Person, type Pose } from '../parts/person';
import { Ground } from '../parts/scenery';
import { Group, Stroke } from '../parts/shapes';
import { SoundWaves } from '../parts/symbols';
import { BareTorso, LyingPatient } from './patients';

const HANDS_RAISED: Pose = {
  view: 'front',
  hip: [0, -32],
  shoulder: [0, -80],
  arms: [
    { elbow: [-36, -62], wrist: [-48, -85], handAngle: -100, isHandFlipped: true },
    { elbow: [36, -62], wrist: [48, -85], handAngle: -80 },
  ],
  legs: [{ knee: [-13, -7] }, { knee: [13, -7] }],
};

export function SwitchOnScene(): ReactElement {
  return (
    <>
      <Ground y={180} />
      <Defibrillator x={150} y={128} scale={1.6} />
      <SoundWaves x={240} y={96} scale={1.4} angle={-12} />
      <ReachingHand
        skin={VOLUNTEER.skin}
        gesture="pointing"
        x={262}
        y={202}
        angle={-48}
        scale={4}
      />
    </>
  );
}

export function AdultPadsScene(): ReactElement {
  return (
    <Group x={140} y={100}>
      <BareTorso character={ADULT_PATIENT} side="front" />
      <Stroke
        d="M-27 46C-27 140 70 140 116 100M40 104C50 124 90 118 116 96"
        color="slate"
        width={2.5}
      />
      <ElectrodePad x={-27} y={28} />
      <ElectrodePad x={38} y={86} angle={6} />
      <Defibrillator x={136} y={92} scale={0.62} />
    </Group>
  );
}

export function ChildPadsScene(): ReactElement {
  return (
    <>
      <Group x={86} y={112} scale={0.72}>
        <BareTorso character={CHILD_PATIENT} side="front" />
        <ElectrodePad x={6} y={48} scale={1.5} />
      </Group>
      <Group x={234} y={112} scale={0.72}>
        <BareTorso character={CHILD_PATIENT} side="back" />
        <ElectrodePad y={48} scale={1.5} />
      </Group>
    </>
  );
}

export function StandClearScene(): ReactElement {
  return (
    <>
      <Ground y={146} />
      <Group x={170} y={162} scale={1.18}>
        <Person character={VOLUNTEER} pose={HANDS_RAISED} expression="openMouthed" />
      </Group>
      <Stroke
        d="M82 156C104 156 96 176 98 190M82 162C116 160 120 176 120 194"
        color="slate"
        width={2}
      />
      <Defibrillator x={62} y={150} scale={0.48} />
      <Group x={50} y={226} scale={1.45}>
        <LyingPatient ageGroup="adult" />
      </Group>
    </>
  );
}
