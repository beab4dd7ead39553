import { createEnvironment } from '@test/fakes/environment';
import { renderApp } from '@test/screens/render-app';
import { screen } from '@testing-library/react-native';

it('opens on the Home tab when signed in', async () => {
  await renderApp(await createEnvironment().createSignedInPhone());

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it("follows the phone's language", async () => {
  await renderApp(await createEnvironment().createSignedInPhone({ languageTags: ['de-AT'] }));

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});
