import { randomUUID } from 'node:crypto';

import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { BERLIN } from '@test/fixtures/positions';

import { createFakeClock } from './clock';
import { createFakePhone, type FakePhoneOptions } from './phone/fake-phone';
import { createFakeServer } from './server/fake-server';

/** A clock, an in-memory server, and any number of phones that run the real app logic. */
export function createEnvironment({ gateways = { push: true, sms: true } } = {}) {
  const clock = createFakeClock();
  const server = createFakeServer({ clock, gateways });

  /** A fresh install in Berlin with every permission granted, open and signed out. */
  async function createPhone(options: FakePhoneOptions = {}) {
    const phone = createFakePhone({ clock, server }, { position: BERLIN, ...options });
    await phone.launch();
    return phone;
  }

  /** The same, signed in. `device.requests` starts empty. */
  async function createSignedInPhone({
    profile,
    ...options
  }: FakePhoneOptions & { profile?: ProfilePatch } = {}) {
    const phone = await createPhone(options);
    const { api, preferences, session } = phone.runtime;
    const email = `${randomUUID()}@example.org`;
    preferences.updatePreferences({ hasFinishedOnboarding: true });
    await api.account.requestCode({ email });
    await session.signIn({ email, code: server.mails.findLast(({ to }) => to === email).code });
    await session.updateProfile({ firstName: 'Alex', ...profile });
    await clock.advance(0);
    phone.device.requests.length = 0;
    return phone;
  }

  return { clock, server, createPhone, createSignedInPhone };
}
