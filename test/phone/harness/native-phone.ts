import './mock-libraries';

import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { createFakeClock } from '@test/fakes/clock';
import { createAppProcess } from '@test/fakes/phone/app-process';
import type { FakePhoneOptions } from '@test/fakes/phone/fake-phone';
import { createFakeServices } from '@test/fakes/phone/fake-services';
import { createFakeServer } from '@test/fakes/server/fake-server';
import { BERLIN } from '@test/fixtures/positions';
import { AppState } from 'react-native';

import { composer } from '@/services/device/composer';
import { createDeviceServices } from '@/services/device/device-services';
import { dialer } from '@/services/device/dialer';
import type { Services } from '@/services/services';
import { createRuntime, type Runtime } from '@/stores/runtime';

import { changeAppState } from './fake-react-native';
import { createLibraryState, createSystemState, system } from './system';

const EMAIL = 'alex@example.org';

export interface NativePhoneOptions extends Omit<FakePhoneOptions, 'services'> {
  mapboxToken?: string | null;
  hasSmsGateway?: boolean;
}

// The real logger reports each injected failure.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

/** A fresh install in Berlin: the real runtime on the real adapters, on fake device libraries. */
export async function createNativePhone({
  mapboxToken = null,
  hasSmsGateway = true,
  behaviors,
  ...deviceState
}: NativePhoneOptions = {}) {
  const clock = createFakeClock();
  const server = createFakeServer({ clock, gateways: { push: true, sms: hasSmsGateway } });
  const { device } = Object.assign(system, createSystemState());
  Object.assign(device, { position: BERLIN }, deviceState);
  Object.assign(device.behaviors, behaviors);

  const phone = {
    clock,
    server,
    device,
    services: undefined as Services,
    runtime: undefined as Runtime,
    kill: () => system.appProcess?.kill(),
    /** Kills the app if it is running, and starts it. */
    async launch({ isHeadless = false } = {}) {
      phone.kill();
      const appProcess = createAppProcess(device, clock, !isHeadless);
      const { fetch } = createFakeServices(device, appProcess, server).network;
      Object.assign(system, createLibraryState(), { appProcess, fetch });
      AppState.currentState = isHeadless ? 'background' : 'active';
      phone.services = {
        ...createDeviceServices({ apiUrl: server.url, mapboxToken }),
        clock: appProcess.clock,
        dialer,
        composer,
        pushGateway: null,
        donationStore: null,
      };
      phone.runtime = createRuntime(phone.services);
      await clock.advance(0);
    },
    async setForeground(isForeground: boolean) {
      changeAppState(isForeground);
      await clock.advance(0);
    },
  };
  await phone.launch();
  return phone;
}

export async function createSignedInNativePhone({
  profile,
  ...options
}: NativePhoneOptions & { profile?: ProfilePatch } = {}) {
  const phone = await createNativePhone(options);
  const { api, preferences, session } = phone.runtime;
  preferences.updatePreferences({ hasFinishedOnboarding: true });
  await api.account.requestCode({ email: EMAIL });
  await session.signIn({ email: EMAIL, code: phone.server.mails[0].code });
  await session.updateProfile({ firstName: 'Alex', ...profile });
  await phone.clock.advance(0);
  return phone;
}
