import type { PushPayload } from '@nearhand/domain/contract/alerts';
import type { Coordinates } from '@nearhand/domain/geo';

/** A role is also the `name` of that phone's frame on the rehearsal page, and its push endpoint. */
export const ROLES = ['caller', 'volunteer'] as const;
export type Role = (typeof ROLES)[number];

export function isRole(name: string): name is Role {
  return ROLES.some((role) => role === name);
}

/** The number is from the range that the German regulator reserves for fiction. */
export const TEST_ACCOUNTS = {
  caller: { email: 'caller@example.org', firstName: 'Caller', testNumber: '+493023125042' },
  volunteer: { email: 'volunteer@example.org', firstName: 'Volunteer', testNumber: null },
} satisfies Record<Role, object>;

export const PUSH_MODES = ['deliver', 'delay', 'drop'] as const;
export type PushMode = (typeof PUSH_MODES)[number];
export const PUSH_DELAY_SECONDS = 10;

/** What the dialer and composer stand-ins would have opened. */
export type PhoneActivity =
  { kind: 'call'; to: string } | { kind: 'composer'; to: string; body: string };

/** What the server handed to the mail sink and the gateway stand-ins. */
export type ServerActivity =
  | { kind: 'mail'; to: string; subject: string; code: string | null }
  | { kind: 'text'; to: string; body: string }
  | { kind: 'push'; to: string; payload: PushPayload; mode: PushMode };

/** From the dev hub to the rehearsal page, over a WebSocket. */
export type HubMessage = ServerActivity | { kind: 'pushMode'; mode: PushMode };

/** From a phone to the window that hosts it, by `postMessage`. */
export type PhoneMessage =
  | PhoneActivity
  | { kind: 'session'; isSignedIn: boolean }
  | { kind: 'started' }
  | { kind: 'testLoginSucceeded' }
  | { kind: 'testLoginFailed' };

export interface PhoneConditions {
  /** Null means that the phone gets no fix. */
  position: Coordinates | null;
  isOnline: boolean;
}

/** From the rehearsal page to a phone, by `postMessage`. */
export type PhoneCommand =
  | { kind: 'setConditions'; conditions: PhoneConditions }
  | { kind: 'signIn'; code: string }
  | { kind: 'joinGroup'; joinCode: string };
