import type { Groups } from '@nearhand/domain/contract/groups';

/** `joined`: the user in another's group. `members`: another user in the user's own group. */
type Section = 'joined' | 'members';

export interface Membership {
  type: 'membership';
  section: Section;
  groupId: string;
  userId: string;
  /** The other person's name: the owner's for `joined`, the member's for `members`. */
  firstName: string | null;
}

export interface SectionHeading {
  type: 'heading';
  section: Section;
  membershipCount: number;
}

export type GroupListItem = Membership | SectionHeading;

/** The members come last, because there can be 200 of them. */
export function buildGroupListItems({ own, joined }: Groups, ownUserId: string): GroupListItem[] {
  const joinedItems = joined.map<Membership>(({ id, ownerFirstName }) => ({
    type: 'membership',
    section: 'joined',
    groupId: id,
    userId: ownUserId,
    firstName: ownerFirstName,
  }));
  const memberItems = own.members.map<Membership>((member) => ({
    type: 'membership',
    section: 'members',
    groupId: own.id,
    ...member,
  }));
  return [
    { type: 'heading', section: 'joined', membershipCount: joinedItems.length },
    ...joinedItems,
    { type: 'heading', section: 'members', membershipCount: memberItems.length },
    ...memberItems,
  ];
}

export function getGroupListItemKey(item: GroupListItem): string {
  return item.type === 'heading' ? item.section : `${item.groupId}:${item.userId}`;
}
