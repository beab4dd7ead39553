import { createEnvironment } from '@test/fakes/environment';

// Never edit an entry of the sample: it stands for data on users' phones. Add a migration instead.
import sample from './stored-state-v1.json';

/** Reads the state that each storage key has been loaded into. */
const STATE_READERS = {
  alert: ({ alert }) => alert.state.getState(),
  'alert-ends': ({ alert }) => alert.endQueueState.getState(),
  'country-override': ({ countryOverride }) => countryOverride.state.getState(),
  donations: ({ donations }) => donations.state.getState(),
  mode: ({ mode }) => mode.state.getState(),
  offers: ({ responder }) => responder.state.getState(),
  position: ({ position }) => position.state.getState(),
  preferences: ({ preferences }) => preferences.state.getState(),
  'quiet-time': ({ responder }) => responder.quietTime.state.getState(),
  'responder-outbox': ({ responder }) => responder.outboxState.getState(),
  'server-clock': ({ connection, services }) => ({
    offsetMs: connection.getServerTime() - services.clock.now(),
  }),
  session: ({ session }) => session.state.getState(),
};

/** No request is answered, and the fake clock starts at the sample's time, so nothing changes. */
function launchWithStoredItems(storedItems) {
  return createEnvironment().createPhone({
    storedItems,
    behaviors: { request: 'hang', currentFix: 'hang' },
    services: { lifecycle: { isForeground: () => false, onChange: () => () => {} } },
  });
}

it.each(Object.keys(sample))('opens the version 1 sample of "%s" whole', async (key) => {
  const entries = Object.entries(sample).map(([name, item]) => [name, JSON.stringify(item)]);

  const { runtime } = await launchWithStoredItems(new Map(entries));

  expect(STATE_READERS[key](runtime)).toMatchObject(sample[key].state);
});

it('has a sample of every persisted store', async () => {
  const storedItems = new Map();
  const readItem = jest.spyOn(storedItems, 'get');

  await launchWithStoredItems(storedItems);

  expect(new Set(readItem.mock.calls.flat())).toEqual(new Set(Object.keys(sample)));
});
