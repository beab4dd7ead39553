import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { createStubMap } from '@test/fakes/stub-map';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const queryDrawnMap = () =>
  screen.queryByRole('img', {
    name: 'Map: the scene is 1 km to the north-east, in a straight line.',
  });

async function renderNavigateScreen({ phoneOptions = {}, incidentFields = {} } = {}) {
  const scenario = await createResponderScenario(phoneOptions);
  const incident = await scenario.raiseIncident(incidentFields);
  await renderApp(scenario.phone);
  await pressButton('Accept');
  await act(() => scenario.clock.advance(0));
  return { ...scenario, incident };
}

it('shows the task, the way and the caller after Accept', async () => {
  await renderNavigateScreen();

  for (const text of [
    'Go to the patient',
    '1 km',
    '13 min',
    'Caller: Carl',
    '52.52000, 13.40500',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the rounded point as not yet confirmed without a connection', async () => {
  const { phone, acceptIncident } = await createResponderScenario();
  phone.device.behaviors.request = 'fail';
  await acceptIncident({ lat: 52.52034, lon: 13.40541 });

  await renderApp(phone);

  expect(screen.getByText('Not yet confirmed')).toBeOnTheScreen();
  expect(screen.getByText('52.52000, 13.40500')).toBeOnTheScreen();
});

it('shows the note live', async () => {
  const { incident } = await renderNavigateScreen();

  await act(() => incident.updateNote('Third floor'));

  expect(screen.getByText('Third floor')).toBeOnTheScreen();
});

it('moves the task up when another responder withdraws', async () => {
  const { phone, raiseIncident } = await createResponderScenario();
  const incident = await raiseIncident();
  const otherAcceptor = await incident.addAcceptor();
  await renderApp(phone);
  await pressButton('Accept');
  expect(await screen.findByText('Help with CPR')).toBeOnTheScreen();

  await act(() => otherAcceptor.withdrawAcceptance());

  expect(screen.getByText('Go to the patient')).toBeOnTheScreen();
});

it.each([
  [{ accuracyM: 800 }, 'The pin may be up to 800 m off.'],
  [{ fixAgeMs: 4 * MINUTE_MS }, 'The caller’s position was 4 minutes old when it was sent.'],
])('flags a scene with %j', async (incidentFields, expectedText) => {
  await renderNavigateScreen({ incidentFields });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a defibrillator with its place, hours, source and import date', async () => {
  const { server, phone, acceptIncident } = await createResponderScenario();
  server.addAed({
    ...offsetFromBerlin(90),
    name: 'Example Pharmacy',
    locationDescription: 'Beside the door',
    openingHours: '24/7',
    importedAt: '2027-01-15T10:00:00Z',
  });
  await acceptIncident();
  await renderApp(phone);

  await pressButton(/1 defibrillator nearby/);

  for (const text of [
    'Beside the door',
    'Open: 24/7',
    'Source: Example register, imported 15 Jan 2027',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('follows the responder without sending a request', async () => {
  const { phone } = await renderNavigateScreen();
  phone.device.requests.length = 0;

  await act(() => phone.moveTo(offsetFromBerlin(400)));

  expect(screen.getByText('400 m')).toBeOnTheScreen();
  expect(phone.device.requests).toEqual([]);
});

it('opens the maps app at the scene', async () => {
  const { phone } = await renderNavigateScreen();

  await pressButton('Maps app');

  expect(phone.device.openedDirections).toEqual([BERLIN]);
});

it('gives the coordinates when the maps app fails', async () => {
  await renderNavigateScreen({ phoneOptions: { behaviors: { mapsApp: 'fail' } } });

  await pressButton('Maps app');

  expect(await screen.findByText(/did not open.*52\.52000, 13\.40500/)).toBeOnTheScreen();
});

it('confirms the arrival only once the server has it', async () => {
  const { phone } = await renderNavigateScreen();
  await act(() => phone.setOnline(false));

  await pressButton('I’ve arrived');
  expect(await screen.findByText('Arrival not yet confirmed')).toBeOnTheScreen();
  await act(() => phone.setOnline(true));
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});

it('withdraws only after the confirmation', async () => {
  const { server } = await renderNavigateScreen();

  await pressButton('Withdraw');
  expect(server.getResponses()).toMatchObject([{ status: 'accepted' }]);
  await pressButton('Yes, withdraw');
  expect(await screen.findByText('You have withdrawn')).toBeOnTheScreen();
});

it('says that a withdrawal is not yet confirmed without a connection', async () => {
  const { phone } = await renderNavigateScreen();
  await act(() => phone.setOnline(false));

  await pressButton('Withdraw');
  await pressButton('Yes, withdraw');

  expect(await screen.findByText('Withdrawal not yet confirmed')).toBeOnTheScreen();
});

it('keeps the acceptance on the way back to Home', async () => {
  await renderNavigateScreen();

  await pressButton('Back');
  await pressButton('Back to the emergency');

  expect(screen.getByText('Go to the patient')).toBeOnTheScreen();
});

it('reports a false alarm after the confirmation', async () => {
  await renderNavigateScreen();

  await pressButton('Report a false alarm');
  await pressButton('Send report');

  expect(await screen.findByText('You have reported a false alarm.')).toBeOnTheScreen();
});

describe('at the end', () => {
  it('shows the stand-down with the closing card', async () => {
    const { incident } = await renderNavigateScreen();

    await act(() => incident.endIncident('cancel'));

    expect(screen.getByRole('heading', { name: 'You can stand down' })).toBeOnTheScreen();
    expect(screen.getByText(/It helps to talk about it/)).toBeOnTheScreen();
  });

  it('acknowledges the stand-down on Done', async () => {
    const { incident, getOffer } = await renderNavigateScreen();
    await act(() => incident.endIncident('close'));

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(getOffer(incident.id).needsStandDown).toBe(false);
  });

  it('releases the screen lock and the position watch', async () => {
    const { phone, incident } = await renderNavigateScreen();
    expect(phone.device).toMatchObject({ screenLockCount: 1, positionWatchCount: 1 });

    await act(() => incident.endIncident('close'));

    expect(phone.device).toMatchObject({ screenLockCount: 0, positionWatchCount: 0 });
  });
});

describe('the map', () => {
  async function renderWithTiles() {
    const stubMap = createStubMap();
    const scenario = await renderNavigateScreen({
      phoneOptions: { services: { TileMap: stubMap.TileMap } },
    });
    return { ...scenario, stubMap };
  }

  it('draws the cased line without a tile map', async () => {
    await renderNavigateScreen();

    fireEvent(queryDrawnMap(), 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });

    expect(queryDrawnMap().findAllByType('RNSVGLine')).toHaveLength(2);
  });

  it('replaces the drawing once the tiles have loaded', async () => {
    const { stubMap } = await renderWithTiles();
    expect(queryDrawnMap()).toBeOnTheScreen();

    act(() => stubMap.props.onLoad());

    expect(queryDrawnMap()).toBeNull();
    expect(stubMap.props.route).toMatchObject({ from: offsetFromBerlin(1000), to: BERLIN });
  });

  it.each([
    ['an error', ({ stubMap }) => stubMap.props.onError()],
    ['the load timeout', ({ clock }) => clock.advance(10 * SECOND_MS)],
  ])('keeps only the drawing after %s', async (_label, failTiles) => {
    const scenario = await renderWithTiles();

    await act(async () => failTiles(scenario));

    expect(screen.queryByRole('img', { name: 'Stub map' })).toBeNull();
    expect(queryDrawnMap()).toBeOnTheScreen();
  });
});
