import { randomUUID } from 'node:crypto';

import { createEnvironment } from '@test/fakes/environment';
import { BERLIN } from '@test/fixtures/positions';
import { enterText, getInput, pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function openSettings(options = {}) {
  const environment = createEnvironment();
  const phone = await environment.createSignedInPhone(options);
  await renderApp(phone, '/settings');
  return { ...environment, phone, storedUser: environment.server.getUsers()[0] };
}

describe('the test number', () => {
  async function enterTestNumber(text: string) {
    await pressButton('Test number');
    await enterText('Phone number', text);
  }

  it('is asked for while none is set', async () => {
    await openSettings();

    expect(screen.getByText(/Set a test number before/)).toBeOnTheScreen();
  });

  it('is normalised and shown in Settings once saved', async () => {
    await openSettings();

    await enterTestNumber('0049 (0)30 23125 042');
    await pressButton('Save');

    expect(screen.getByText('+493023125042')).toBeOnTheScreen();
  });

  it.each([
    ['112', /This is a real emergency number/],
    ['030 23125 042', /Start with \+ and the country code, like/],
    ['+49 30', /not a complete phone number/],
  ])('is refused as %j, with the cause and the input kept', async (text, expectedMessage) => {
    await openSettings();

    await enterTestNumber(text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getInput('Phone number')).toHaveDisplayValue(text);
  });

  it('can be removed', async () => {
    const { storedUser } = await openSettings({ profile: { testNumber: '+493023125042' } });

    await pressButton('Test number');
    await pressButton('Remove test number');
    await pressButton('Remove');

    expect(storedUser.testNumber).toBeNull();
    expect(getInput('Phone number')).toHaveDisplayValue('');
  });

  it('keeps unsaved input when the user decides against going back', async () => {
    await openSettings();
    await enterTestNumber('+49 30');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getInput('Phone number')).toHaveDisplayValue('+49 30');
  });

  it('discards unsaved input after a confirmation', async () => {
    await openSettings();
    await enterTestNumber('+49 30');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('does not let unsaved input block a return to Home', async () => {
    await openSettings();
    await enterTestNumber('+49 30');

    await act(async () => router.dismissTo('/'));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('the country', () => {
  it('is shown with its number and source', async () => {
    await openSettings({ position: null, region: 'GB' });

    expect(screen.getByText('United Kingdom · 999 From your phone’s region')).toBeOnTheScreen();
  });

  it('falls back to 112 with a warning when it is unknown', async () => {
    await openSettings({ position: null, region: null });

    expect(screen.getByText(/so Nearhand dials 112/)).toBeOnTheScreen();
  });

  it('is overridden by a search result', async () => {
    await openSettings();

    await pressButton('Country');
    await enterText('Search countries', 'austria');
    await pressControl('radio', 'Austria');

    expect(screen.getByText('Austria · 144 Chosen by you')).toBeOnTheScreen();
  });

  it('is detected again after Automatic is chosen', async () => {
    const { storedUser } = await openSettings({ profile: { countryOverride: 'AT' } });

    await pressButton('Country');
    await pressControl('radio', 'Automatic');

    expect(storedUser.countryOverride).toBeNull();
  });

  it('can be chosen without a connection', async () => {
    const { phone } = await openSettings();
    phone.device.behaviors.request = 'fail';

    await pressButton('Country');
    await pressControl('radio', 'Afghanistan');

    expect(screen.getByText(/Afghanistan .*Chosen by you/)).toBeOnTheScreen();
  });
});

describe('the alert radius', () => {
  it('saves the last of several quick changes when the first request is slow', async () => {
    const { clock, phone, storedUser } = await openSettings();

    phone.device.behaviors.request = 1000;
    await pressButton('Larger radius');
    phone.device.behaviors.request = 'succeed';
    await pressButton('Larger radius');
    await pressButton('Larger radius');
    await act(() => clock.advance(1000));

    expect(storedUser.alertRadiusKm).toBe(6);
    expect(screen.getByText('6 km')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Smaller radius'],
    [10, 'Larger radius'],
  ])('stops at %i km', async (alertRadiusKm, name) => {
    await openSettings({ profile: { alertRadiusKm } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('returns to the saved value with a notice when the save fails', async () => {
    const { phone } = await openSettings();
    phone.device.behaviors.request = 'fail';

    await pressButton('Larger radius');

    expect(screen.getByText('The new radius was not saved')).toBeOnTheScreen();
    expect(screen.getByText('3 km')).toBeOnTheScreen();
  });
});

describe('the first name', () => {
  async function enterFirstName(text: string) {
    await pressButton('First name');
    await enterText('First name', text);
  }

  it('is shown once saved', async () => {
    await openSettings();

    await enterFirstName(' Anne  Marie ');
    await pressButton('Save');

    expect(screen.getByText('Anne Marie')).toBeOnTheScreen();
    expect(screen.queryByText(/has not been saved/)).not.toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const { phone } = await openSettings();
    phone.device.behaviors.request = 'fail';

    await enterFirstName('Mara');
    await pressButton('Save');

    expect(screen.getByText(/cannot reach its server/)).toBeOnTheScreen();
    expect(getInput('First name')).toHaveDisplayValue('Mara');
  });

  it('keeps the draft when its sheet is closed', async () => {
    await openSettings();
    await enterFirstName('Mara');

    await pressButton('Close');
    expect(screen.getByText('What you typed has not been saved.')).toBeOnTheScreen();

    await pressButton('First name');
    expect(getInput('First name')).toHaveDisplayValue('Mara');
  });
});

it('saves the home note without a request', async () => {
  const { phone } = await openSettings();

  await pressButton('Home note');
  await enterText('How to find your door', ' 3rd floor ');
  await pressButton('Save');

  expect(phone.runtime.preferences.state.getState().homeNote).toBe('3rd floor');
  expect(phone.device.requests).toEqual([]);
});

it('switches the language at once', async () => {
  await openSettings();

  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeSelected();
});

it('saves the theme', async () => {
  const { phone } = await openSettings();

  await pressButton('Theme');
  await pressControl('radio', 'Dark');

  expect(phone.runtime.preferences.state.getState().theme).toBe('dark');
});

it('credits the bundled data in About', async () => {
  await openSettings();

  await pressButton('About Nearhand');

  expect(screen.getByRole('link', { name: /DB-IP · CC BY 4.0/ })).toBeOnTheScreen();
});

describe('signing out', () => {
  it('opens Sign-in, even while offline', async () => {
    const { phone } = await openSettings();
    phone.device.behaviors.request = 'fail';

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(phone.device.token).toBeNull();
  });

  it('warns of a running alert and cancels it', async () => {
    const { clock, phone, server } = await openSettings();
    await act(async () => {
      phone.runtime.alert.raiseAlert({ isTest: false });
      await clock.advance(0);
    });

    await pressButton('Sign out');
    expect(screen.getByText(/Your running alert will end/)).toBeOnTheScreen();

    await pressButton('Yes, sign out');
    expect(server.getIncidents()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('withdraws an acceptance, so that the caller does not wait for this user', async () => {
    const { clock, server, createSignedInPhone } = createEnvironment();
    const phone = await createSignedInPhone({
      profile: { isResponder: true, responderCountry: 'DE' },
    });
    const incident = { id: randomUUID(), isTest: false, ...BERLIN, accuracyM: 10, country: 'DE' };
    await server.createUser().request('POST', '/incidents', incident);
    await clock.advance(0);
    phone.runtime.responder.acceptOffer(incident.id);
    await clock.advance(0);
    await renderApp(phone, '/settings');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(server.getResponses()).toMatchObject([{ status: 'withdrawn' }]);
  });
});

describe('deleting the account', () => {
  it('erases the user and opens Sign-in', async () => {
    const { server } = await openSettings();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(server.getUsers()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('keeps the session and shows the error while offline', async () => {
    const { phone } = await openSettings();
    phone.device.behaviors.request = 'fail';

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText(/cannot reach its server/)).toBeOnTheScreen();
    expect(phone.runtime.session.getProfile()).not.toBeNull();
  });
});
