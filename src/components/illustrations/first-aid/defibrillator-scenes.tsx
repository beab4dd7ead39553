import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { Defibrillator, ElectrodePad } from '@/components/illustrations/parts/defibrillator';
import { ReachingHand } from '@/components/illustrations/parts/hand';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Ground } from '@/components/illustrations/parts/scenery';
import { Group, Stroke } from '@/components/illustrations/parts/shapes';
import { SoundWaves } from '@/components/illustrations/parts/symbols';

import { AdultTorso, ChildTorso } from './bare-torsos';
import { SUPINE } from './lying-patient';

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
    <Group x={134} y={106}>
      <AdultTorso />
      <Stroke
        d="M-27 46C-30 160 140 150 146 20M42 96C50 126 126 110 134 20"
        color="slate"
        width={2.5}
      />
      <ElectrodePad x={-27} y={28} />
      <ElectrodePad x={45} y={81} angle={8} />
      <Defibrillator x={140} y={4} scale={0.62} />
    </Group>
  );
}

export function ChildPadsScene(): ReactElement {
  return (
    <>
      <Group x={88} y={102}>
        <ChildTorso side="front" />
        <ElectrodePad x={4} y={38} />
      </Group>
      <Group x={232} y={102}>
        <ChildTorso side="back" />
        <ElectrodePad y={38} />
      </Group>
    </>
  );
}

export function StandClearScene(): ReactElement {
  const shirtlessPatient = { ...ADULT_PATIENT, shirt: ADULT_PATIENT.skin };
  return (
    <>
      <Ground y={168} />
      <Group x={198} y={208} scale={1.45}>
        <Person character={VOLUNTEER} pose={HANDS_RAISED} expression="openMouthed" />
      </Group>
      <Group x={46} y={224} scale={1.5}>
        <Person character={shirtlessPatient} pose={SUPINE} expression="eyesClosed" />
      </Group>
      <Stroke
        d="M76 156C100 156 92 176 92 188M76 146C120 146 118 170 116 184"
        color="slate"
        width={2}
      />
      <ElectrodePad x={94} y={191} angle={90} scale={0.5} />
      <Defibrillator x={54} y={150} scale={0.56} />
      <SoundWaves x={76} y={120} angle={-52} scale={0.8} />
    </>
  );
}
