import { createEnvironment } from '@test/fakes/environment';
import { BERLIN, offsetFromBerlin, VIENNA } from '@test/fixtures/positions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Starts the app with an alert already running, as after a kill. */
async function openAlert(options = {}) {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone(options);
  const volunteer = server.createUser({
    firstName: 'Vera',
    isResponder: true,
    responderCountry: 'DE',
  });
  phone.runtime.alert.raiseAlert({ isTest: false });
  await clock.advance(0);
  await renderApp(phone);

  async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => clock.advance(0));
  }
  return { clock, server, phone, volunteer, pressButton };
}

it('says plainly that nobody has accepted', async () => {
  await openAlert();

  expect(screen.getByText('Nobody has accepted yet')).toBeOnTheScreen();
  expect(screen.getByText(/Sent to 1 volunteer in this country/)).toBeOnTheScreen();
});

it("shows an acceptor's name, task and distance, and the reminder about the door", async () => {
  const { clock, server, volunteer } = await openAlert();
  const path = `/incidents/${server.getIncidents()[0].id}/respond`;

  await act(async () => {
    await volunteer.request('POST', path, { action: 'accept', ...offsetFromBerlin(1000) });
    await clock.advance(0);
  });

  for (const text of [
    '1 accepted',
    'Vera',
    /straight to the patient/,
    /^1 km/,
    /Unlock the door/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('flags a coarse position', async () => {
  await openAlert({ position: { ...BERLIN, accuracyM: 1500 } });

  expect(screen.getByText(/This may be 1.5 km off/)).toBeOnTheScreen();
});

it('says that volunteers are not alerted without a position', async () => {
  await openAlert({ position: null });

  expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Volunteers are not alerted')).toBeOnTheScreen();
});

it("shows Germany's condition beside a sent text", async () => {
  await openAlert();

  expect(screen.getByRole('button', { name: /Text sent to 112/ })).toHaveTextContent(
    /Tell the dispatcher where you are.*nora/,
  );
});

it('calls an alternative number from the sheet', async () => {
  const { phone, pressButton } = await openAlert({ position: VIENNA });

  await pressButton('Other numbers and hanging up');
  await pressButton('Call 112');

  expect(phone.device.dialedNumbers).toEqual(['144', '112']);
});

it('keeps the screen awake', async () => {
  const { phone } = await openAlert();

  expect(phone.device.screenLockCount).toBe(1);
});

it('keeps the alert running after Back', async () => {
  const { server } = await openAlert();

  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Your alert is running' })).toBeOnTheScreen();
  expect(server.getIncidents()).toMatchObject([{ status: 'active' }]);
});

describe('the note', () => {
  it('is prefilled from the home note with one tap', async () => {
    const { phone, server, pressButton } = await openAlert();
    act(() => phone.runtime.preferences.updatePreferences({ homeNote: '3rd floor, bell 4' }));

    await pressButton('Add a note');
    await pressButton('Use my home note');
    await pressButton('Send note');

    expect(server.getIncidents()).toMatchObject([{ note: '3rd floor, bell 4' }]);
  });

  it('stays in the field when it cannot be sent', async () => {
    const { phone, pressButton } = await openAlert();
    await act(() => phone.setOnline(false));
    await pressButton('Add a note');
    fireEvent.changeText(screen.getByLabelText('Note for volunteers'), 'Back yard');

    await pressButton('Send note');

    expect(screen.getByText(/cannot reach its server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note for volunteers')).toHaveDisplayValue('Back yard');
  });
});

it.each([
  ['Cancel alert', 'Yes, cancel the alert', 'cancelled'],
  ['Help has arrived', 'Yes, end the alert', 'closed'],
])('"%s" ends the alert after "%s" and leads to Home', async (button, confirmation, status) => {
  const { server, pressButton } = await openAlert();

  await pressButton(button);
  await pressButton(confirmation);

  expect(server.getIncidents()).toMatchObject([{ status }]);
  expect(screen.getByRole('button', { name: /^Emergency/ })).toBeOnTheScreen();
});

it('stays on screen after a 401, and leads to Sign-in when it ends', async () => {
  const { clock, server, phone, pressButton } = await openAlert();
  server.revokeSession(phone.device.token);
  await act(() => clock.advance(5000));
  expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();

  await pressButton('Cancel alert');
  await pressButton('Yes, cancel the alert');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
