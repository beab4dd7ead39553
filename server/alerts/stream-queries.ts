import type { AlertData } from '@nearhand/domain/contract/alerts';
import { STREAMS_PER_USER_MAX } from '@nearhand/domain/limits';
import { eq, type SQL, sql } from 'drizzle-orm';

import { sessions, userProfiles } from '../accounts/tables';
import type { Database } from '../db/database';
import { testMemberships } from '../groups/tables';
import { listOpenOffers } from './offers';
import type { Stream } from './stream';
import { requestStreamSync } from './stream-messages';
import { openStreams } from './tables';
import { toCountryTopic, toGroupTopic, type Topic, toUserTopic } from './topics';

// Each function costs a fixed number of queries for any number of streams.

export interface StreamState {
  topics: Topic[];
  /** The user's open offers. */
  alerts: AlertData[];
}

const toUuidArray = (ids: string[]): SQL => sql`${sql.param(ids)}::uuid[]`;

/** Records new streams, and evicts their users' oldest streams beyond the limit on any server. */
export async function registerStreams(database: Database, streams: Stream[]): Promise<void> {
  if (streams.length === 0) return;
  const ids = toUuidArray(streams.map(({ id }) => id));
  const sessionIds = toUuidArray(streams.map(({ sessionId }) => sessionId));
  const userIds = toUuidArray(streams.map(({ userId }) => userId));

  // The join skips a session that has ended, or is ending, since its request was authenticated.
  await database.execute(sql`
    insert into open_streams (id, session_id)
    select stream.id, stream.session_id
    from unnest(${ids}, ${sessionIds}) with ordinality as stream (id, session_id, index)
    join sessions on sessions.id = stream.session_id
    order by stream.index
    for key share of sessions skip locked
    on conflict do nothing`);

  const { rows: evicted } = await database.execute<{ userId: string }>(sql`
    with ranked as (
      select open_streams.id, user_id,
        row_number() over (partition by user_id order by sequence_number desc) as rank
      from open_streams join sessions on sessions.id = session_id
      where user_id = any(${userIds})
    )
    delete from open_streams using ranked
    where open_streams.id = ranked.id and rank > ${STREAMS_PER_USER_MAX}
    returning user_id as "userId"`);
  await requestStreamSync(
    database,
    evicted.map(({ userId }) => userId),
  );
}

export async function unregisterStreams(database: Database, streams: Stream[]): Promise<void> {
  if (streams.length === 0) return;
  await database.delete(openStreams).where(matchStreams(streams));
}

function matchStreams(streams: Stream[]): SQL {
  return sql`${openStreams.id} = any(${toUuidArray(streams.map(({ id }) => id))})`;
}

/** By stream id. A stream is missing if it was evicted or its session has ended. */
export async function loadStreamStates(
  database: Database,
  streams: Stream[],
  now: number,
): Promise<Map<string, StreamState>> {
  if (streams.length === 0) return new Map();
  const joinedGroupIds = database
    .select({ groupId: testMemberships.groupId })
    .from(testMemberships)
    .where(eq(testMemberships.userId, userProfiles.id))
    .orderBy(testMemberships.groupId);
  const subscribers = await database
    .select({
      streamId: openStreams.id,
      userId: userProfiles.id,
      country: sql<
        string | null
      >`case when ${userProfiles.isResponder} then ${userProfiles.responderCountry} end`,
      groupIds: sql<string[]>`array${joinedGroupIds}`,
    })
    .from(openStreams)
    .innerJoin(sessions, eq(sessions.id, openStreams.sessionId))
    .innerJoin(userProfiles, eq(userProfiles.id, sessions.userId))
    .where(matchStreams(streams));

  const audiences = {
    countries: [...new Set(subscribers.flatMap(({ country }) => country ?? []))],
    groupIds: [...new Set(subscribers.flatMap(({ groupIds }) => groupIds))],
  };
  const offers = await listOpenOffers(database, audiences, now);

  const states = new Map<string, StreamState>();
  for (const { streamId, userId, country, groupIds } of subscribers) {
    const topics = [toUserTopic(userId), ...groupIds.map(toGroupTopic)];
    if (country !== null) topics.push(toCountryTopic(country));
    const alerts = offers
      .filter((offer) => offer.topics.some((topic) => topics.includes(topic)))
      .filter((offer) => !offer.excludedUserIds.has(userId))
      .map((offer) => offer.alert);
    states.set(streamId, { topics, alerts });
  }
  return states;
}
