import type { PushPayload, ServerEvent } from '@nearhand/domain/contract/alerts';
import type { Aed } from '@nearhand/domain/contract/incident-views';
import type { Profile } from '@nearhand/domain/contract/profile';
import type {
  IncidentStatus,
  ResponseStatus,
  SmsRoute,
  SmsStatus,
} from '@nearhand/domain/contract/statuses';
import type { Coordinates } from '@nearhand/domain/geo';
import type { Language } from '@nearhand/domain/languages';

export interface ServerClock {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(delayMs: number, callback: () => void): () => void;
}

export interface StoredUser extends Omit<Profile, 'gateways' | 'isSuspended'> {
  /** The token of the session that registered `pushEndpoint`. */
  pushSessionToken: string | null;
  group: { id: string; joinCode: string; members: StoredUser[] };
}

export interface StoredIncident extends Coordinates {
  id: string;
  reporter: StoredUser;
  isTest: boolean;
  accuracyM: number | null;
  fixAgeMs: number;
  delayMs: number;
  country: string | null;
  audienceCountries: string[];
  askedCount: number;
  dialedNumber: string;
  smsRoute: SmsRoute;
  smsStatus: SmsStatus;
  note: string | null;
  status: IncidentStatus;
  createdAt: number;
  endedAt: number | null;
}

export interface StoredResponse {
  incident: StoredIncident;
  responder: StoredUser;
  status: ResponseStatus;
  /** Kept only while the acceptance is active. */
  position: Coordinates | null;
  distanceM: number | null;
  answeredAt: number;
  acceptedAt: number | null;
  arrivedAt: number | null;
  hasReportedFalseAlarm: boolean;
}

export interface OpenStream {
  user: StoredUser;
  token: string;
  send(event: ServerEvent): void;
  close(): void;
}

interface SentMail {
  to: string;
  code: string;
  language: Language;
}

export interface SentText {
  to: string;
  text: string;
}

export interface SentPush {
  endpoint: string;
  payload: PushPayload;
}

export function createState(clock: ServerClock, gateways: Profile['gateways']) {
  return {
    clock,
    gateways,
    users: [] as StoredUser[],
    suspendedEmails: new Set<string>(),
    codesByEmail: new Map<string, { code: string; sentAt: number; wrongAttemptCount: number }>(),
    sessionsByToken: new Map<string, { user: StoredUser; lastUsedAt: number }>(),
    incidents: [] as StoredIncident[],
    /** In order of acceptance, which `assignTasks` requires. */
    responses: [] as StoredResponse[],
    /** Ends that arrived before their upload, as `userId/incidentId`. */
    tombstones: new Set<string>(),
    aeds: [] as Omit<Aed, 'distanceM'>[],
    rateWindows: new Map<string, { endsAt: number; count: number }>(),
    streams: new Set<OpenStream>(),
    mails: [] as SentMail[],
    texts: [] as SentText[],
    pushes: [] as SentPush[],
    pushListeners: new Set<(push: SentPush) => void>(),
    ipCountry: null as string | null,
    isSmsGatewayFailing: false,
    isMailFailing: false,
  };
}

export type State = ReturnType<typeof createState>;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
