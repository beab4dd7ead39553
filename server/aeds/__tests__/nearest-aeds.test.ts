import { computeDestination } from '@nearhand/domain/geo';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';
import { sql } from 'drizzle-orm';

import type { Device } from '../import/parse-aeds';
import { replaceSource } from '../import/replace-source';
import { findNearestAeds } from '../nearest-aeds';
import { buildDevice, setUpDatabase } from './support';

const IMPORTED_AT = '2027-01-05T09:00:00.000Z';

const { getDatabase } = setUpDatabase();

function storeDevices(devices: Partial<Device>[]) {
  return replaceSource(getDatabase(), {
    source: 'City',
    devices: devices.map(buildDevice),
    importedAt: new Date(IMPORTED_AT),
  });
}

test('returns the details, source and import date of a device', async () => {
  const device = { ...BERLIN, name: 'Hall', locationDescription: 'Lobby', openingHours: '24/7' };
  await storeDevices([device]);
  expect(await findNearestAeds(getDatabase(), offsetFromBerlin(120))).toEqual([
    { ...device, distanceM: 120, source: 'City', importedAt: IMPORTED_AT },
  ]);
});

test('returns the three nearest, nearest first', async () => {
  await storeDevices([400, 100, 300, 200].map(offsetFromBerlin));
  const nearest = await findNearestAeds(getDatabase(), BERLIN);
  expect(nearest.map(({ distanceM }) => distanceM)).toEqual([100, 200, 300]);
});

describe.each([
  ['in Berlin', BERLIN],
  ['west of the 180th meridian', { lat: -16.8, lon: 179.999 }],
  ['east of the 180th meridian', { lat: -16.8, lon: -179.999 }],
  ['beside the South Pole', { lat: -89.999, lon: 30 }],
])('%s', (_, scene) => {
  test.each([0, 45, 90, 180, 270])('the radius is 500 m at bearing %d', async (bearing) => {
    await storeDevices(
      [499, 501].map((distanceM) => computeDestination(scene, distanceM, bearing)),
    );
    expect(await findNearestAeds(getDatabase(), scene)).toMatchObject([{ distanceM: 499 }]);
  });
});

test('uses the position index', async () => {
  await storeDevices(Array.from({ length: 5000 }, (_, index) => offsetFromBerlin(index * 100)));
  const scanCountQuery = sql`select pg_stat_get_xact_numscans('aeds_position_index'::regclass) as count`;

  await getDatabase().transaction(async (transaction) => {
    const countScans = async () =>
      Number((await transaction.execute(scanCountQuery)).rows[0]?.count);
    const initialCount = await countScans();
    await findNearestAeds(transaction, BERLIN);
    expect(await countScans()).toBeGreaterThan(initialCount);
  });
});
