import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/components/shell/app-root';
import type { Runtime } from '@/stores/runtime';

/** Renders the whole app with its real routes on `phone`, then opens `path`. */
export async function renderApp(phone: { runtime: Runtime }, path?: string) {
  // The navigators' own timers would otherwise fire outside act(). The app uses the fake clock.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<AppRoot runtime={phone.runtime} routes={getMockContext('src/app')} />);
  await act(async () => {});
  if (path !== undefined) await act(async () => router.navigate(path));
}
