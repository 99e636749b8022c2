import { millisecondsInDay } from 'date-fns/constants';

import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { getFriendshipId, MAX_FRIENDS } from '@/domain/friends/schema';

import { accounts, usernames } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimit } from '../core/rateLimit';
import { writeNotification } from '../notifications/writeNotification';

import { friendships } from './collections';
import { deleteFriendship, deleteRequestNotification, startFriendship } from './friendshipRecords';

/** Failed attempts count too, so that usernames cannot be enumerated. */
const REQUEST_LIMIT = { name: 'friendRequest', maxCount: 30, windowMs: millisecondsInDay };

function canBefriend(account: Account, other: Account): boolean {
  const isActiveChild = other.role === 'child' && (other.status === 'active' || other.status === 'muted');
  return isActiveChild && other.id !== account.id && !account.hiddenUserIds.includes(other.id);
}

export async function sendFriendRequest(
  { account: { id: callerId }, now }: CommandContext,
  { username }: CommandRequest<'sendFriendRequest'>,
): Promise<CommandResponse<'sendFriendRequest'>> {
  await consumeRateLimit(REQUEST_LIMIT, callerId, now);
  const entry = username === '' ? null : await usernames.find(username);
  if (!entry) throw new CommandError('usernameNotFound');

  return firestore.runTransaction(async (transaction) => {
    const friendshipId = getFriendshipId(callerId, entry.userId);
    const [friendship, caller, other] = await Promise.all([
      friendships.find(friendshipId, transaction),
      accounts.get(callerId, transaction),
      accounts.find(entry.userId, transaction),
    ]);
    // A block reads as an unknown username, which keeps it silent.
    if (!other || !canBefriend(caller, other)) throw new CommandError('usernameNotFound');
    if (friendship?.status === 'accepted') return { isFriend: true };
    // A declined request reads as still waiting, and repeating either one notifies no one.
    if (friendship?.fromUserId === caller.id) return { isFriend: false };
    if (friendship) {
      startFriendship(transaction, { sender: other, recipient: caller }, now);
      return { isFriend: true };
    }

    if (caller.friendIds.length >= MAX_FRIENDS) throw new CommandError('friendLimit');
    transaction.create(friendships.doc(friendshipId), {
      fromUserId: caller.id,
      toUserId: other.id,
      status: 'requested',
      createdAt: new Date(now),
    });
    writeNotification(
      transaction,
      { userId: other.id, type: 'friendRequest', refId: caller.id, actor: caller },
      now,
    );
    return { isFriend: false };
  });
}

export function acceptFriendRequest(
  { account, now }: CommandContext,
  { userId }: CommandRequest<'acceptFriendRequest'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [friendship, recipient, sender] = await Promise.all([
      friendships.get(getFriendshipId(account.id, userId), transaction),
      accounts.get(account.id, transaction),
      accounts.get(userId, transaction),
    ]);
    if (friendship.status === 'accepted') return;
    if (friendship.toUserId !== recipient.id || !canBefriend(recipient, sender))
      throw new CommandError('notFound');
    startFriendship(transaction, { sender, recipient }, now);
  });
}

/** Keeps the document, so that its sender cannot ask again. */
export function declineFriendRequest(
  { account }: CommandContext,
  { userId }: CommandRequest<'declineFriendRequest'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const friendship = await friendships.find(getFriendshipId(account.id, userId), transaction);
    if (friendship?.status !== 'requested' || friendship.toUserId !== account.id) return;
    transaction.update(friendships.doc(friendship.id), { status: 'declined' });
    deleteRequestNotification(transaction, friendship);
  });
}

export function removeFriend(
  { account }: CommandContext,
  { userId }: CommandRequest<'removeFriend'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const friendship = await friendships.find(getFriendshipId(account.id, userId), transaction);
    if (friendship?.status === 'accepted') deleteFriendship(transaction, friendship);
  });
}
