import { createEnvironment } from '@test/fakes/environment';
import { enterText, getInput, pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';

const EMAIL = 'name@example.org';

async function openEmailStep() {
  const environment = createEnvironment();
  const phone = await environment.createPhone();
  phone.runtime.preferences.updatePreferences({ hasFinishedOnboarding: true });
  await renderApp(phone);
  return { ...environment, phone };
}

async function submitEmail(email = EMAIL) {
  await enterText('E-mail address', email);
  await pressButton('Send code');
}

async function openCodeStep() {
  const context = await openEmailStep();
  await submitEmail();
  return { ...context, code: context.server.mails[0].code };
}

async function openNameStep() {
  const context = await openCodeStep();
  await enterText('Code digit', context.code);
  return context;
}

const getCellValues = () => screen.getAllByLabelText('Code digit').map((cell) => cell.props.value);

describe('the e-mail step', () => {
  it('accepts an address with capitals and stray spaces', async () => {
    const { server } = await openEmailStep();

    await submitEmail(' Name@Example.org ');

    expect(server.mails).toMatchObject([{ to: EMAIL }]);
    expect(screen.getByText(/We sent a code to name\u200B@example\u200B.org/)).toBeOnTheScreen();
  });

  it('explains an incomplete address and keeps it', async () => {
    await openEmailStep();

    await submitEmail('name@example');

    expect(screen.getByText(/Enter one complete address/)).toBeOnTheScreen();
    expect(getInput('E-mail address')).toHaveDisplayValue('name@example');
  });

  it('reports that the server could not send the mail', async () => {
    const { server } = await openEmailStep();
    server.setMailFailing(true);

    await submitEmail();

    expect(screen.getByText(/The e-mail could not be sent/)).toBeOnTheScreen();
  });

  it('reports a request that times out', async () => {
    const { clock, phone } = await openEmailStep();
    phone.device.behaviors.request = 'hang';

    await submitEmail();
    await act(() => clock.advance(REQUEST_TIMEOUT_MS));

    expect(screen.getByText(/cannot reach its server/)).toBeOnTheScreen();
  });

  it('requests the mail in the chosen language', async () => {
    const { server } = await openEmailStep();
    await enterText('E-mail address', EMAIL);

    await pressButton('Language: English');
    await pressControl('radio', 'Deutsch');
    await pressButton('Code senden');

    expect(server.mails).toMatchObject([{ language: 'de' }]);
  });
});

describe('the code step', () => {
  it('fills all six cells from a paste with a space', async () => {
    const { phone } = await openCodeStep();
    phone.device.behaviors.request = 'hang';

    await enterText('Code digit', '123 456');

    expect(getCellValues()).toEqual([...'123456']);
  });

  it('submits once the sixth digit is typed', async () => {
    const { code } = await openCodeStep();

    for (const digit of code) await enterText('Code digit', digit);

    expect(screen.getByText('What is your name?')).toBeOnTheScreen();
  });

  it('deletes the previous digit on Backspace in an empty cell', async () => {
    await openCodeStep();
    await enterText('Code digit', '12');

    const emptyCell = screen.getAllByLabelText('Code digit')[2];
    await act(async () => fireEvent(emptyCell, 'keyPress', { nativeEvent: { key: 'Backspace' } }));

    expect(getCellValues().join('')).toBe('1');
  });

  it('explains a wrong code and keeps it', async () => {
    const { code } = await openCodeStep();
    const wrongCode = code === '000000' ? '111111' : '000000';

    await enterText('Code digit', wrongCode);

    expect(screen.getByText(/This code is wrong or has expired/)).toBeOnTheScreen();
    expect(getCellValues().join('')).toBe(wrongCode);
  });

  it('clears the cells when a new code is sent', async () => {
    const { server } = await openCodeStep();
    await enterText('Code digit', '12');

    await pressButton('Send a new code');

    expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
    expect(server.mails).toHaveLength(2);
    expect(getCellValues().join('')).toBe('');
  });

  it('stops announcing a new code once the user enters one', async () => {
    await openCodeStep();
    await pressButton('Send a new code');

    await enterText('Code digit', '12');

    expect(screen.queryByText(/A new code is on its way/)).not.toBeOnTheScreen();
  });

  it('returns to the typed address for a correction', async () => {
    await openCodeStep();

    await pressButton('Change address');

    expect(getInput('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('takes a user who has a first name straight to Home', async () => {
    const { code, server } = await openCodeStep();
    server.createUser({ email: EMAIL, firstName: 'Mara' });

    await enterText('Code digit', code);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('the name step', () => {
  it('requires a name', async () => {
    await openNameStep();

    await pressButton('Continue');

    expect(screen.getByText('Enter your first name.')).toBeOnTheScreen();
  });

  it('saves the name and opens Home', async () => {
    const { server } = await openNameStep();

    await enterText('First name', ' Mara ');
    await pressButton('Continue');

    expect(server.getUsers()).toMatchObject([{ firstName: 'Mara' }]);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

it.each([
  ['e-mail', openEmailStep],
  ['code', openCodeStep],
  ['name', openNameStep],
])('offers the emergency call on the %s step', async (_step, openStep) => {
  const { phone } = await openStep();

  await pressButton(/112/);

  expect(phone.device.dialedNumbers).toEqual(['112']);
});

it('returns to Sign-in with a notice after a 401', async () => {
  const { server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone();
  await renderApp(phone);

  await act(async () => server.revokeSession(phone.device.token));
  await pressControl('tab', 'History');

  expect(screen.getByText('You have been signed out')).toBeOnTheScreen();
});
