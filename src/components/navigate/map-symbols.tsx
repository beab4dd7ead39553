import type { Coordinates } from '@nearhand/domain/geo';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { getAlertAppearance } from '@/components/ui/alert-appearance';
import type { Colors } from '@/lib/theme/colors';

/** Each symbol is centred on (0, 0) and stays within this distance of it. */
export const SYMBOL_RADIUS = 48;

const PIN_PATH = 'M0 0C-5-8-16-16-16-28a16 16 0 0 1 32 0C16-16 5-8 0 0Z';
const HEART_PATH = 'M0-19.5-7-26.5a4.7 4.7 0 0 1 7-6.3 4.7 4.7 0 0 1 7 6.3Z';
const BOLT_PATH = 'M1.5-7.5-5 1.5h4.2L-1.5 7.5 5-1.5H0.8Z';

export interface MapContent {
  scene: Coordinates;
  /** Null while the responder's position is unknown. */
  responder: Coordinates | null;
  aeds: Coordinates[];
  isTest: boolean;
}

interface MapSymbol {
  id: string;
  position: Coordinates;
  /** SVG elements, without a root. */
  shape: ReactElement;
}

function drawScenePin(colors: Colors, isTest: boolean): ReactElement {
  const { background, content } = getAlertAppearance(isTest);
  const fill = colors[background];
  return (
    <G>
      <Ellipse rx={10} ry={4} fill={fill} opacity={0.3} />
      <Path
        d={PIN_PATH}
        fill={fill}
        stroke={colors.onRoute}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={HEART_PATH} fill={colors[content]} />
    </G>
  );
}

function drawResponderDot(colors: Colors): ReactElement {
  return (
    <G>
      <Circle r={18} fill={colors.route} opacity={0.2} />
      <Circle r={9} fill={colors.route} stroke={colors.onRoute} strokeWidth={3} />
    </G>
  );
}

function drawAedSign(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={-11}
        y={-11}
        width={22}
        height={22}
        rx={6}
        fill={colors.success}
        stroke={colors.onRoute}
        strokeWidth={2}
      />
      <Path d={BOLT_PATH} fill={colors.onSuccess} />
    </G>
  );
}

/** The symbols that both the tile map and the drawn map show, in drawing order. */
export function listMapSymbols(
  { scene, responder, aeds, isTest }: MapContent,
  colors: Colors,
): MapSymbol[] {
  return [
    ...aeds.map((position, index) => ({
      id: `aed-${index}`,
      position,
      shape: drawAedSign(colors),
    })),
    ...(responder
      ? [{ id: 'responder', position: responder, shape: drawResponderDot(colors) }]
      : []),
    { id: 'scene', position: scene, shape: drawScenePin(colors, isTest) },
  ];
}
