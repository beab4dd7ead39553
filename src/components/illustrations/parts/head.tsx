import type { ReactElement } from 'react';

import type { Character } from './characters';
import { Disc, Group, Shape, Stroke, type Transform } from './shapes';

export type Expression = 'focused' | 'lookingDown' | 'smiling' | 'eyesClosed' | 'openMouthed';

/** `backHair` lies behind the face and `hair` in front of it. */
const VIEWS = {
  side: {
    face: 'M-12-3C-12-12-6-16 1-16S12-11 12-5Q12-2.5 12.6-1.2L14.8 2.8Q15.4 4.6 12.6 5.2C12.8 8 12.4 11 11.5 13.2 10.5 15.6 7 15.8 3.5 14.6-2 13-12 8-12-3Z',
    hair: {
      short:
        'M11.5-8.5C8-8 4.5-9 3-10 3-6 2-3 .5-.5L-4 0C-5 4-6 7-8 8.5-12 5-14.5 0-14-6-13.5-14-6-18.5 2-18 8-19.5 15-15 11.5-8.5Z',
      bun: 'M11-9C7-9 4-5 .5-.5L-4 0C-5 4-6 7-8 8.5-12 5-14.5 0-14-6-13-15-5-18.5 2-17.5 7-17 11-14 11-9Z',
      bob: 'M12.5-7C8-6 4-7 2.5-8 2 0 1 8 2 13-4 16-12 15-16 11-14 5-15-1-14-6-13-15-5-18.5 2-18 9-17.5 13-13 12.5-7Z',
      tuft: 'M8-13.5C3-11-3-12-6-9S-9-1-11.5 2C-15-8-9-17 0-16.8 3-19 7-18 8-13.5Z',
    },
    backHair: { short: '', bun: 'M-15-17a6.5 6.5 0 1 0 .1 0Z', bob: '', tuft: '' },
    openEyes: 'M8-1.8v.8',
    closedEyes: 'M6-1.4q1.7 1.5 3.6 .3',
    brows: 'M6-5.2q2-1 4-.2',
    mouth: 'M9.4 9.2l2.6-.2',
    smile: 'M8 7.8q1.5 2 4 1.5',
    openMouth: 'M12.6 8Q9.2 8.2 9.5 9.3T12.2 10.6Z',
  },
  front: {
    face: 'M-12-4C-12-20 12-20 12-4v2c4-1 3.5 6.5-.7 6.5C10 11 5 15 0 15S-10 11-11.3 4.5C-15.5 4.5-16-3-12-2Z',
    hair: {
      short:
        'M-12 1C-16-10-10-18.5 0-18 9-20 16-11 12 1 11-3 10-6 8-9 3-7-4-7.5-8-9-10-6-11-3-12 1Z',
      bun: 'M-12 0C-16-11-8-18 0-18S16-11 12 0C10-5 4-7 1-11-3-7-10-5-12 0Z',
      bob: 'M-11 9-15.5 5C-17-11-9-18.5 0-18.5S17-11 15.5 5L11 9C12 2 10-4 6-9 2-6-5-5-10-5-11.5 0-11.5 4-11 9Z',
      tuft: 'M-8-13C-5-17 0-17 1-17 2-19.5 5-19.5 4.5-16.5 6-16 8-14.5 8.5-12.5 4-13 2-12 0-10-1-12.5-4-13.5-8-13Z',
    },
    backHair: {
      short: '',
      bun: 'M0-26a6 6 0 1 0 .1 0Z',
      bob: 'M-15.5 0h31l1 12q-5 4-11 3h-11q-6 1-11-3Z',
      tuft: '',
    },
    openEyes: 'M-4.8-.6v.8M4.8-.6v.8',
    closedEyes: 'M-6.8 0q2 1.7 4 0M2.8 0q2 1.7 4 0',
    brows: 'M-7-3.5q2-1.2 4-.6M3-4.1q2-.6 4 .6',
    mouth: 'M-2.2 9.2h4.4',
    smile: 'M-3.4 8.2q3.4 3 6.8 0',
    openMouth: 'M0 7.6a2.3 1.8 0 1 0 .1 0Z',
  },
};

interface HeadProps extends Transform {
  character: Character;
  view: keyof typeof VIEWS;
  expression?: Expression;
}

function Features({ character, view, expression = 'focused' }: HeadProps): ReactElement {
  const paths = VIEWS[view];
  return (
    <Group y={expression === 'lookingDown' ? 1.8 : 0}>
      {view === 'front' ? (
        <Stroke d="M-1.6 4.6q1.6 1.4 3.2 0" color="ink" opacity={0.25} width={0.8} />
      ) : null}
      <Stroke d={paths.brows} color={character.hair} width={0.9} />
      {expression === 'eyesClosed' ? (
        <Stroke d={paths.closedEyes} color="ink" width={0.8} />
      ) : (
        <Stroke d={paths.openEyes} color="ink" width={2} />
      )}
      {expression === 'openMouthed' ? (
        <Shape d={paths.openMouth} color="hairBlack" />
      ) : (
        <Stroke
          d={expression === 'smiling' ? paths.smile : paths.mouth}
          color="ink"
          opacity={0.6}
          width={0.8}
        />
      )}
    </Group>
  );
}

/** About 30 high, centred on the origin. The side view faces right. */
export function Head({ character, view, expression, ...transform }: HeadProps): ReactElement {
  const { skin, hair, hairstyle } = character;
  const paths = VIEWS[view];
  const backHair = paths.backHair[hairstyle];
  const hasSideEar = view === 'side' && hairstyle !== 'bob';
  return (
    <Group {...transform}>
      {backHair ? <Shape d={backHair} color={hair} /> : null}
      <Shape d={paths.face} color={skin} outlineWidth={0.4} />
      <Shape d={paths.hair[hairstyle]} color={hair} />
      {hasSideEar ? (
        <>
          <Disc x={-2} y={1.8} radius={3.2} color={skin} />
          <Stroke d="M-1.5 .5q-2 .5-.5 3" color="shade" width={1} />
        </>
      ) : null}
      <Features character={character} view={view} expression={expression} />
    </Group>
  );
}
