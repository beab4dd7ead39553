import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { ReachingHand } from '@/components/illustrations/parts/hand';
import type { ArmPose, LegPose } from '@/components/illustrations/parts/limbs';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Box, Group } from '@/components/illustrations/parts/shapes';
import { Arrow } from '@/components/illustrations/parts/symbols';

// These scenes are seen from above. The rescuer kneels at the bottom edge.

const NEAR_ARM: ArmPose = { elbow: [-52, 44], wrist: [-79, 47], isHandFlipped: true };
const NEAR_LEG: LegPose = { knee: [42, 9], ankle: [82, 9] };

const NEAR_ARM_OUT: Pose = {
  view: 'front',
  hip: [0, 0],
  shoulder: [-50, 0],
  arms: [NEAR_ARM, { elbow: [-22, -24], wrist: [5, -26] }],
  legs: [NEAR_LEG, { knee: [42, -9], ankle: [82, -9] }],
};

const HAND_AT_CHEEK: Pose = {
  ...NEAR_ARM_OUT,
  arms: [NEAR_ARM, { elbow: [-37, 8], wrist: [-62, 16], handAngle: 186 }],
};

const KNEE_BENT: Pose = {
  ...HAND_AT_CHEEK,
  legs: [NEAR_LEG, { knee: [28, -40], ankle: [54, -13], footAngle: -20 }],
};

const ON_SIDE: Pose = {
  view: 'side',
  isFlipped: true,
  hip: [0, 0],
  shoulder: [-50, 2],
  isHeadOnHand: true,
  arms: [
    { elbow: [-56, 34], wrist: [-81, 44] },
    { elbow: [-40, 28], wrist: [-64, 16], handAngle: 196 },
  ],
  legs: [
    { knee: [42, 4], ankle: [82, 0] },
    { knee: [12, 40], ankle: [52, 36] },
  ],
};

const HEAD_TILTED: Pose = {
  ...ON_SIDE,
  headTilt: 24,
  arms: [ON_SIDE.arms[0], { elbow: [-46, 29], wrist: [-69, 13], handAngle: 204 }],
};

function Patient({ pose }: { pose: Pose }): ReactElement {
  return (
    <Group x={158} y={106} scale={1.48}>
      <Box y={8} width={224} height={170} radius={0} color="backdrop" />
      <Box x={1.4} y={10} width={204} height={130} radius={12} color="halo" />
      <Person character={ADULT_PATIENT} pose={pose} expression="eyesClosed" />
    </Group>
  );
}

export function NearArmScene(): ReactElement {
  return (
    <>
      <Patient pose={NEAR_ARM_OUT} />
      <Arrow from={[160, 150]} via={[146, 182]} to={[106, 184]} />
    </>
  );
}

export function FarHandScene(): ReactElement {
  return (
    <>
      <Patient pose={HAND_AT_CHEEK} />
      <Arrow from={[152, 62]} via={[160, 122]} to={[122, 130]} />
    </>
  );
}

export function FarKneeScene(): ReactElement {
  return (
    <>
      <Patient pose={KNEE_BENT} />
      <Arrow from={[276, 76]} via={[262, 44]} to={[228, 42]} />
    </>
  );
}

export function RollScene(): ReactElement {
  return (
    <>
      <Patient pose={ON_SIDE} />
      <ReachingHand skin={VOLUNTEER.skin} x={176} y={188} angle={10} scale={1.7} />
      <Arrow from={[150, 54]} via={[118, 104]} to={[138, 172]} />
    </>
  );
}

export function TiltHeadScene(): ReactElement {
  return (
    <>
      <Group x={-18} y={-92} scale={2}>
        <Patient pose={HEAD_TILTED} />
      </Group>
      <Arrow from={[20, 104]} via={[24, 48]} to={[80, 40]} />
    </>
  );
}
