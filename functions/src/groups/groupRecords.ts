import type { Transaction } from 'firebase-admin/firestore';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import {
  getMembershipId,
  GROUP_LIMITS,
  type GroupContent,
  type GroupMember,
  OWNED_GROUP_STATES,
} from '@/domain/groups/schema';

import { ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';

import { groupMembers, groups } from './collections';

export const ERASED_GROUP_TEXT = {
  name: '',
  topic: '',
  description: '',
  searchPrefixes: {},
  ...ERASED_USERNAME_INDEX,
};

/** Returns a Group's text as a moderator reads it. */
export function formatGroupText({ name, topic, description }: GroupContent): string {
  return [name, topic, description].join('\n');
}

export async function canOwnAnotherGroup(transaction: Transaction, userId: string): Promise<boolean> {
  const ownedGroups = await transaction.get(
    groups.ref.where('ownerId', '==', userId).where('state', 'in', OWNED_GROUP_STATES),
  );
  return ownedGroups.size < GROUP_LIMITS.maxOwnedGroups;
}

/** The longest-standing member first. */
export function listMembers(transaction: Transaction, groupId: string): Promise<GroupMember[]> {
  return groupMembers.list(groupMembers.ref.where('groupId', '==', groupId).orderBy('joinedAt'), transaction);
}

export function createMembership(
  transaction: Transaction,
  { groupId, account, role }: Pick<GroupMember, 'groupId' | 'role'> & { account: Account },
  now: number,
): void {
  transaction.create(groupMembers.doc(getMembershipId(groupId, account.id)), {
    groupId,
    userId: account.id,
    user: toAuthor(account),
    role,
    joinedAt: new Date(now),
  });
}

/** Erases the Group's text and deletes every membership, which ends all access to its chat and posts. */
export function closeGroup(
  transaction: Transaction,
  groupId: string,
  members: GroupMember[],
  state: 'archived' | 'removed',
): void {
  for (const { id } of members) transaction.delete(groupMembers.doc(id));
  transaction.update(groups.doc(groupId), { state, ownerId: null, memberCount: 0, ...ERASED_GROUP_TEXT });
}
