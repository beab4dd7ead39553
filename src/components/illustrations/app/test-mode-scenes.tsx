import type { ReactElement } from 'react';

import { Avatar } from '@/components/illustrations/parts/avatar';
import {
  ADULT_PATIENT,
  CALLER,
  SECOND_VOLUNTEER,
  VOLUNTEER,
} from '@/components/illustrations/parts/characters';
import { Phone } from '@/components/illustrations/parts/phone';
import { Box, Disc, Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';
import { CheckMark, Handset } from '@/components/illustrations/parts/symbols';

const KEYPAD_KEYS = [-16, 10, 36].flatMap((y) => [-26, 0, 26].map((x) => `M${x} ${y}h.1`)).join('');

export function TestNumberScene(): ReactElement {
  return (
    <>
      <Phone x={106} y={122} angle={-5}>
        <Box y={-54} width={78} height={26} radius={8} color="test" />
        <Stroke d="M-30-54h8M-26-58v8M-14-54h8M2-54h28" color="ink" width={3} />
        <Stroke d={KEYPAD_KEYS} color="mist" width={20} />
        <Disc y={68} radius={14} color="test" />
        <Handset y={68} scale={0.7} color="ink" />
      </Phone>
      <Stroke d="M170 176Q232 184 242 146" color="guide" width={4} isDotted />
      <Avatar character={SECOND_VOLUNTEER} x={244} y={88} scale={1.55} />
    </>
  );
}

const DRILL_RESULTS = [
  { character: VOLUNTEER, y: 92, barLength: 52 },
  { character: SECOND_VOLUNTEER, y: 138, barLength: 78 },
  { character: ADULT_PATIENT, y: 184, barLength: 104 },
];

export function DrillReportScene(): ReactElement {
  return (
    <>
      <Shape
        d="M46 42q0-16 16-16H258q16 0 16 16V200q0 16-16 16H62q-16 0-16-16Z"
        color="paper"
        outlineWidth={1.2}
      />
      <Shape d="M46 42q0-16 16-16H258q16 0 16 16V62H46Z" color="test" />
      <Stroke d="M80 37a8 8 0 1 0 .1 0M80 41v4l3 2M77 33h6M102 45h60" color="ink" width={2.5} />
      {DRILL_RESULTS.map(({ character, y, barLength }) => (
        <Group key={y} x={80} y={y}>
          <Avatar character={character} scale={0.66} />
          <Stroke d="M34 0h112" color="mist" width={10} />
          <Stroke d={`M34 0h${barLength}`} color="slate" width={10} />
          <CheckMark x={172} />
        </Group>
      ))}
    </>
  );
}

export function TestGroupScene(): ReactElement {
  return (
    <>
      <Stroke d="M60 62 262 184M260 58 62 184" color="guide" width={4} isDotted />
      <Box x={160} y={122} width={156} height={48} radius={14} color="test" />
      {[-60, -36, -12, 12, 36, 60].map((offset) => (
        <Group key={offset} x={160 + offset} y={122}>
          <Box width={20} height={30} radius={6} color="paper" />
          <Disc radius={3.5} color="ink" />
        </Group>
      ))}
      <Avatar character={CALLER} x={58} y={54} scale={1.2} />
      <Avatar character={VOLUNTEER} x={262} y={54} scale={1.2} />
      <Avatar character={SECOND_VOLUNTEER} x={58} y={188} scale={1.2} />
      <Avatar character={ADULT_PATIENT} x={262} y={188} scale={1.2} />
    </>
  );
}
