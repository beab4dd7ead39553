import type { Incident } from '../incidents/tables';

/** A stream subscribes to its user, their responder country and each group they joined. */
export type Topic = `${'user' | 'country' | 'group'}:${string}`;

export const toUserTopic = (userId: string): Topic => `user:${userId}`;
export const toCountryTopic = (country: string): Topic => `country:${country}`;
export const toGroupTopic = (groupId: string): Topic => `group:${groupId}`;

export function getAudienceTopics({ groupId, audienceCountries }: Incident): Topic[] {
  return groupId === null ? audienceCountries.map(toCountryTopic) : [toGroupTopic(groupId)];
}
