import type { NewIncident } from '@nearhand/domain/contract/incident-requests';
import { countriesNear } from '@nearhand/domain/country';
import { and, eq, inArray, ne, type SQL, sum } from 'drizzle-orm';

import { responderCounts, type User, userProfiles } from '../accounts/tables';
import { type Database, getFirstRow } from '../db/database';
import { getGroupByOwner } from '../groups/groups';
import { testMemberships } from '../groups/tables';
import type { Incident } from '../incidents/tables';

type Audience = Pick<Incident, 'groupId' | 'audienceCountries' | 'askedCount'>;

/** The dialled country decides only where the borders give none, such as at sea. */
function findAudienceCountries(upload: NewIncident): string[] {
  const countries = countriesNear(upload);
  return countries.length === 0 && upload.country !== null ? [upload.country] : countries;
}

export async function resolveAudience(
  database: Database,
  reporter: User,
  upload: NewIncident,
): Promise<Audience> {
  if (upload.isTest) {
    const { id: groupId } = await getGroupByOwner(database, reporter.id);
    const askedCount = await database.$count(testMemberships, eq(testMemberships.groupId, groupId));
    return { groupId, audienceCountries: [], askedCount };
  }

  const audienceCountries = findAudienceCountries(upload);
  const { responderCount } = await database
    .select({ responderCount: sum(responderCounts.count) })
    .from(responderCounts)
    .where(inArray(responderCounts.country, audienceCountries))
    .then(getFirstRow);
  const includesReporter =
    reporter.isResponder && audienceCountries.some((code) => code === reporter.responderCountry);
  const askedCount = Number(responderCount) - (includesReporter ? 1 : 0);
  return { groupId: null, audienceCountries, askedCount };
}

/** A condition on `user_profiles`: the responders who are switched on in one of `countries`. */
export function matchResponders(countries: string[]): SQL | undefined {
  return and(eq(userProfiles.isResponder, true), inArray(userProfiles.responderCountry, countries));
}

/** A condition on `user_profiles`: the users to whom `incident` is offered now. */
export function matchAudience(database: Database, incident: Incident): SQL | undefined {
  const { groupId, audienceCountries, reporterId } = incident;
  if (groupId === null) {
    return and(matchResponders(audienceCountries), ne(userProfiles.id, reporterId));
  }
  const memberIds = database
    .select({ userId: testMemberships.userId })
    .from(testMemberships)
    .where(eq(testMemberships.groupId, groupId));
  return inArray(userProfiles.id, memberIds);
}

export async function isUserInAudience(
  database: Database,
  incident: Incident,
  userId: string,
): Promise<boolean> {
  const condition = and(eq(userProfiles.id, userId), matchAudience(database, incident));
  return (await database.$count(userProfiles, condition)) > 0;
}
