import type { Profile } from '@nearhand/domain/contract/profile';
import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { useStore } from 'zustand';

import { findQuietPeriod, type QuietPeriod } from '@/stores/responder/quiet-time';
import { listReadinessProblems, type ReadinessProblem } from '@/stores/responder/readiness';

import { useLatestFix } from './use-latest-fix';
import { useNow } from './use-now';
import { useRuntime } from './use-runtime';

export interface Readiness {
  problems: ReadinessProblem[];
  quietPeriod: QuietPeriod | null;
  isConnecting: boolean;
}

export function useReadiness(profile: Profile): Readiness {
  const { connection, permissions, pushRegistration, responder, services } = useRuntime();
  const quietTime = useStore(responder.quietTime.state);
  const connectionStatus = useStore(connection.state, (state) => state.status);
  const fix = useLatestFix();
  const now = services.clock.now();
  const quietPeriod = findQuietPeriod(quietTime, now);
  // Re-renders by the minute only while quiet time can start or end.
  useNow(quietTime.quietHours.isEnabled || quietPeriod !== null ? MINUTE_MS : HOUR_MS);

  const problems = listReadinessProblems({
    profile,
    permissions: useStore(permissions.state),
    connectionStatus,
    fixAgeMs: fix && now - fix.timestamp,
    deviceEndpoint: useStore(pushRegistration.state, (state) => state.endpoint),
  });
  return { problems, quietPeriod, isConnecting: connectionStatus === 'connecting' };
}
