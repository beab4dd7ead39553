import type { ReactElement } from 'react';

import { CALLER, SECOND_VOLUNTEER, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { Defibrillator } from '@/components/illustrations/parts/defibrillator';
import { Person } from '@/components/illustrations/parts/person';
import { RUNNING, WAVING } from '@/components/illustrations/parts/poses';
import { Street } from '@/components/illustrations/parts/scenery';
import { Box, Disc, Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';
import { Heart, Pin } from '@/components/illustrations/parts/symbols';

export function HelpNearbyScene(): ReactElement {
  return (
    <>
      <Street />
      <Stroke d="M138 220h78" color="route" width={5} isDotted />
      <Group x={84} y={222}>
        <Person character={VOLUNTEER} pose={RUNNING} />
      </Group>
      <Group x={250} y={222} scale={0.86} isFlipped>
        <Person character={CALLER} pose={WAVING} />
      </Group>
      <Pin x={250} y={56} scale={0.92} />
    </>
  );
}

export function AmbulanceScene(): ReactElement {
  return (
    <>
      <Street />
      <Stroke d="M191 62v-12M173 69l-8-8M209 69l8-8" color="route" width={4} />
      <Box x={191} y={87} width={24} height={24} radius={8} color="route" />
      <Shape
        d="M60 90H208q10 0 15 9l21 40 20 6q12 4 12 17v26q0 8-8 8H56q-8 0-8-8V102q0-12 12-12Z"
        color="paper"
        outlineWidth={1.2}
      />
      <Shape d="M192 103h14q5 0 7 4l17 33h-38q-4 0-4-4v-29q0-4 4-4Z" color="glass" />
      <Shape d="M48 158H276v12H48Z" color="clothGreen" />
      <Stroke d="M178 98v90M189 149h10" color="mist" width={2.5} />
      <Heart x={112} y={123} scale={2.3} color="route" />
      <Stroke d="M88 124h13l5-9 8 18 5-9h17" color="paper" width={3} />
      <Box x={269} y={154} width={11} height={8} radius={4} color="glass" />
      <Stroke d="M48 192H276" color="slate" width={9} />
      {[96, 228].map((x) => (
        <Group key={x} x={x} y={197}>
          <Disc radius={20} color="ink" />
          <Disc radius={9} color="mist" />
        </Group>
      ))}
      <Stroke d="M14 140h22M22 156h14M10 172h26" color="guide" opacity={0.4} width={3} />
    </>
  );
}

export function RunToPinScene(): ReactElement {
  return (
    <>
      <Street />
      <Stroke d="M164 220h80" color="route" width={5} isDotted />
      <Group x={104} y={224} scale={1.1}>
        <Person character={VOLUNTEER} pose={RUNNING} />
      </Group>
      <Pin x={250} y={220} scale={1.7} />
    </>
  );
}

export function TasksScene(): ReactElement {
  return (
    <>
      <Street />
      <Group x={88} y={220}>
        <Person character={SECOND_VOLUNTEER} pose={RUNNING}>
          <Defibrillator x={-19} y={-65} angle={10} scale={0.44} />
        </Person>
      </Group>
      <Group x={226} y={228} scale={1.05}>
        <Person character={VOLUNTEER} pose={RUNNING} />
      </Group>
    </>
  );
}
