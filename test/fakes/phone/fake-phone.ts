import type { FakeClock } from '@test/fakes/clock';
import type { FakeServer } from '@test/fakes/server/fake-server';

import type { NotificationTarget } from '@/services/notifier';
import type { Services } from '@/services/services';
import { createRuntime, type Runtime } from '@/stores/runtime';

import { type AppProcess, createAppProcess } from './app-process';
import { createDevice, type Device } from './device';
import { createFakeServices, measureFix } from './fake-services';

export interface FakePhoneOptions extends Partial<Omit<Device, 'behaviors'>> {
  behaviors?: Partial<Device['behaviors']>;
  /** Replaces single fakes, for example with a donation store or a real adapter. */
  services?: Partial<Services>;
}

/** The real runtime on a fake phone. Every action resolves once the app has reacted to it. */
export function createFakePhone(
  { clock, server }: { clock: FakeClock; server: FakeServer },
  { services, behaviors, ...deviceState }: FakePhoneOptions = {},
) {
  const device = { ...createDevice(), ...deviceState };
  Object.assign(device.behaviors, behaviors);
  let appProcess: AppProcess;

  const phone = {
    device,
    runtime: undefined as unknown as Runtime,
    /** Kills the app if it is running, and starts it. */
    async launch({ isHeadless = false, launchTarget = null as NotificationTarget | null } = {}) {
      phone.kill();
      appProcess = createAppProcess(device, clock, !isHeadless);
      appProcess.launchTarget = launchTarget;
      phone.runtime = createRuntime({
        ...createFakeServices(device, appProcess, server),
        ...services,
      });
      await clock.advance(0);
    },
    kill: () => appProcess?.kill(),
    async setForeground(isForeground: boolean) {
      appProcess.setForeground(isForeground);
      await clock.advance(0);
    },
    async setOnline(isOnline: boolean) {
      device.behaviors.request = isOnline ? 'succeed' : 'fail';
      device.behaviors.response = 'succeed';
      // Going offline uses the same cue: the app drops its stream and fails to reopen it.
      void appProcess.events.reconnect.emit();
      await clock.advance(0);
    },
    async moveTo(position: Device['position']) {
      device.position = position;
      void appProcess.events.fix.emit(measureFix(device, appProcess));
      await clock.advance(0);
    },
    async receivePush(payload: unknown) {
      void appProcess.events.push.emit(payload);
      await clock.advance(0);
    },
    async tapNotification(target: NotificationTarget) {
      void appProcess.events.tap.emit(target);
      await phone.setForeground(true);
    },
  };
  return phone;
}
