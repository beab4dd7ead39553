import type { IncidentStatus, ResponseStatus } from '@nearhand/domain/contract/statuses';
import { OFFER_TTL_MS } from '@nearhand/domain/limits';

import { ApiError } from '../http/api-error';
import type { Incident } from './tables';

/** Derives expiry from the time, so that it does not depend on the expiry task. */
export function getIncidentStatus(
  { status, expiresAt }: Pick<Incident, 'status' | 'expiresAt'>,
  now: number,
): IncidentStatus {
  return status === 'active' && expiresAt.getTime() <= now ? 'expired' : status;
}

export function isIncidentActive(incident: Incident, now: number): boolean {
  return getIncidentStatus(incident, now) === 'active';
}

export function assertIncidentActive(incident: Incident, now: number): void {
  if (!isIncidentActive(incident, now)) throw new ApiError('incident_ended');
}

const getOfferDeadline = ({ createdAt }: Incident): number => createdAt.getTime() + OFFER_TTL_MS;

/** When the offers close or closed: at their deadline, or earlier if the incident ended. */
export function getOfferEndTime(incident: Incident): number {
  return Math.min(getOfferDeadline(incident), incident.endedAt?.getTime() ?? Infinity);
}

export function isOfferOpen(incident: Incident, now: number): boolean {
  return isIncidentActive(incident, now) && now < getOfferDeadline(incident);
}

export function getUnansweredStatus(incident: Incident, now: number): ResponseStatus {
  if (isOfferOpen(incident, now)) return 'offered';
  return getOfferEndTime(incident) < getOfferDeadline(incident) ? 'withdrawn' : 'timedOut';
}

export const ACCEPTANCE_STATUSES = ['accepted', 'arrived'] as const;

export function isAcceptance(response: { status: ResponseStatus } | undefined): boolean {
  return ACCEPTANCE_STATUSES.some((status) => status === response?.status);
}

/** When the hold ended on the reporter's phone. */
export function getRaisedAt({ createdAt, delayMs }: Incident): Date {
  return new Date(createdAt.getTime() - delayMs);
}
