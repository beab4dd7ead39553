// The other screen tests run without the stylesheet. Here it is compiled as for a phone.
import { execFileSync } from 'node:child_process';

import { createEnvironment } from '@test/fakes/environment';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { COLORS } from '@/lib/theme/colors';

const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

async function renderStyledAlert() {
  setupAllComponents();
  registerCSS(stylesheet);
  const { clock, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone();
  phone.runtime.alert.raiseAlert({ isTest: false });
  await clock.advance(0);
  await renderApp(phone);
  return phone;
}

const getButton = (name) => screen.getByRole('button', { name });

it('resolves color tokens and spacing', async () => {
  await renderStyledAlert();

  expect(getButton('First aid')).toHaveStyle({
    backgroundColor: COLORS.light.primary,
    minHeight: 48,
  });
});

it('dims a pressed control', async () => {
  await renderStyledAlert();

  fireEvent(getButton('First aid'), 'pressIn');

  expect(getButton('First aid').props.style.opacity).toBeCloseTo(0.7);
});

it('applies a change of theme inside a sheet', async () => {
  const phone = await renderStyledAlert();
  await pressButton('Add a note');

  act(() => phone.runtime.preferences.updatePreferences({ theme: 'dark' }));

  expect(getButton('Send note')).toHaveStyle({ backgroundColor: COLORS.dark.primary });
});
