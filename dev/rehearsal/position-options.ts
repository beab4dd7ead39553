import { computeDestination, type Coordinates } from '@nearhand/domain/geo';

import type { PhoneConditions, Role } from '../protocol';

const BERLIN_CENTER: Coordinates = { lat: 52.52, lon: 13.405 };
const SOUTH_WEST_BEARING = 225;

const moveFromCenter = (distanceM: number): Coordinates =>
  computeDestination(BERLIN_CENTER, distanceM, SOUTH_WEST_BEARING);

const VOLUNTEER_POSITION = moveFromCenter(1000);

/** The options of the position picker. */
export const POSITION_OPTIONS: { label: string; position: Coordinates | null }[] = [
  { label: 'Berlin, centre', position: BERLIN_CENTER },
  { label: 'Berlin, 200 m away', position: moveFromCenter(200) },
  { label: 'Berlin, 1 km away', position: VOLUNTEER_POSITION },
  { label: 'Berlin, 8 km away', position: moveFromCenter(8000) },
  { label: 'Munich, 500 km away', position: { lat: 48.137, lon: 11.575 } },
  { label: 'Basel, at two borders', position: { lat: 47.582, lon: 7.592 } },
  { label: 'London', position: { lat: 51.507, lon: -0.128 } },
  { label: 'New York', position: { lat: 40.758, lon: -73.985 } },
  { label: 'Tokyo', position: { lat: 35.681, lon: 139.767 } },
  { label: 'No GPS signal', position: null },
];

export const INITIAL_CONDITIONS: Record<Role, PhoneConditions> = {
  caller: { position: BERLIN_CENTER, isOnline: true },
  volunteer: { position: VOLUNTEER_POSITION, isOnline: true },
};
