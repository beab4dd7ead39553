import { parseSettings } from '../settings';

const API_URL = 'https://api.example.org';

describe('EXPO_PUBLIC_API_URL', () => {
  it.each([
    [API_URL, API_URL],
    [' HTTPS://API.Example.org/ ', API_URL],
    ['https://example.org:8443/nearhand/', 'https://example.org:8443/nearhand'],
    ['http://localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
    ['http://[::1]:3000', 'http://[::1]:3000'],
  ])('reads "%s" as %s', (value, apiUrl) => {
    expect(parseSettings({ EXPO_PUBLIC_API_URL: value })).toEqual({ apiUrl, mapboxToken: null });
  });

  it.each([
    [undefined, 'is required'],
    [' ', 'is required'],
    ['api.example.org', 'must be a URL'],
    ['localhost:3000', 'must be a URL'],
    ['ftp://api.example.org', 'must be a URL'],
    ['http://api.example.org', 'must use https'],
    ['http://192.168.1.20:3000', 'must use https'],
    ['http://localhost.example.org', 'must use https'],
    ['http://127.0.0.1.example.org', 'must use https'],
    ['https://user:secret@api.example.org', 'must not contain credentials'],
    ['https://api.example.org/?key=value', 'must not contain credentials, a query'],
  ])('rejects "%s": %s', (value, expectedMessage) => {
    expect(() => parseSettings({ EXPO_PUBLIC_API_URL: value })).toThrow(
      `EXPO_PUBLIC_API_URL ${expectedMessage}`,
    );
  });

  it('accepts http on the local network with allowsCleartext', () => {
    const apiUrl = 'http://192.168.1.20:3000';

    expect(parseSettings({ EXPO_PUBLIC_API_URL: apiUrl }, { allowsCleartext: true })).toMatchObject(
      { apiUrl },
    );
  });
});

describe('EXPO_PUBLIC_MAPBOX_TOKEN', () => {
  const parseToken = (value) =>
    parseSettings({ EXPO_PUBLIC_API_URL: API_URL, EXPO_PUBLIC_MAPBOX_TOKEN: value }).mapboxToken;

  it.each([
    ['', null],
    [' pk.example\n', 'pk.example'],
  ])('reads %j as %j', (value, expectedToken) => {
    expect(parseToken(value)).toBe(expectedToken);
  });

  it('rejects a secret token without quoting it', () => {
    expect(() => parseToken('sk.example')).toThrow(
      new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token ("pk.").'),
    );
  });
});
