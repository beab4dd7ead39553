import type { ReactElement } from 'react';

import { VOLUNTEER } from '@/components/illustrations/parts/characters';
import { Group, Shape, Stroke, type Transform } from '@/components/illustrations/parts/shapes';
import { Target } from '@/components/illustrations/parts/symbols';

import { InfantTorso } from './bare-torsos';

function EncirclingHand(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <Shape
        d="M28-14C42-17 54-6 58 12 60 24 60 34 64 44L112 130 78 146 40 58C26 48 18 34 10 22 4 14 1 8 1 1 1-7 11-8 13 0 15 8 22 14 27 14Q30 0 28-14Z"
        color={VOLUNTEER.skin}
        outlineWidth={1}
      />
      <Stroke d="M30-5q10-1 17 7M30 4q7 0 12 6" color="ink" opacity={0.3} width={1} />
      <Stroke d="M6.7-.5 7.2 2" color="skinMedium" width={6} />
    </Group>
  );
}

/** An infant from above, with both thumbs on the breastbone and the fingers around the chest. */
export function TwoThumbHold(transform: Transform): ReactElement {
  return (
    <Group {...transform}>
      <InfantTorso />
      <Target scale={0.85} />
      <EncirclingHand />
      <EncirclingHand isFlipped />
    </Group>
  );
}
