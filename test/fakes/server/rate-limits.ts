import { SECOND_MS } from '@nearhand/domain/duration';
import { RATE_LIMITS, type RateLimitName } from '@nearhand/domain/limits';

import { ApiError } from './routing';
import type { State } from './state';

/** A fixed window for `key` that starts with its first use. */
export function getRateLimit(state: State, name: RateLimitName, key: string) {
  const now = state.clock.now();
  const windowKey = `${name}/${key}`;
  const stored = state.rateWindows.get(windowKey);
  const window =
    stored && stored.endsAt > now ? stored : { endsAt: now + RATE_LIMITS[name].windowMs, count: 0 };

  const isExhausted = (): boolean => window.count >= RATE_LIMITS[name].count;

  function assertAvailable(): void {
    if (!isExhausted()) return;
    const retryAfterSeconds = Math.ceil((window.endsAt - now) / SECOND_MS);
    throw new ApiError('rate_limited', { 'retry-after': String(retryAfterSeconds) });
  }

  function consume(): void {
    assertAvailable();
    window.count += 1;
    state.rateWindows.set(windowKey, window);
  }

  return { isExhausted, assertAvailable, consume };
}
