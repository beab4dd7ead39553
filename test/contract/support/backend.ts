import type { Session } from '@nearhand/domain/contract/auth';
import type { Aed } from '@nearhand/domain/contract/incident-views';
import type { Profile } from '@nearhand/domain/contract/profile';
import type { FakeClock } from '@test/fakes/clock';
import type { Fetch } from '@test/fakes/server/json-client';
import type { SentPush, SentText } from '@test/fakes/server/state';

/** What the contract suite needs of an implementation of the API, beyond its routes. */
export interface Backend {
  url: string;
  fetch: Fetch;
  /** The session of a new user. */
  createSession(): Promise<Session>;
  getSignInCode(email: string): string | undefined;
  listTexts(): SentText[];
  listPushes(): SentPush[];
  addAed(aed: Omit<Aed, 'distanceM'>): Promise<void>;
  suspendUser(email: string): Promise<void>;
  setSmsGatewayFailing(isFailing: boolean): void;
  /** Removes what one test has stored. */
  reset(): Promise<void>;
  close(): Promise<void>;
}

export type StartBackend = (clock: FakeClock, gateways: Profile['gateways']) => Promise<Backend>;
