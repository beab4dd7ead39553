import type { ReactElement } from 'react';

import { ADULT_PATIENT, VOLUNTEER } from '../parts/characters';
import { ReachingHand } from '../parts/hand';
import { Ground } from '../parts/scenery';
import { Box, Disc, Group, Shape, Stroke } from '../parts/shapes';
import { Arrow } from '../parts/symbols';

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
        d="M112 148q12-9 26 0-1 7-6 9v9a3 3 0 0 1-6 0v-5q-3-2-4 1v12a3 3 0 0 1-6 0v-18q-4-3-4-8Z"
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
      <Box x={125} y={150} width={58} height={34} radius={6} color="paper" />
      <ReachingHand skin={VOLUNTEER.skin} x={114} y={112} angle={166} scale={3.2} isFlipped />
      <ReachingHand skin={VOLUNTEER.skin} x={134} y={106} angle={196} scale={3.2} />
      <Arrow from={[196, 62]} to={[196, 116]} color="route" />
    </>
  );
}

export function TourniquetScene(): ReactElement {
  return (
    <>
      <WoundedLeg />
      <Tourniquet />
      <Arrow from={[52, 100]} via={[74, 74]} to={[102, 92]} color="route" />
      <Stroke d="M89 212v12M89 218h28M117 212v12" color="guide" width={3} />
    </>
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
