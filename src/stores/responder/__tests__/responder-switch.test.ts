import { DAY_MS, SECOND_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { VIENNA } from '@test/fixtures/positions';

const SWITCHED_OFF = { isResponder: false, responderCountry: null };

const listPatches = ({ device }) =>
  device.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
const getCountry = ({ runtime }) => runtime.session.getProfile().responderCountry;

it('sends the country of the position at switch-on, never the override', async () => {
  const { phone } = await createResponderScenario({
    position: VIENNA,
    profile: { ...SWITCHED_OFF, countryOverride: 'FR' },
  });

  await phone.runtime.responder.setResponding(true);

  expect(listPatches(phone)).toEqual([{ isResponder: true, responderCountry: 'AT' }]);
});

it.each([
  ['CH', 'CH'],
  [null, 'PL'],
])('without a fix and with the region %s registers %s', async (region, expectedCountry) => {
  const { server, phone } = await createResponderScenario({
    position: null,
    region,
    profile: SWITCHED_OFF,
  });
  server.setIpCountry('PL');
  await phone.launch();

  await phone.runtime.responder.setResponding(true);

  expect(getCountry(phone)).toBe(expectedCountry);
});

it('corrects the country when a slow fix arrives after switch-on', async () => {
  const { clock, phone } = await createResponderScenario({
    position: VIENNA,
    behaviors: { currentFix: 5 * SECOND_MS },
    profile: SWITCHED_OFF,
  });

  void phone.runtime.responder.setResponding(true);
  await clock.advance(5 * SECOND_MS);

  expect(listPatches(phone)).toEqual([
    { isResponder: true, responderCountry: 'DE' },
    { responderCountry: 'AT' },
  ]);
});

it('clears the country at switch-off', async () => {
  const { phone } = await createResponderScenario();

  await phone.runtime.responder.setResponding(false);

  expect(listPatches(phone)).toEqual([SWITCHED_OFF]);
});

it('rejects and stays off without a connection', async () => {
  const { phone } = await createResponderScenario({ profile: SWITCHED_OFF });
  await phone.setOnline(false);

  await expect(phone.runtime.responder.setResponding(true)).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(phone.runtime.session.getProfile().isResponder).toBe(false);
});

it('sends a new country once', async () => {
  const { phone } = await createResponderScenario();
  phone.device.position = VIENNA;

  await phone.launch();
  await phone.launch();

  expect(listPatches(phone)).toEqual([{ responderCountry: 'AT' }]);
});

it('sends a country that changed offline after the reconnect', async () => {
  const { phone } = await createResponderScenario();
  phone.device.position = VIENNA;
  await phone.setOnline(false);

  await phone.setOnline(true);

  expect(getCountry(phone)).toBe('AT');
});

it.each([
  ['an old fix', () => {}],
  ['no fix', (device) => device.storedItems.delete('position')],
  ['no borders', (device) => (device.behaviors.borders = 'fail')],
])("keeps a traveller's country with %s", async (_label, prepareDevice) => {
  const { clock, phone } = await createResponderScenario({ position: VIENNA, region: 'DE' });
  phone.kill();
  phone.device.position = null;
  prepareDevice(phone.device);

  await clock.advance(DAY_MS);
  await phone.launch();

  expect(getCountry(phone)).toBe('AT');
});

it('sends no new country from a headless start', async () => {
  const { clock, phone } = await createResponderScenario();
  await phone.launch({ isHeadless: true });
  phone.device.position = VIENNA;

  await phone.runtime.country.loadBorders();
  await phone.runtime.position.refreshFix();
  await clock.advance(0);

  expect(phone.device.requests).toEqual([]);
});
