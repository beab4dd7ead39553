import type { ReactElement, ReactNode } from 'react';

import { Box, Group, type Transform } from './shapes';

/** 104×196, centred on the origin. `children` are drawn on its screen. */
export function Phone({
  children,
  ...transform
}: Transform & { children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <Box x={4} y={5} width={104} height={196} radius={19} color="shade" />
      <Box width={104} height={196} radius={18} color="ink" />
      <Box width={95} height={187} radius={14} color="paper" />
      <Box y={-85} width={26} height={6} radius={3} color="ink" />
      {children}
    </Group>
  );
}
