import { SECOND_MS } from '@nearhand/domain/duration';

const RECONNECT_BASE_DELAY_MS = SECOND_MS;
const RECONNECT_MAX_DELAY_MS = 10 * SECOND_MS;

/** Exponential backoff with jitter, so that phones do not all return at once after a restart. */
export function computeReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(RECONNECT_BASE_DELAY_MS * 2 ** failureCount, RECONNECT_MAX_DELAY_MS);
  return maxDelayMs * (0.25 + 0.75 * Math.random());
}
