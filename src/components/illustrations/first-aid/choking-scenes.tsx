import type { ReactElement } from 'react';

import {
  ADULT_PATIENT,
  INFANT_PATIENT,
  VOLUNTEER,
} from '@/components/illustrations/parts/characters';
import { buildLimbPath } from '@/components/illustrations/parts/geometry';
import { Hand, ReachingHand } from '@/components/illustrations/parts/hand';
import { Head } from '@/components/illustrations/parts/head';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { STANDING_SIDEWAYS } from '@/components/illustrations/parts/poses';
import { Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';
import { Arrow, Target } from '@/components/illustrations/parts/symbols';

const COUGHING: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [14, -140],
  headTilt: 4,
  arms: [
    { elbow: [12, -112], wrist: [12, -88] },
    { elbow: [24, -113], wrist: [43, -129], handAngle: -70, gesture: 'fist' },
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
    { elbow: [30, -114], wrist: [56, -104] },
    { elbow: [36, -127], wrist: [61, -133], handAngle: -52, gesture: 'edge' },
  ],
};

const LEANING_FORWARD: Pose = {
  ...STANDING_SIDEWAYS,
  shoulder: [20, -138],
  arms: [
    { elbow: [40, -119], wrist: [36, -136], gesture: 'fist', handAngle: -140 },
    { elbow: [42, -118], wrist: [34, -136], handAngle: -135, gesture: 'fist' },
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
        <Stroke d="M39-155l11-6M40-151l16-2M42-146l14 3" color="route" width={2.2} />
      </Group>
    </Group>
  );
}

export function BackBlowsScene(): ReactElement {
  return (
    <>
      <Group x={78} y={330} scale={1.65}>
        <Person character={VOLUNTEER} pose={STRIKING}>
          <Group x={36}>
            <Person character={ADULT_PATIENT} pose={BENT_FORWARD} expression="openMouthed" />
          </Group>
          <Target x={66} y={-128} scale={0.36} />
        </Person>
      </Group>
      <Arrow from={[150, 44]} via={[172, 56]} to={[178, 88]} />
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
        <Hand
          skin={VOLUNTEER.skin}
          gesture="fist"
          x={58}
          y={-108}
          angle={-108}
          isFlipped
          isShaded
        />
      </Group>
      <Arrow from={[232, 218]} via={[204, 216]} to={[194, 186]} />
    </>
  );
}

/** Face down along the rescuer's forearm, with the jaw supported. The head is at the origin. */
function ProneInfant(): ReactElement {
  const { skin, shirt } = INFANT_PATIENT;
  return (
    <>
      <Shape d={buildLimbPath([14, 13, 3.3], [48, 15, 5.5], [84, -30, 7])} color={VOLUNTEER.skin} />
      <Hand skin={VOLUNTEER.skin} gesture="fist" x={16} y={13} angle={-72} />
      <Shape d={buildLimbPath([19, 0, 9.5], [35, 0, 10])} color={shirt} outlineWidth={0.4} />
      <Shape
        d={
          buildLimbPath([38, 3, 6.5], [42, 17, 5], [54, 22, 3.4], [55, 28, 2.6]) +
          buildLimbPath([19, 2, 4], [25, 13, 3.5], [23, 20, 2.6], [22, 22, 3.2])
        }
        color={skin}
        outlineWidth={0.4}
      />
      <Head
        character={INFANT_PATIENT}
        view="side"
        expression="openMouthed"
        angle={-90}
        scale={0.85}
        isFlipped
      />
    </>
  );
}

export function InfantBackBlowsScene(): ReactElement {
  return (
    <>
      <Group x={84} y={160} scale={3.3} angle={-14}>
        <ProneInfant />
        <Target x={22} y={-7} scale={0.3} />
        <Shape d={buildLimbPath([26, -15, 3.3], [58, -46, 6])} color={VOLUNTEER.skin} />
        <Hand skin={VOLUNTEER.skin} gesture="edge" x={25} y={-14} angle={-64} isFlipped />
      </Group>
      <Arrow from={[128, 18]} to={[138, 58]} />
    </>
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
        x={268}
        y={152}
        angle={-88}
        scale={4.6}
        isFlipped
      />
      <Stroke d="M179 101a52 52 0 1 1 74 74 52 52 0 1 1-74-74l74 74" color="guide" width={6} />
    </>
  );
}
