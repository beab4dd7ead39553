import { computeBearing, computeDistanceM, type Coordinates } from '@nearhand/domain/geo';

/** Leaves room for a pin above its point, and for the scale and the north arrow at the sides. */
const PADDING = { top: 58, bottom: 28, horizontal: 80 };
/** In a large drawing, the positions take at most this share of each side. */
const MAX_CONTENT_RATIO = 0.7;
/** Stops the drawing from zooming in further than a fix is accurate. */
const MIN_METERS_PER_PIXEL = 0.5;
const SCALE_BAR_MAX_WIDTH = 64;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  projectPosition(position: Coordinates): Point;
  /** A round distance, and its length in pixels. */
  scaleBar: { distanceM: number; width: number };
}

/** In metres, x to the east and y to the south. Correct across the 180th meridian too. */
function computeOffset(origin: Coordinates, position: Coordinates): Point {
  const distanceM = computeDistanceM(origin, position);
  const bearingRadians = (computeBearing(origin, position) * Math.PI) / 180;
  return { x: distanceM * Math.sin(bearingRadians), y: -distanceM * Math.cos(bearingRadians) };
}

function computeExtent(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** The largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

function computeInnerLength(length: number, padding: number): number {
  return Math.max(1, Math.min(length - padding, MAX_CONTENT_RATIO * length));
}

/** A north-up projection that fits `origin` and `positions` into `size`. */
export function createProjection(
  origin: Coordinates,
  positions: Coordinates[],
  { width, height }: Size,
): Projection {
  const offsets = [origin, ...positions].map((position) => computeOffset(origin, position));
  const xExtent = computeExtent(offsets.map(({ x }) => x));
  const yExtent = computeExtent(offsets.map(({ y }) => y));
  const innerWidth = computeInnerLength(width, 2 * PADDING.horizontal);
  const innerHeight = computeInnerLength(height, PADDING.top + PADDING.bottom);
  const centerY = (PADDING.top + height - PADDING.bottom) / 2;
  const metersPerPixel = Math.max(
    xExtent.span / innerWidth,
    yExtent.span / innerHeight,
    MIN_METERS_PER_PIXEL,
  );
  const scaleDistanceM = floorToRoundNumber(SCALE_BAR_MAX_WIDTH * metersPerPixel);

  return {
    projectPosition(position) {
      const { x, y } = computeOffset(origin, position);
      return {
        x: width / 2 + (x - xExtent.center) / metersPerPixel,
        y: centerY + (y - yExtent.center) / metersPerPixel,
      };
    },
    scaleBar: { distanceM: scaleDistanceM, width: scaleDistanceM / metersPerPixel },
  };
}
