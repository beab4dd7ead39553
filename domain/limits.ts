import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';

export const FIRST_NAME_MAX_LENGTH = 30;
export const NOTE_MAX_LENGTH = 200;
export const REQUEST_BODY_MAX_BYTES = 16 * 1024;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
/** Counted from the session's last use. */
export const SESSION_TTL_MS = 365 * DAY_MS;

export const JOIN_CODE_LENGTH = 6;
/** Omits 0, 1, I, L and O, which are confused with each other when read or typed. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const GROUP_MAX_MEMBERS = 200;

export const ALERT_RADIUS_KM = { min: 1, max: 10, default: 3 } as const;
export const OFFER_TTL_MS = 10 * MINUTE_MS;
export const INCIDENT_TTL_MS = 60 * MINUTE_MS;
export const INCIDENT_RETENTION_MS = 30 * DAY_MS;
/** An alert that has not reached the server this long after the hold is no longer uploaded. */
export const UPLOAD_MAX_DELAY_MS = 10 * MINUTE_MS;

/** A fix up to this age is current. */
export const CURRENT_FIX_MAX_AGE_MS = 20 * SECOND_MS;
/** A fix older than this does not locate an incident. */
export const USABLE_FIX_MAX_AGE_MS = 10 * MINUTE_MS;
/** A fix with a larger `accuracyM` is flagged to the reporter and the acceptors. */
export const PRECISE_FIX_MAX_ACCURACY_M = 200;

/** Accepting a real alert reveals the exact position, so it requires a position this close. */
export const ACCEPT_MAX_DISTANCE_M = 15_000;
export const AED_MAX_DISTANCE_M = 500;
export const AED_MAX_COUNT = 3;

/** How often a phone refreshes a running incident, and retries a request that failed. */
export const POLL_INTERVAL_MS = 5 * SECOND_MS;
export const STREAMS_PER_USER_MAX = 5;
export const STREAM_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const RATE_LIMITS = {
  codesPerEmail: { count: 5, windowMs: HOUR_MS },
  codesPerIp: { count: 300, windowMs: HOUR_MS },
  wrongJoinCodes: { count: 10, windowMs: HOUR_MS },
  realIncidents: { count: 5, windowMs: HOUR_MS },
  testIncidents: { count: 60, windowMs: HOUR_MS },
  realAccepts: { count: 10, windowMs: HOUR_MS },
  testGatewayTexts: { count: 10, windowMs: DAY_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
