import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '@/components/illustrations/parts/characters';
import { ReachingHand } from '@/components/illustrations/parts/hand';
import { Ground } from '@/components/illustrations/parts/scenery';
import { Box, Disc, Group, Shape, Stroke } from '@/components/illustrations/parts/shapes';
import { Arrow } from '@/components/illustrations/parts/symbols';

/** The hip is at the left edge. The wound is on the thigh, well above the knee. */
function WoundedLeg(): ReactElement {
  return (
    <>
      <Ground y={176} />
      <Shape
        d="M20 132C70 130 120 136 160 142 172 141 180 146 188 150L268 172C276 170 282 150 288 140 293 132 302 135 301 144L298 190C297 202 286 204 278 200L262 198C236 198 206 198 172 184 130 194 70 204 20 202Z"
        color={ADULT_PATIENT.skin}
        outlineWidth={1.2}
      />
      <Stroke d="M164 152q9 0 13 9" color="shade" width={2} />
      <Shape d="M0 126 44 128Q50 166 44 206H0Z" color={ADULT_PATIENT.trousers} />
      <Shape
        d="M113 145C126 146 133 156 130 169 119 167 112 158 113 145ZM128 173c3 5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5 5-10Z"
        color="emergency"
      />
    </>
  );
}

function Tourniquet(): ReactElement {
  return (
    <>
      <Shape d="M68 130h18q6 35 0 71l-18 2q6-37 0-73Z" color="ink" />
      <Box x={80} y={170} width={22} height={13} radius={3} color="slate" />
      <Box x={77} y={127} width={12} height={14} radius={3} color="ink" />
      <Stroke d="M56 126 98 114" color="slate" width={7} />
    </>
  );
}

export function PressureScene(): ReactElement {
  return (
    <>
      <WoundedLeg />
      <Box x={125} y={153} width={58} height={36} radius={6} color="paper" />
      <ReachingHand skin={VOLUNTEER.skin} x={114} y={112} angle={166} scale={3.2} isFlipped />
      <ReachingHand skin={VOLUNTEER.skin} x={134} y={106} angle={196} scale={3.2} />
      <Arrow from={[196, 62]} to={[196, 116]} />
    </>
  );
}

export function TourniquetScene(): ReactElement {
  return (
    <Group x={-22} y={-116} scale={1.55}>
      <WoundedLeg />
      <Tourniquet />
      <Stroke d="M94 153v10M94 158h14M108 153v10" color="route" width={2.2} />
      <Group x={77} y={104} scale={0.65}>
        <Arrow from={[-36, 8]} via={[-4, -28]} to={[34, -6]} />
      </Group>
    </Group>
  );
}

export function NoteTimeScene(): ReactElement {
  return (
    <>
      <WoundedLeg />
      <Tourniquet />
      <Group x={190} y={72} angle={12}>
        <Box width={36} height={112} radius={10} color="slate" />
        <Disc radius={40} color="ink" />
        <Disc radius={34} color="paper" />
        <Stroke d="M0-28v3M28 0h-3M0 28v-3M-28 0h3" color="slate" width={2.5} />
        <Stroke d="M-12-10 0 0 14-19" color="route" width={4} />
      </Group>
    </>
  );
}
