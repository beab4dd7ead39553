import { createResponderScenario } from '@test/fakes/responder-scenario';

import { runWhenReachable } from '../retry-triggers';

it.each([
  ['connecting', 0],
  ['offline', 1],
])('a change from %s to online causes %i retries', async (previousStatus, expectedCount) => {
  const { runtime } = (await createResponderScenario()).phone;
  runtime.connection.state.setState({ status: previousStatus });
  const listener = jest.fn();
  runWhenReachable(runtime, listener);
  listener.mockClear();

  runtime.connection.state.setState({ status: 'online' });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
