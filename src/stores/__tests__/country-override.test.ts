import { SECOND_MS } from '@nearhand/domain/duration';
import { createEnvironment } from '@test/fakes/environment';

async function chooseJapanOffline() {
  const environment = createEnvironment();
  const phone = await environment.createSignedInPhone({ position: null });
  await phone.setOnline(false);
  phone.runtime.countryOverride.setOverride('JP');
  return { ...environment, phone };
}

it('picks the number offline, also after a restart', async () => {
  const { clock, phone } = await chooseJapanOffline();
  await phone.launch();

  phone.runtime.alert.raiseAlert({ isTest: false });
  await clock.advance(0);

  expect(phone.device.dialedNumbers).toEqual(['119']);
});

it('reaches the server when the connection returns', async () => {
  const { server, phone } = await chooseJapanOffline();

  await phone.setOnline(true);

  expect(server.getUsers()).toMatchObject([{ countryOverride: 'JP' }]);
});

it('is erased at sign-out', async () => {
  const { phone } = await chooseJapanOffline();

  await phone.runtime.session.signOut();

  expect(phone.runtime.country.state.getState().resolved.source).toBe('region');
});

it('keeps the later of two choices when the first request is slow', async () => {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone();
  phone.device.behaviors.request = SECOND_MS;
  phone.runtime.countryOverride.setOverride('JP');
  await clock.advance(0);
  phone.device.behaviors.request = 'succeed';

  phone.runtime.countryOverride.setOverride('AT');
  await clock.advance(SECOND_MS);

  expect(server.getUsers()).toMatchObject([{ countryOverride: 'AT' }]);
});
