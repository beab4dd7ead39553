import { parseAeds } from '../import/parse-aeds';

const BERLIN = { lat: 52.52, lon: 13.405 };
const POINT = { type: 'Point', coordinates: [13.405, 52.52] };

const buildFeature = (properties: object | null, geometry: object | null = POINT) => ({
  type: 'Feature',
  properties,
  geometry,
});
const serializeFeatures = (...features: unknown[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });
const parseProperties = (properties: object) =>
  parseAeds(serializeFeatures(buildFeature(properties))).devices[0];

describe('structure', () => {
  test.each([
    ['a feature collection', serializeFeatures(buildFeature(null))],
    ['a single feature', JSON.stringify(buildFeature({}))],
    ['a list of features', JSON.stringify([buildFeature({})])],
  ])('reads %s', (_, text) => {
    expect(parseAeds(text).devices).toMatchObject([BERLIN]);
  });

  test.each([
    ['a point with an altitude', '[13.405, 52.52, 34]'],
    ['numbers written as text', '["13.405", "52.52"]'],
    ['a multipoint with one point', '[[13.405, 52.52]]'],
    ['a building outline', '[[[13.4049, 52.5199], [13.4051, 52.5199], [13.405, 52.5202]]]'],
  ])('locates %s', (_, coordinates) => {
    const feature = buildFeature({}, { coordinates: JSON.parse(coordinates) });
    expect(parseAeds(serializeFeatures(feature)).devices).toMatchObject([
      { lat: expect.closeTo(52.52, 5), lon: expect.closeTo(13.405, 5) },
    ]);
  });

  test.each([
    ['a null feature', null],
    ['a null geometry', buildFeature({}, null)],
    ['empty coordinates', buildFeature({}, { coordinates: [] })],
    ['a large shape', buildFeature({}, { coordinates: [POINT.coordinates, [13.5, 52.6]] })],
  ])('skips and counts %s', (_, feature) => {
    const parsed = parseAeds(serializeFeatures(buildFeature({}), feature));
    expect(parsed).toMatchObject({ devices: [BERLIN], invalidPositionCount: 1 });
  });

  test('takes the position from the properties that the options name', () => {
    const text = serializeFeatures(buildFeature({ N: 52.52, E: '13,405' }, null));
    expect(parseAeds(text, { lat: 'N', lon: 'E' }).devices).toMatchObject([BERLIN]);
  });

  test('refuses an option that names no property', () => {
    const text = serializeFeatures(buildFeature({ title: 'Hall' }));
    expect(() => parseAeds(text, { name: 'Site' })).toThrow('Columns found: "title".');
  });

  test.each([
    ['truncated JSON', serializeFeatures(buildFeature({})).slice(0, -5), 'not valid JSON'],
    ['other JSON', '{ "elements": [] }', 'JSON but not GeoJSON'],
    ['no features', serializeFeatures(), 'no usable row'],
    [
      'projected metres',
      serializeFeatures(buildFeature({}, { coordinates: [496_000, 6_612_000] })),
      'projected metres',
    ],
    [
      'the latitude first',
      serializeFeatures(buildFeature({}, { coordinates: [52.52, 13.405] })),
      'look swapped',
    ],
  ])('refuses a file with %s', (_, text, expectedMessage) => {
    expect(() => parseAeds(text)).toThrow(expectedMessage);
  });
});

describe('availability', () => {
  test.each([
    { access: 'private' },
    { access: 'no' },
    { Accès: 'Privé' },
    { public: false },
    { 'disused:emergency': 'defibrillator' },
    { tags: { access: 'private' } },
    { other_tags: '"emergency"=>"defibrillator","access"=>"private"' },
  ])('skips and counts a device with %j', (properties) => {
    const parsed = parseAeds(serializeFeatures(buildFeature({}), buildFeature(properties)));
    expect(parsed).toMatchObject({ devices: [BERLIN], unavailableCount: 1 });
  });

  test.each(['yes', 'customers', 'permissive'])('keeps a device with access=%s', (access) => {
    expect(parseProperties({ access })).toMatchObject(BERLIN);
  });
});

describe('details', () => {
  test('reads OpenStreetMap tags and leaves out the contact tags', () => {
    const device = parseProperties({
      name: 'Town hall',
      'addr:street': 'Example Street',
      'addr:housenumber': 4,
      'defibrillator:location': 'Lobby',
      opening_hours: 'Mo-Fr 08:00-18:00',
      operator: 'Caretaker',
      phone: '+49 30 23125 100',
      'contact:email': 'caretaker@example.org',
    });
    expect(device).toEqual({
      ...BERLIN,
      name: 'Town hall',
      locationDescription: 'Example Street 4, Lobby',
      openingHours: 'Mo-Fr 08:00-18:00',
    });
  });

  test('reads a location that is tagged in one language only', () => {
    const device = parseProperties({ 'defibrillator:location:pl': 'Przy wejściu' });
    expect(device?.locationDescription).toBe('Przy wejściu');
  });

  test('reads accented keys and nulls, and does not repeat the name as the location', () => {
    const properties = { Localisation: 'Gymnase', Adresse: null, Conditions_d_accès: '24h/24' };
    expect(parseProperties(properties)).toMatchObject({
      name: 'Gymnase',
      locationDescription: null,
      openingHours: '24h/24',
    });
  });

  test.each(['', ' - ', 'N/A', 'NULL'])('reads the name "%s" as missing', (name) => {
    expect(parseProperties({ name })?.name).toBeNull();
  });

  test('replaces characters that PostgreSQL cannot store', () => {
    expect(parseProperties({ name: 'Town\u0000hall\ud800' })?.name).toBe('Town hall');
  });

  test('shortens a text to 300 characters', () => {
    expect(parseProperties({ name: 'x'.repeat(5000) })?.name).toBe(`${'x'.repeat(299)}…`);
  });

  test.each([
    '+49 30 23125 100',
    '+49 (0)30 23125-100',
    '030 / 23125100',
    '(202) 555-0123',
    '555-0123',
    '01.99.00.12.34',
    'caretaker@example.org',
    'https://example.org/caretaker',
  ])('removes the contact detail %s from free text', (contact) => {
    const device = parseProperties({ description: `Lobby, key from ${contact} if locked` });
    expect(device?.locationDescription).toBe('Lobby, key from … if locked');
  });

  test.each([
    '08:00-12:00 14:00-18:00',
    '8.00 - 12.30 / 14.00 - 18.00',
    '0800-1800',
    '8-12 14-18',
    '01.04.-31.10.',
    'from 2026-03-01',
    'Example Street 112 10115 Berlin',
    'cabinet code 123456',
  ])('keeps "%s", which is no phone number', (hours) => {
    expect(parseProperties({ hours })?.openingHours).toBe(hours);
  });
});
