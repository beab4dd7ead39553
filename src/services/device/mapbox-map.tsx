import Mapbox from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TileMapProps } from '@/services/maps';

import {
  buildRouteLine,
  CAMERA_PADDING,
  computeBounds,
  MAX_ZOOM,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  STYLE_URLS,
  toLonLat,
} from './map-scene';

const PADDING = {
  paddingTop: CAMERA_PADDING,
  paddingRight: CAMERA_PADDING,
  paddingBottom: CAMERA_PADDING,
  paddingLeft: CAMERA_PADDING,
};

export async function configureMapbox(token: string): Promise<void> {
  // On Android the telemetry switch creates a map view, which crashes without a token.
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
}

export function MapboxMap({
  markers,
  route,
  colorScheme,
  onLoad,
  onError,
}: TileMapProps): ReactElement {
  const cameraStop = { bounds: computeBounds(markers), padding: PADDING };
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
    >
      <Mapbox.Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        maxZoomLevel={MAX_ZOOM}
        animationMode="none"
        animationDuration={0}
      />
      {route === null ? null : (
        <Mapbox.ShapeSource id="route" shape={buildRouteLine(route)}>
          <Mapbox.LineLayer
            id="route-casing"
            style={{
              lineColor: route.casingColor,
              lineWidth: ROUTE_CASING_WIDTH,
              lineCap: 'round',
            }}
          />
          <Mapbox.LineLayer
            id="route-line"
            style={{ lineColor: route.color, lineWidth: ROUTE_WIDTH, lineCap: 'round' }}
          />
        </Mapbox.ShapeSource>
      )}
      {markers.map(({ id, position, element }) => (
        <Mapbox.MarkerView key={id} coordinate={toLonLat(position)} allowOverlap>
          {element}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
