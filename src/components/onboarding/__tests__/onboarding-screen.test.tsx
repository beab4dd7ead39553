import { createEnvironment } from '@test/fakes/environment';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

async function renderStep(stepIndex: number) {
  const phone = await createEnvironment().createPhone({
    locationAccess: {
      foreground: 'undetermined',
      background: 'undetermined',
      isPrecise: true,
      areServicesEnabled: true,
    },
    notificationAccess: { permission: 'undetermined', bypassesDoNotDisturb: null },
  });
  await renderApp(phone);
  for (let index = 0; index < stepIndex; index += 1) await pressButton('Next');
  return phone;
}

const renderPermissionsStep = () => renderStep(2);

it('shows the medical disclaimer on the second step', async () => {
  await renderStep(1);

  expect(screen.getByText(/does not replace emergency services or medical advice/)).toBeVisible();
});

it.each([0, 1, 2])('dials the emergency number from the step at index %i', async (stepIndex) => {
  const phone = await renderStep(stepIndex);

  await pressButton(/^Call .*112/);

  expect(phone.device.dialedNumbers).toEqual(['112']);
});

it.each([
  { label: 'Allow location', expected: ['granted', 'undetermined'] },
  { label: 'Allow notifications', expected: ['undetermined', 'granted'] },
])('requests only its own permission with "$label"', async ({ label, expected }) => {
  const { device } = await renderPermissionsStep();

  await pressButton(label);

  expect([device.locationAccess.foreground, device.notificationAccess.permission]).toEqual(
    expected,
  );
  expect(screen.getByText('Allowed')).toBeVisible();
});

it('links to system settings after a refusal', async () => {
  const { device } = await renderPermissionsStep();
  device.promptAnswer = 'denied';

  await pressButton('Allow location');
  await pressButton('Open system settings');

  expect(screen.getByText('Location is not allowed')).toBeVisible();
  expect(device.openedSettingsPages).toEqual(['app']);
});

it('removes the notice when the permission is granted in system settings', async () => {
  const phone = await renderPermissionsStep();
  phone.device.promptAnswer = 'denied';
  await pressButton('Allow notifications');
  const notice = screen.getByText('Notifications are off');

  await act(() => phone.setForeground(false));
  phone.device.notificationAccess.permission = 'granted';
  await act(() => phone.setForeground(true));

  expect(notice).not.toBeOnTheScreen();
});

it('leads to Sign-in with no permission granted', async () => {
  await renderPermissionsStep();

  await pressButton('Get started');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
