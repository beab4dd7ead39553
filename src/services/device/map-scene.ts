import type { Coordinates } from '@nearhand/domain/geo';

import type { MapMarker, TileMapProps } from '@/services/maps';

export const STYLE_URLS: Record<TileMapProps['colorScheme'], string> = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
export const CAMERA_PADDING = 56;
export const MAX_ZOOM = 17;
export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;

type LonLat = [lon: number, lat: number];

export const toLonLat = ({ lat, lon }: Coordinates): LonLat => [lon, lat];

/** Shifts `lon` to within 180° of `referenceLon`, to cross the 180th meridian the short way. */
function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

export function computeBounds(markers: MapMarker[]): { sw: LonLat; ne: LonLat } | undefined {
  const [firstMarker] = markers;
  if (firstMarker === undefined) return undefined;
  const latitudes = markers.map(({ position }) => position.lat);
  const longitudes = markers.map(({ position }) =>
    unwrapLongitude(position.lon, firstMarker.position.lon),
  );
  return {
    sw: [Math.min(...longitudes), Math.min(...latitudes)],
    ne: [Math.max(...longitudes), Math.max(...latitudes)],
  };
}

export function buildRouteLine({ from, to }: { from: Coordinates; to: Coordinates }): {
  type: 'LineString';
  coordinates: LonLat[];
} {
  return {
    type: 'LineString',
    coordinates: [toLonLat(from), [unwrapLongitude(to.lon, from.lon), to.lat]],
  };
}
