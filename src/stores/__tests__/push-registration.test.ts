import { createEnvironment } from '@test/fakes/environment';
import { applyBehavior } from '@test/fakes/phone/device';

const pushGateway = { register: async () => 'first-device', onReceive: () => () => {} };

it('registers the device after sign-in', async () => {
  const { server, createSignedInPhone } = createEnvironment();

  await createSignedInPhone({ services: { pushGateway } });

  expect(server.getUsers()).toMatchObject([{ pushEndpoint: 'first-device' }]);
});

it('takes the endpoint back from a second device when the profile arrives after the snapshot', async () => {
  const { clock, server, createSignedInPhone } = createEnvironment();
  const phone = await createSignedInPhone({ services: { pushGateway } });
  const { email } = phone.runtime.session.getProfile();
  const { network } = phone.runtime.services;
  const { fetch } = network;
  network.fetch = async (url, init) => {
    if (url.endsWith('/me')) await applyBehavior(100, clock);
    return fetch(url, init);
  };
  await phone.setForeground(false);
  server.createUser({ email, pushEndpoint: 'second-device' });

  await phone.setForeground(true);
  await clock.advance(1000);

  expect(server.getUsers()).toMatchObject([{ pushEndpoint: 'first-device' }]);
});
