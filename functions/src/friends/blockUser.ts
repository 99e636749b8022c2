import { FieldValue } from 'firebase-admin/firestore';

import { authorSchema } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { getBlockId, getFollowId, getFriendshipId } from '@/domain/friends/schema';

import { accounts, users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

import { blocks, follows, friendships } from './collections';
import { deleteFriendship } from './friendshipRecords';

export async function blockUser(
  { account, now }: CommandContext,
  { userId }: CommandRequest<'blockUser'>,
): Promise<void> {
  if (userId === account.id) throw new CommandError('forbidden', 'userId is the caller’s own id.');

  await firestore.runTransaction(async (transaction) => {
    const [profile, friendship] = await Promise.all([
      users.get(userId, transaction),
      friendships.find(getFriendshipId(account.id, userId), transaction),
    ]);
    transaction.set(blocks.doc(getBlockId(account.id, userId)), {
      userId: account.id,
      blockedUserId: userId,
      blockedUser: authorSchema.parse(profile),
      createdAt: new Date(now),
    });
    transaction.update(accounts.doc(account.id), { hiddenUserIds: FieldValue.arrayUnion(userId) });
    transaction.update(accounts.doc(userId), { hiddenUserIds: FieldValue.arrayUnion(account.id) });
    transaction.delete(follows.doc(getFollowId(account.id, userId)));
    transaction.delete(follows.doc(getFollowId(userId, account.id)));
    // A declined request stays, or its sender could block and unblock in order to ask again.
    if (friendship && friendship.status !== 'declined') deleteFriendship(transaction, friendship);
  });
}

/** The two users see each other again only when neither blocks the other. */
export function unblockUser(
  { account }: CommandContext,
  { userId }: CommandRequest<'unblockUser'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [block, oppositeBlock, other] = await Promise.all([
      blocks.find(getBlockId(account.id, userId), transaction),
      blocks.find(getBlockId(userId, account.id), transaction),
      accounts.find(userId, transaction),
    ]);
    if (!block) return;
    transaction.delete(blocks.doc(block.id));
    if (oppositeBlock) return;

    transaction.update(accounts.doc(account.id), { hiddenUserIds: FieldValue.arrayRemove(userId) });
    if (other)
      transaction.update(accounts.doc(userId), { hiddenUserIds: FieldValue.arrayRemove(account.id) });
  });
}
