import type { ReactElement } from 'react';

import { Box, Disc, Group, Shape, Stroke, type Transform } from './shapes';
import { Heart } from './symbols';

const BOLT_PATH = 'M2-9-5 1.5H-.5L-2 9 5-1.5H.5Z';

/** 100 wide, centred on the origin. Its power button is at (28, 18). */
export function Defibrillator(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Stroke d="M-22-40v-8q0-8 8-8h28q8 0 8 8v8" color="slate" width={8} />
      <Box width={100} height={88} radius={16} color="success" />
      <Box y={-3} width={100} height={82} radius={16} color="clothGreen" />
      <Heart x={-14} y={-6} scale={2.6} />
      <Group x={-14} y={-3} scale={1.4}>
        <Shape d={BOLT_PATH} color="success" />
      </Group>
      <Stroke d="M22-24h16M22-17h16M22-10h16" color="success" width={3} />
      <Disc x={28} y={18} radius={12} color="paper" />
      <Stroke d="M28 11.5v6M24 14a6 6 0 1 0 8 0" color="success" width={2} />
    </Group>
  );
}

export function ElectrodePad(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Box width={30} height={40} radius={8} color="success" />
      <Box width={25} height={35} radius={6} color="paper" />
      <Shape d={BOLT_PATH} color="success" />
    </Group>
  );
}
