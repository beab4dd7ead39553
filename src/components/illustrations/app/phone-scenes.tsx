import type { ReactElement } from 'react';

import { CALLER, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { ReachingHand } from '@/components/illustrations/parts/hand';
import { Phone } from '@/components/illustrations/parts/phone';
import { Box, Disc, Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';
import { CheckMark, Handset, Pin, SoundWaves } from '@/components/illustrations/parts/symbols';

type Mode = 'real' | 'test';

function HomePhone({ mode, isHeld }: { mode: Mode; isHeld?: boolean }): ReactElement {
  const isTest = mode === 'test';
  const color = isTest ? 'test' : 'emergency';
  return (
    <Phone x={146} y={160} scale={1.45}>
      <Box y={-62} width={76} height={18} radius={6} color="mist" />
      <Box
        x={isTest ? 19 : -19}
        y={-62}
        width={38}
        height={18}
        radius={6}
        color={isTest ? 'test' : 'slate'}
      />
      <Stroke d="M0-41a37 37 0 1 1-.1 0" color="mist" width={4} />
      {isHeld ? <Stroke d="M0-41A37 37 0 1 1-37-4" color={color} width={4} /> : null}
      <Disc y={-4} radius={31} color={color} />
      <Handset y={-5} scale={1.3} color={isTest ? 'ink' : 'paper'} />
    </Phone>
  );
}

export function HoldButtonScene({ mode }: { mode: Mode }): ReactElement {
  return (
    <>
      <HomePhone mode={mode} isHeld />
      <ReachingHand skin={CALLER.skin} gesture="pointing" x={246} y={212} angle={-52} scale={4.8} />
    </>
  );
}

export function ModeSwitchScene(): ReactElement {
  return (
    <>
      <HomePhone mode="real" />
      <ReachingHand
        skin={CALLER.skin}
        gesture="pointing"
        x={38}
        y={112}
        angle={52}
        scale={4.8}
        isFlipped
      />
    </>
  );
}

export function PermissionsScene(): ReactElement {
  return (
    <>
      <Phone x={160} y={122}>
        <Shape
          d="M0-58q12 9 27 9v22C27-9 14 1 0 7-14 1-27-9-27-27v-22q15 0 27-9Z"
          color="success"
        />
        <CheckMark y={-26} scale={2} />
        <Stroke d="M-28 26h56M-18 39h36" color="mist" width={6} />
        <Box y={68} width={72} height={22} radius={8} color="slate" />
      </Phone>
      <Pin x={62} y={128} scale={1.5} angle={-8} />
      <Group x={260} y={138} angle={12}>
        <Disc y={23} radius={8} color="slate" />
        <Shape
          d="M-4-28a4 4 0 0 1 8 0C24-24 16 2 26 14q3 7-4 7h-44q-7 0-4-7C-16 2-24-24-4-28Z"
          color="clothViolet"
        />
        <Stroke d="M-30-14q1-11 8-17M30-14q-1-11-8-17" color="clothViolet" width={3} />
      </Group>
    </>
  );
}

export function RequestScene(): ReactElement {
  return (
    <>
      <Phone x={160} y={120} angle={-6}>
        <Disc y={-40} radius={30} color="glass" opacity={0.5} />
        <Pin y={-17} scale={0.95} />
        <Stroke d="M-20 4h40" color="slate" width={7} />
        <Stroke d="M-28 18h56" color="mist" width={5} />
        <Box y={44} width={76} height={24} radius={8} color="success" />
        <CheckMark y={44} scale={1.2} />
        <Box y={72} width={76} height={22} radius={8} color="mist" />
        <Stroke d="M-4 68l8 8M4 68l-8 8" color="slate" width={2.6} />
      </Phone>
      <SoundWaves x={218} y={70} angle={-16} scale={1.4} />
      <SoundWaves x={94} y={84} angle={184} scale={1.4} />
      <ReachingHand
        skin={VOLUNTEER.skin}
        gesture="pointing"
        x={256}
        y={190}
        angle={-58}
        scale={4}
      />
    </>
  );
}
