import { createStore } from 'zustand/vanilla';

import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';
import { createRuntime, type Runtime } from '@/stores/runtime';

import type { PhoneConditions, Role } from '../protocol';
import { INITIAL_CONDITIONS } from '../rehearsal/position-options';
import type { HostWindow } from './host-window';
import type { Overlay } from './overlay';
import { createRehearsalNotifier, createRehearsalStorage } from './rehearsal-device';
import { createRehearsalLocation } from './rehearsal-location';
import { createSwitchedNetwork, createSwitchedPushReceiver } from './rehearsal-network';
import { signInTestAccount } from './test-login';

/** Creates the runtime of a phone on the rehearsal page, which controls its surroundings. */
export function createRehearsalRuntime(
  services: Services,
  { hostWindow, role, overlay }: { hostWindow: HostWindow; role: Role; overlay: Overlay },
): Runtime {
  const { clock, logger, network, pushGateway, storage } = services;
  const conditions = createStore<PhoneConditions>(() => INITIAL_CONDITIONS[role]);
  const runtime = createRuntime({
    ...services,
    ...createRehearsalStorage(storage, role),
    location: createRehearsalLocation(conditions, clock),
    network: createSwitchedNetwork(network, conditions),
    notifier: createRehearsalNotifier(overlay),
    pushGateway: pushGateway && createSwitchedPushReceiver(pushGateway, conditions),
  });

  const isSignedIn = (): boolean => runtime.session.getProfile() !== null;
  const reportSession = (): void =>
    hostWindow.postMessage({ kind: 'session', isSignedIn: isSignedIn() });

  async function runTestLogin(code: string): Promise<void> {
    try {
      await signInTestAccount(runtime, role, code);
      hostWindow.postMessage({ kind: 'testLoginSucceeded' });
    } catch (error) {
      logger.warn('test_login_failed', error);
      hostWindow.postMessage({ kind: 'testLoginFailed' });
    }
  }

  async function joinGroup(joinCode: string): Promise<void> {
    if (!isSignedIn()) return;
    await runSafely(logger, 'test_group_join_failed', () => runtime.api.groups.joinGroup(joinCode));
  }

  hostWindow.onCommand((command) => {
    if (command.kind === 'setConditions') conditions.setState(command.conditions);
    if (command.kind === 'signIn') void runTestLogin(command.code);
    if (command.kind === 'joinGroup') void joinGroup(command.joinCode);
  });
  // The app trusts a recent fix, because a real phone does not jump kilometres at once.
  conditions.subscribe(() => void runtime.position.refreshFix());
  runtime.session.state.subscribe(reportSession);
  reportSession();
  hostWindow.postMessage({ kind: 'started' });
  return runtime;
}
