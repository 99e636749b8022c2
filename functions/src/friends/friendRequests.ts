import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { friendshipSchema, getFriendshipId, MAX_FRIENDS } from '@/domain/friends/schema';
import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { accounts, usernames } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { defineCollection } from '../core/defineCollection';
import { firestore } from '../core/firebase';
import { consumeRateLimit } from '../core/rateLimit';
import { writeNotification } from '../notifications/writeNotification';

export const friendships = defineCollection('friendships', friendshipSchema);

/** Failed attempts count too, so that usernames cannot be enumerated. */
const REQUEST_LIMIT = { name: 'friendRequest', maxCount: 30, windowMs: millisecondsInDay };

function canBefriend(account: Account, other: Account): boolean {
  const isActive = other.status === 'active' || other.status === 'muted';
  return isActive && other.id !== account.id && !account.hiddenUserIds.includes(other.id);
}

export async function sendFriendRequest(
  { account, now }: CommandContext,
  { username }: CommandRequest<'sendFriendRequest'>,
): Promise<void> {
  if (account.friendIds.length >= MAX_FRIENDS) throw new CommandError('friendLimit');
  await consumeRateLimit(REQUEST_LIMIT, account.id, now);
  const entry = username === '' ? null : await usernames.find(username);
  const recipient = entry && (await accounts.find(entry.userId));
  if (!recipient || !canBefriend(account, recipient)) throw new CommandError('usernameNotFound');

  await firestore.runTransaction(async (transaction) => {
    const friendshipId = getFriendshipId(account.id, recipient.id);
    if (await friendships.find(friendshipId, transaction)) return;
    transaction.create(friendships.doc(friendshipId), {
      fromUserId: account.id,
      toUserId: recipient.id,
      status: 'requested',
      createdAt: new Date(now),
    });
    writeNotification(
      transaction,
      { userId: recipient.id, type: 'friendRequest', refId: account.id, actor: account },
      now,
    );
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
    if (Math.max(recipient.friendIds.length, sender.friendIds.length) >= MAX_FRIENDS) {
      throw new CommandError('friendLimit');
    }

    transaction.update(friendships.doc(friendship.id), { status: 'accepted' });
    transaction.update(accounts.doc(recipient.id), { friendIds: FieldValue.arrayUnion(sender.id) });
    transaction.update(accounts.doc(sender.id), { friendIds: FieldValue.arrayUnion(recipient.id) });
    writeNotification(
      transaction,
      { userId: sender.id, type: 'friendAccepted', refId: recipient.id, actor: recipient },
      now,
    );
  });
}
