import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { TileMap, TileMapProps } from '@/services/maps';

/** Mapbox is neither loaded nor given `token` until the first map is rendered. */
export function createTileMap(token: string): TileMap {
  const MapboxMap = lazy(async () => {
    const mapboxModule = await import('./mapbox-map');
    await mapboxModule.configureMapbox(token);
    return { default: mapboxModule.MapboxMap };
  });

  return function LazyTileMap(props: TileMapProps): ReactElement {
    return (
      <ErrorBoundary fallback={null} onError={() => props.onError()}>
        <Suspense>
          <MapboxMap {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
