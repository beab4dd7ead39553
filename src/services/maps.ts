import type { Coordinates } from '@nearhand/domain/geo';
import type { ComponentType, ReactElement } from 'react';

export interface MapsApp {
  /** Opens the system's maps app with walking directions. Passes no origin. */
  openDirections(destination: Coordinates): Promise<void>;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn centred on `position`. */
  element: ReactElement;
}

export interface TileMapProps {
  /** The camera fits all markers. */
  markers: MapMarker[];
  /** A straight, cased line; null while the responder's position is unknown. */
  route: { from: Coordinates; to: Coordinates; color: string; casingColor: string } | null;
  colorScheme: 'light' | 'dark';
  onLoad(): void;
  /** Not every failure is reported, so the caller also puts a deadline on `onLoad`. */
  onError(): void;
}

/** Fills its parent with map tiles, and draws only the app's own data on them. */
export type TileMap = ComponentType<TileMapProps>;
