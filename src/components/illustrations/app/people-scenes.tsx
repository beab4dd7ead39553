import type { ReactElement } from 'react';

import { Avatar } from '@/components/illustrations/parts/avatar';
import {
  CALLER,
  type Character,
  SECOND_VOLUNTEER,
  VOLUNTEER,
} from '@/components/illustrations/parts/characters';
import { Person, type Pose } from '@/components/illustrations/parts/person';
import { Phone } from '@/components/illustrations/parts/phone';
import { STANDING_SIDEWAYS, WAVING } from '@/components/illustrations/parts/poses';
import { Ground, Tree } from '@/components/illustrations/parts/scenery';
import {
  Box,
  Disc,
  Group,
  Shape,
  Stroke,
  type Transform,
} from '@/components/illustrations/parts/shapes';
import { Handset, Heart, Pin, SoundWaves } from '@/components/illustrations/parts/symbols';

const DISPATCHER: Character = {
  ...SECOND_VOLUNTEER,
  skin: 'skinDark',
  hair: 'hairBlack',
  shirt: 'clothNavy',
};

const HOLDING_PHONE: Pose = {
  ...STANDING_SIDEWAYS,
  headTilt: 6,
  arms: [
    STANDING_SIDEWAYS.arms[0],
    { elbow: [14, -116], wrist: [37, -129], gesture: 'fist', handAngle: -40 },
  ],
};

const TALKING: Pose = {
  ...STANDING_SIDEWAYS,
  arms: [
    STANDING_SIDEWAYS.arms[0],
    { elbow: [8, -114], wrist: [33, -119], gesture: 'edge', handAngle: -24 },
  ],
};

function CallerOnPhone(): ReactElement {
  return (
    <Group x={66} y={444} scale={2.1}>
      <Person character={CALLER} pose={HOLDING_PHONE} expression="openMouthed">
        <Phone x={43} y={-146} angle={8} scale={0.16}>
          <Disc y={-20} radius={36} color="success" />
          <Handset y={-20} scale={2.1} />
        </Phone>
      </Person>
    </Group>
  );
}

/** 100×76, centred on the origin, with its tail at the bottom left. */
function SpeechBubble(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Shape
        d="M-32-38H32q18 0 18 18V20q0 18-18 18H-26L-48 50-44 33Q-50 29-50 20V-20q0-18 18-18Z"
        color="paper"
        outlineWidth={1}
      />
    </Group>
  );
}

export function DispatcherScene(): ReactElement {
  return (
    <>
      <CallerOnPhone />
      <SoundWaves x={180} y={140} angle={8} />
      <Group x={248} y={76} scale={1.75}>
        <Avatar character={DISPATCHER} />
        <Stroke d="M-13-4C-15-26 15-26 13-4Q13 7 5 7" color="slate" width={1.8} />
        <Stroke d="M-13-4v4M13-4v4" color="ink" width={5} />
        <Disc x={5} y={7} radius={2} color="ink" />
      </Group>
    </>
  );
}

export function SayPositionScene(): ReactElement {
  return (
    <>
      <CallerOnPhone />
      <SpeechBubble x={184} y={54} scale={1.1} />
      <Pin x={160} y={78} />
      <Stroke d="M190 44h34M190 62h26" color="slate" width={7} />
    </>
  );
}

export function OpenDoorScene(): ReactElement {
  return (
    <>
      <Ground y={204} />
      <Tree x={40} y={204} scale={1.1} />
      <Shape d="M96 204V44q0-6 6-6h96q6 0 6 6V204Z" color="slate" />
      <Shape d="M103 45h94V204H103Z" color="lamplight" />
      <Shape d="M103 204h94l24 36H64Z" color="lamplight" opacity={0.6} />
      <Group x={152} y={205} scale={0.82} isFlipped>
        <Person character={CALLER} pose={WAVING} />
      </Group>
      <Shape d="M197 45 238 32V220L197 204Z" color="clothBlue" />
      <Stroke
        d="M207 60 228 55V112L207 113ZM207 146 228 149V198L207 191Z"
        color="shade"
        width={2}
      />
      <Disc x={230} y={131} radius={4} color="paper" />
      <Disc x={72} y={62} radius={22} color="lamplight" opacity={0.45} />
      <Shape d="M62 54h20l-3 20H65Z" color="lamplight" outlineWidth={1} />
      <Stroke d="M61 53h22M66 75h12M72 52q0-10 24-4" color="slate" width={4} />
    </>
  );
}

export function VolunteerSwitchScene(): ReactElement {
  return (
    <>
      <Group x={112} y={372} scale={1.75} isFlipped>
        <Person character={VOLUNTEER} pose={WAVING} expression="smiling" />
      </Group>
      <Group x={236} y={124}>
        <Box y={3} width={116} height={66} radius={33} color="shade" />
        <Box width={112} height={62} radius={31} color="success" />
        <Disc x={25} radius={25} color="paper" />
        <Stroke d="M15 0l7 8L36-8" color="success" width={5} />
      </Group>
    </>
  );
}

export function TalkingScene(): ReactElement {
  return (
    <>
      <Group x={66} y={410} scale={1.75}>
        <Person character={VOLUNTEER} pose={TALKING} />
      </Group>
      <Group x={254} y={410} scale={1.75} isFlipped>
        <Person character={SECOND_VOLUNTEER} pose={STANDING_SIDEWAYS} expression="smiling" />
      </Group>
      <SpeechBubble x={158} y={62} scale={0.85} />
      <Heart x={158} y={60} scale={1.9} color="clothViolet" />
    </>
  );
}
