import { createEnvironment } from '@test/fakes/environment';

async function createUsedPhone() {
  const environment = createEnvironment();
  const phone = await environment.createSignedInPhone({ profile: { firstName: 'Zebedee' } });
  phone.runtime.preferences.updatePreferences({ homeNote: 'Blue door', theme: 'dark' });
  await phone.runtime.position.refreshFix();
  return { ...environment, phone };
}

describe.each([
  ['signing out', ({ phone }) => phone.runtime.session.signOut()],
  ['deleting the account', ({ phone }) => phone.runtime.session.deleteAccount()],
  [
    'signing out offline',
    ({ phone }) => phone.setOnline(false).then(phone.runtime.session.signOut),
  ],
  ['a 401', ({ phone, server }) => server.revokeSession(phone.device.token)],
])('%s', (_path, endSession) => {
  it("erases the token and the user's data from the phone", async () => {
    const setup = await createUsedPhone();

    await endSession(setup);
    await setup.clock.advance(1000);

    const { token, storedItems } = setup.phone.device;
    expect(token).toBeNull();
    expect([...storedItems.values()].join()).not.toMatch(/Zebedee|Blue door|example\.org|52\.52/);
  });

  it('closes the stream', async () => {
    const setup = await createUsedPhone();

    await endSession(setup);
    await setup.clock.advance(60_000);

    expect(setup.server.countOpenStreams()).toBe(0);
  });
});

it('stays signed in when the account could not be deleted', async () => {
  const { phone } = await createUsedPhone();
  await phone.setOnline(false);

  await expect(phone.runtime.session.deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(phone.runtime.session.getProfile()).not.toBeNull();
});

it('stays signed in while the keychain is locked', async () => {
  const { phone, clock } = await createUsedPhone();
  phone.device.behaviors.keychain = 'fail';

  await phone.launch();
  await clock.advance(60_000);

  expect(phone.runtime.session.getProfile()?.firstName).toBe('Zebedee');
});

it('is signed in at start without waiting for the server', async () => {
  const { phone } = await createUsedPhone();
  phone.device.behaviors.request = 'hang';

  await phone.launch();

  expect(phone.runtime.session.getProfile()?.firstName).toBe('Zebedee');
});

describe('stored data', () => {
  it.each([
    ['broken JSON', '{"state":'],
    ['another shape', '{"state":{"profile":7,"alert":7,"fix":7,"mode":7},"version":1}'],
    ['null', 'null'],
  ])('that is %s still leaves the call and the session', async (_description, storedValue) => {
    const { phone, clock } = await createUsedPhone();
    for (const key of [...phone.device.storedItems.keys(), 'alert', 'alert-ends', 'mode']) {
      phone.device.storedItems.set(key, storedValue);
    }

    await phone.launch();
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(0);

    expect(phone.device.dialedNumbers).toEqual(['112']);
    expect(phone.runtime.session.getProfile()?.firstName).toBe('Zebedee');
  });

  it('that was locked during a headless start is read in the foreground', async () => {
    const { phone } = await createUsedPhone();
    phone.device.isStorageFailing = true;
    await phone.launch({ isHeadless: true });
    phone.device.isStorageFailing = false;

    await phone.setForeground(true);

    expect(phone.runtime.preferences.state.getState().homeNote).toBe('Blue door');
  });
});
