import type { ReactElement } from 'react';

import type { Character } from './characters';
import { Head } from './head';
import { Disc, Group, Shape, type Transform } from './shapes';

/** A portrait in a circle of radius 30, centred on the origin. */
export function Avatar({
  character,
  ...transform
}: Transform & { character: Character }): ReactElement {
  return (
    <Group {...transform}>
      <Disc y={2} radius={31} color="shade" />
      <Disc radius={30} color="paper" />
      <Disc radius={27} color="mist" />
      <Shape d="M-18 20Q-14 13-5 12H5Q14 13 18 20A27 27 0 0 1-18 20Z" color={character.shirt} />
      <Shape d="M-5 6H5v7a5 4.5 0 0 1-10 0Z" color={character.skin} isShaded />
      <Head character={character} view="front" expression="smiling" y={-3} scale={0.92} />
    </Group>
  );
}
