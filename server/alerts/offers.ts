import type { AlertData } from '@nearhand/domain/contract/alerts';
import { roundCoordinates } from '@nearhand/domain/geo';
import { OFFER_TTL_MS } from '@nearhand/domain/limits';
import { and, arrayOverlaps, eq, gt, inArray, or, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { getRaisedAt } from '../incidents/status';
import { type Incident, incidents, responseRequests } from '../incidents/tables';
import { getAudienceTopics, type Topic } from './topics';

interface OpenOffer {
  alert: AlertData;
  topics: Topic[];
  /** The reporter, and those who have answered. */
  excludedUserIds: Set<string>;
}

export function buildAlertData(incident: Incident): AlertData {
  return {
    incidentId: incident.id,
    ...roundCoordinates(incident),
    isTest: incident.isTest,
    createdAt: incident.createdAt.toISOString(),
    raisedAt: getRaisedAt(incident).toISOString(),
  };
}

/** The incidents that are on offer in any of `countries` or `groupIds`, oldest first. */
export async function listOpenOffers(
  database: Database,
  { countries, groupIds }: { countries: string[]; groupIds: string[] },
  now: number,
): Promise<OpenOffer[]> {
  const responderIds = database
    .select({ id: responseRequests.responderId })
    .from(responseRequests)
    .where(eq(responseRequests.incidentId, incidents.id));
  const rows = await database
    .select({ incident: incidents, answeredUserIds: sql<string[]>`array${responderIds}` })
    .from(incidents)
    .where(
      and(
        eq(incidents.status, 'active'),
        gt(incidents.expiresAt, new Date(now)),
        gt(incidents.createdAt, new Date(now - OFFER_TTL_MS)),
        or(
          inArray(incidents.groupId, groupIds),
          countries.length > 0 ? arrayOverlaps(incidents.audienceCountries, countries) : undefined,
        ),
      ),
    )
    .orderBy(incidents.createdAt);
  return rows.map(({ incident, answeredUserIds }) => ({
    alert: buildAlertData(incident),
    topics: getAudienceTopics(incident),
    excludedUserIds: new Set([incident.reporterId, ...answeredUserIds]),
  }));
}
