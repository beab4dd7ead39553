import type { ReactElement } from 'react';

import { Group, Shape, Stroke, type Transform } from './shapes';

export function Ground({ y }: { y: number }): ReactElement {
  return <Shape d={`M0 ${y}H320V240H0Z`} color="scenery" />;
}

export function Tree(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Shape d="M0-78C14-78 23-52 23-38a23 21 0 0 1-46 0C-23-52-14-78 0-78Z" color="foliage" />
      <Stroke d="M0 0v-48M0-28l9-9M0-36l-7-7" color="slate" opacity={0.5} width={2.5} />
    </Group>
  );
}

/** A row of houses on ground that starts at y = 200. */
export function Street(): ReactElement {
  return (
    <>
      <Shape
        d="M0 200V104l28-22 28 22v96ZM62 200V62h58v138ZM196 200V112l32-26 32 26v88ZM266 200V74h54v126Z"
        color="skyline"
      />
      <Stroke
        d="M18 120v8M38 120v8M80 82v8M102 82v8M80 112v8M102 112v8M217 128v8M239 128v8M284 94v8M305 94v8"
        color="halo"
        width={9}
      />
      <Tree x={298} y={200} />
      <Ground y={200} />
    </>
  );
}

/** A street map that fills the canvas. */
export function StreetMap(): ReactElement {
  return (
    <>
      <Shape d="M0 0H320V240H0Z" color="scenery" />
      <Shape d="M226 0h94v62l-88 10ZM0 176l76-8 8 72H0Z" color="foliage" />
      <Stroke d="M0 96 320 62M0 176l320-30M60 0l24 240M224 0l24 240" color="halo" width={13} />
      <Stroke d="M140 0l24 240M0 30l226-20M82 222l238-20" color="halo" width={6} />
    </>
  );
}
