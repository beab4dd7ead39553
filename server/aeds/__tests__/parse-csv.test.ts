import { parseAeds, type ParseOptions } from '../import/parse-aeds';

const BERLIN = { lat: 52.52, lon: 13.405 };

const parseDevices = (lines: string[], options?: ParseOptions) =>
  parseAeds(lines.join('\n'), options).devices;

describe('layout', () => {
  test.each([
    ['commas', 'name,lat,lon\nHall,52.52,13.405'],
    ['semicolons and decimal commas', 'name;lat;lon\nHall;52,52;13,405'],
    ['tabs', 'id\tname\tlat\tlon\n\tHall\t52.52\t13.405'],
    ['pipes', 'name|lat|lon\nHall|52.52|13.405'],
    ['CRLF and empty rows', 'name,lat,lon\r\n\r\n,,\r\nHall,52.52,13.405\r\n'],
    ['a title above the header', 'sep=;\nDevices, 2026\n\nname;lat;lon\nHall;52.52;13.405'],
    ['spaces around values', 'name , lat , lon\n "Hall" , 52.52 , 13.405'],
    ['quoted decimal commas', 'name,lat,lon\nHall,"52,52","13,405"'],
    ['the longitude column first', 'Longitude,Latitude,Name\n13.405,52.52,Hall'],
    ['German column names', 'Bezeichnung;Breitengrad;Längengrad\nHall;52.52;13.405'],
    ['a datum in the column names', 'name,Lat (WGS84),Lon (WGS84)\nHall,52.52,13.405'],
    ['degrees in x and y', 'X,Y,name\n13.405,52.52,Hall'],
    ['metres beside degrees', 'x,y,lat,lon,name\n391779,5820072,52.52,13.405,Hall'],
    ['degree signs and hemispheres', 'name,lat,lon\nHall,52.52° N,13.405° E'],
    ['both numbers in one cell', '## Geo Point;nom_site\n52.52, 13.405;Hall'],
    ['one cell with decimal commas', 'Koordinaten;name\n52,52, 13,405;Hall'],
    ['one cell named longitude first', 'lon_lat;name\n13.405,52.52;Hall'],
    ['a WKT point', 'WKT,name\nPOINT (13.405 52.52),Hall'],
    ['a GeoJSON cell', 'Geo Shape;name\n"{""coordinates"": [13.405, 52.52]}";Hall'],
  ])('reads a file with %s', (_, text) => {
    expect(parseAeds(text)).toMatchObject({
      devices: [{ name: 'Hall', ...BERLIN }],
      invalidPositionCount: 0,
    });
  });

  test.each(['-34.6,-58.4', '−34.6,−58.4', '34.6 S,58.4 W'])('reads %s as negative', (row) => {
    expect(parseDevices(['lat,lon', row])).toMatchObject([{ lat: -34.6, lon: -58.4 }]);
  });

  test('reads doubled quotes', () => {
    const [device] = parseDevices(['name,lat,lon', '"Club ""Sun""",52.52,13.405']);
    expect(device?.name).toBe('Club "Sun"');
  });

  test('keeps several devices at one point', () => {
    expect(parseDevices(['lat,lon', '52.52,13.405', '52.52,13.405'])).toHaveLength(2);
  });
});

describe('column options', () => {
  test.each<[string, string[], ParseOptions]>([
    ['two columns', ['N;O;Was', '52.52;13.405;Hall'], { lat: 'n', lon: 'o', name: 'was' }],
    ['one column, latitude first', ['Wo;name', '52.52 13.405;Hall'], { lat: 'Wo' }],
    ['one column, longitude first', ['Wo;name', '13.405 52.52;Hall'], { lon: 'Wo' }],
  ])('selects %s', (_, lines, options) => {
    expect(parseDevices(lines, options)).toMatchObject([{ name: 'Hall', ...BERLIN }]);
  });

  test('lists the columns and names the flags when none is recognised', () => {
    expect(() => parseDevices(['Title', 'N;O;Was', '52,52;13,405;a, b, c'])).toThrow(
      /Columns found: "N", "O", "Was"\.\s.*--lat COLUMN --lon COLUMN/,
    );
  });

  test('refuses an option that names no column', () => {
    expect(() => parseDevices(['lat,lon', '52.52,13.405'], { name: 'Site' })).toThrow(
      '--name "Site" names no column. Columns found: "lat", "lon".',
    );
  });
});

describe('rows with no valid position', () => {
  test.each([',', '52.52,', 'n/a,13.405', '0,0', '95,13.405', '52.520.000,13.405'])(
    'skips and counts "%s"',
    (position) => {
      const parsed = parseAeds(`name,lat,lon\nHall,52.52,13.405\nPool,${position}`);
      expect(parsed).toMatchObject({ devices: [{ name: 'Hall' }], invalidPositionCount: 1 });
    },
  );

  test('reports the line and the value', () => {
    const parsed = parseAeds('lat,lon\n\n52.52,13.405\nnorth,13.405');
    expect(parsed.invalidPositionExamples).toEqual(['line 4 has "north 13.405"']);
  });
});

describe('refusals', () => {
  test.each([
    ['no content', ' \n', 'The file is empty.'],
    ['only a header', 'lat,lon\n', 'no usable row'],
    ['only private devices', 'lat,lon,access\n52.52,13.405,private', 'no usable row'],
    ['words in its position column', 'position,N,E\nlobby,52.52,13.405', '--lat COLUMN'],
    ['projected metres', 'x,y\n391779,5820072', 'x 391779, y 5820072 looks like projected metres'],
    ['swapped columns that land abroad', 'lat,lon\n1.44,43.6', 'Somalia as read, and in France'],
    ['swapped columns that land at sea', 'lat,lon\n-3.7,40.4', 'look swapped'],
    ['swapped columns out of range', 'lat,lon\n139.7,35.7', 'look swapped'],
    ['the longitude first in one cell', 'coordinates\n"13.405, 52.52"', '--lon COLUMN alone'],
    ['unquoted decimal commas', 'lat,lon\n52,52,13,405', '4 values in line 2, but 2 columns'],
    ['an unclosed quote', 'lat,lon,name\n52.52,13.405,"Hall', 'not valid CSV'],
  ])('refuses a file with %s', (_, text, expectedMessage) => {
    expect(() => parseAeds(text)).toThrow(expectedMessage);
  });

  test('keepOrder accepts positions that look swapped', () => {
    const devices = parseDevices(['lat,lon', '24.7,46.7'], { keepOrder: true });
    expect(devices).toMatchObject([{ lat: 24.7, lon: 46.7 }]);
  });
});
