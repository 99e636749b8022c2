import { millisecondsInMinute } from 'date-fns/constants';

import { getFollowId } from '@/domain/friends/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts } from '@/functions/src/accounts/collections';
import { follows } from '@/functions/src/friends/collections';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { notifications } from '@/functions/src/notifications/writeNotification';

import { getContext } from './actions';
import { DEMO_CHILD_NAMES, type DemoAccounts, type DemoName } from './demoAccounts';

const UNREAD_COUNT = 3;

const FOLLOWS: [DemoName, DemoName][] = [
  ['koala', 'luna'],
  ['koala', 'hoot'],
  ['panda', 'rex'],
];

async function markOlderNotificationsRead(userId: string): Promise<void> {
  const newestFirst = await notifications.list(
    notifications.ref.where('userId', '==', userId).orderBy('createdAt', 'desc'),
  );
  await Promise.all(
    newestFirst.slice(UNREAD_COUNT).map(({ id }) => notifications.doc(id).update({ read: true })),
  );
}

/** Runs after every seed that causes notifications. */
export async function seedPeople(demoAccounts: DemoAccounts, now: number): Promise<void> {
  const { koala, panda, penguin } = demoAccounts;
  await sendFriendRequest(await getContext(penguin.id, now - millisecondsInMinute), {
    username: toAlphanumericKey(koala.username),
  });
  for (const [followerName, creatorName] of FOLLOWS) {
    const userId = demoAccounts[followerName].id;
    const creatorId = demoAccounts[creatorName].id;
    await follows.doc(getFollowId(userId, creatorId)).set({ userId, creatorId, createdAt: new Date(now) });
  }
  await accounts.doc(panda.id).update({ hasSelfieConsent: true });
  await Promise.all(DEMO_CHILD_NAMES.map((name) => markOlderNotificationsRead(demoAccounts[name].id)));
}
