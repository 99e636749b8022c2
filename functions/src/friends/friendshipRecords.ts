import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { CommandError } from '@/domain/errors';
import { type Friendship, getFriendshipId, MAX_FRIENDS } from '@/domain/friends/schema';

import { accounts } from '../accounts/collections';
import { getNotificationId, notifications, writeNotification } from '../notifications/writeNotification';

import { friendships } from './collections';

/** An answered request no longer invites an answer. */
export function deleteRequestNotification(
  transaction: Transaction,
  { fromUserId, toUserId }: Pick<Friendship, 'fromUserId' | 'toUserId'>,
): void {
  const id = getNotificationId({ userId: toUserId, type: 'friendRequest', refId: fromUserId });
  transaction.delete(notifications.doc(id));
}

/** Accepts the request from `sender` to `recipient`. Both accounts were read in `transaction`. */
export function startFriendship(
  transaction: Transaction,
  { sender, recipient }: { sender: Account; recipient: Account },
  now: number,
): void {
  if (Math.max(recipient.friendIds.length, sender.friendIds.length) >= MAX_FRIENDS) {
    throw new CommandError('friendLimit');
  }
  transaction.update(friendships.doc(getFriendshipId(sender.id, recipient.id)), { status: 'accepted' });
  transaction.update(accounts.doc(recipient.id), { friendIds: FieldValue.arrayUnion(sender.id) });
  transaction.update(accounts.doc(sender.id), { friendIds: FieldValue.arrayUnion(recipient.id) });
  deleteRequestNotification(transaction, { fromUserId: sender.id, toUserId: recipient.id });
  writeNotification(
    transaction,
    { userId: sender.id, type: 'friendAccepted', refId: recipient.id, actor: recipient },
    now,
  );
}

/** Deletes a friendship of any status with its notifications, and notifies no one. */
export function deleteFriendship(transaction: Transaction, friendship: Friendship): void {
  const { id, fromUserId, toUserId } = friendship;
  const acceptedId = getNotificationId({ userId: fromUserId, type: 'friendAccepted', refId: toUserId });
  transaction.delete(friendships.doc(id));
  transaction.delete(notifications.doc(acceptedId));
  deleteRequestNotification(transaction, friendship);
  transaction.update(accounts.doc(fromUserId), { friendIds: FieldValue.arrayRemove(toUserId) });
  transaction.update(accounts.doc(toUserId), { friendIds: FieldValue.arrayRemove(fromUserId) });
}
