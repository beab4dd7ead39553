import { SECOND_MS } from '@nearhand/domain/duration';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type HubMessage,
  type PhoneActivity,
  type PhoneCommand,
  type PhoneConditions,
  type PhoneMessage,
  type PushMode,
  type Role,
  ROLES,
  type ServerActivity,
} from '../protocol';
import { INITIAL_CONDITIONS } from './position-options';

const RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_LOG_ENTRIES = 200;

type LoginStatus = 'loading' | 'signedOut' | 'signingIn' | 'failed' | 'signedIn';

interface PhoneState {
  conditions: PhoneConditions;
  loginStatus: LoginStatus;
}

export type Activity = ServerActivity | (PhoneActivity & { from: Role });

export interface LogEntry {
  id: string;
  time: Date;
  activity: Activity;
}

interface RehearsalState extends Record<Role, PhoneState> {
  /** Newest first. */
  entries: LogEntry[];
  isHubReachable: boolean;
  pushMode: PushMode;
}

export interface Rehearsal {
  appUrl: string;
  state: StoreApi<RehearsalState>;
  signIn(role: Role): Promise<void>;
  updateConditions(role: Role, patch: Partial<PhoneConditions>): void;
  setPushMode(mode: PushMode): Promise<void>;
  clearLog(): void;
}

async function callHub<Result>(method: string, path: string): Promise<Result> {
  const response = await fetch(path, { method });
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}`);
  return response.json();
}

function getFrameWindow(role: Role): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`iframe[name=${role}]`)?.contentWindow;
}

export function createRehearsal(appUrl: string): Rehearsal {
  const state = createStore<RehearsalState>(() => ({
    caller: { conditions: INITIAL_CONDITIONS.caller, loginStatus: 'loading' },
    volunteer: { conditions: INITIAL_CONDITIONS.volunteer, loginStatus: 'loading' },
    entries: [],
    isHubReachable: true,
    pushMode: 'deliver',
  }));

  function updatePhone(role: Role, patch: Partial<PhoneState>): void {
    state.setState((current) => ({ [role]: { ...current[role], ...patch } }));
  }

  function sendCommand(role: Role, command: PhoneCommand): void {
    getFrameWindow(role)?.postMessage(command, appUrl);
  }

  function updateConditions(role: Role, patch: Partial<PhoneConditions>): void {
    const conditions = { ...state.getState()[role].conditions, ...patch };
    updatePhone(role, { conditions });
    sendCommand(role, { kind: 'setConditions', conditions });
  }

  function logActivity(activity: Activity): void {
    const entry = { id: crypto.randomUUID(), time: new Date(), activity };
    state.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MAX_LOG_ENTRIES) }));
  }

  /** Runs after each test login, because the phones can sign in in either order. */
  async function addVolunteerToCallerGroup(): Promise<void> {
    const { joinCode } = await callHub<{ joinCode: string | null }>('GET', '/caller-group');
    if (joinCode !== null) sendCommand('volunteer', { kind: 'joinGroup', joinCode });
  }

  function handlePhoneMessage(role: Role, message: PhoneMessage): void {
    switch (message.kind) {
      case 'started':
        return sendCommand(role, {
          kind: 'setConditions',
          conditions: state.getState()[role].conditions,
        });
      case 'session':
        return updatePhone(role, { loginStatus: message.isSignedIn ? 'signedIn' : 'signedOut' });
      case 'testLoginSucceeded':
        return void addVolunteerToCallerGroup();
      case 'testLoginFailed':
        return updatePhone(role, { loginStatus: 'failed' });
      case 'call':
      case 'composer':
        return logActivity({ ...message, from: role });
    }
  }

  function connectToHub(): void {
    const socket = new WebSocket(`ws://${location.host}/messages`);
    socket.onopen = () => state.setState({ isHubReachable: true });
    socket.onmessage = (event) => {
      const message: HubMessage = JSON.parse(event.data);
      if (message.kind === 'pushMode') state.setState({ pushMode: message.mode });
      else logActivity(message);
    };
    socket.onclose = () => {
      state.setState({ isHubReachable: false });
      setTimeout(connectToHub, RECONNECT_DELAY_MS);
    };
  }

  connectToHub();
  window.addEventListener('message', (event: MessageEvent<PhoneMessage>) => {
    const role = ROLES.find((candidate) => getFrameWindow(candidate) === event.source);
    if (role !== undefined) handlePhoneMessage(role, event.data);
  });

  return {
    appUrl,
    state,
    updateConditions,
    async signIn(role) {
      updatePhone(role, { loginStatus: 'signingIn' });
      try {
        const { code } = await callHub<{ code: string }>('POST', `/sign-in-codes/${role}`);
        sendCommand(role, { kind: 'signIn', code });
      } catch {
        updatePhone(role, { loginStatus: 'failed' });
      }
    },
    setPushMode: (mode) => callHub('PUT', `/push-mode/${mode}`),
    clearLog: () => state.setState({ entries: [] }),
  };
}
