import type { ReactElement } from 'react';

import { Phone } from '../parts/phone';
import { Box, Disc, Group, Shape, Stroke } from '../parts/shapes';
import { CheckMark, Pin } from '../parts/symbols';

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
