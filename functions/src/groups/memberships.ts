import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { getMembershipId, GROUP_LIMITS, type GroupMember } from '@/domain/groups/schema';

import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';

import { groupMembers, groups } from './collections';
import {
  canOwnAnotherGroup,
  closeGroup,
  createMembership,
  ERASED_GROUP_TEXT,
  listMembers,
} from './groupRecords';

export function joinGroup(
  { account, now }: CommandContext,
  { groupId }: CommandRequest<'joinGroup'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (await groupMembers.find(getMembershipId(groupId, account.id), transaction)) return;
    const { state, ownerId, memberCount } = await groups.get(groupId, transaction);
    if (state !== 'active' || account.hiddenUserIds.includes(ownerId ?? '')) {
      throw new CommandError('notFound', `Group ${groupId} is not open to the caller.`);
    }
    if (memberCount >= GROUP_LIMITS.maxMembers) throw new CommandError('groupFull');

    createMembership(transaction, { groupId, account, role: 'member' }, now);
    transaction.update(groups.doc(groupId), { memberCount: memberCount + 1 });
  });
}

/** Returns the first of `members` who can own one more Group, or null. */
async function findNextOwner(transaction: Transaction, members: GroupMember[]): Promise<GroupMember | null> {
  for (const member of members.filter(({ role }) => role === 'member')) {
    // A banned or deleted user is still a member until their removal has run.
    const status = (await accounts.find(member.userId, transaction))?.status;
    const isActive = status === 'active' || status === 'muted';
    if (isActive && (await canOwnAnotherGroup(transaction, member.userId))) return member;
  }
  return null;
}

/** Ends a membership. An owner's Group passes on, or is archived when no member can take it. Idempotent. */
function removeMembership(membershipId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const membership = await groupMembers.find(membershipId, transaction);
    if (!membership) return;
    const { groupId } = membership;

    if (membership.role === 'owner') {
      const members = await listMembers(transaction, groupId);
      const nextOwner = await findNextOwner(transaction, members);
      if (!nextOwner) return closeGroup(transaction, groupId, members, 'archived');
      transaction.update(groupMembers.doc(nextOwner.id), { role: 'owner' });
      transaction.update(groups.doc(groupId), { ownerId: nextOwner.userId });
    }
    transaction.delete(groupMembers.doc(membershipId));
    transaction.update(groups.doc(groupId), { memberCount: FieldValue.increment(-1) });
  });
}

export function leaveGroup(
  { account }: CommandContext,
  { groupId }: CommandRequest<'leaveGroup'>,
): Promise<void> {
  return removeMembership(getMembershipId(groupId, account.id));
}

/** For a ban or a deletion: leaves every Group, and erases the user's text from those that are closed. */
export async function removeUserFromGroups(userId: string): Promise<void> {
  // One at a time, because the handovers of several Groups compete for the same members.
  const memberships = await groupMembers.list(groupMembers.ref.where('userId', '==', userId));
  for (const { id } of memberships) await removeMembership(id);

  await forEachDocument(groups.ref.where('authorId', '==', userId), (group) =>
    group.ref.update({ authorId: null, ...(group.get('state') !== 'active' && ERASED_GROUP_TEXT) }),
  );
}
