import 'mapbox-gl/dist/mapbox-gl.css';

import mapboxgl from 'mapbox-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker, TileMapProps } from '@/services/maps';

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

const ROUTE_SOURCE_ID = 'route';
const EMPTY_ROUTE = { type: 'FeatureCollection' as const, features: [] };

export async function configureMapbox(token: string): Promise<void> {
  mapboxgl.accessToken = token;
}

function fitMarkers(map: mapboxgl.Map, markers: MapMarker[]): void {
  const bounds = computeBounds(markers);
  if (bounds === undefined) return;
  map.fitBounds([bounds.sw, bounds.ne], { padding: CAMERA_PADDING, animate: false });
}

function addRouteLayers(map: mapboxgl.Map): void {
  const layer = { type: 'line', source: ROUTE_SOURCE_ID, layout: { 'line-cap': 'round' } } as const;
  map.addSource(ROUTE_SOURCE_ID, { type: 'geojson', data: EMPTY_ROUTE });
  map.addLayer({ ...layer, id: 'route-casing', paint: { 'line-width': ROUTE_CASING_WIDTH } });
  map.addLayer({ ...layer, id: 'route-line', paint: { 'line-width': ROUTE_WIDTH } });
}

function drawRoute(map: mapboxgl.Map, route: TileMapProps['route']): void {
  const source = map.getSource<mapboxgl.GeoJSONSource>(ROUTE_SOURCE_ID);
  source?.setData(route ? buildRouteLine(route) : EMPTY_ROUTE);
  map.setPaintProperty('route-casing', 'line-color', route?.casingColor);
  map.setPaintProperty('route-line', 'line-color', route?.color);
}

function Marker({ map, position, element }: MapMarker & { map: mapboxgl.Map }): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new mapboxgl.Marker(container).setLngLat(toLonLat(position)).addTo(map);
    return () => void marker.remove();
  }, [container, map, position]);
  return createPortal(element, container);
}

function StyledMap({ markers, route, colorScheme, onLoad, onError }: TileMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<mapboxgl.Map | null>(null);

  const fitInitialMarkers = useEffectEvent((map: mapboxgl.Map) => fitMarkers(map, markers));
  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((map: mapboxgl.Map) => {
    addRouteLayers(map);
    setLoadedMap(map);
    onLoad();
  });

  useEffect(() => {
    if (containerRef.current === null) return;
    const map = new mapboxgl.Map({
      container: containerRef.current,
      style: STYLE_URLS[colorScheme],
      maxZoom: MAX_ZOOM,
      dragRotate: false,
      touchPitch: false,
      performanceMetricsCollection: false,
    });
    fitInitialMarkers(map);
    map.on('load', () => handleLoad(map));
    map.on('error', () => handleError());
    // The map follows only the window's size by itself.
    const resizeObserver = new ResizeObserver(() => map.resize());
    resizeObserver.observe(containerRef.current);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, [colorScheme]);

  useEffect(() => {
    if (loadedMap !== null) fitMarkers(loadedMap, markers);
  }, [loadedMap, markers]);

  useEffect(() => {
    if (loadedMap !== null) drawRoute(loadedMap, route);
  }, [loadedMap, route]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {loadedMap === null
        ? null
        : markers.map((marker) => <Marker key={marker.id} map={loadedMap} {...marker} />)}
    </div>
  );
}

export function MapboxMap(props: TileMapProps): ReactElement {
  // A new style would drop the route's layers, so each colour scheme gets its own map.
  return <StyledMap key={props.colorScheme} {...props} />;
}
