import type { Profile } from '@nearhand/domain/contract/profile';
import { HOUR_MS } from '@nearhand/domain/duration';

import type { ConnectionStatus } from '@/stores/connection';
import {
  findBackgroundLocationProblem,
  findDoNotDisturbProblem,
  findLocationProblem,
  findNotificationProblem,
  type PermissionProblem,
} from '@/stores/permission-problems';
import type { PermissionsState } from '@/stores/permissions';

const STALE_FIX_AGE_MS = HOUR_MS;

export type ReadinessProblem =
  PermissionProblem | { name: 'noPosition' | 'stalePosition' | 'noCountry' | 'offline' | 'noPush' };

interface ReadinessInput {
  profile: Pick<Profile, 'gateways' | 'pushEndpoint' | 'responderCountry'>;
  permissions: PermissionsState;
  connectionStatus: ConnectionStatus;
  /** Null if the phone holds no fix. */
  fixAgeMs: number | null;
  /** Null unless this device has registered with a push gateway. */
  deviceEndpoint: string | null;
}

function findPositionProblem({ fixAgeMs, profile }: ReadinessInput): ReadinessProblem | null {
  if (fixAgeMs === null) return { name: 'noPosition' };
  if (profile.responderCountry === null) return { name: 'noCountry' };
  return fixAgeMs > STALE_FIX_AGE_MS ? { name: 'stalePosition' } : null;
}

/** What can keep a request from reaching the responder, the most severe first. */
export function listReadinessProblems(input: ReadinessInput): ReadinessProblem[] {
  const { profile, permissions, connectionStatus, deviceEndpoint } = input;
  const receivesPushes =
    profile.gateways.push && deviceEndpoint !== null && deviceEndpoint === profile.pushEndpoint;
  const locationProblem = findLocationProblem(permissions);
  const problems: (ReadinessProblem | null)[] = [
    locationProblem ?? findPositionProblem(input),
    connectionStatus === 'offline' ? { name: 'offline' } : null,
    // The device registers only once it is online.
    connectionStatus === 'online' && !receivesPushes ? { name: 'noPush' } : null,
    findNotificationProblem(permissions) ?? findDoNotDisturbProblem(permissions),
    // Only a push starts the app in the background.
    receivesPushes && !locationProblem ? findBackgroundLocationProblem(permissions) : null,
  ];
  return problems.filter((problem) => problem !== null);
}
