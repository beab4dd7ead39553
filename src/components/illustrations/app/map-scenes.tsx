import type { ReactElement } from 'react';

import { Avatar } from '@/components/illustrations/parts/avatar';
import { SECOND_VOLUNTEER, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { StreetMap } from '@/components/illustrations/parts/scenery';
import { Box, Disc, Group, Stroke } from '@/components/illustrations/parts/shapes';
import { CheckMark, Pin } from '@/components/illustrations/parts/symbols';

export function VolunteersComingScene(): ReactElement {
  return (
    <>
      <StreetMap />
      <Disc x={156} y={161} radius={26} color="route" opacity={0.2} />
      <Stroke d="M69 90 77 169 239 154 233 100" color="route" width={5} isDotted />
      <Pin x={156} y={162} scale={1.5} />
      <Avatar character={VOLUNTEER} x={66} y={66} scale={1.25} />
      <CheckMark x={94} y={92} scale={1.2} />
      <Avatar character={SECOND_VOLUNTEER} x={236} y={72} scale={1.25} />
      <CheckMark x={264} y={98} scale={1.2} />
    </>
  );
}

export function PrivateRadiusScene(): ReactElement {
  return (
    <>
      <StreetMap />
      <Disc x={140} y={122} radius={100} color="route" opacity={0.16} />
      <Stroke d="M140 22a100 100 0 1 0 .1 0" color="route" width={3.5} isDotted />
      <Avatar character={VOLUNTEER} x={140} y={122} scale={1.4} />
      <Group x={174} y={152}>
        <Disc radius={18} color="ink" />
        <Stroke d="M-4.5 0v-5a4.5 4.5 0 0 1 9 0v5" color="paper" width={2.5} />
        <Box y={3.5} width={16} height={12} radius={3} color="paper" />
      </Group>
      <Pin x={74} y={112} scale={0.95} />
      <Pin x={282} y={196} scale={0.85} color="slate" />
    </>
  );
}
