import { SECOND_MS } from '@nearhand/domain/duration';
import { computeBearing, computeDistanceM } from '@nearhand/domain/geo';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { Colors } from '@/lib/theme/colors';
import type { MapMarker } from '@/services/maps';

import { DrawnMap } from './drawn-map';
import { listMapSymbols, type MapContent, SYMBOL_RADIUS } from './map-symbols';

const TILE_LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

function buildMarkers(content: MapContent, colors: Colors): MapMarker[] {
  const size = 2 * SYMBOL_RADIUS;
  const viewBox = `${-SYMBOL_RADIUS} ${-SYMBOL_RADIUS} ${size} ${size}`;
  return listMapSymbols(content, colors).map(({ id, position, shape }) => ({
    id,
    position,
    element: (
      <Svg width={size} height={size} viewBox={viewBox}>
        {shape}
      </Svg>
    ),
  }));
}

function useMapDescription({ scene, responder }: MapContent): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (responder === null) return t('navigate.map.sceneLabel');
  // A bearing close to 360 rounds to an index past the end, which is north again.
  const compassPoint = COMPASS_POINTS[Math.round(computeBearing(responder, scene) / 45)] ?? 'north';
  return t('navigate.map.routeLabel', {
    distance: formatDistance(computeDistanceM(responder, scene)),
    direction: t(`navigate.map.directions.${compassPoint}`),
  });
}

/** The drawing covers the tile map until its tiles have loaded, and stays if they fail to. */
export function SceneMap(content: MapContent): ReactElement {
  const { clock, TileMap } = useRuntime().services;
  const { colors, colorScheme } = useTheme();
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'unavailable'>(
    TileMap === null ? 'unavailable' : 'loading',
  );
  const description = useMapDescription(content);
  const { scene, responder } = content;

  useEffect(() => {
    if (tileStatus !== 'loading') return undefined;
    return clock.setTimer(TILE_LOAD_TIMEOUT_MS, () => setTileStatus('unavailable'));
  }, [clock, tileStatus]);

  return (
    <View className="flex-1 overflow-hidden">
      {TileMap !== null && tileStatus !== 'unavailable' ? (
        <TileMap
          markers={buildMarkers(content, colors)}
          route={
            responder
              ? { from: responder, to: scene, color: colors.route, casingColor: colors.onRoute }
              : null
          }
          colorScheme={colorScheme}
          onLoad={() => setTileStatus('loaded')}
          onError={() => setTileStatus('unavailable')}
        />
      ) : null}
      {tileStatus === 'loaded' ? null : <DrawnMap content={content} label={description} />}
    </View>
  );
}
